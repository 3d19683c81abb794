import type { BookingFacts } from '../../src'
import { createProfileReader } from '../../src/evidence/profiles'

const RENT: BookingFacts = { bookingDate: '2026-03-02', amountCents: 95_000, counterparty: 'Jonas Albers', counterpartyIban: 'DE01', remittance: 'Miete 03/2026' }

test('bookings that differ only in dates and amounts share one profile', () => {
  const readProfile = createProfileReader()
  expect(readProfile({ ...RENT, bookingDate: '2026-04-01', amountCents: 99_000, remittance: 'Miete 04/2026' })).toBe(readProfile(RENT))
})

describe.each<Partial<BookingFacts>>([
  { amountCents: -95_000 },
  { counterparty: 'Eva Albers' },
  { counterpartyIban: 'DE02' },
  { remittance: 'Kaution' },
  { ultimateParty: 'Eva Albers' },
  { bookingKind: 'Dauerauftrag' },
  { purposeCode: 'RENT' },
])('a booking with %j', (difference) => {
  test('gets its own profile', () => {
    const readProfile = createProfileReader()
    expect(readProfile(RENT)).not.toBe(readProfile({ ...RENT, ...difference }))
  })

  test('does not evict the profile of an earlier booking', () => {
    const readProfile = createProfileReader()
    const expected = readProfile(RENT)
    readProfile({ ...RENT, ...difference })
    expect(readProfile(RENT)).toBe(expected)
  })
})
