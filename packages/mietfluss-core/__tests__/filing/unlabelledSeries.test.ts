import { booking, file, LINDEN, monthly, privateLife } from './scene'

const fileWithTenant = (bookings: ReturnType<typeof monthly>) =>
  file([...bookings, ...monthly(950, 'Jonas Albers', 'Miete'), ...privateLife()], { properties: [{ ...LINDEN, units: ['EG', 'OG'] }] })

describe('a monthly debit whose text holds only account numbers', () => {
  const ownRent = monthly(-1100, 'Erich Voll', 'Miete')

  test.each([[-246, '812/4'], [-18, '812/111 TG']])('of %d by a property manager for "%s" is a maintenance fee', (euros, text) => {
    const { filings } = fileWithTenant([...monthly(euros, 'Domus Hausverwaltung', text), ...ownRent])
    expect(filings[0]).toMatchObject({ category: 'maintenance_fee', contractId: expect.any(String) })
  })

  test('waits for review if it could be the owner\'s own rent', () => {
    const { filings } = fileWithTenant(monthly(-420, 'Domus Hausverwaltung', '812/4'))
    expect(filings[0]).toMatchObject({ category: 'unassigned', propertyId: null, toReview: true })
  })

  test.each([[-980, 'Domus Hausverwaltung'], [-29, 'Domus Hausverwaltung'], [-89, 'Parkhaus Verwaltungs-GmbH']])('of %d by %s is no contract', (euros, payee) => {
    expect(fileWithTenant([...monthly(euros, payee, '812/4'), ...ownRent]).amounts).toEqual([950])
  })

  test('is a maintenance fee if one debit of that amount to the payee has a fee keyword', () => {
    const debits = [...monthly(-245, 'Focke GmbH', '203/05'), booking('2026-06-18', -245, 'Focke GmbH', 'Hausgeld Juni')]
    expect(fileWithTenant(debits).filings[0]).toMatchObject({ category: 'maintenance_fee', contractId: expect.any(String) })
  })

  test('is unassigned if the debit with the fee keyword has another amount', () => {
    const debits = [...monthly(-99, 'Focke GmbH', '203/05'), booking('2026-06-18', -245, 'Focke GmbH', 'Hausgeld Juni')]
    expect(fileWithTenant(debits).filings[0]!.category).toBe('unassigned')
  })
})

test('monthly income without a keyword whose amount never repeats is no lease, even with a vacant unit', () => {
  expect(fileWithTenant(monthly([4100, 4180, 4050, 4120, 4210], 'Seelotsen Nord', 'Verteilung')).amounts).toEqual([950])
})
