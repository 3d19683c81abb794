import type { Bank } from '@mietfluss/types'
import { act, screen } from '@testing-library/react-native'
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'
import { changeDeviceState, deviceState } from '@/services/deviceState'
import { deferResponse } from './support/deferResponse'
import { type Answers, noAnswer, page, refusal } from './support/fakeApi'
import { account, connection, suggestion } from './support/landlord'
import { prepareDevice, press, renderApp, setOnline, settle, startApp, type } from './support/renderApp'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(), dismissAuthSession: jest.fn() }))

const bank: Bank = {
  id: 'elsterfeld', name: 'Elsterfelder Bank', city: 'Leipzig', blz: '92055010', bic: 'ELFBDE81XXX', sample: false, unavailable: null, customerNumber: null,
}
const started = { ...connection, lastSyncAt: null, syncing: true, step: 'transactions', findings: { ...connection.findings, transactions: 200 } }
const RETURN_LINK = 'mietfluss://consent?code=abc'
const spent = refusal(404, 'This link has expired.', undefined, 'consent_spent')

const answersFor = (changes: Partial<Bank> = {}): Answers => ({
  listBanks: page([{ ...bank, ...changes }]),
  startConsent: { consentUrl: 'https://bank.test/consent' },
  finishConsent: started,
})
const open = (changes?: Partial<Bank>, answers?: Answers) => renderApp('ConnectBank', { answers: { ...answersFor(changes), ...answers } })
const browserGives = (result: object) => jest.mocked(openAuthSessionAsync).mockResolvedValue(result)

const linkListeners = new Set<(link: { url: string }) => void>()
const deliverLink = (url: string) => [...linkListeners].forEach((listener) => listener({ url }))

const launchBy = async (url: string, answers: Answers, attempt?: object) => {
  const api = await prepareDevice({ answers })
  await changeDeviceState({ consentAttempt: attempt && { bankId: bank.id, knownRefs: [], ...attempt } })
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url)
  await startApp()
  await settle()
  return api
}

beforeEach(() => {
  browserGives({ type: 'success', url: RETURN_LINK })
  jest.mocked(Linking.addEventListener).mockImplementation((_, listener) => {
    linkListeners.add(listener)
    return { remove: () => linkListeners.delete(listener) }
  })
})

describe('choosing a bank', () => {
  it('searches once typing pauses, labels a sample, and offers the import if nothing is found', async () => {
    const app = await open({ sample: true })
    expect(screen.getByText('BLZ 920 550 10 · ELFBDE81 · Leipzig')).toBeOnTheScreen()
    expect(screen.getByText('Sample bank')).toBeOnTheScreen()
    app.answers.listBanks = page([])
    await type('Name, BLZ, BIC or IBAN', 'Spar')
    await type('Name, BLZ, BIC or IBAN', 'Sparkasse')
    await settle()
    expect(app.callsTo('listBanks').map(({ query }) => query.query)).toEqual(['', 'Sparkasse'])
    await press('Import a statement')
    expect(app.currentRoute()?.name).toBe('ImportStatement')
  })

  it('says beforehand that a bank cannot be connected', async () => {
    const app = await open({ unavailable: 'needs_pin' })
    await press(/Statement import only/)
    expect(screen.getByText(/would need your PIN/)).toBeOnTheScreen()
    await press('Import a statement')
    expect([app.currentRoute()?.name, app.callsTo('startConsent')]).toEqual(['ImportStatement', []])
  })

  it('opens no consent page if the screen is closed before the response arrives', async () => {
    const response = deferResponse({ consentUrl: 'https://bank.test/consent' })
    await open({}, { startConsent: response.handler })
    await press(/Elsterfelder/)
    await press('Back')
    await response.send()
    expect(openAuthSessionAsync).not.toHaveBeenCalled()
  })

  it('asks for a customer number first, shows the refusal of one, and keeps none on the device', async () => {
    const app = await open({ customerNumber: { hint: 'Ten digits.', pattern: '' } }, {
      startConsent: ({ body }) => (body.customerNumber === '1' ? refusal(400, 'No.', { customerNumber: 'Unknown.' }) : { consentUrl: 'https://bank.test' }),
    })
    await press(/Elsterfelder/)
    await press('Continue to the bank')
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen()
    await type('Customer number', '1')
    await press('Continue to the bank')
    expect(screen.getByText('Unknown.')).toBeOnTheScreen()
    browserGives({ type: 'cancel' })
    await type('Customer number', '1234567890')
    await press('Continue to the bank')
    expect(app.callsTo('startConsent').map(({ body }) => body.customerNumber)).toEqual(['1', '1234567890'])
    expect(deviceState().consentAttempt).toEqual({ bankId: bank.id, knownRefs: [] })
  })

  it.each([[/Remove the sample/, 1], [/Keep the sample/, 0]])('asks about the sample before a real bank joins it: %s', async (choice, removals) => {
    const app = await open({}, { listAccounts: page([{ ...account, sample: true }]), removeSample: { ok: true } })
    await press(/Elsterfelder/)
    await press(choice, 'radio')
    await press('Continue to the bank')
    expect([app.callsTo('removeSample').length, app.callsTo('startConsent').length]).toEqual([removals, 1])
  })

  it('starts nothing offline', async () => {
    const app = await open()
    await setOnline(false)
    await press(/Elsterfelder/)
    expect(screen.getByText('You’re offline. Changes need a connection.')).toBeOnTheScreen()
    expect(app.callsTo('startConsent')).toEqual([])
  })
})

