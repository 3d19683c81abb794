import { changedContract } from '@mietfluss/core/contractChange'
import type { Contract } from '@mietfluss/types'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { page, refusal, TODAY } from './support/fakeApi'
import { house, lease, suggestion } from './support/landlord'
import { pick } from './support/pick'
import { press, renderApp, setOnline, settle, type } from './support/renderApp'

const loanOf = (parts: object, split: Contract['split']): Contract => {
  const amounts = { installmentCents: 100_000, interestCents: null, principalCents: null, ...parts }
  return { ...lease, type: 'loan', unit: null, baseRentCents: null, utilitiesCents: null, ...amounts, split, terms: [{ from: '2025-01', ...amounts }] }
}
const unsplitLoan = loanOf({}, null)
const printedLoan = loanOf({ interestCents: 30_000, principalCents: 70_000 }, 'printed')

const open = async (contract: Contract) => {
  const suggested = contract.status === 'suggested'
  const app = await renderApp('ContractForm', {
    params: suggested ? { detectionId: contract.id } : { id: contract.id },
    answers: {
      [suggested ? 'listDetections' : 'listContracts']: page([contract]),
      listProperties: page([house]),
      changeContract: contract,
      acceptDetection: contract,
      answerAddress: { propertyId: 'made' },
      deleteContract: { ok: true },
    },
  })
  const sent = () => app.callsTo(suggested ? 'acceptDetection' : 'changeContract').at(-1)?.body
  /** What the server makes of what was sent. */
  const stored = () => changedContract({ ...contract, partsMonth: '2026-12' }, sent(), TODAY)
  return { ...app, sent, stored }
}

const dialog = () => within(screen.UNSAFE_getByType(Modal))
const typeInDialog = (label: string, text: string) => act(async () => fireEvent.changeText(dialog().getByLabelText(label), text))
const pressInDialog = async (name: string) => {
  fireEvent.press(dialog().getByRole('button', { name }))
  await settle()
}

describe('a new contract', () => {
  const openNew = (params?: object) => renderApp('ContractForm', { params, answers: { listProperties: page([house]), createContract: ({ body }) => body } })

  it('says what is missing or wrong', async () => {
    const app = await openNew()
    await type('Due day (1–28)', '29')
    await press('Save')
    expect(screen.getAllByText('Please fill this in.')).toHaveLength(2)
    expect(screen.getByText('Enter a day from 1 to 28.')).toBeOnTheScreen()
    expect(app.callsTo('createContract')).toEqual([])
  })

  it('is a lease of a unit, with amounts as people type them', async () => {
    const app = await openNew({ propertyId: house.id })
    await type('Tenant', 'Emil Tannhoff')
    await pick('Unit', 'Attic')
    await type('Base rent', '1.234,56')
    await type('Utilities', '150 €')
    await type('IBAN (optional)', ' ')
    await press('Save')
    expect(app.callsTo('createContract')[0]?.body).toMatchObject({
      type: 'lease', propertyId: house.id, unit: 'Attic', counterpartyIban: null, dueDay: 3, graceDays: 5, startDate: '2026-12-01',
      terms: [{ from: '2026-12', baseRentCents: 123_456, utilitiesCents: 15_000 }],
    })
  })

  it('keeps its amount when it turns out to be a quarterly fee', async () => {
    const app = await openNew()
    await type('Base rent', '555')
    await press('Maintenance fee', 'radio')
    await type('Payee', 'WEG Ahornsteig')
    await pick('Interval', 'Quarterly')
    await press('Save')
    expect(app.callsTo('createContract')[0]?.body).toMatchObject({ intervalMonths: 3, terms: [{ from: '2026-12', amountCents: 55_500 }] })
  })
})

