import { screen } from '@testing-library/react-native'
import { type Answers, keyReused, noAnswer, page, refusal } from './support/fakeApi'
import { house, lease, suggestion } from './support/landlord'
import { books, water } from './support/money'
import { pick } from './support/pick'
import { prepareDevice, press, renderApp, startApp, type } from './support/renderApp'

const notFound = refusal(404, 'This does not exist.', undefined, 'not_found')

const listKeys = (calls) => calls.map(({ headers }) => headers['Idempotency-Key'])

const openEntryForm = async (answers: Answers, params?: object) => {
  const app = await renderApp('TransactionForm', { params, answers: { ...books, ...answers } })
  await type('Amount', '42')
  return app
}

const openPropertyForm = (answers: Answers) => renderApp('PropertyForm', { answers: { ...books, ...answers } })

const openContractForm = async (answers: Answers) => {
  const app = await renderApp('ContractForm', { answers: { ...books, ...answers } })
  await type('Base rent', '800')
  return app
}

const openSuggestionForm = (answers: Answers) =>
  renderApp('ContractForm', { params: { detectionId: 'a' }, answers: { ...books, listDetections: page([suggestion('a')]), ...answers } })

describe.each([
  { create: 'createTransaction', update: 'changeTransaction', openForm: openEntryForm, label: 'Paid to', field: 'counterparty', resource: water },
  { create: 'createProperty', update: 'changeProperty', openForm: openPropertyForm, label: 'Name', field: 'name', resource: house },
  { create: 'createContract', update: 'changeContract', openForm: openContractForm, label: 'Tenant', field: 'counterparty', resource: lease },
  { create: 'acceptDetection', update: 'changeContract', openForm: openSuggestionForm, label: 'Tenant', field: 'counterparty', resource: lease },
] as const)('after the response to $create is lost', ({ create, update, openForm, label, field, resource }) => {
  const saveWithoutResponse = async () => {
    const app = await openForm({ [create]: noAnswer, [update]: resource })
    await type(label, 'Original')
    await press('Save')
    return app
  }

  it('saves again with the same idempotency key', async () => {
    const app = await saveWithoutResponse()
    await press('Save')
    const [firstKey, secondKey] = listKeys(app.callsTo(create))
    expect(firstKey).toMatch(/^[\da-f-]{36}$/)
    expect(secondKey).toBe(firstKey)
  })

  it('applies a later edit to the stored resource', async () => {
    const app = await saveWithoutResponse()
    app.answers[create] = keyReused('stored')
    await type(label, 'Edited')
    await press('Save')
    expect(app.callsTo(update)).toMatchObject([{ params: { id: 'stored' }, body: { [field]: 'Edited' } }])
    expect(app.currentRoute()?.name).toBe('Portfolio')
  })
})

it('restores the original input after the response to an edit is lost too', async () => {
  const app = await openPropertyForm({ createProperty: ({ body }) => (body.name === 'Edited' ? keyReused('stored') : noAnswer), changeProperty: noAnswer })
  for (const name of ['Original', 'Edited', 'Original']) {
    await type('Name', name)
    await press('Save')
  }
  expect(app.callsTo('changeProperty').map(({ body }) => body.name)).toEqual(['Edited', 'Original'])
})

it('restores the amount of a saved entry after the response to its edit is lost', async () => {
  const entry = { ...water, accountId: null, amountCents: -4200 }
  const app = await renderApp('TransactionForm', { params: { id: entry.id }, answers: { ...books, getTransaction: entry, changeTransaction: noAnswer } })
  for (const amount of ['50', '42']) {
    await type('Amount', amount)
    await press('Save')
  }
  expect(app.callsTo('changeTransaction').map(({ body }) => body)).toEqual([{ amountCents: -5000 }, { amountCents: -4200 }])
})

it('renames a unit from the label that a lost attempt may have stored', async () => {
  const app = await renderApp('PropertyForm', { params: { id: house.id }, answers: { ...books, changeProperty: noAnswer } })
  for (const label of ['Studio', 'Loft']) {
    await type('Unit 1', label)
    await press('Save')
  }
  expect(app.callsTo('changeProperty')[1].body.renamedUnits).toEqual([{ from: house.units[0], to: 'Loft' }, { from: 'Studio', to: 'Loft' }])
})

it('clears the property that a lost attempt has stored, and leaves the untouched contract open', async () => {
  const app = await openEntryForm({ createTransaction: noAnswer, changeTransaction: water }, { propertyId: 'flat' })
  await type('Paid to', 'Schlüsseldienst')
  await press('Save')
  app.answers.createTransaction = keyReused('stored')
  await pick('Property', 'No property')
  await press('Save')
  expect(app.callsTo('changeTransaction').map(({ body }) => [body.propertyId, body.contractId])).toEqual([[null, undefined]])
})

it('keeps the property made from a suggestion\'s address when an edit is applied', async () => {
  const app = await openSuggestionForm({
    listDetections: page([suggestion('a', { propertyId: null, address: 'Uferzeile 8' })]),
    answerAddress: { propertyId: 'created' },
    acceptDetection: keyReused('stored'),
    changeContract: lease,
  })
  await press('Save')
  expect(app.callsTo('changeContract')).toMatchObject([{ body: { propertyId: 'created' } }])
})

describe('adding a property from the Portfolio', () => {
  const addProperty = async () => {
    await press('Add a property')
    await type('Name', house.name)
    await press('Save')
  }

  it('uses another idempotency key for a second form with equal input', async () => {
    const app = await renderApp('Portfolio', { answers: { ...books, createProperty: house } })
    await addProperty()
    await addProperty()
    expect(new Set(listKeys(app.callsTo('createProperty'))).size).toBe(2)
  })

  it('reloads the list when the form is discarded after a lost response', async () => {
    const api = await prepareDevice({ answers: { ...books, createProperty: noAnswer } })
    await startApp()
    await addProperty()
    const requestCount = api.callsTo('listProperties').length
    await press('Close')
    await press('Discard')
    expect(api.callsTo('listProperties')).toHaveLength(requestCount + 1)
  })
})

it('treats the 404 of a repeated delete as success', async () => {
  const app = await renderApp('ContractForm', { params: { id: lease.id }, answers: { ...books, listContracts: page([lease]), deleteContract: notFound } })
  await press(/^Delete contract/)
  await press('Delete')
  expect(screen.getByText('Contract deleted.')).toBeOnTheScreen()
  expect(app.currentRoute()?.name).toBe('Portfolio')
})

it('removes the card after the 404 of a repeated dismissal, without an error', async () => {
  const app = await renderApp('Detections', { answers: { listDetections: page([suggestion('a')]), dismissDetection: notFound } })
  app.answers.listDetections = page([])
  await press('Dismiss')
  expect(screen.getByText('That is already done, or no longer applies.')).toBeOnTheScreen()
  expect(screen.queryByText('Mira Oltmann')).toBeNull()
})

it('does not report zero contracts after a repeated "accept all"', async () => {
  const app = await renderApp('Detections', { answers: { listDetections: page([suggestion('a'), suggestion('b')]) } })
  app.answers.listDetections = page([])
  await press(/^Accept all/)
  expect(screen.getByText('That is already done, or no longer applies.')).toBeOnTheScreen()
})
