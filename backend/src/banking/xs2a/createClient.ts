import { Agent } from 'node:https'
import type { Readable } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import { createSecureContext } from 'node:tls'
import axios, { type AxiosError } from 'axios'
import { compressStream } from '../../utils/compression'
import { BankError } from '../BankProvider'
import { parseJsonBody } from './body'
import { createSigner, type KeyPair, organisationOf } from './certificates'
import { refusalOf } from './refusal'
import type { Client, Reply } from './Session'

const MEGABYTE = 1024 * 1024

const LIMITS = { callMs: 20_000, callBytes: MEGABYTE, reportMs: 90_000, reportBytes: 64 * MEGABYTE, pauseMs: 1000 }

export interface ClientOptions {
  now: () => Date
  qwac?: KeyPair
  qseal?: KeyPair
  /** The authorities that banks' certificates must come from, in place of Node's. */
  ca?: string
  limits?: Partial<typeof LIMITS>
  /** Runs `readReportPage` off the thread that answers requests. */
  readPage: Client['readPage']
}

/** Axios's own error holds the request with its tokens, so only its code is passed on. */
const failWithoutAnswer = ({ code, message }: AxiosError): never => {
  if (message.includes('maxContentLength')) {
    throw new BankError('unreadable', 'The bank\'s answer is too large', { codes: ['TOO_LARGE'] })
  }
  throw new BankError(/CERT|SSL|VERIFY/.test(code ?? '') ? 'operator_fault' : 'unreachable', `The bank did not answer: ${code}`)
}

export const createClient = ({ now, qwac, qseal, ca, limits, readPage }: ClientOptions): Client => {
  const { callMs, callBytes, reportMs, reportBytes, pauseMs } = { ...LIMITS, ...limits }
  const http = axios.create({
    httpsAgent: new Agent({ secureContext: createSecureContext({ ...qwac, ca }), keepAlive: true, timeout: 5000 }),
    proxy: false,
    maxRedirects: 0,
    responseType: 'stream',
    validateStatus: null,
  })

  return {
    id: (qwac && organisationOf(qwac)) ?? 'mietfluss',
    now,
    pause: () => sleep(pauseMs),
    readPage,
    sign: createSigner(qseal),
    send: async ({ method, url, headers, body, report }) => {
      const response = await http.request<Readable>({
        method,
        url,
        headers,
        data: body === undefined ? undefined : Buffer.from(body),
        signal: AbortSignal.timeout(report ? reportMs : callMs),
        maxContentLength: report ? reportBytes : callBytes,
      }).catch(failWithoutAnswer)
      const gzipBytes = await compressStream(response.data).catch(failWithoutAnswer)
      const content = { gzipBytes, contentType: String(response.headers['content-type']) }
      const failed = response.status >= 300
      const json = report && !failed ? undefined : parseJsonBody(content)
      const reply: Reply = { status: response.status, headers: response.headers, content, json }
      if (failed) {
        throw refusalOf(reply, now())
      }
      return reply
    },
  }
}
