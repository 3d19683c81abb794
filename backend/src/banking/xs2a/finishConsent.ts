import type { ConsentError } from '@mietfluss/types'
import { asBankError, BankError, type BankReturn, type BankVisit, ConsentFailure } from '../BankProvider'
import { readDay } from '../entries/day'
import { textAt } from '../entries/tree'
import { call, consentPath, readConsentStatus } from './call'
import { redeemCode } from './oauth'
import type { Session } from './Session'
import { createConsent } from './startConsent'

const STATUS_POLLS = 6

const FAILURES = new Map<unknown, ConsentError>([
  ['rejected', 'refused'],
  ['revokedByPsu', 'cancelled'],
  ['terminatedByTpp', 'cancelled'],
  ['expired', 'timeout'],
])

/** Banks send the same error for several outcomes, so the consent's status decides where it can. */
const failureBehind = async (session: Session, error: string): Promise<ConsentError> => {
  const status = session.consent.consentId && await readConsentStatus(session).catch(asBankError)
  return FAILURES.get(status) ?? (/cancel|abort/i.test(error) ? 'cancelled' : 'refused')
}

/** That the owner has come back proves nothing. */
const awaitApproval = async (session: Session): Promise<void> => {
  for (let poll = 1; ; poll += 1) {
    const status = await readConsentStatus(session).catch(asBankError)
    if (status === 'valid') {
      return
    }
    if (status instanceof BankError && (status.problem !== 'unreachable' || poll > 1)) {
      throw status
    }
    if (FAILURES.has(status) || poll === STATUS_POLLS) {
      throw new ConsentFailure(FAILURES.get(status) ?? 'timeout')
    }
    await session.client.pause()
  }
}

/** An approved consent is not given up for want of its date: a shorter one shows when the bank ends it. */
const readGrantedDay = async (session: Session): Promise<string> => {
  const { askedUntil } = session.consent
  const reply = await call(session, 'GET', consentPath(session)).catch(asBankError)
  const granted = reply instanceof BankError ? null : readDay(textAt(reply.json, 'validUntil'))
  return granted && granted < askedUntil ? granted : askedUntil
}

export const finishConsent = async (session: Session, { code, error }: BankReturn): Promise<{ validUntil: string } | BankVisit> => {
  const { codeGrant, consentId, confirmationHref } = session.consent
  if (error || (codeGrant && !code)) {
    throw new ConsentFailure(await failureBehind(session, error ?? 'cancelled'))
  }
  if (codeGrant && code) {
    await redeemCode(session, codeGrant, code)
  }
  if (!consentId) {
    return createConsent(session)
  }
  if (confirmationHref && code) {
    await call(session, 'PUT', confirmationHref, { body: codeGrant ? {} : { confirmationCode: code } })
  }
  await awaitApproval(session)
  return { validUntil: await readGrantedDay(session) }
}
