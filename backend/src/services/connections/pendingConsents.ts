import type { ConsentError } from '@mietfluss/types'
import { addMinutes } from 'date-fns/addMinutes'
import { asBankError, type BankVisit, ConsentFailure } from '../../banking/BankProvider'
import type { Context } from '../../Context'
import type { PendingConsentRow } from '../../models/PendingConsent'
import { keyedHash } from '../auth/secrets'
import { logBankError } from './bankAccess'

type AwaitingReturn = Pick<PendingConsentRow, 'sealedConsent' | 'stateHash' | 'expiresAt'>

/** For the stay at the bank, and again for opening the app afterwards. */
export const PENDING_MINUTES = 30

export const hashOfState = (context: Context, state: string): string => keyedHash(context, 'consent state', state)
export const hashOfCode = (context: Context, code: string): string => keyedHash(context, 'consent code', code)

export const awaitingReturn = async (context: Context, visit: BankVisit): Promise<AwaitingReturn> => ({
  sealedConsent: await context.cipher.seal(visit.ref),
  stateHash: hashOfState(context, visit.state),
  expiresAt: addMinutes(context.clock.now(), PENDING_MINUTES),
})

/** What the app is told of a provider's failure. */
export const consentErrorOf = (context: Context, bankId: string, error: unknown): ConsentError => {
  if (error instanceof ConsentFailure) {
    return error.reason === 'cancelled' || error.reason === 'timeout' ? error.reason : 'refused'
  }
  const failure = asBankError(error)
  logBankError(context, bankId, failure)
  return failure.problem === 'unreachable' ? 'timeout' : 'refused'
}
