import type { ServerInfo, Session } from '@mietfluss/types'
import * as Apple from 'expo-apple-authentication'
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session'
import { discovery as google } from 'expo-auth-session/providers/google'
import { Platform } from 'react-native'
import { APP_ID } from '@/config/env'
import { api } from './api'

/** Shows a provider's sign-in, and gives its identity token, or null if the owner has backed out. */
type AskProvider = (nonce: string) => Promise<string | null>

const signInThrough = async (ask: AskProvider, verify: typeof api.signInWithApple): Promise<Session | null> => {
  const { nonce } = await api.signInNonce()
  const identityToken = await ask(nonce)
  return identityToken === null ? null : verify({ body: { identityToken, nonce } })
}

const given = (identityToken?: string | null): string => {
  if (!identityToken) {
    throw new Error('The provider gave no identity token')
  }
  return identityToken
}

const askApple: AskProvider = async (nonce) => {
  try {
    return given((await Apple.signInAsync({ nonce, requestedScopes: [Apple.AppleAuthenticationScope.EMAIL] })).identityToken)
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
      return null
    }
    throw error
  }
}

/** Google hands a web page the token itself, and an installed app a code to exchange with PKCE. */
const askGoogle = (clientId: string): AskProvider => async (nonce) => {
  const inBrowser = Platform.OS === 'web'
  const redirectUri = inBrowser ? `${window.location.origin}/app/welcome` : `${APP_ID}:/oauthredirect`
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    responseType: inBrowser ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !inBrowser,
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  })
  const result = await request.promptAsync(google)
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('Google refused the sign-in')
  }
  if (result.type !== 'success') {
    return null
  }
  const { code, id_token: identityToken } = result.params
  const extraParams = { code_verifier: request.codeVerifier ?? '' }
  return given(code ? (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, google)).idToken : identityToken)
}

export const offersApple = ({ signIn }: ServerInfo): boolean => Platform.OS === 'ios' && signIn.apple !== null

export const googleClientId = ({ signIn: { google: ids } }: ServerInfo): string | null =>
  ids && Platform.select({ ios: ids.iosClientId, android: ids.androidClientId, default: ids.webClientId })

export const signInWithApple = (): Promise<Session | null> => signInThrough(askApple, api.signInWithApple)

export const signInWithGoogle = (clientId: string): Promise<Session | null> => signInThrough(askGoogle(clientId), api.signInWithGoogle)
