import { asBankError } from '../BankProvider'
import { call, consentPath } from './call'
import type { Session } from './Session'

export const revokeConsent = async (session: Session): Promise<void> => {
  if (!session.consent.consentId) {
    return
  }
  await call(session, 'DELETE', consentPath(session)).catch((thrown: unknown) => {
    const error = asBankError(thrown)
    const over = error.problem === 'consent_ended' || error.problem === 'account_unavailable' || error.hasCode(/^STATUS_INVALID$/)
    // An OAuth consent whose code was never redeemed has no token to delete it with, and none to use it with.
    const unusable = session.consent.codeGrant && error.details.status === 401
    if (!over && !unusable) {
      throw error
    }
  })
}
