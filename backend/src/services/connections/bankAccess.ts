import type { BankAccess, BankError } from '../../banking/BankProvider'
import type { Context } from '../../Context'
import type { Owner } from '../../database/Owner'
import type { ConnectionRow } from '../../models/Connection'
import type { PendingConsentRow } from '../../models/PendingConsent'

export const openAccess = async (
  { cipher }: Context,
  sealed: string,
  ownerIp: string | null,
  store: (change: { $set: { sealedConsent: string } }) => Promise<unknown>,
): Promise<BankAccess> => ({
  ref: await cipher.open<string>(sealed),
  ownerIp,
  keep: async (ref) => {
    await store({ $set: { sealedConsent: await cipher.seal(ref) } })
  },
  mayRead: async () => true,
})

/** Counts one of the day's reads without the owner. False if none is left. */
const spendUnattendedRead = async ({ context, connections }: Owner, _id: string): Promise<boolean> => {
  const day = context.clock.today()
  const allowed = context.settings.limits.unattendedReads || Infinity
  await connections.updateMany({ _id, 'unattendedReads.day': { $ne: day } }, { $set: { unattendedReads: { day, count: 0 } } })
  return await connections.updateMany({ _id, 'unattendedReads.count': { $lt: allowed } }, { $inc: { 'unattendedReads.count': 1 } }) > 0
}

/** Only for the holder of the connection's lease, so that its tokens are refreshed one at a time. */
export const connectionAccess = async (owner: Owner, connection: ConnectionRow, ownerIp: string | null): Promise<BankAccess> => {
  const { _id, providerRef, sealedConsent } = connection
  const access = await openAccess(owner.context, sealedConsent, ownerIp, (change) => owner.connections.updateMany({ _id, providerRef }, change))
  return ownerIp ? access : { ...access, mayRead: () => spendUnattendedRead(owner, _id) }
}

export const pendingAccess = (owner: Owner, { _id, sealedConsent }: PendingConsentRow, ownerIp: string): Promise<BankAccess> =>
  openAccess(owner.context, sealedConsent, ownerIp, (change) => owner.pendingConsents.updateMany({ _id }, change))

export const logBankError = ({ logger }: Context, bankId: string, { problem, message }: BankError): void => {
  logger.log(problem === 'operator_fault' ? 'error' : 'warn', 'bank call failed', { bankId, problem, cause: message })
}