describe('the consent', () => {
  it('opens in the in-app browser, and leads to the first sync', async () => {
    const app = await open()
    await press(/Elsterfelder/)
    expect(app.callsTo('startConsent')[0]?.body).toEqual({ bankId: bank.id, redirectUrl: 'mietfluss://consent' })
    expect(openAuthSessionAsync).toHaveBeenCalledWith('https://bank.test/consent', 'mietfluss://consent')
    expect(app.callsTo('finishConsent').map(({ body }) => body)).toEqual([{ code: 'abc' }])
    expect(app.currentRoute()).toMatchObject({ name: 'FirstSync', params: { connectionId: connection.id } })
  })

  it.each([
    [{ type: 'cancel' }, 'The consent was cancelled.'],
    [{ type: 'success', url: 'mietfluss://consent?error=refused' }, 'The bank refused the consent.'],
    [{ type: 'success', url: 'mietfluss://consent?error=timeout' }, 'The consent timed out.'],
  ])('can be tried again after %j', async (result, message) => {
    const app = await open()
    browserGives(result)
    await press(/Elsterfelder/)
    await settle()
    expect(screen.getByText(message)).toBeOnTheScreen()
    browserGives({ type: 'success', url: RETURN_LINK })
    await press('Try again')
    expect(app.currentRoute()?.name).toBe('FirstSync')
  })

  it.each([
    ['with the browser\'s own answer', 0, { type: 'success', url: RETURN_LINK }],
    ['just after the browser has closed', 100, { type: 'dismiss' }],
  ])('completes once when its link arrives %s', async (_, delay, result) => {
    const api = await launchBy('mietfluss://connect-bank', answersFor())
    jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
      setTimeout(() => deliverLink(RETURN_LINK), delay)
      return result
    })
    await press(/Elsterfelder/)
    await settle()
    expect(api.callsTo('finishConsent')).toHaveLength(1)
    expect(screen.getAllByText('First sync', { includeHiddenElements: true })).toHaveLength(1)
    expect(screen.queryByText('The consent was cancelled.')).toBeNull()
  })

  it('closes the browser on iOS when a bank\'s own app sends the owner back', async () => {
    await open()
    browserGives(new Promise((resolve) => setTimeout(resolve, 1000, { type: 'dismiss' })))
    await press(/Elsterfelder/)
    await act(async () => deliverLink(RETURN_LINK))
    await settle(1500)
    expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
  })

  it('completes although the phone has closed the app', async () => {
    const api = await launchBy(RETURN_LINK, { ...answersFor(), listConnections: page([started]) }, {})
    expect(api.callsTo('finishConsent')).toHaveLength(1)
    expect(screen.getByText('Reading your accounts')).toBeOnTheScreen()
  })

  it('retries a failed renewal after a restart', async () => {
    const answers = { listConnections: page([connection]), renewConnection: { consentUrl: 'https://bank.test' }, finishConsent: connection }
    const api = await launchBy('mietfluss://consent?error=timeout', answers, { connectionId: connection.id })
    await press('Try again')
    expect(api.callsTo('renewConnection')[0]?.params).toEqual({ id: connection.id })
    expect(screen.getByText('Consent renewed until 8 Jun 2027.')).toBeOnTheScreen()
  })

  it('finds the connection whose answer was lost', async () => {
    const api = await launchBy(RETURN_LINK, { finishConsent: noAnswer }, {})
    Object.assign(api.answers, { finishConsent: spent, listConnections: page([started]) })
    await press('Try again')
    expect(screen.getByText('Reading your accounts')).toBeOnTheScreen()
  })

  it('does not take an older consent at that bank for the new one', async () => {
    await launchBy(RETURN_LINK, { finishConsent: spent, listConnections: page([connection]) }, { knownRefs: [connection.providerRef] })
    expect(screen.getByText('This link has expired.')).toBeOnTheScreen()
  })

  it('passes over a link that the phone delivers again', async () => {
    await launchBy(RETURN_LINK, { finishConsent: spent })
    expect(screen.getByRole('heading', { name: 'Portfolio' })).toBeOnTheScreen()
  })
})

describe('the first sync', () => {
  const show = (shown: object, user = {}) => renderApp('FirstSync', {
    user,
    params: { connectionId: connection.id },
    answers: { listConnections: page([shown]), listDetections: page([suggestion('a')]), syncConnection: started },
  })

  it('ticks off what is done, and then leads to the contracts found', async () => {
    const app = await show(started)
    expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({ now: 40 })
    expect(screen.getByLabelText('Transactions read: 200')).toBeOnTheScreen()
    expect(screen.getByLabelText('Contracts found: waiting')).toBeOnTheScreen()
    app.answers.listConnections = page([connection])
    await settle(1000)
    expect(screen.getByText('1,412 transactions read,\n7 contracts found')).toBeOnTheScreen()
    await press('Review the contracts')
    expect(app.navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Detections'])
  })

  it('leads on to onboarding\'s next step', async () => {
    const app = await show(connection, { onboarded: false })
    await press('Next: add a property')
    expect([app.currentRoute()?.name, deviceState().onboardingStep]).toEqual(['Onboarding', 'property'])
  })

  it('says why it failed, and tries again', async () => {
    const problem = { code: 'unreachable', message: 'Your bank did not respond.' }
    const app = await show({ ...connection, status: 'error', problem, findings: { ...connection.findings, transactions: 0 } })
    expect(screen.getByText(problem.message)).toBeOnTheScreen()
    await press('Try again')
    expect(app.callsTo('syncConnection')).toHaveLength(1)
  })
})
