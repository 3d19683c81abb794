import type { Detection } from '@mietfluss/types'
import { screen } from '@testing-library/react-native'
import { monthDotsOf } from '@/utils/detections'
import { type Answers, page, TODAY } from './support/fakeApi'
import { house, lease, suggestion } from './support/landlord'
import { pick } from './support/pick'
import { press, renderApp } from './support/renderApp'

const done = { ok: true }
const atNewAddress = { propertyId: null, address: 'Uferzeile 8' }
const listing = (suggested: Detection[], dismissed: Detection[] = []) => ({ query }) => page(query.status === 'dismissed' ? dismissed : suggested)
const open = (suggested: Detection[], answers: Answers = {}) => renderApp('Detections', {
  answers: {
    listDetections: listing(suggested),
    listProperties: page([house]),
    answerAddress: ({ body }) => (body.use === 'home' ? { homeId: 'home' } : { propertyId: 'made' }),
    acceptDetections: ({ body }) => page(body.ids.map((id) => ({ ...lease, id }))),
    ...answers,
  },
})

it('shows a suggestion with its months, and opens its transactions', async () => {
  const app = await open([suggestion('a', { type: 'loan', intervalMonths: 3 })])
  expect(screen.getByText('−€950.00')).toBeOnTheScreen()
  expect(screen.getByText('Quarterly')).toBeOnTheScreen()
  expect(screen.getByLabelText('Matched months: July, August')).toBeOnTheScreen()
  await press(/Loan · 2 payments/)
  expect(app.currentRoute()).toMatchObject({ name: 'TransactionList', params: { contractId: 'a' } })
})

it.each([
  [{}, '2026-12'],
  [{ endDate: '2026-08-31' }, '2026-08'],
  [{ months: ['2025-10', '2025-11'] }, '2025-11'],
])('draws twelve months that hold a payment: %j', (changes, last) => {
  const dots = monthDotsOf(suggestion('a', changes), TODAY)
  expect([dots.length, dots.at(-1)?.month, dots.filter(({ matched }) => matched).length]).toEqual([12, last, 2])
})

it('assigns a property, and opens the form to accept', async () => {
  const app = await open([suggestion('a', { propertyId: null })], { changeDetection: suggestion('a') })
  await pick('Property for Mira Oltmann', house.name)
  expect(app.callsTo('changeDetection')[0]?.body).toEqual({ propertyId: house.id })
  await press('Accept')
  expect(screen.getByLabelText('Tenant')).toHaveDisplayValue('Mira Oltmann')
})

it('undoes a dismissal from its toast, or later from the list', async () => {
  const app = await open([suggestion('a')], { dismissDetection: done, restoreDetection: done })
  app.answers.listDetections = listing([], [suggestion('a')])
  await press('Dismiss')
  await press('Undo')
  await press('Dismissed (1)')
  await press('Restore Mira Oltmann')
  expect(app.callsTo('restoreDetection').map(({ params }) => params.id)).toEqual(['a', 'a'])
})

it('makes a property of an address in one tap', async () => {
  const app = await open([suggestion('a', atNewAddress)])
  await press('Add Uferzeile 8 as a property')
  expect(app.callsTo('answerAddress')[0]?.body).toEqual({ street: 'Uferzeile 8', use: 'property' })
})

it('takes "my own home" for an answer, and takes it back', async () => {
  const app = await open([suggestion('a', { ...atNewAddress, question: 'home_or_property' })], { deleteHome: done })
  await press('My own home')
  await press('Undo')
  expect(app.callsTo('deleteHome')[0]?.params).toEqual({ id: 'home' })
})

it('ends a silent lease with its last paid month, if the owner says so', async () => {
  await open([suggestion('a', { question: 'ended_or_arrears' })])
  expect(screen.getByText(/August 2026/)).toBeOnTheScreen()
  await press('It has ended')
  expect(screen.getByText('31 Aug 2026', { includeHiddenElements: true })).toBeOnTheScreen()
})

describe('accepting all', () => {
  it('makes each property once, and returns to the portfolio', async () => {
    const app = await open([suggestion('a', atNewAddress), suggestion('b', atNewAddress), suggestion('c')])
    await press('Accept all 3')
    expect(app.callsTo('answerAddress').map(({ body }) => body.street)).toEqual(['Uferzeile 8'])
    expect(app.callsTo('acceptDetections')[0]?.body).toEqual({ ids: ['a', 'b', 'c'] })
    expect(app.currentRoute()?.name).toBe('Portfolio')
  })

  it('leaves out what has a question, and whatever else names a doubted address', async () => {
    const doubted = [suggestion('c', { ...atNewAddress, question: 'home_or_property' }), suggestion('d', atNewAddress)]
    const app = await open([suggestion('a'), suggestion('b'), ...doubted, suggestion('e', { question: 'is_it_letting' })])
    await press('Accept the 2 clear ones')
    expect([app.callsTo('answerAddress'), app.callsTo('acceptDetections')[0]?.body]).toEqual([[], { ids: ['a', 'b'] }])
    expect(app.currentRoute()?.name).toBe('Detections')
  })

  it('leaves out what the new property has changed or brought up', async () => {
    const app = await open([suggestion('a', atNewAddress), suggestion('b')])
    app.answers.listDetections = listing([suggestion('a'), suggestion('b', { amountCents: 100_500 }), suggestion('unseen')])
    await press('Accept all 2')
    expect(app.callsTo('acceptDetections')[0]?.body).toEqual({ ids: ['a'] })
  })
})

it.each([
  [{ kind: 'amount', term: { from: '2026-10' }, previousCents: 95_000, amountCents: 99_000 }, /October 2026, €990.00 .* €950.00/, 'Use new amount', 'acceptProposal'],
  [{ kind: 'end', endDate: '2026-08-31' }, /ended on 31 Aug 2026/, 'Leave as it is', 'dismissProposal'],
])('proposes a change to a contract: %j', async (change, sentence, button, route) => {
  const proposal = { id: 'proposal', contractId: lease.id, contractType: 'lease', counterparty: lease.counterparty, ...change }
  const app = await open([], { listProposals: page([proposal]), [route]: done })
  expect(screen.getByText(sentence)).toBeOnTheScreen()
  await press(button)
  expect(app.callsTo(route)[0]?.params).toEqual({ id: 'proposal' })
})

it('keeps a contract without a property within reach', async () => {
  const app = await open([], { listContracts: page([{ ...lease, propertyId: null }]) })
  await press(/Mira Oltmann/)
  expect(app.currentRoute()).toMatchObject({ name: 'ContractForm', params: { id: lease.id } })
})

it('leads an owner with nothing to a bank', async () => {
  const app = await open([])
  await press('Connect a bank')
  expect(app.currentRoute()?.name).toBe('ConnectBank')
})
