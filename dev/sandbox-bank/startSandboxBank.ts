import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import { createServer as createTlsServer } from 'node:https'
import type { AddressInfo } from 'node:net'
import type { DirectoryBank } from '@mietfluss/backend/banking/directory/DirectoryFile'
import type { Xs2aProfile } from '@mietfluss/backend/banking/directory/Profile'
import express, { type ErrorRequestHandler, type Express, Router } from 'express'
import { accountRoutes } from './accountRoutes'
import type { BankSetup, Behaviour, FaultMode, SandboxAccount } from './BankSetup'
import { consentRoutes } from './consentRoutes'
import { demandCertificate, demandSignature, demandToken, playFault } from './guards'
import { oauthRoutes } from './oauthRoutes'
import { pageRoutes } from './pageRoutes'
import { BANK_THAT_WANTS_THE_PIN, sampleBanks } from './samples/sampleBanks'
import { Refusal, type Sandbox } from './Sandbox'
import { loadState, type SandboxConsent } from './state'
import type { TestCertificates } from './testCertificates'

const LOOPBACK = '127.0.0.1'

export interface SandboxOptions {
  now: () => Date
  host?: string
  port?: number
  /** The host under which browsers reach the consent pages. */
  publicHost?: string
  /** Keeps consents across restarts. */
  dataDir?: string
  /** Opens a second port, with TLS, for the banks that demand a client certificate. */
  certificates?: TestCertificates
}

export interface SandboxBank {
  url: string
  /** The directory for the backend's provider. */
  banks: () => DirectoryBank[]
  /** Creates a bank or replaces its data, keeping its consents. */
  putBank: (id: string, bank: Behaviour & { name: string, accounts: SandboxAccount[] }) => void
  setFault: (mode: FaultMode) => void
  consentsAt: (bankId: string) => SandboxConsent[]
  /** As when the customer withdraws them in online banking. */
  revokeConsents: (bankId: string) => void
  close: () => Promise<void>
}

const sendRefusal: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code } = error instanceof Refusal ? error : new Refusal(500, 'INTERNAL_SERVER_ERROR')
  response.status(status).json({ tppMessages: [{ category: 'ERROR', code, text: String(error) }] })
}

const createApp = (sandbox: Sandbox): Express => {
  const bank = Router({ mergeParams: true })
    .use(pageRoutes(sandbox))
    .use(playFault(sandbox), demandCertificate(sandbox))
    .use('/oauth', oauthRoutes(sandbox))
    .use('/v1', express.text({ type: 'application/json' }), demandSignature(sandbox), demandToken(sandbox))
    .use('/v1/consents', consentRoutes(sandbox))
    .use('/v1/accounts', accountRoutes(sandbox))
  return express()
    .set('etag', false)
    .use((_request, response, next) => {
      response.once('close', sandbox.state.save)
      next()
    })
    .use('/:bankId', bank)
    .use(sendRefusal)
}

const toDirectoryBank = (sandbox: Sandbox, bank: BankSetup): DirectoryBank => {
  const { id, name, city = null, blz = null, bic = null, approach, customerNumber } = bank
  const baseUrl = sandbox.apiUrl(bank)
  const tokenUrl = `${baseUrl}/oauth/token`
  const profile: Xs2aProfile = { baseUrl, customerNumber, signed: bank.signatures, reports: bank.reports === 'camt' ? 'camt' : 'json' }
  if (approach === 'token-first') {
    profile.preStep = { grant: 'client_credentials', tokenUrl }
  } else if (approach === 'login-first') {
    profile.preStep = { grant: 'authorization_code', tokenUrl, authorizationUrl: `${sandbox.pageUrl(bank)}/authorize`, scope: 'ais' }
  }
  return { id, name, city, blz, bic, formerBlz: [], sample: true, profile }
}

const listen = async (server: Server, port: number, host: string): Promise<number> => {
  await once(server.listen(port, host), 'listening')
  return (server.address() as AddressInfo).port
}

const stop = async (server: Server): Promise<void> => {
  server.close().closeAllConnections()
  await once(server, 'close')
}

/** Starts a server that plays any number of banks over XS2A, beginning with the sample banks. */
export const startSandboxBank = async (options: SandboxOptions): Promise<SandboxBank> => {
  const { now, host = LOOPBACK, port = 0, publicHost, dataDir, certificates } = options
  const state = loadState(dataDir)
  const plain = createServer()
  const secure = certificates && createTlsServer({ ...certificates.server, ca: certificates.ca, requestCert: true, rejectUnauthorized: false })
  const servers = secure ? [plain, secure] : [plain]
  const plainPort = await listen(plain, port, host)
  const ownHost = host === '0.0.0.0' ? LOOPBACK : host
  const url = `http://${ownHost}:${plainPort}`
  const secureUrl = secure ? `https://${LOOPBACK}:${await listen(secure, 0, LOOPBACK)}` : url

  const sandbox: Sandbox = {
    now,
    state,
    banks: new Map(sampleBanks(now, state).map((bank) => [bank.id, bank])),
    codes: new Map(),
    fault: 'none',
    apiUrl: (bank) => `${bank.clientCertificate ? secureUrl : url}/${bank.id}`,
    pageUrl: (bank) => `${bank.clientCertificate ? secureUrl : `http://${publicHost ?? ownHost}:${plainPort}`}/${bank.id}`,
  }
  const app = createApp(sandbox)
  servers.forEach((server) => server.on('request', app))
  const consentsAt = (bankId: string): SandboxConsent[] => state.consents.filter((consent) => consent.bankId === bankId)

  return {
    url,
    banks: () => [...[...sandbox.banks.values()].map((bank) => toDirectoryBank(sandbox, bank)), BANK_THAT_WANTS_THE_PIN],
    putBank: (id, { accounts, ...bank }) => {
      sandbox.banks.set(id, { ...bank, id, accounts: () => accounts })
    },
    setFault: (mode) => {
      sandbox.fault = mode
    },
    consentsAt,
    revokeConsents: (bankId) => {
      for (const consent of consentsAt(bankId)) {
        consent.status = 'revokedByPsu'
      }
    },
    close: async () => {
      await Promise.all(servers.map(stop))
    },
  }
}
