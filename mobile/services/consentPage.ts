import { APP_REDIRECT_URL } from '@mietfluss/types'
import { addEventListener } from 'expo-linking'
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

/** Android can report the browser as closed a moment before it delivers the link that closed it. */
const LINK_GRACE_MS = 400

export interface ConsentOutcome {
  code?: string
  error?: string
}

export const consentRedirectUrl = (): string => APP_REDIRECT_URL

const outcomeOf = (url: string): ConsentOutcome => {
  const { searchParams } = new URL(url)
  return { code: searchParams.get('code') ?? undefined, error: searchParams.get('error') ?? undefined }
}

/**
 * Shows the bank's page in the in-app browser. Null if the owner comes back by a link, as on Android or from a bank's own app:
 * the navigator follows that link by itself, also after a restart.
 */
export const visitConsentPage = async (consentUrl: string): Promise<ConsentOutcome | null> => {
  let cameByLink = false
  const links = addEventListener('url', ({ url }) => {
    cameByLink ||= url.startsWith(APP_REDIRECT_URL)
    if (cameByLink && Platform.OS === 'ios') {
      dismissAuthSession()
    }
  })
  try {
    const result = await openAuthSessionAsync(consentUrl, APP_REDIRECT_URL)
    if (result.type === 'success') {
      return cameByLink ? null : outcomeOf(result.url)
    }
    await new Promise<void>((resolve) => setTimeout(resolve, LINK_GRACE_MS))
    return cameByLink ? null : { error: 'cancelled' }
  } finally {
    links.remove()
  }
}
