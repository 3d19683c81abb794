import { booked, giveAccount, landlord, LENDER, monthly } from './support/landlord'
import { testServer } from './support/testServer'

const server = testServer()
const FIRST_TERM = { from: '2024-08', installmentCents: 100000, interestCents: 30000, principalCents: 70000 }
const NEW_AMOUNTS = { installmentCents: 110000, interestCents: 29000, principalCents: 81000 }
const INSTALMENTS = [...monthly(['06', '07', '08', '09'], -100000, LENDER, 'Darlehensrate'), booked('2027-01-02', -110000, LENDER, 'Darlehensrate')]

/** An annuity at 3% whose parts were typed in August 2026. */
const setUpAnnuity = async (fields = {}) => {
  server.setDay('2026-08-15')
  const { owner, flat } = await landlord(server, INSTALMENTS)
  const loan = { type: 'loan', ...LENDER, propertyId: flat.id, dueDay: 2, startDate: '2024-08-01', split: 'annuity', interestRatePct: 3 }
  const { id } = await owner.post('/contracts', { ...loan, terms: [FIRST_TERM], ...fields })
  return {
    owner,
    changeLoan: (day, change) => {
      server.setDay(day)
      return owner.post(`/contracts/${id}`, change)
    },
    getInterestCents: async (month) => -(await owner.get(`/cash-flow?month=${month}`)).byCategory.interest,
  }
}

describe('an annuity', () => {
  it('keeps its past interest under a new term', async () => {
    const { changeLoan, getInterestCents } = await setUpAnnuity()
    await changeLoan('2027-01-09', { terms: [FIRST_TERM, { from: '2027-01', ...NEW_AMOUNTS }], split: 'annuity' })
    expect([await getInterestCents('2026-08'), await getInterestCents('2027-01')]).toEqual([30000, 29000])
  })

  it('keeps its past interest under a new term that is sent without split', async () => {
    const { changeLoan, getInterestCents } = await setUpAnnuity()
    await changeLoan('2027-01-09', { terms: [FIRST_TERM, { from: '2027-01', ...NEW_AMOUNTS }] })
    expect(await getInterestCents('2026-09')).toBe(29825)
  })

  it('keeps its past interest under a new term that starts before the parts were typed', async () => {
    const { changeLoan, getInterestCents } = await setUpAnnuity()
    await changeLoan('2026-09-09', { terms: [FIRST_TERM, { from: '2026-07', ...NEW_AMOUNTS }], split: 'annuity' })
    expect(await getInterestCents('2026-06')).toBe(30349)
  })

  it('has its former interest after a new term is removed', async () => {
    const { changeLoan, getInterestCents } = await setUpAnnuity()
    await changeLoan('2027-01-09', { terms: [FIRST_TERM, { from: '2027-01', ...NEW_AMOUNTS }], split: 'annuity' })
    await changeLoan('2027-01-09', { terms: [FIRST_TERM], split: 'annuity' })
    expect(await getInterestCents('2026-08')).toBe(30000)
  })

  it('keeps its past interest if it was stored without partsMonthsByTerm', async () => {
    const { owner, changeLoan, getInterestCents } = await setUpAnnuity()
    await owner.rows.contracts.updateMany({}, { $unset: { partsMonthsByTerm: true } })
    await changeLoan('2027-01-09', { terms: [FIRST_TERM, { from: '2027-01', ...NEW_AMOUNTS }], split: 'annuity' })
    expect(await getInterestCents('2026-08')).toBe(30000)
  })

  it('accepts a proposed instalment without parts, and keeps its past interest', async () => {
    const { owner, getInterestCents } = await setUpAnnuity()
    server.setDay('2027-02-09')
    await giveAccount(owner, [booked('2027-02-02', -110000, LENDER, 'Darlehensrate')], { iban: null })
    const [{ id }] = await owner.list('/proposals')
    await owner.post(`/proposals/${id}/accept`)
    expect(await getInterestCents('2026-09')).toBe(29825)
  })

  it('rolls corrected parts from the month of the correction', async () => {
    const { changeLoan, getInterestCents } = await setUpAnnuity()
    await changeLoan('2026-09-09', { interestCents: 40000, principalCents: 60000, split: 'annuity' })
    expect(await getInterestCents('2026-09')).toBe(40000)
  })

  it('has the typed parts in its first instalment if it starts in the future', async () => {
    const { getInterestCents } = await setUpAnnuity({ startDate: '2027-01-01', terms: [{ from: '2027-01', ...NEW_AMOUNTS }] })
    server.setDay('2027-01-09')
    expect(await getInterestCents('2027-01')).toBe(29000)
  })
})
