import { mergeRanges } from '@mietfluss/core/calendar'
import { sumOf } from '@mietfluss/core/money'
import type { PackedStatement } from '../banking/ReadBooking'
import type { Refusal } from '../banking/statements/Refusal'
import type { Owner } from '../database/Owner'
import { queueIfLarge } from '../database/runTransaction'
import { refusalText } from '../lang/statements'
import type { AccountRow } from '../models/Account'
import type { StatementImportRow } from '../models/StatementImport'
import { ApiError } from '../utils/ApiError'
import { digestOf } from '../utils/digest'
import { countItems } from '../utils/packedList'
import type { CompressedStatementFile } from '../workers/readPackedStatements'
import { extendCoverage, lastCoveredDay, openAccount, withdrawSource } from './bookingSources'
import { storeReadings } from './books/changeBooks'
import { type LockedBooks, lockBooks } from './books/lockBooks'
import type { MergeResult, PackedReading } from './books/mergeReading'
import { MAX_BOOKINGS } from './books/storeDerived'
import { createOrLoad, type Idempotency } from './idempotency'
import { changeBooksAndRelink } from './suggestionLinks'

export interface Upload {
  fileName: string
  gzipBytes: Buffer
  /** The SHA-256 hash of the uncompressed file. */
  fingerprint: string
  iban?: string
  accountId?: string
}

export type ImportSummary = Omit<StatementImportRow, 'knownIds'>
type ImportResult = Pick<StatementImportRow, 'accountIds' | 'added' | 'knownIds'>
type UploadedFile = Pick<CompressedStatementFile, 'gzipBytes' | 'iban' | 'currency'>
type NewImport = Pick<StatementImportRow, 'source' | 'fileName' | 'createdAt'>

/** The imports of this process that are being read, queued or stored. */
let runningImportCount = 0

export const refusedFile = (refusal: Refusal): ApiError => {
  const text = refusalText(refusal)
  return new ApiError(400, refusal.code, text, { [refusal.code === 'iban_required' ? 'iban' : 'file']: text })
}

/** A file within the size limit can still split into more cells than the heap of a worker thread holds. */
const refuseIfOutOfMemory = (error: NodeJS.ErrnoException): never => {
  throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? refusedFile({ code: 'too_many_rows' }) : error
}

/** Returns the account as it was before the statement. */
const storeAccount = async (books: LockedBooks, source: string, statement: PackedStatement): Promise<AccountRow> => {
  const account = await openAccount(books, { ...statement, sample: false })
  await books.accounts.updateMany({ _id: account._id }, {
    $set: {
      bankName: account.bankName ?? statement.bankName,
      ownerName: account.ownerName ?? statement.ownerName,
      coverage: extendCoverage(account, source, statement.covers),
    },
  })
  return account
}

/** The latest statement of an unconnected account sets its balance. If it states none and adds bookings, the balance becomes unknown. */
const updateBalance = async (books: LockedBooks, account: AccountRow, { covers, balanceCents }: PackedStatement, addedCount: number): Promise<void> => {
  const isLatest = !account.connectionId && lastCoveredDay(covers) >= lastCoveredDay(account.coverage)
  if (isLatest && balanceCents !== account.balanceCents && (balanceCents !== null || addedCount > 0)) {
    await books.accounts.updateMany({ _id: account._id }, { $set: { balanceCents } })
  }
}

/** Each of `statements` is for a different account. */
const storeStatements = async (books: LockedBooks, source: string, statements: PackedStatement[]): Promise<ImportResult> => {
  const targets: { account: AccountRow, statement: PackedStatement }[] = []
  for (const statement of statements) {
    targets.push({ account: await storeAccount(books, source, statement), statement })
  }
  const mergeResults = await storeReadings(books, targets.map(({ account, statement: { bookings, covers } }): PackedReading =>
    ({ kind: 'import', accountId: account._id, source, bookings, covers })))
  for (const [index, { account, statement }] of targets.entries()) {
    await updateBalance(books, account, statement, (mergeResults[index] as MergeResult).addedCount)
  }
  return {
    accountIds: targets.map(({ account }) => account._id),
    added: sumOf(mergeResults, ({ addedCount }) => addedCount),
    knownIds: mergeResults.flatMap(({ knownIds }) => knownIds),
  }
}

