import { randomUUID } from 'node:crypto'
import { startOfDay } from '@mietfluss/core/calendar'
import { accountKey, asBankError, BankError } from '../../banking/BankProvider'
import type { Owner } from '../../database/Owner'
import { consentSpent } from '../../lang/banks'
import type { ConnectionRow } from '../../models/Connection'
import type { PendingConsentRow } from '../../models/PendingConsent'
import { ApiError } from '../../utils/ApiError'
import { settleAlerts } from '../alerts/raiseAlert'
import { type LockedBooks, lockBooks } from '../books/lockBooks'
import { NO_FINDINGS } from '../findings'
import { connectionAccess, pendingAccess } from './bankAccess'
import { holdLease, newLease, takeLease } from './lease'
import { hashOfCode } from './pendingConsents'
import { queueRevocations } from './revocations'
import { endLease, runSync } from './sync'

type Granted = PendingConsentRow & { validUntil: string }

const findGranted = async ({ context, pendingConsents }: Owner, code: string): Promise<Granted> => {
  const pending = await pendingConsents.findOne({ 'granted.codeHash': hashOfCode(context, code), expiresAt: { $gte: context.clock.now() } })
  if (!pending?.granted) {
    throw new ApiError(404, 'consent_spent', consentSpent)
  }
  return { ...pending, validUntil: pending.granted.validUntil }
}

/** Returns false if the bank cannot be asked: a sync holds the lease, or the consent was encrypted with another key. */
const hasEndedAtBank = async (owner: Owner, { _id, sealedConsent }: ConnectionRow, ip: string): Promise<boolean> => {
  const isDecryptable = await owner.context.cipher.open(sealedConsent).then(() => true, () => false)
  const leased = isDecryptable && await takeLease(owner, _id)
  if (!leased) {
    return false
  }
  const access = await connectionAccess(owner, leased, ip)
  const answer = await holdLease(owner, leased, () => owner.context.bankProvider.fetchAccounts(access).catch(asBankError))
  await endLease(owner, leased, ip)
  return answer instanceof BankError && answer.problem === 'consent_ended'
}

/** A connection has no stored accounts until its first sync has ended, or after newer consents have taken over all of them. */
const listAccountKeys = async (owner: Owner, { _id, listedAccountKeys = [] }: ConnectionRow): Promise<string[]> => {
  const accounts = await owner.accounts.find({ connectionId: _id })
  return accounts.length > 0 ? accounts.map(accountKey) : listedAccountKeys
}

/**
 * Connecting the same login again is a renewal. If only some accounts match, as with a couple's joint account, or if the
 * earlier connection's accounts are unknown, it is the same login only if the bank has ended the earlier consent.
 */
const isSameLogin = async (owner: Owner, connection: ConnectionRow, newKeys: Set<string>, ip: string): Promise<boolean> => {
  const knownKeys = await listAccountKeys(owner, connection)
  if (knownKeys.length === 0) {
    return hasEndedAtBank(owner, connection, ip)
  }
  const sharedCount = knownKeys.filter((key) => newKeys.has(key)).length
  return sharedCount === knownKeys.length || (sharedCount > 0 && hasEndedAtBank(owner, connection, ip))
}

const findSameLogin = async (owner: Owner, pending: PendingConsentRow, ip: string): Promise<string | null> => {
  const candidates = await owner.connections.find({ bankId: pending.bankId })
  const listed = candidates.length > 0 && await owner.context.bankProvider.fetchAccounts(await pendingAccess(owner, pending, ip)).catch(asBankError)
  const newKeys = new Set(Array.isArray(listed) ? listed.map(accountKey) : [])
  for (const candidate of candidates) {
    if (await isSameLogin(owner, candidate, newKeys, ip)) {
      return candidate._id
    }
  }
  return null
}

/** The connection is stored with its first sync's lease, so that a crash right after it cannot leave it unread. */
const storeConnection = async (books: LockedBooks, granted: Granted, renewedId: string | null): Promise<ConnectionRow> => {
  const { bankId, bankName, sample, sealedConsent, sealedCustomerNumber } = granted
  const today = books.context.clock.today()
  const consent = {
    bankId,
    bankName,
    sample,
    sealedConsent,
    sealedCustomerNumber,
    providerRef: randomUUID(),
    consentGivenOn: today,
    consentExpiresAt: startOfDay(granted.validUntil),
    historyRead: [],
    problem: null,
    pausedUntil: null,
    unattendedReads: { day: today, count: 0 },
    lease: newLease(),
    step: 'accounts' as const,
  }
  await books.pendingConsents.remove({ _id: granted._id })
  const earlier = renewedId && await books.connections.updateOne({ _id: renewedId }, { $set: consent }, { returnDocument: 'before' })
  if (!earlier) {
    return books.connections.insert({ ...consent, lastSyncAt: null, lastTriedAt: null, outage: null, findings: NO_FINDINGS })
  }
  await settleAlerts(books, 'connection_renewal', earlier._id)
  await queueRevocations(books, [earlier], 0)
  return { ...earlier, ...consent }
}

/** Turns the code that the app was sent back with into a connection, new or renewed, and starts its sync. */
export const finishConsent = async (owner: Owner, code: string, ip: string): Promise<ConnectionRow> => {
  const pending = await findGranted(owner, code)
  const renewedId = pending.connectionId ?? await findSameLogin(owner, pending, ip)
  const connection = await lockBooks(owner, async (books) => storeConnection(books, await findGranted(books, code), renewedId))
  void runSync(owner, connection, ip)
  return connection
}