describe('a loan', () => {
  it('cannot be saved until its parts add up', async () => {
    const app = await open(unsplitLoan)
    await type('Interest part', '300')
    await type('Principal part', '600')
    expect(screen.getByText('€300.00 + €600.00 = €900.00, which is €100.00 short of €1,000.00.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    await press('Set principal to €700.00')
    await press('Save')
    expect(app.stored()).toMatchObject({ split: 'stored', terms: [{ from: '2025-01', interestCents: 30_000, principalCents: 70_000 }] })
  })

  it('gets no parts that nobody has given', async () => {
    const app = await open(unsplitLoan)
    await type('Interest rate', '2,4')
    expect(screen.getByRole('radio', { name: /As an annuity/ })).toBeDisabled()
    await press('Save')
    expect(app.stored()).toMatchObject({ split: null, interestRatePct: 2.4, terms: unsplitLoan.terms })
  })

  it('has its parts worked out from rate and remaining debt', async () => {
    const app = await open(unsplitLoan)
    await press('Work out from remaining debt')
    await typeInDialog('Interest rate', '2,4')
    await typeInDialog('Remaining debt', '150.000')
    await press('Apply')
    await press('Save')
    expect(app.stored()).toMatchObject({ split: 'annuity', interestRatePct: 2.4, terms: printedLoan.terms })
  })

  it('does not hand printed parts on to a new instalment', async () => {
    const app = await open(printedLoan)
    await type('Monthly instalment', '1200')
    await press('Save')
    await pressInDialog('Save')
    expect(app.stored()).toMatchObject({ split: 'printed', terms: [...printedLoan.terms, { from: '2026-12', installmentCents: 120_000, interestCents: null }] })
  })
})

describe('the history of terms', () => {
  const [first, second] = lease.terms

  it('is not sent with a change that does not touch it', async () => {
    const app = await open(lease)
    await press('Loan', 'radio')
    await press('Lease', 'radio')
    await pick('Property', 'No property')
    await press('Save')
    expect(app.sent()).not.toHaveProperty('terms')
    expect(app.stored()).toMatchObject({ propertyId: null, unit: null, terms: lease.terms })
  })

  it('gets a new term for a rise', async () => {
    const app = await open(lease)
    await type('Base rent', '840')
    await press('Save')
    expect(screen.getByText('You changed €950.00 to €990.00.')).toBeOnTheScreen()
    await pick('Applies from', 'February 2027')
    await pressInDialog('Save')
    expect(app.stored().terms).toEqual([first, second, { from: '2027-02', baseRentCents: 84_000, utilitiesCents: 15_000 }])
  })

  it('takes a correction in the current term alone', async () => {
    const app = await open(lease)
    await type('Base rent', '810')
    await type('Utilities', '140')
    await press('Save')
    await press(/It is a correction/, 'radio')
    await pressInDialog('Save')
    expect(app.stored().terms).toEqual([first, { ...second, baseRentCents: 81_000, utilitiesCents: 14_000 }])
  })

  it('survives dividing a suggestion\'s amount, whose address becomes a property', async () => {
    const terms = [{ from: '2025-01', baseRentCents: 90_000, utilitiesCents: null }, { from: '2026-03', baseRentCents: 95_000, utilitiesCents: null }]
    const app = await open(suggestion('a', { baseRentCents: 95_000, utilitiesCents: null, terms, propertyId: null, address: 'Uferzeile 8' }))
    await type('Utilities', '150')
    await press('Set base rent to €800.00')
    await press('Save')
    expect(app.stored()).toMatchObject({ propertyId: 'made', terms: [{ from: '2025-01', baseRentCents: 90_000 }, second] })
  })

  it('keeps a typed split in the earlier term when a change of amount is added', async () => {
    const unsplitAmounts = { baseRentCents: 95_000, utilitiesCents: null }
    const app = await open(suggestion('a', { ...unsplitAmounts, terms: [{ from: '2025-01', ...unsplitAmounts }] }))
    await type('Base rent', '800')
    await type('Utilities', '150')
    await press('Add a change of amount')
    await typeInDialog('Base rent', '840')
    await press('Apply')
    await press('Save')
    expect(app.stored().terms).toEqual([
      { from: '2025-01', baseRentCents: 80_000, utilitiesCents: 15_000 },
      { from: '2026-12', baseRentCents: 84_000, utilitiesCents: 15_000 },
    ])
  })

  it('keeps a typed rise when an earlier term is corrected', async () => {
    await open(lease)
    await type('Base rent', '840')
    await press(/From the start/)
    await typeInDialog('Base rent', '760')
    await press('Apply')
    await press('Save')
    expect(screen.getByText('You changed €950.00 to €990.00.')).toBeOnTheScreen()
  })

  it('lets an earlier term be corrected, and the current one be removed', async () => {
    const app = await open(lease)
    await press(/From the start/)
    await typeInDialog('Base rent', '760')
    await press('Apply')
    expect(screen.getByLabelText('Base rent')).toHaveDisplayValue('€800.00')
    await press(/From Mar 2026/)
    await press('Remove this amount')
    expect(screen.getByLabelText('Base rent')).toHaveDisplayValue('€760.00')
    await press('Save')
    expect(app.stored().terms).toEqual([{ ...first, baseRentCents: 76_000 }])
  })

  it('lets no new term overwrite another', async () => {
    await open(lease)
    await press('Add a change of amount')
    await pick('Applies from', 'March 2026')
    await press('Apply')
    expect(screen.getByText('An amount already starts in this month.')).toBeOnTheScreen()
  })

  it('keeps a rise that is agreed for later', async () => {
    const agreed = { from: '2027-01', baseRentCents: 90_000, utilitiesCents: 15_000 }
    const app = await open({ ...lease, terms: [first, second, agreed] })
    await type('Base rent', '840')
    await press('Save')
    await pressInDialog('Save')
    expect(app.stored().terms).toEqual([first, second, { ...second, from: '2026-12', baseRentCents: 84_000 }, agreed])
  })
})

describe('a saved contract', () => {
  it('ends with this month unless told otherwise', async () => {
    const app = await open(lease)
    await press('End contract')
    await pressInDialog('End contract')
    expect(app.stored()).toMatchObject({ endDate: '2026-12-31', terms: lease.terms })
  })

  it('is deleted after one question', async () => {
    const app = await open(lease)
    await type('Tenant', 'Somebody else')
    await press('Delete contract')
    await press('Delete')
    expect([app.callsTo('deleteContract').length, app.currentRoute()?.name]).toEqual([1, 'Portfolio'])
  })

  it('keeps what was typed when saving fails or is blocked, and asks before it is lost', async () => {
    const app = await open(lease)
    app.answers.changeContract = refusal(503, 'Try again later.')
    await type('Tenant', 'Mira Brandt')
    await press('Save')
    expect(screen.getByText('Try again later.')).toBeOnTheScreen()
    await setOnline(false)
    await press('Save')
    await press('Close')
    await press('Keep editing')
    expect(app.callsTo('changeContract')).toHaveLength(1)
    expect(screen.getByLabelText('Tenant')).toHaveDisplayValue('Mira Brandt')
  })

  it('may be gone', async () => {
    await renderApp('ContractForm', { params: { id: 'deleted' } })
    expect(screen.getByText('This contract is no longer here')).toBeOnTheScreen()
  })
})

it('saves utilities of 0 for a lease whose utilities were unknown', async () => {
  const amounts = { baseRentCents: 6000, utilitiesCents: null }
  const app = await open({ ...lease, ...amounts, terms: [{ from: '2025-01', ...amounts }] })
  await type('Utilities', '0')
  await press('Save')
  expect(app.stored().terms).toEqual([{ from: '2025-01', baseRentCents: 6000, utilitiesCents: 0 }])
})
