import type { BookingFacts } from '../../src'
import { createBookingParser } from '../../src/evidence/profiles'

const RENT: BookingFacts = { bookingDate: '2026-03-02', amountCents: 95_000, counterparty: 'Jonas Albers', counterpartyIban: 'DE01', remittance: 'Miete 03/2026' }

test('bookings that differ only in dates and amounts share one profile', () => {
  const parseBooking = createBookingParser()
  expect(parseBooking({ ...RENT, bookingDate: '2026-04-01', amountCents: 99_000, remittance: 'Miete 04/2026' }).profile).toBe(parseBooking(RENT).profile)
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
    const parseBooking = createBookingParser()
    expect(parseBooking(RENT).profile).not.toBe(parseBooking({ ...RENT, ...difference }).profile)
  })

  test('does not evict the profile of an earlier booking', () => {
    const parseBooking = createBookingParser()
    const expected = parseBooking(RENT).profile
    parseBooking({ ...RENT, ...difference })
    expect(parseBooking(RENT).profile).toBe(expected)
  })
})
