import { addMonths, dayIn } from '@mietfluss/core'
import { MAX_BLOCK_TRANSACTIONS } from '../src/services/blocks/blockFormat'
import { booked, landlord, SHOP, TENANT } from './support/landlord'
import { testServer } from './support/testServer'

const server = testServer()

const listAmounts = async (owner, query) => (await owner.list(`/transactions?${query}`)).map(({ amountCents }) => amountCents)

const listAmountsByPage = async (owner, query) => {
  const pages = []
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = await owner.get(`/transactions?${query}&cursor=${cursor}`)
    pages.push(items.map(({ amountCents }) => amountCents))
    cursor = nextCursor
  }
  return pages
}

test.each([
  ['müller', [-123456]], ['MUELLER', [-123456]], ['muller', [-123456]], ['mu\u0308ller', [-123456]], ['albers jonas', [95000]], ['strasse', [-123456]],
  ['1.234,56', [-123456]], ['1234.56', [-123456]], ['950 €', [95000]], ['(2', [-123456]], ['.*', []], ['albers söhne', []],
])('a search for %s', async (search, expectedAmounts) => {
  const { owner } = await landlord(server, [booked('2026-03-05', -123456, SHOP, 'Hauptstraße (2x)'), booked('2026-03-02', 95000, TENANT)])
  expect(await listAmounts(owner, `search=${encodeURIComponent(search)}`)).toEqual(expectedAmounts)
})

describe('with a match in each of eight months', () => {
  const BOOKINGS = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((monthNumber) => {
    const bookingDate = dayIn(addMonths('2025-12', monthNumber), 15)
    return [booked(bookingDate, -monthNumber, SHOP, 'Farbe'), booked(bookingDate, -100, SHOP, 'Pinsel')]
  })

  test('the pages list each match once, latest first', async () => {
    const { owner } = await landlord(server, BOOKINGS)
    expect(await listAmountsByPage(owner, 'search=farbe&limit=3')).toEqual([[-8, -7, -6], [-5, -4, -3], [-2, -1]])
  })

  test('a month limits the search', async () => {
    const { owner } = await landlord(server, BOOKINGS)
    expect(await listAmounts(owner, 'search=farbe&month=2026-03')).toEqual([-3])
  })

  test('a filter that only the earliest match passes still finds it', async () => {
    const { owner } = await landlord(server, [booked('2025-12-15', 50, SHOP, 'Farbe retour'), ...BOOKINGS])
    expect(await listAmountsByPage(owner, 'search=farbe&flow=income&limit=1')).toEqual([[50]])
  })
})

test('a search finds matches in every block of a month', async () => {
  const otherBookings = Array.from({ length: MAX_BLOCK_TRANSACTIONS }, (_, index) => booked('2026-03-15', -100 - index, SHOP, 'Pinsel'))
  const { owner } = await landlord(server, [booked('2026-03-01', -1, SHOP, 'Farbe'), ...otherBookings, booked('2026-03-31', -2, SHOP, 'Farbe')])
  expect(await listAmounts(owner, 'search=farbe')).toEqual([-2, -1])
})

test('a line break in a text does not shift the match to another booking', async () => {
  const { owner } = await landlord(server, [booked('2026-03-01', -1, SHOP, 'Pinsel\nFarbe'), booked('2026-03-02', -2, SHOP, 'Leiter')])
  expect(await listAmounts(owner, 'search=farbe')).toEqual([-1])
})
