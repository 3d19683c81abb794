import { addDays, dayAt } from '@mietfluss/core/calendar'
import type { BankProblem, DayRange } from '@mietfluss/types'
import {
  accountKey, asBankError, type BankAccess, BankError, type BankReport, type ListedAccount, SURE_HISTORY_DAYS,
} from '../../banking/BankProvider'
import type { ReadAccount } from '../../banking/ReadBooking'
import type { Owner } from '../../database/Owner'
import type { ConnectionRow } from '../../models/Connection'
import { countItems } from '../../utils/packedList'
import { keepRead, loadKeptReads } from './keptReads'
import { stillLeased } from './lease'

const LONG_HISTORY_DAYS = 3650
/** A booking can turn up under a date this long before it first shows. */
const BACKDATING_DAYS = 14

export interface AccountRead extends Pick<BankReport, 'bookings' | 'unreadable'> {
  account: ReadAccount
  /** Empty unless the report came whole. */
  covers: DayRange[]
  problem: BankProblem | null
}

export interface BankRead {
  /** Those kept from an interrupted sync come first. */
  reads: AccountRead[]
  /** Null if the bank did not list the accounts. */
  listed: ReadAccount[] | null
  failures: BankError[]
}

/** Past the sure 89 days a bank may leave out older bookings unasked, so a report counts only from its first one. */
const getCoverage = ({ since, bookingDates }: BankReport, today: string): DayRange => {
  const first = bookingDates.reduce((day, bookingDate) => (bookingDate < day ? bookingDate : day), addDays(today, -SURE_HISTORY_DAYS))
  return { from: first > since ? first : since, to: today }
}

/** After an outage it reaches well back into known days, so that an old booking can prove that nothing lies between. */
const rereadSince = (lastSyncAt: Date, today: string): string => {
  const usual = addDays(today, -SURE_HISTORY_DAYS)
  return addDays(dayAt(lastSyncAt), -BACKDATING_DAYS) >= usual ? usual : addDays(dayAt(lastSyncAt), -SURE_HISTORY_DAYS)
}

/**
 * Some banks give a long history to the first report only, so on the day of the consent a bank that fails is never
 * asked for a short one. Later it is, lest a bank that chokes on long reports is never read at all.
 */
const fetchHistory = async (owner: Owner, connection: ConnectionRow, account: ListedAccount, access: BankAccess): Promise<BankReport> => {
  const { bankProvider, clock } = owner.context
  const today = clock.today()
  return bankProvider.fetchTransactions(account, addDays(today, -LONG_HISTORY_DAYS), access).catch(async (error: unknown) => {
    if (asBankError(error).problem === 'unreachable' && connection.consentGivenOn < today && await access.mayRead()) {
      return bankProvider.fetchTransactions(account, addDays(today, -SURE_HISTORY_DAYS), access)
    }
    throw error
  })
}

const toRead = ({ id, ...account }: ListedAccount, report: BankReport | BankError, today: string): AccountRead => {
  if (report instanceof BankError) {
    return { account, bookings: [], unreadable: 0, covers: [], problem: report.problem }
  }
  return {
    account: { ...account, balanceCents: account.balanceCents ?? report.balanceCents },
    bookings: report.bookings,
    unreadable: report.unreadable,
    covers: report.failure ? [] : [getCoverage(report, today)],
    problem: report.failure?.problem ?? null,
  }
}

/** Reads all of a connection's accounts, without holding the owner's lock. One that fails does not stop the others. */
export const readBank = async (owner: Owner, connection: ConnectionRow, access: BankAccess): Promise<BankRead> => {
  const { bankProvider, clock } = owner.context
  const today = clock.today()
  const reads = await loadKeptReads(owner, connection._id)
  const listed = await bankProvider.fetchAccounts(access).catch(asBankError)
  if (listed instanceof BankError || listed.length === 0) {
    const failure = listed instanceof BankError ? listed : new BankError('account_unavailable', 'The bank lists no account')
    return { reads, listed: null, failures: [failure] }
  }
  await owner.connections.updateMany(stillLeased(connection), {
    $set: { step: 'transactions', 'findings.accounts': listed.length, listedAccountKeys: listed.map(accountKey) },
  })

  const lastSyncs = new Map((await owner.accounts.find({ _id: { $in: connection.historyRead } })).map((row) => [accountKey(row), row.lastSyncAt]))
  const failures: BankError[] = []
  let count = 0
  for (const account of listed) {
    const lastSyncAt = lastSyncs.get(accountKey(account))
    const report = await (lastSyncAt
      ? bankProvider.fetchTransactions(account, rereadSince(lastSyncAt, today), access)
      : fetchHistory(owner, connection, account, access)).catch(asBankError)
    const failure = report instanceof BankError ? report : report.failure
    // Part of a report is worth storing only where the bank may never send it again.
    const read = toRead(account, (lastSyncAt && failure) ?? report, today)
    count += countItems(read.bookings)
    if (!await owner.connections.updateMany(stillLeased(connection), { $max: { 'findings.transactions': count } })) {
      break
    }
    const keptWhole = reads.some((kept) => !kept.problem && accountKey(kept.account) === accountKey(account))
    if (!lastSyncAt && !keptWhole && countItems(read.bookings) > 0) {
      await keepRead(owner, connection._id, read)
    }
    reads.push(read)
    failures.push(...failure ? [failure] : [])
  }
  return { reads, listed, failures }
}
