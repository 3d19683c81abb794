import { fireEvent, screen } from '@testing-library/react-native'
import { page, refusal } from './support/fakeApi'
import { suggestion } from './support/landlord'
import { books, hardware, instalment, unsplit, water } from './support/money'
import { pick } from './support/pick'
import { press, renderApp, settle } from './support/renderApp'

const open = async (transaction, answers = {}) => {
  const app = await renderApp('TransactionDetail', {
    params: { id: transaction.id },
    answers: { ...books, getTransaction: transaction, ...answers },
  })
  return { ...app, sent: () => app.callsTo('changeTransaction').map(({ body }) => body) }
}

it('shows the split and its reason, and sends nothing if nothing was changed', async () => {
  const app = await open(instalment)
  expect(screen.getByText('Interest · 30%')).toBeOnTheScreen()
  expect(screen.getByText(/The IBAN matches your loan contract. The contract sets the split./)).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: 'Apply to 11 similar and future ones' })).not.toBeChecked()
  await pick('Category', 'Other')
  await pick('Category', 'Interest + Principal')
  await press('Save')
  expect(app.sent()).toEqual([])
  expect(app.currentRoute()?.name).toBe('Portfolio')
})

it('sends only the changed field, so that the split stays automatic', async () => {
  const app = await open(instalment)
  await pick('Property', 'The old house')
  await press('Save')
  expect(app.sent()).toEqual([{ propertyId: 'house' }])
})

it('makes a rule of a correction', async () => {
  const app = await open(hardware)
  expect(screen.queryByText('This is a repair')).toBeNull()
  await pick('Category', 'Operating cost')
  await press(/This is a repair/, 'checkbox')
  await press(/Apply to 11/, 'checkbox')
  await press('Save')
  expect(app.sent()).toEqual([{ category: 'operating_cost', repair: true, applyToSimilar: true }])
})

it('keeps a correction that could not be saved, and asks before dropping it', async () => {
  await open(water, { changeTransaction: refusal(503, 'Not now.') })
  await pick('Category', 'Other')
  await press('Save')
  expect(screen.getByText('Not now.')).toBeOnTheScreen()
  expect(screen.getByText('Private payments stay out of the cash flow.')).toBeOnTheScreen()
  await press('Back')
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

it('resets to automatic', async () => {
  const app = await open({ ...water, chosen: true })
  app.answers.getTransaction = water
  await press(/Reset to automatic/)
  expect(app.sent()).toEqual([{ reset: true }])
  expect(screen.queryByText('Reset to automatic')).toBeNull()
})

it('leads from an unsplit instalment to its suggested loan', async () => {
  const app = await open({ ...unsplit, contractId: 'found' }, { listDetections: page([suggestion('found', { type: 'loan' })]) })
  await press('Enter interest and principal')
  expect(app.currentRoute()).toMatchObject({ name: 'ContractForm', params: { detectionId: 'found' } })
})

it('offers neither a property nor dividing in another currency', async () => {
  await open({ ...hardware, currency: 'CHF' })
  expect(screen.getAllByRole('combobox')).toHaveLength(1)
  expect(screen.queryByText('Divide this transaction')).toBeNull()
})

describe('dividing', () => {
  it('saves only parts that add up, with the booking\'s sign', async () => {
    const app = await open(water)
    await press(/Divide this transaction/)
    fireEvent.changeText(screen.getAllByLabelText('Amount')[0], '100')
    await settle()
    expect(screen.getByText('€48.61 is left to assign.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    await press('Use the rest: €48.61')
    await press('Save')
    const share = { category: 'operating_cost', propertyId: 'house', repair: false }
    expect(app.sent()).toEqual([{ shares: [{ ...share, amountCents: -10_000 }, { ...share, amountCents: -4861 }] }])
  })

  it('divides evenly without losing a cent', async () => {
    const app = await open(water)
    await press(/Divide this transaction/)
    await press('Add a part')
    await press('Divide evenly')
    await press('Save')
    expect(app.sent()[0].shares.map(({ amountCents }) => amountCents)).toEqual([-4954, -4953, -4954])
  })

  it('shows each part\'s property, and joins the parts again', async () => {
    const parts = [{
      category: 'operating_cost',
      amountCents: -10_000,
      propertyId: 'flat',
      repair: true,
    }, { category: 'other', amountCents: -4861, propertyId: null }]
    const app = await open({ ...water, parts, reason: { ...water.reason, category: 'divided' } })
    expect(screen.getByText('Uferzeile 8 · Repair')).toBeOnTheScreen()
    expect(screen.queryByRole('combobox')).toBeNull()
    await press('Join the parts again')
    expect(app.sent()).toEqual([{ shares: null }])
  })
})

describe('the owner\'s rules', () => {
  it('explains where rules come from while there are none', async () => {
    await renderApp('Rules', { answers: books })
    expect(screen.getByText('No rules yet')).toBeOnTheScreen()
  })

  it('lists rules and own homes, and deletes them after asking', async () => {
    const rule = {
      id: 'rule',
      counterparty: 'Baumarkt',
      reference: null,
      incoming: false,
      category: 'operating_cost',
      propertyId: 'flat',
      transactionCount: 4,
    }
    const app = await renderApp('Rules', {
      answers: { ...books, listRules: page([rule]), listHomes: page([{ id: 'home', street: 'Lindenallee 4' }]), deleteRule: {}, deleteHome: {} },
    })
    expect(screen.getByLabelText('Baumarkt')).toHaveTextContent(/Money out · 4 transactions.*Operating cost.*Uferzeile 8$/u)
    await press('Delete the rule for Baumarkt')
    await press('Delete')
    await press('Remove Lindenallee 4 as your own home')
    await press('Remove')
    expect([...app.callsTo('deleteRule'), ...app.callsTo('deleteHome')].map(({ params }) => params.id)).toEqual(['rule', 'home'])
  })
})
