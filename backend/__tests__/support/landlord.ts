import { createId } from '../../src/utils/createId'
import { matchAll } from '../../src/services/blocks/filters'
import { findTransactions } from '../../src/services/blocks/queries'
import { changeBooks } from '../../src/services/books/changeBooks'
import { TODAY } from './testServer'

export const TENANT = { counterparty: 'Jonas Albers', counterpartyIban: 'DE02120300000000202051' }
export const LENDER = { counterparty: 'Musterbank AG', counterpartyIban: 'DE02500105170137075030' }
export const SHOP = { counterparty: 'Müller & Söhne', counterpartyIban: 'DE02100500000054540402' }

export const booked = (bookingDate, amountCents, party, remittance = '') => ({ bookingDate, amountCents, ...party, remittance })
export const monthly = (months, amountCents, party, remittance) => months.map((month) => booked(`2026-${month}-02`, amountCents, party, remittance))

/** Gives the owner one more account with these bookings, and answers its id. */
export const giveAccount = (owner, bookings, fields = {}) => changeBooks(owner.rows, async (books) => {
  const coverage = [{ source: 'test', from: '2026-01-01', to: TODAY }]
  const account = { iban: 'DE89370400440532013000', name: 'Girokonto', ownerName: 'Mira Held', currency: 'EUR', sample: false, unreadableCount: 0 }
  const { _id: accountId } = await books.accounts.insert({ ...account, coverage, ...fields })
  for (const booking of bookings) {
    books.bookings.put({ id: createId(), accountId, sources: ['test'], ...booking })
  }
  return accountId
})

/** An owner with one flat and one account. */
export const landlord = async (server, bookings = []) => {
  const owner = await server.newOwner()
  const flat = await owner.post('/properties', { name: 'Flat A', street: 'Ahornsteig 12', units: ['Left', 'Right'] })
  return { owner, flat, accountId: await giveAccount(owner, bookings) }
}

export const countTransactions = async (owner) => (await findTransactions(owner.rows, matchAll([]))).length
