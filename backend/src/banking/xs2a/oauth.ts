import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { BankError } from '../BankProvider'
import { textAt } from '../entries/tree'
import { oauthUrl, pageUrl, portable } from './links'
import type { CodeGrant, Reply, Session } from './Session'

interface OauthServer {
  authorizationUrl: string
  tokenUrl: string
}

const clientIdOf = ({ profile, client }: Session): string => profile.clientId ?? client.id

const askServer = ({ client, profile }: Session, href: string, form?: Record<string, string>): Promise<Reply> => client.send({
  method: form ? 'POST' : 'GET',
  url: oauthUrl(profile, href),
  headers: {
    ...profile.headers,
    'X-Request-ID': randomUUID(),
    Accept: 'application/json',
    ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }),
  },
  body: form && new URLSearchParams(form).toString(),
})

/** Stores the new tokens before anything uses them, since the refresh token just sent may be spent. */
export const obtainTokens = async (session: Session, tokenUrl: string, grant: Record<string, string>): Promise<void> => {
  const { json } = await askServer(session, tokenUrl, { ...grant, client_id: clientIdOf(session) })
  const access = textAt(json, 'access_token')
  if (!access) {
    throw new BankError('unreadable', 'The bank sent no access token')
  }
  const seconds = Number(textAt(json, 'expires_in'))
  session.consent.tokens = {
    url: portable(session.profile, tokenUrl),
    access,
    refresh: textAt(json, 'refresh_token') ?? grant.refresh_token,
    expiresAt: seconds > 0 ? session.client.now().getTime() + seconds * 1000 : undefined,
  }
  await session.save()
}

/** False if there is no refresh token. */
export const refreshTokens = async (session: Session): Promise<boolean> => {
  const { tokens } = session.consent
  if (tokens?.refresh) {
    await obtainTokens(session, tokens.url, { grant_type: 'refresh_token', refresh_token: tokens.refresh })
  }
  return Boolean(tokens?.refresh)
}

/** A `scaOAuth` link leads to a metadata document (RFC 8414), not to a page. */
export const discoverServer = async (session: Session, href: string): Promise<OauthServer> => {
  const { json } = await askServer(session, href)
  const authorizationUrl = textAt(json, 'authorization_endpoint')
  const tokenUrl = session.profile.tokenUrl ?? textAt(json, 'token_endpoint')
  if (!authorizationUrl || !tokenUrl) {
    throw new BankError('unreadable', 'The bank\'s OAuth metadata lacks an endpoint')
  }
  return { authorizationUrl, tokenUrl }
}

/** Begins a code grant with PKCE, and gives the page to send the owner to. */
export const beginCodeGrant = (session: Session, server: OauthServer, request: { scope: string, state: string, redirectUri: string }): string => {
  const verifier = randomBytes(32).toString('base64url')
  const redirectUri = session.profile.oauthWithoutRedirectUri ? undefined : request.redirectUri
  session.consent.codeGrant = { tokenUrl: server.tokenUrl, verifier, redirectUri }
  return pageUrl(session.profile, server.authorizationUrl, {
    response_type: 'code',
    client_id: clientIdOf(session),
    scope: request.scope,
    state: request.state,
    ...(redirectUri && { redirect_uri: redirectUri }),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  })
}

export const redeemCode = async (session: Session, { tokenUrl, verifier, redirectUri }: CodeGrant, code: string): Promise<void> => {
  delete session.consent.codeGrant
  const grant = { grant_type: 'authorization_code', code, code_verifier: verifier, ...(redirectUri && { redirect_uri: redirectUri }) }
  await obtainTokens(session, tokenUrl, grant)
}
