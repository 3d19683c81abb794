import { randomUUID } from 'node:crypto'
import { startOfDay } from '@mietfluss/core/calendar'
import { sumOf } from '@mietfluss/core/money'
import { type BankError, UNATTENDED_READS_A_DAY } from '../../banking/BankProvider'
import type { Owner } from '../../database/Owner'
import { queueIfLarge } from '../../database/runTransaction'
import type { ConnectionRow } from '../../models/Connection'
import { countItems } from '../../utils/packedList'
import { raiseAlert, settleAlerts } from '../alerts/raiseAlert'
import { extendCoverage, openAccount } from '../bookingSources'
import { storeReadings } from '../books/changeBooks'
import { type LockedBooks, lockBooks } from '../books/lockBooks'
import type { PackedReading } from '../books/mergeReading'
import { stillLeased } from './lease'
import { alertRenewal } from './lifecycle'
import type { AccountRead, BankRead } from './readBank'

/** All syncs of an account are one source of bookings, whichever connection made them. */
export const syncSource = (accountId: string): string => `sync:${accountId}`

/** Returns the reading to merge into the stored account. An account that two logins share stays with the newer consent. */
const storeAccount = async (books: LockedBooks, connection: ConnectionRow, read: AccountRead): Promise<PackedReading> => {
  const { account, bookings, covers, problem } = read
  const { bankName, sample, historyRead } = connection
  const stored = await openAccount(books, { ...account, bankName, sample })
  const source = syncSource(stored._id)
  await books.accounts.updateMany({ _id: stored._id }, {
    $set: {
      connectionId: historyRead.includes(stored._id) ? stored.connectionId ?? connection._id : connection._id,
      bankName,
      name: account.name ?? stored.name,
      ownerName: account.ownerName ?? stored.ownerName,
      balanceCents: account.balanceCents ?? stored.balanceCents,
      coverage: extendCoverage(stored, source, covers),
      problem,
      ...!problem && { lastSyncAt: books.context.clock.now(), unreadableCount: read.unreadable },
    },
  })
  // A bank may answer with nothing while it is still gathering the history.
  if (!problem && countItems(bookings) > 0) {
    await books.connections.updateMany({ _id: connection._id }, { $addToSet: { historyRead: stored._id } })
  }
  return { kind: 'sync', accountId: stored._id, source, bookings, covers }
}

const storeAccounts = async (books: LockedBooks, connection: ConnectionRow, { reads, listed }: BankRead): Promise<void> => {
  const connectionId = connection._id
  const readings: PackedReading[] = []
  for (const read of reads) {
    readings.push(await storeAccount(books, connection, read))
  }
  await books.keptReads.remove({ connectionId })
  if (listed) {
    const ids = readings.map(({ accountId }) => accountId)
    // An account that the bank has stopped listing keeps its history. One that the new consent never had is let go as well.
    await books.accounts.updateMany({ connectionId, _id: { $nin: ids } }, { $set: { problem: 'account_unavailable' } })
    await books.accounts.updateMany({ connectionId, _id: { $nin: [...ids, ...connection.historyRead] } }, { $set: { connectionId: null } })
  }
  await storeReadings(books, readings)
}

/** A connection is in error only if no account could be read, but any account's failure is worth one alert. */
const recordOutcome = async (books: LockedBooks, connection: ConnectionRow, { listed, failures }: BankRead): Promise<void> => {
  const { _id, bankName } = connection
  const { clock } = books.context
  const having = (problem: BankError['problem']): BankError | undefined => failures.find((failure) => failure.problem === problem)
  const [ended, limited] = [having('consent_ended'), having('rate_limited')]
  const someRead = failures.length < (listed?.length ?? 0)
  const fault = ended ? undefined : failures.find(({ problem }) => problem !== 'rate_limited' && !(someRead && problem === 'account_unavailable'))
  const recovered = someRead && !fault
  const outage = recovered ? null : connection.outage ?? (fault ? randomUUID() : null)

  await books.connections.updateMany({ _id }, {
    $set: {
      problem: (ended ?? (someRead ? limited : fault ?? limited))?.problem ?? null,
      outage,
      lastTriedAt: clock.now(),
      pausedUntil: limited?.details.retryAt ?? null,
      ...someRead && { lastSyncAt: clock.now() },
      ...ended && { consentExpiresAt: startOfDay(clock.today()) },
      ...limited && !limited.details.retryAt && { unattendedReads: { day: clock.today(), count: UNATTENDED_READS_A_DAY } },
    },
  })
  if (!outage) {
    await settleAlerts(books, 'sync_error', _id)
  } else if (fault) {
    await raiseAlert(books, { refId: _id, occasion: outage, facts: { type: 'sync_error', bankName, problem: fault.problem } })
  }
  await alertRenewal(books, _id)
}

/** Stores a sync as a whole, unless its connection has been removed or renewed meanwhile. */
export const storeSync = (owner: Owner, connection: ConnectionRow, read: BankRead): Promise<void> => {
  const bookingCount = sumOf(read.reads, ({ bookings }) => countItems(bookings))
  return queueIfLarge(bookingCount, () => lockBooks(owner, async (books) => {
    if (!await books.connections.count(stillLeased(connection))) {
      return
    }
    // First, so that the lease's heartbeat waits for this transaction and does not make it start over.
    await recordOutcome(books, connection, read)
    if (read.reads.length > 0) {
      await storeAccounts(books, connection, read)
    }
  }))
}
