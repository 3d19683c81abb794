import { screen } from '@testing-library/react-native'
import { needsRenewal } from '@/utils/accounts'
import { type Answers, page } from './support/fakeApi'
import { account, connection, house } from './support/landlord'
import { lease } from './support/money'
import { pick } from './support/pick'
import { press, renderApp, setOnline } from './support/renderApp'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: async () => ({ type: 'success', url: 'mietfluss://consent?code=abc' }) }))

const done = { ok: true }
const open = (changes: object = {}, answers: Answers = {}) => renderApp('Accounts', {
  answers: { listConnections: page([{ ...connection, ...changes }]), listAccounts: page([account]), listProperties: page([house]), ...answers },
})
const fromMenu = async (action: string) => {
  await press('More actions for Elsterfelder Bank')
  await press(action, 'menuitem')
}

it('leads an owner with nothing to a bank', async () => {
  const app = await renderApp('Accounts')
  expect(screen.getByText('No accounts yet')).toBeOnTheScreen()
  await press('Connect a bank')
  expect(app.currentRoute()?.name).toBe('ConnectBank')
})

it('shows a connection with its account, and sets that account\'s property', async () => {
  const app = await open({}, { changeAccount: account })
  for (const text of ['Active', '180 days left', 'Consent ends 8 Jun 2027', 'Last sync today, 06:10', account.ibanMasked, '€12,480.35']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull()
  await pick('Property of House account', house.name)
  expect(app.callsTo('changeAccount')[0]).toMatchObject({ params: { id: account.id }, body: { propertyId: house.id } })
})

it('shows the last sync time of an account that failed while its connection synced', async () => {
  const problem = { code: 'account_blocked', message: 'The bank refused this account.' }
  await open({}, { listAccounts: page([{ ...account, problem, lastSyncAt: new Date('2026-12-04T06:10:00').toISOString() }]) })
  expect(screen.getByText('Last sync 4 Dec, 06:10')).toBeOnTheScreen()
})

it('says so when there is nothing to sync', async () => {
  await open({}, { syncConnection: connection })
  await press('Sync now')
  expect(screen.getByText('Already up to date.')).toBeOnTheScreen()
})

it('renews an expiring consent, and comes back', async () => {
  const app = await open({ status: 'expiring', daysLeft: 13 }, { renewConnection: { consentUrl: 'https://bank.test' }, finishConsent: connection })
  app.answers.listConnections = page([connection])
  await press('Renew')
  expect(app.currentRoute()?.name).toBe('Accounts')
  expect(screen.getByText('180 days left')).toBeOnTheScreen()
})

it.each([
  ['unreachable', 100, false],
  ['unreachable', 14, true],
  ['operator_fault', 100, false],
  ['account_unavailable', 100, true],
])('offers a renewal only where it helps: %s with %i days left', (code, daysLeft, offered) => {
  expect(needsRenewal({ ...connection, status: 'error', daysLeft }, [{ ...account, problem: { code, message: '' } }])).toBe(offered)
})

it('gives an expired connection its sentence and the reach of its data, and no sync', async () => {
  await open({ status: 'expired', daysLeft: 0, problem: { code: 'consent_ended', message: 'Your consent has ended.' } })
  expect(screen.getByText('Your consent has ended.')).toBeOnTheScreen()
  expect(screen.getByText('Data from 2 Jan 2026 to 10 Dec 2026')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull()
})

it('names what is missing from an account\'s figures', async () => {
  await open({}, { listAccounts: page([{ ...account, currency: 'CHF', unreadableCount: 2, gaps: [{ from: '2026-03-01', to: '2026-04-15' }] }]) })
  for (const text of [/^Held in CHF/, /^2 entries from the bank could not be read/, /^No data from 1 Mar 2026 to 15 Apr 2026/, /CHF\s12,480.35/]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

it('keeps a removed connection\'s transactions unless told otherwise', async () => {
  const app = await open({}, { removeConnection: done })
  await fromMenu('Remove connection')
  await press('Remove')
  await fromMenu('Remove connection')
  await press(/Delete its transactions/, 'radio')
  await press('Remove')
  expect(app.callsTo('removeConnection').map(({ query }) => query.transactions)).toEqual(['keep', 'delete'])
})

it('asks nothing offline', async () => {
  await open()
  await setOnline(false)
  await fromMenu('Remove connection')
  expect(screen.getByText('You’re offline. Changes need a connection.')).toBeOnTheScreen()
  expect(screen.queryByText('Remove this connection?')).toBeNull()
})

it('deletes an imported account after asking, or adds to its history', async () => {
  const app = await open({}, { listConnections: page([]), listAccounts: page([{ ...account, connectionId: null }]), deleteAccount: done })
  expect(screen.getByText('Data from 2 Jan 2026 to 10 Dec 2026')).toBeOnTheScreen()
  await fromMenu('Delete bank account')
  expect(app.callsTo('deleteAccount')).toEqual([])
  await press('Delete')
  expect(app.callsTo('deleteAccount')).toHaveLength(1)
  await fromMenu('Add older history')
  expect(app.currentRoute()).toMatchObject({ name: 'ImportStatement', params: { accountId: account.id } })
})

it('undoes an import, and says what that removed', async () => {
  const imported = { id: 'import', fileName: '2025.csv', added: 1200, from: '2025-01-01', to: '2025-12-31', createdAt: connection.lastSyncAt }
  await open({}, { listImports: page([imported]), undoImport: { removed: 1180 } })
  await press('Undo the import of 2025.csv')
  await press('Undo import')
  expect(screen.getByText('Import undone. 1,180 transactions removed.')).toBeOnTheScreen()
})

it('labels a sample bank, and removes it with all that came from it', async () => {
  const app = await open({ sample: true }, { listAccounts: page([{ ...account, sample: true }]), removeSample: done })
  expect(screen.getByText('Sample bank')).toBeOnTheScreen()
  await press('Remove the sample data')
  await press('Remove')
  expect(app.callsTo('removeSample')).toHaveLength(1)
})

it('offers to remove sample contracts whose bank has been removed', async () => {
  await renderApp('Accounts', { answers: { listContracts: page([{ ...lease, sample: true }]) } })
  expect(await screen.findByRole('button', { name: 'Remove the sample data' })).toBeOnTheScreen()
})