const storeImportOnce = (books: LockedBooks, idempotency: Idempotency | undefined, store: () => Promise<StatementImportRow>): Promise<StatementImportRow> =>
  createOrLoad(books, idempotency, store, (_id) => books.imports.get({ _id }))

/** A file whose bookings are all still there is not read a second time. */
const repeatImport = async (books: LockedBooks, again: NewImport, idempotency?: Idempotency): Promise<StatementImportRow | null> => {
  const earlier = await books.imports.findOne({ source: again.source }, { sort: { _id: -1 } })
  if (!earlier || await books.accounts.count({ _id: { $in: earlier.accountIds } }) < earlier.accountIds.length) {
    return null
  }
  const { format, accountIds, knownIds, from, to, added, known } = earlier
  return storeImportOnce(books, idempotency, () => books.imports.insert({ ...again, format, accountIds, knownIds, from, to, added: 0, known: added + known }))
}

const readAndStore = async (owner: Owner, file: UploadedFile, row: NewImport, idempotency?: Idempotency): Promise<StatementImportRow> => {
  const { workers, clock } = owner.context
  // The uncompressed bookings of many queued imports would fill the server thread's heap.
  const request = { ...file, today: clock.today(), maxBookings: MAX_BOOKINGS, compressAllBlocks: runningImportCount > 1 }
  const read = await workers.run('readPackedStatements', request).catch(refuseIfOutOfMemory)
  if ('refusal' in read) {
    throw refusedFile(read.refusal)
  }
  const covered = mergeRanges(read.statements.flatMap(({ covers }) => covers))
  const to = lastCoveredDay(covered)
  const bookingCount = sumOf(read.statements, ({ bookings }) => countItems(bookings))
  return queueIfLarge(bookingCount, () => lockBooks(owner, (books) => storeImportOnce(books, idempotency, async () => {
    const result = await storeStatements(books, row.source, read.statements)
    return books.imports.insert({ ...row, ...result, format: read.format, known: bookingCount - result.added, from: covered[0]?.from ?? to, to })
  })))
}

/** Imports the whole file or, if any of it cannot be read, nothing. */
export const importStatement = async (owner: Owner, upload: Upload, idempotency?: Idempotency): Promise<StatementImportRow> => {
  const { fileName, gzipBytes, fingerprint, iban, accountId } = upload
  const account = accountId ? await owner.accounts.get({ _id: accountId }) : null
  const assumed = { iban: iban ?? account?.iban ?? undefined, currency: account?.currency ?? 'EUR' }
  const row = { source: digestOf([fingerprint, assumed]), fileName, createdAt: owner.context.clock.now() }
  const isRepeat = await owner.imports.count({ source: row.source }) > 0
  const repeatedImport = isRepeat ? await lockBooks(owner, (books) => repeatImport(books, row, idempotency)) : null
  if (repeatedImport) {
    return repeatedImport
  }
  runningImportCount++
  return readAndStore(owner, { gzipBytes, ...assumed }, row, idempotency).finally(() => runningImportCount--)
}

export const listImports = (owner: Owner): Promise<ImportSummary[]> =>
  owner.imports.find({}, { sort: { _id: -1 }, projection: { knownIds: 0 } })

/** Returns the number of removed bookings. An account that another import of the same file supplied is left unchanged. */
export const undoImport = (owner: Owner, id: string): Promise<number> =>
  changeBooksAndRelink(owner, async (books) => {
    const { source, accountIds } = await books.imports.get({ _id: id })
    await books.imports.remove({ _id: id })
    const keptAccountIds = await books.imports.distinct('accountIds', { source })
    return withdrawSource(books, source, accountIds.filter((accountId) => !keptAccountIds.includes(accountId)))
  })
