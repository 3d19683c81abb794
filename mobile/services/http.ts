import { endpoints, type Session } from '@mietfluss/types'
import axios, { type AxiosRequestConfig } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import { apiUrl } from '@/config/env'
import { language, t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import { ApiError, hasStatus, isAccountDeleted } from './ApiError'
import { endSession, readTokens, storeTokens, type Tokens } from './session'

export const http = axios.create({ timeout: 30_000, transitional: { clarifyTimeoutError: true } })

// Only reads are retried. A failed write shows a toast, and the user decides whether to repeat it.
axiosRetry(http, {
  retries: 3,
  retryDelay: exponentialDelay,
  retryCondition: (error) => error.config?.method === 'get' && error.code !== 'ERR_CANCELED' && (error.response?.status ?? 500) >= 500,
})

export const send = async <Answer>(request: AxiosRequestConfig, tokens?: Tokens | null): Promise<Answer> => {
  const headers = { ...request.headers, 'Accept-Language': language(), Authorization: tokens ? `Bearer ${tokens.accessToken}` : undefined }
  try {
    return (await http.request<Answer>({ ...request, baseURL: apiUrl(), headers })).data
  } catch (error) {
    throw axios.isAxiosError(error) ? new ApiError(error) : error
  }
}

/** Null if the owner is signed out. Only the server's refusal does that; any other failure leaves the session as it is. */
const renew = async (stale: Tokens | null, signOutMessage: string): Promise<Tokens | null> => {
  const held = await readTokens()
  if (!held) {
    await endSession()
    return null
  }
  if (held.accessToken !== stale?.accessToken) {
    return held
  }
  const stillHeld = async (): Promise<boolean> => (await readTokens())?.refreshToken === held.refreshToken
  try {
    const { method, path } = endpoints.refresh
    const fresh = await send<Session>({ method, url: path, data: { refreshToken: held.refreshToken } })
    if (await stillHeld()) {
      await storeTokens(fresh)
    }
  } catch (error) {
    if (!hasStatus(error, 400, 401)) {
      throw error
    }
    if (await stillHeld()) {
      toast.info(signOutMessage)
      await endSession()
    }
  }
  return readTokens()
}

let renewal: Promise<Tokens | null> | null = null

/** Sends with the owner's token. Calls that meet a 401 together share one refresh, and each is sent once more. */
export const sendSignedIn = async <Answer>(sendRequest: (tokens: Tokens | null) => Promise<Answer>): Promise<Answer> => {
  const tokens = await readTokens()
  try {
    return await sendRequest(tokens)
  } catch (error) {
    if (!hasStatus(error, 401)) {
      throw error
    }
    renewal ??= renew(tokens, t(isAccountDeleted(error) ? 'auth.accountDeleted' : 'auth.sessionEnded')).finally(() => {
      renewal = null
    })
    const renewed = await renewal
    if (!renewed) {
      throw error
    }
    return sendRequest(renewed)
  }
}
