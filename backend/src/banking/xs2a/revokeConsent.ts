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
    if (!over) {
      throw error
    }
  })
}
