import { leaseAccountOf, summariseRent } from '@mietfluss/core/rent/overview'
import { unpaidPeriod } from '@mietfluss/core/rent/period'
import type { RentPeriod } from '@mietfluss/types'
import { screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { refreshAll } from '@/services/queryClient'
import { candidatesMatching, collectionOf } from '@/utils/rent'
import { type Answers, page, refusal, TODAY } from './support/fakeApi'
import { account, house, lease, suggestion } from './support/landlord'
import { press, renderApp, setOnline, settle } from './support/renderApp'

const payment = { transactionId: 'part', bookingDate: '2026-12-08', counterparty: 'Mira Oltmann', remittance: 'Miete Teil 1', amountCents: 50_000, linked: false }
const monthOf = (month: string, changes: Partial<RentPeriod> = {}) => ({ ...unpaidPeriod(lease, month), ...changes })
const overdue = (month: string) => monthOf(month, { status: 'overdue', arrearsCents: 95_000 })
const partial = monthOf('2026-12', { status: 'partial', paidCents: 50_000, arrearsCents: 45_000, payments: [payment] })
const paid = monthOf('2026-11', { status: 'paid', paidCents: 95_000 })
const linkedPeriod = { id: paid.id, transactionIds: ['earlier', 'cash'] }
const candidates = [
  { ...payment, transactionId: 'rest', counterparty: 'Gerd Oltmann', remittance: 'Rest für Mira', amountCents: 45_000, likely: true, paysMonths: [], linkedPeriod: null },
  { ...payment, transactionId: 'earlier', remittance: 'Miete November', amountCents: 95_000, likely: false, paysMonths: ['2026-11'], linkedPeriod },
]

const books: Answers = { listContracts: page([lease]), listProperties: page([house]), listRentCandidates: page(candidates), changeRentPeriod: partial }
const open = (items: RentPeriod[], earlierOpen: RentPeriod[] = [], { answers, ...setting } = {}) =>
  renderApp('Rent', { ...setting, answers: { ...books, getRentBoard: { ...page(items), ...summariseRent(items), earlierOpen }, ...answers } })
const changes = (app) => app.callsTo('changeRentPeriod').map(({ body }) => body)

describe('the Rent Board', () => {
  it('shows what has come of what is due, in any month', async () => {
    const app = await open([partial, paid])
    for (const text of ['€1,450.00', '76% · 1 of 2 leases paid', '€450.00 open', '€500.00 of €950.00', '8 Dec · “Miete Teil 1”']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
    await press('Previous month')
    expect(app.callsTo('getRentBoard').at(-1)?.query.month).toBe('2026-11')
  })

  it.each([
    { properties: [house], expectedText: 'Attic · due 3 Dec' },
    { properties: [house, { ...house, id: 'second' }], expectedText: 'The old house, Attic · due 3 Dec' },
  ])('names the property only if there are several: $expectedText', async ({ properties, expectedText }) => {
    await open([partial, paid], [], { answers: { listProperties: page(properties) } })
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('never reads 100% while a cent is open', () => {
    expect(collectionOf(summariseRent([{ ...partial, paidCents: 94_999 }]).summary)).toMatchObject({ paid: '99% · 0 of 1 lease paid', open: '€0.01 open' })
  })

  it('marks rent as paid, and undoes that', async () => {
    const app = await open([partial])
    await press('Mark as paid')
    await press('Undo')
    expect(changes(app)).toEqual([{ manual: true }, { manual: false }])
  })

  it('undoes the owner\'s word later too', async () => {
    const app = await open([{ ...paid, manual: true, payments: [{ ...payment, linked: true }] }])
    await press('Undo')
    await press('Unlink')
    expect(changes(app)).toEqual([{ manual: false }, { transactionIds: [] }])
  })

  it('reveals an expected rent\'s actions on a tap, and blocks them offline', async () => {
    const app = await open([monthOf('2026-12')])
    expect(screen.queryByRole('button', { name: 'Mark as paid' })).toBeNull()
    await press(/Mira Oltmann/)
    expect(screen.queryByRole('button', { name: 'Share a reminder' })).toBeNull()
    await setOnline(false)
    await press('Mark as paid')
    await press('Link transaction')
    expect([changes(app), app.currentRoute()?.name]).toEqual([[], 'Rent'])
  })

  it.each([[{ dataUntil: '2026-11-20' }, /ends on 20 Nov 2026/], [{ dataFrom: '2026-12-02' }, /begins on 2 Dec 2026/]])('says how far the data reaches: %j', async (reach, text) => {
    await open([monthOf('2026-12', reach)])
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it('keeps older open months in sight', async () => {
    const app = await open([], [overdue('2026-09'), overdue('2026-10')])
    expect(screen.getByText('€1,900.00')).toBeOnTheScreen()
    await press(/2 months since September 2026/)
    expect(app.currentRoute()).toMatchObject({ name: 'LeaseAccount', params: { contractId: lease.id } })
  })

  it('shares one reminder for all that this tenant owes, by the street and not the owner\'s name for it', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    await open([partial], [overdue('2026-10'), { ...overdue('2026-08'), contractId: 'other' }], { user: { name: 'Hanna Voßkamp' } })
    await press('Share a reminder')
    expect(share.mock.calls[0]?.[0].message.split('\n\n')).toEqual([
      'Dear Mira Oltmann,',
      'According to my records, this rent for Ahornsteig 12 has not arrived yet:',
      'October 2026: €950.00, due on 3 Oct 2026\nDecember 2026: €450.00 of €950.00, due on 3 Dec 2026\nIn total: €1,400.00',
      expect.stringContaining('please transfer it'),
      'Kind regards\nHanna Voßkamp',
    ])
  })

  it('points to detected leases while it has none', async () => {
    const app = await open([], [], { answers: { listContracts: page([]), listDetections: page([suggestion('a')]) } })
    await press('Review detections')
    expect(app.currentRoute()?.name).toBe('Detections')
  })

  it('counts only the detected leases that run in the selected month', async () => {
    await open([partial], [], { answers: { listDetections: page([suggestion('running'), suggestion('ended', { endDate: '2026-08-31' })]) } })
    expect(screen.getByText('1 detected lease is not on this board yet.')).toBeOnTheScreen()
  })
})

describe('an empty Rent Board for a month in which a lease runs', () => {
  const NO_DATA_MESSAGE = /No bank data covers November 2026/
  const openNovember = (answers: Answers = {}) => open([], [], { params: { month: '2026-11' }, answers })

  it('says that no bank data covers the month', async () => {
    await openNovember()
    expect(screen.getByText(NO_DATA_MESSAGE)).toBeOnTheScreen()
  })

  it.each(['Nothing open', 'of €0.00 expected', '€0.00'])('omits "%s" from the header', async (text) => {
    await openNovember()
    expect(screen.queryByText(text)).not.toBeOnTheScreen()
  })

  it.each([
    { button: 'Connect a bank', expectedRoute: 'ConnectBank' },
    { button: 'Import a statement', expectedRoute: 'ImportStatement' },
  ])('opens $expectedRoute with "$button"', async ({ button, expectedRoute }) => {
    const app = await openNovember()
    await press(button)
    expect(app.currentRoute()?.name).toBe(expectedRoute)
  })

  it('offers no bank connection if an account exists', async () => {
    await openNovember({ listAccounts: page([account]) })
    expect(screen.queryByRole('button', { name: 'Connect a bank' })).toBeNull()
  })

  describe('while it may be outdated', () => {
    const neverRespond = () => new Promise(() => undefined)
    const openAndRefetch = async (response: Answers['getRentBoard']) => {
      const app = await openNovember()
      app.answers.getRentBoard = response
      void refreshAll()
      await settle()
    }

    it('shows the skeleton during a refetch', async () => {
      await openAndRefetch(neverRespond)
      expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen()
      expect(screen.queryByText(NO_DATA_MESSAGE)).toBeNull()
    })

    it('shows the error state after a failed refetch', async () => {
      await openAndRefetch(refusal(400))
      expect(screen.getByRole('heading', { name: 'This could not be loaded' })).toBeOnTheScreen()
      expect(screen.queryByText(NO_DATA_MESSAGE)).toBeNull()
    })

    it('shows the offline state if the network is lost during a refetch', async () => {
      await openAndRefetch(neverRespond)
      await setOnline(false)
      expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen()
      expect(screen.queryByText(NO_DATA_MESSAGE)).toBeNull()
    })
  })
})

describe('a Rent Board whose listed rents are all paid', () => {
  const withUnlistedLease = { answers: { listContracts: page([lease, { ...lease, id: 'unlisted' }]) } }

  it('shows "Nothing open" if every lease is listed', async () => {
    await open([paid])
    expect(screen.getByText('Nothing open')).toBeOnTheScreen()
  })

  it('omits "Nothing open" if a lease has no period', async () => {
    await open([paid], [], withUnlistedLease)
    expect(screen.queryByText('Nothing open')).not.toBeOnTheScreen()
  })

  it('counts the leases without a period', async () => {
    await open([paid], [], withUnlistedLease)
    expect(screen.getByText('1 more lease has no bank data for this month.')).toBeOnTheScreen()
  })
})

describe('linking a transaction', () => {
  it('adds to the owner\'s links without pinning a matched payment, and can be undone', async () => {
    const app = await open([{ ...partial, payments: [payment, { ...payment, transactionId: 'linked', linked: true }] }])
    await press('Link transaction')
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Link transaction', 'Likely', 'Other incoming payments'])
    expect(screen.getByText('Already pays November 2026')).toBeOnTheScreen()
    await press(/Gerd Oltmann/)
    expect(app.currentRoute()?.name).toBe('Rent')
    await press('Undo')
    expect(changes(app)).toEqual([{ transactionIds: ['linked', 'rest'] }, { transactionIds: ['linked'] }])
  })

  it('moves a link back to its former period on undo', async () => {
    const app = await open([partial])
    await press('Link transaction')
    await press(/Miete November/)
    await press('Undo')
    expect(app.callsTo('changeRentPeriod').at(-1)).toMatchObject({ params: { id: paid.id }, body: { transactionIds: ['earlier', 'cash'] } })
  })

  it.each([['', ['rest', 'earlier']], ['mira gerd', ['rest']], ['950,00 €', ['earlier']], ['Kaution', []]])('searches for "%s"', (search, ids) => {
    expect(candidatesMatching(candidates, search).map(({ transactionId }) => transactionId)).toEqual(ids)
  })
})

describe('a lease\'s account', () => {
  const openAccount = (periods: RentPeriod[], creditCents = 0) => renderApp('LeaseAccount', {
    params: { contractId: lease.id },
    answers: { ...books, getLeaseAccount: leaseAccountOf(lease.id, periods, creditCents, TODAY), deleteContract: { ok: true } },
  })

  it('shows the arrears in total, and the open months first', async () => {
    await openAccount([overdue('2026-10'), paid, partial])
    for (const text of ['In arrears', '€1,400.00', '€2,850.00', '€1,450.00']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
    expect(screen.getAllByText(/^\w+ber 2026$/).map(({ props }) => props.children)).toEqual(['December 2026', 'October 2026', 'November 2026'])
  })

  it('shows a credit, and then offers no reminder', async () => {
    await openAccount([paid], 2500)
    expect(screen.getByText('In credit')).toBeOnTheScreen()
    expect(screen.getByText('€25.00')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Share a reminder' })).toBeNull()
  })

  it('is left when its lease is deleted', async () => {
    const app = await openAccount([paid])
    await press('Edit contract')
    await press('Delete contract')
    await press('Delete')
    expect([app.currentRoute()?.name, app.callsTo('getLeaseAccount').length]).toEqual(['Portfolio', 1])
  })
})
