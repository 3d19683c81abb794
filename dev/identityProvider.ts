import { listen } from '@mietfluss/backend/utils/listen'
import getPort from 'get-port'
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose'

const HEADER = { alg: 'RS256', kid: 'local' }

export interface IdentityProvider {
  keysUrl: string
  /** An identity token with exactly these claims. */
  sign: (claims: JWTPayload) => Promise<string>
  close: () => Promise<void>
}

/** Stands in for Apple or Google: signs identity tokens, and serves its public key on loopback as they serve theirs. */
export const startIdentityProvider = async (): Promise<IdentityProvider> => {
  const { publicKey, privateKey } = await generateKeyPair(HEADER.alg)
  const keySet = JSON.stringify({ keys: [{ ...await exportJWK(publicKey), ...HEADER, use: 'sig' }] })
  const host = '127.0.0.1'
  const port = await getPort({ host })
  const { close } = await listen((_request, response) => response.setHeader('Content-Type', 'application/json').end(keySet), { host, port })
  return { keysUrl: `http://${host}:${port}/keys`, sign: (claims) => new SignJWT(claims).setProtectedHeader(HEADER).sign(privateKey), close }
}
