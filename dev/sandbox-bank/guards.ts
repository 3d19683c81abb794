import { createHash, verify, X509Certificate } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { TLSSocket } from 'node:tls'
import type { Request, RequestHandler } from 'express'
import { bankOf, refuse, type Sandbox } from './Sandbox'

const SLOW_MS = 2000
const MUST_BE_SIGNED = ['digest', 'x-request-id', 'psu-id', 'psu-corporate-id', 'tpp-redirect-uri']

const isWellSigned = (request: Request, certificate: X509Certificate): boolean => {
  const fields = Object.fromEntries([...(request.get('signature') ?? '').matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [name, value]))
  const names = String(fields.headers).split(' ')
  const lines = names.map((name) => `${name}: ${request.get(name)}`).join('\n')
  return request.get('digest') === `SHA-256=${createHash('sha256').update(request.body ?? '').digest('base64')}`
    && MUST_BE_SIGNED.every((name) => names.includes(name) === Boolean(request.get(name)))
    && String(fields.keyId).startsWith(`SN=${certificate.serialNumber},CA=`)
    && verify('sha256', Buffer.from(lines), certificate.publicKey, Buffer.from(String(fields.signature), 'base64'))
}

export const playFault = (sandbox: Sandbox): RequestHandler => async (request, _response, next) => {
  if (sandbox.fault === 'unreachable') {
    request.socket.destroy()
    return
  }
  if (sandbox.fault === 'slow') {
    await sleep(SLOW_MS)
  }
  next()
}

export const demandCertificate = (sandbox: Sandbox): RequestHandler => (request, _response, next) => {
  if (bankOf(sandbox, request).clientCertificate && !(request.socket instanceof TLSSocket && request.socket.authorized)) {
    refuse(401, 'CERTIFICATE_MISSING')
  }
  next()
}

export const demandSignature = (sandbox: Sandbox): RequestHandler => (request, _response, next) => {
  if (bankOf(sandbox, request).signatures) {
    const certificate = request.get('tpp-signature-certificate') ?? refuse(401, 'SIGNATURE_MISSING')
    if (!isWellSigned(request, new X509Certificate(Buffer.from(certificate, 'base64')))) {
      refuse(401, 'SIGNATURE_INVALID')
    }
  }
  next()
}

/** After an OAuth pre-step every call needs a token; with integrated OAuth only those for account data do. */
export const demandToken = (sandbox: Sandbox): RequestHandler => (request, _response, next) => {
  const { approach } = bankOf(sandbox, request)
  if (approach === 'login-first' || approach === 'token-first' || (approach === 'oauth' && request.path.startsWith('/accounts'))) {
    const pair = sandbox.state.tokens.find(({ access }) => request.get('authorization') === `Bearer ${access}`) ?? refuse(401, 'TOKEN_INVALID')
    if (pair.expiresAt <= sandbox.now().getTime()) {
      refuse(401, 'TOKEN_EXPIRED')
    }
  }
  next()
}
