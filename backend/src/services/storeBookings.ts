import { mergeRanges } from '@mietfluss/core/calendar'
import { distinct } from '@mietfluss/core/collections'
import type { DayRange } from '@mietfluss/types'
import { type Pairing, withinReach } from '../banking/pairing/pairBookings'
import type { ReadAccount, Reading } from '../banking/ReadBooking'
import type { AccountRow } from '../models/Account'
import { newId } from '../models/owned'
import type { StoredBooking } from '../models/Transaction'
import { dropAccounts } from './accounts'
import type { OpenBooks } from './books/changeBooks'

export interface Stored {
  added: number
  knownIds: string[]
}

export const lastCoveredDay = (ranges: DayRange[]): string => ranges.reduce((last, { to }) => (to > last ? to : last), '')

/** Finds an account by IBAN and currency, or without an IBAN by bank, name and currency. Makes it if it is new. */
export const openAccount = async (books: OpenBooks, account: ReadAccount & Pick<AccountRow, 'bankName' | 'sample'>): Promise<AccountRow> => {
  const { iban, currency, bankName, ownerName, balanceCents, sample } = account
  const name = account.name ?? bankName ?? `•••• ${iban?.slice(-4)}`
  return await books.accounts.findOne(iban ? { iban, currency } : { iban, bankName, name, currency })
    ?? books.accounts.insert({
      iban, currency, bankName, name, ownerName, balanceCents, sample,
      connectionId: null, propertyId: null, coverage: [], lastSyncAt: null, unreadableCount: 0, problem: null,
    })
}

const addCoverage = async (books: OpenBooks, accountId: string, source: string, { covers }: Reading): Promise<void> => {
  const { coverage } = await books.accounts.get({ _id: accountId })
  const own = mergeRanges([...coverage.filter((range) => range.source === source), ...covers]).map((range) => ({ ...range, source }))
  await books.accounts.updateMany({ _id: accountId }, { $set: { coverage: [...coverage.filter((range) => range.source !== source), ...own] } })
}

/** Stores what a connection or a file (the `source`) says of an account. A known booking keeps its id and the owner's choices. */
export const storeBookings = async (books: OpenBooks, accountId: string, source: string, reading: Reading): Promise<Stored> => {
  const onAccount = books.bookings.all().filter((booking) => booking.accountId === accountId)
  const stored = withinReach(onAccount, reading)
  const { known, added }: Pairing = stored.length > 0
    ? await books.context.workers.run('pairBookings', { stored, reading })
    : { known: [], added: reading.bookings }

  const takenIds = new Set(onAccount.map(({ providerTxId }) => providerTxId))
  const takeId = (bankId: string | null | undefined): string | null => (bankId && !takenIds.has(bankId) && takenIds.add(bankId) ? bankId : null)
  const knownIds: string[] = []
  for (const { index, changes } of known) {
    const booking = stored[index] as StoredBooking
    const sources = reading.kind === 'import' || booking.sources.includes(source) ? booking.sources : [...booking.sources, source]
    if (sources !== booking.sources || Object.keys(changes).length > 0) {
      books.bookings.put({ ...booking, ...changes, sources, providerTxId: takeId(changes.bankId) ?? booking.providerTxId })
    }
    knownIds.push(booking._id)
  }
  for (const booking of added) {
    const _id = newId()
    books.bookings.put({ _id, accountId, providerTxId: takeId(booking.bankId) ?? _id, sources: [source], ...booking })
  }
  await addCoverage(books, accountId, source, reading)
  return { added: added.length, knownIds }
}

/** Removes what only this source supplied: bookings, covered days, and unconnected accounts. Answers the number of bookings. */
export const withdrawSource = async (books: OpenBooks, source: string): Promise<number> => {
  const otherImports = await books.imports.find({ source: { $ne: source }, known: { $gt: 0 } })
  const heirs = new Map(otherImports.flatMap((other) => other.knownIds.map((id) => [id, other.source] as const)))
  let removed = 0
  for (const booking of books.bookings.all().filter(({ sources }) => sources.includes(source))) {
    const sources = distinct([...booking.sources, heirs.get(booking._id)]).filter((other) => other !== source)
    if (sources.length > 0) {
      books.bookings.put({ ...booking, sources })
    } else {
      books.bookings.remove(booking._id)
      removed += 1
    }
  }
  const inUse = new Set(books.bookings.all().map(({ accountId }) => accountId))
  for (const { _id, connectionId, coverage } of await books.accounts.find({ 'coverage.source': source })) {
    if (connectionId || inUse.has(_id)) {
      const left = coverage.filter((range) => range.source !== source)
      const gaveBalance = lastCoveredDay(left) < lastCoveredDay(coverage)
      await books.accounts.updateMany({ _id }, { $set: { coverage: left, ...gaveBalance && !connectionId && { balanceCents: null } } })
    } else {
      await dropAccounts(books, [_id])
    }
  }
  return removed
}
