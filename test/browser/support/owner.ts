import { randomUUID } from 'node:crypto'
import { APP_REDIRECT_URL, type UserChange } from '@mietfluss/types'
import { expect } from '@playwright/test'
import { apiClient } from '../../../backend/__tests__/support/apiClient'
import { followRedirects } from '../../../backend/__tests__/support/banks'
import type { StandIn } from './standIn'

const SYNC_TIMEOUT_MS = 90_000

export type OwnerProfile = UserChange & { email?: string }

/** Signs up an owner, by default with onboarding completed, and returns an authenticated API client for test setup. */
export const createOwner = async (standIn: StandIn, { email = `${randomUUID()}@example.com`, ...profile }: OwnerProfile = {}) => {
  const credentials = { email, password: 'seven green shutters' }
  const { accessToken, refreshToken } = await standIn.post('/auth/signup', credentials)
  const api = apiClient(standIn.url, accessToken, async () => (await standIn.post('/auth/login', credentials)).accessToken)
  const user = await api.post('/account', { language: 'en', onboarded: true, ...profile })

  /** Creates or replaces a sandbox bank whose id is the user id. */
  const setBankAccounts = (accounts: unknown[], name = 'Musterbank') => standIn.put(`/dev/banks/${user.id}`, { name, accounts })

  const connectBank = async (bankId: string = user.id) => {
    const { consentUrl } = await api.post('/connections', { bankId, redirectUrl: APP_REDIRECT_URL })
    await api.post('/connections/finish', { code: (await followRedirects(consentUrl)).searchParams.get('code') })
    await expect.poll(() => api.list('/connections'), { timeout: SYNC_TIMEOUT_MS }).toMatchObject([{ status: 'active', syncing: false }])
  }

  /** Builds the browser storage of a signed-in session. */
  const buildStorageState = async () => ({
    cookies: [],
    origins: [{
      origin: standIn.url,
      localStorage: [
        { name: 'mietfluss.tokens', value: JSON.stringify({ accessToken, refreshToken }) },
        { name: 'mietfluss.device', value: JSON.stringify({ user: await api.get('/account') }) },
      ],
    }],
  })

  return { ...api, ...credentials, setBankAccounts, connectBank, buildStorageState }
}

export type Owner = Awaited<ReturnType<typeof createOwner>>
