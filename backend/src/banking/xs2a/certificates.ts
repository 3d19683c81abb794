import { createHash, createPrivateKey, sign, X509Certificate } from 'node:crypto'
import { BankError } from '../BankProvider'
import type { Client } from './Session'

/** PEM texts. */
export interface KeyPair {
  cert: string
  key: string
}

const SIGNED_HEADERS = ['Digest', 'X-Request-ID', 'PSU-ID', 'PSU-Corporate-ID', 'TPP-Redirect-URI']

export const isKeyPair = ({ cert, key }: KeyPair): boolean => {
  try {
    return new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))
  } catch {
    return false
  }
}

/** The operator's licence number, such as PSDDE-BAFIN-123456, which banks take as the OAuth client id. */
export const organisationOf = (qwac: KeyPair): string | undefined =>
  /^organizationIdentifier=(.+)$/m.exec(new X509Certificate(qwac.cert).subject)?.[1]

export const createSigner = (qseal: KeyPair | undefined): Client['sign'] => {
  if (!qseal) {
    return () => {
      throw new BankError('operator_fault', 'The bank demands signed requests, and no QSeal is set')
    }
  }
  const certificate = new X509Certificate(qseal.cert)
  const key = createPrivateKey(qseal.key)
  const keyId = `SN=${certificate.serialNumber},CA=${encodeURI(certificate.issuer.split('\n').reverse().join(','))}`

  return (headers, body) => {
    const digest = `SHA-256=${createHash('sha256').update(body).digest('base64')}`
    const values: Record<string, string> = { ...headers, Digest: digest }
    const names = SIGNED_HEADERS.filter((name) => name in values)
    const lines = names.map((name) => `${name.toLowerCase()}: ${values[name]}`).join('\n')
    const signature = sign('sha256', Buffer.from(lines), key).toString('base64')
    return {
      Digest: digest,
      Signature: `keyId="${keyId}",algorithm="rsa-sha256",headers="${names.join(' ').toLowerCase()}",signature="${signature}"`,
      'TPP-Signature-Certificate': certificate.raw.toString('base64'),
    }
  }
}
