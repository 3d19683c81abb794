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

const hasEndedAtBank = async (owner: Owner, id: string, ip: string): Promise<boolean> => {
  const leased = await takeLease(owner, id)
  if (!leased) {
    return false
  }
  const access = await connectionAccess(owner, leased, ip)
  const answer = await holdLease(owner, leased, () => owner.context.bankProvider.fetchAccounts(access).catch(asBankError))
  await endLease(owner, leased, ip)
  return answer instanceof BankError && answer.problem === 'consent_ended'
}

/**
 * Connecting the same login again is a renewal. Where only some accounts are the same, as with a couple's joint account,
 * it is the same login only if the bank has ended the earlier consent.
 */
const findSameLogin = async (owner: Owner, pending: PendingConsentRow, ip: string): Promise<string | null> => {
  const candidates = await owner.connections.find({ bankId: pending.bankId })
  const listed = candidates.length > 0 && await owner.context.bankProvider.fetchAccounts(await pendingAccess(owner, pending, ip)).catch(asBankError)
  const keys = new Set(Array.isArray(listed) ? listed.map(accountKey) : [])
  for (const { _id } of candidates) {
    const shared = (await owner.accounts.find({ connectionId: _id })).map((account) => keys.has(accountKey(account)))
    if (shared.every(Boolean) || (shared.some(Boolean) && await hasEndedAtBank(owner, _id, ip))) {
      return _id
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
