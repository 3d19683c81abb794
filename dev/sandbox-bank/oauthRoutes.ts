import { createHash, randomUUID } from 'node:crypto'
import { Router, urlencoded } from 'express'
import { bankOf, type Sandbox } from './Sandbox'

const TOKEN_SECONDS = 900

export const oauthRoutes = (sandbox: Sandbox): Router => {
  const router = Router({ mergeParams: true })

  const spendCode = ({ code = '', code_verifier: verifier = '', redirect_uri: redirectUri }: Record<string, string>): boolean => {
    const issued = sandbox.codes.get(code)
    sandbox.codes.delete(code)
    return issued?.challenge === createHash('sha256').update(verifier).digest('base64url') && issued.redirectUri === redirectUri
  }

  const spendRefreshToken = (token: string): boolean => {
    const { tokens } = sandbox.state
    sandbox.state.tokens = tokens.filter(({ refresh }) => refresh !== token)
    return sandbox.state.tokens.length < tokens.length
  }

  router.get('/metadata', (request, response) => {
    const bank = bankOf(sandbox, request)
    response.json({
      issuer: sandbox.apiUrl(bank),
      authorization_endpoint: `${sandbox.pageUrl(bank)}/authorize`,
      token_endpoint: `${sandbox.apiUrl(bank)}/oauth/token`,
      response_types_supported: ['code'],
      code_challenge_methods_supported: ['S256'],
    })
  })

  router.post('/token', urlencoded(), (request, response) => {
    const form = request.body ?? {}
    const granted = (form.grant_type === 'client_credentials' && bankOf(sandbox, request).approach === 'token-first')
      || (form.grant_type === 'authorization_code' && spendCode(form))
      || (form.grant_type === 'refresh_token' && spendRefreshToken(form.refresh_token))
    if (!granted) {
      response.status(400).json({ error: 'invalid_grant' })
      return
    }
    const pair = { access: randomUUID(), refresh: randomUUID(), expiresAt: sandbox.now().getTime() + TOKEN_SECONDS * 1000 }
    sandbox.state.tokens.push(pair)
    response.json({ access_token: pair.access, refresh_token: pair.refresh, token_type: 'Bearer', expires_in: TOKEN_SECONDS })
  })

  return router
}
