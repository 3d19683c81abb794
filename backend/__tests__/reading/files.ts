import assert from 'node:assert'
import { readFileSync } from 'node:fs'
import { readStatementFile } from '../../src/banking/statements/readStatementFile'
import { unpackList } from '../../src/utils/packedList'

export const SAMPLES = 'test/data/statements'
export const OWN_IBAN = 'DE89370400440532013000'
export const TENANT_IBAN = 'DE02120300000000202051'

export const sample = (name: string) => readFileSync(`${SAMPLES}/${name}`)
export const expectedIn = (folder: string) => JSON.parse(readFileSync(`${folder}/expected.json`, 'utf8'))

export const read = async (content: string | Buffer, more = {}) => {
  const options = { iban: OWN_IBAN, currency: 'EUR', today: '2026-12-20', maxBookings: 100_000, ...more }
  const result = await readStatementFile({ ...options, readBytes: () => Buffer.from(content) })
  return { ...result, statements: result.statements?.map((statement) => ({ ...statement, bookings: unpackList(statement.bookings) })) }
}

export const statementsIn = async (content: string | Buffer, more = {}) => {
  const result = await read(content, more)
  assert.ok(result.statements, JSON.stringify(result.refusal))
  return result.statements
}

export const bookingsIn = async (content: string | Buffer, more = {}) => (await statementsIn(content, more)).flatMap(({ bookings }) => bookings)
export const refusalOf = async (content: string | Buffer, more = {}) => (await read(content, more)).refusal

/** Day, cents, party and text of each booking, in a fixed order. */
export const brief = (bookings) =>
  bookings.map(({ bookingDate, amountCents, counterparty, remittance }) => [bookingDate, amountCents, counterparty, remittance].join('|')).sort()

/** The wanted bookings that are not there, and those that are there but not wanted. */
export const mismatches = (bookings, wanted) => {
  const unwanted = [...bookings]
  const missing = wanted.toSorted((a, b) => JSON.stringify(b).length - JSON.stringify(a).length).filter(({ remittanceIncludes = '', ...fields }) => {
    const at = unwanted.findIndex((booking) =>
      booking.remittance.includes(remittanceIncludes) && Object.entries(fields).every(([field, value]) => booking[field] === value))
    return at < 0 || !unwanted.splice(at, 1)
  })
  return [...missing, ...unwanted]
}
