import { addMinutes } from 'date-fns/addMinutes'
import type { BankReturn } from '../../banking/BankProvider'
import type { Context } from '../../Context'
import { ownerOf } from '../../database/Owner'
import { PendingConsent, type PendingConsentRow } from '../../models/PendingConsent'
import { randomToken } from '../auth/secrets'
import { pendingAccess } from './bankAccess'
import { awaitingReturn, consentErrorOf, hashOfCode, hashOfState, PENDING_MINUTES } from './pendingConsents'

/**
 * Takes the browser back from the bank, and gives its next address; null if the state is unknown or spent. The app's code is
 * made only here, so that someone who passes their own consent link to another person never learns it.
 */
export const returnFromBank = async (context: Context, state: string, answer: BankReturn, ip: string): Promise<string | null> => {
  const pending = await PendingConsent.findOneAndUpdate({ stateHash: hashOfState(context, state) }, { $set: { stateHash: null } })
    .lean<PendingConsentRow>()
  if (!pending) {
    return null
  }
  const toApp = (name: 'code' | 'error', value: string): string => {
    const url = new URL(pending.redirectUrl)
    url.searchParams.set(name, value)
    return url.href
  }
  if (pending.expiresAt < context.clock.now()) {
    return toApp('error', 'timeout')
  }

  const owner = ownerOf(context, pending.userId)
  const outcome = await context.bankProvider.finishConsent(answer, await pendingAccess(owner, pending, ip))
    .catch((error: unknown) => consentErrorOf(context, pending.bankId, error))
  if (typeof outcome === 'string') {
    return toApp('error', outcome)
  }
  if ('url' in outcome) {
    await owner.pendingConsents.updateMany({ _id: pending._id }, { $set: await awaitingReturn(context, outcome) })
    return outcome.url
  }
  const code = randomToken()
  const granted = { codeHash: hashOfCode(context, code), validUntil: outcome.validUntil }
  const expiresAt = addMinutes(context.clock.now(), PENDING_MINUTES)
  await owner.pendingConsents.updateMany({ _id: pending._id }, { $set: { granted, expiresAt } })
  return toApp('code', code)
}
