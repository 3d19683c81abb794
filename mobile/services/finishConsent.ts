import { type Connection, MAX_PAGE_SIZE } from '@mietfluss/types'
import { api } from './api'
import { hasStatus } from './ApiError'
import { changeDeviceState, deviceState } from './deviceState'

/** A spent code may be one whose answer was lost, or whose link the phone has delivered again. */
const findFinished = async (refusal: unknown): Promise<Connection | null> => {
  const attempt = deviceState().consentAttempt
  if (!hasStatus(refusal, 404)) {
    throw refusal
  }
  if (!attempt) {
    return null
  }
  const { items } = await api.listConnections({ query: { limit: MAX_PAGE_SIZE } })
  return items.find(({ bankId, providerRef }) => bankId === attempt.bankId && !attempt.knownRefs.includes(providerRef)) ?? Promise.reject(refusal)
}

/** Turns the bank's code into a connection. Null for an old link that has been dealt with before. */
export const finishConsent = async (code: string): Promise<Connection | null> => {
  const connection = await api.finishConsent({ body: { code } }).catch(findFinished)
  await changeDeviceState({ consentAttempt: undefined })
  return connection
}
