import { generateKeyPairSync, randomBytes } from 'node:crypto'
import type { KeyPair } from '@mietfluss/backend/banking/xs2a/certificates'
import forge from 'node-forge'

export const TEST_LICENCE = 'PSDDE-BAFIN-000000'
const ORGANISATION_IDENTIFIER = '2.5.4.97'
const IP_ADDRESS = 7
const DAY_MS = 86_400_000
const AUTHORITY = [{ shortName: 'C', value: 'DE' }, { shortName: 'CN', value: 'Sandbox Trust Centre' }]

export interface TestCertificates {
  /** The authority behind the other three. */
  ca: string
  server: KeyPair
  qwac: KeyPair
  qseal: KeyPair
}

const issue = (subject: forge.pki.CertificateField[], extensions: object[], authority?: KeyPair): KeyPair => {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  })
  const certificate = forge.pki.createCertificate()
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey)
  certificate.serialNumber = `01${randomBytes(8).toString('hex')}`
  certificate.validity = { notBefore: new Date(Date.now() - DAY_MS), notAfter: new Date(Date.now() + DAY_MS) }
  certificate.setSubject(subject)
  certificate.setIssuer(AUTHORITY)
  certificate.setExtensions(extensions)
  certificate.sign(forge.pki.privateKeyFromPem(authority?.key ?? privateKey), forge.md.sha256.create())
  return { cert: forge.pki.certificateToPem(certificate), key: privateKey }
}

/** Fresh certificates, good for a day, in place of a bank's and of the operator's eIDAS ones. */
export const makeTestCertificates = (): TestCertificates => {
  const authority = issue(AUTHORITY, [{ name: 'basicConstraints', cA: true }])
  const operator = [{ shortName: 'CN', value: 'Mietfluss' }, { type: ORGANISATION_IDENTIFIER, value: TEST_LICENCE }]
  const loopback = { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }
  return {
    ca: authority.cert,
    server: issue([{ shortName: 'CN', value: 'Sandbox bank' }], [loopback], authority),
    qwac: issue(operator, [{ name: 'extKeyUsage', clientAuth: true }], authority),
    qseal: issue(operator, [{ name: 'keyUsage', digitalSignature: true }], authority),
  }
}
