import { type EndpointName, endpoints, type ServerInfo, type User } from '@mietfluss/types'
import { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import { http } from '@/services/http'

export const TODAY = '2026-12-10'

export const owner: User = {
  id: 'owner',
  email: 'hanna.vosskamp@example.com',
  emailConfirmed: true,
  name: null,
  language: 'en',
  hasPassword: true,
  onboarded: true,
  pushToken: null,
  notifyMissingRent: true,
  notifyConnection: true,
  notifySyncError: true,
  createdAt: '2026-06-15T10:00:00.000Z',
}

export const serverInfo: ServerInfo = {
  version: '1.0.0',
  today: TODAY,
  signIn: { apple: null, google: null },
  operator: { name: null, address: null, email: null },
}

export interface Call {
  name: EndpointName
  params: Record<string, string>
  query: Record<string, unknown>
  body: Record<string, unknown>
  headers: InternalAxiosRequestConfig['headers']
}

/** An answer for each route, or a function that makes it from the call. */
export type Answers = Partial<Record<EndpointName, object | ((call: Call) => unknown)>>

class Failure {
  constructor(readonly status?: number, readonly error?: object) {}
}

export const refusal = (status: number, message = 'Refused.', fields?: Record<string, string>, code = 'refused') =>
  new Failure(status, { code, message, fields })
export const keyReused = (resourceId: string) => new Failure(422, { code: 'idempotency_key_reused', message: 'Already saved.', resourceId })
export const noAnswer = new Failure()
export const page = <Item>(items: Item[]) => ({ items, nextCursor: null })

const callOf = ({ method, url = '', params: query = {}, data, headers }: InternalAxiosRequestConfig): Call => {
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url)
    if (match && endpoint.method === method) {
      return { name: name as EndpointName, params: { ...match.groups }, query, body: typeof data === 'string' ? JSON.parse(data) : data, headers }
    }
  }
  throw new Error(`No route for ${method} ${url}`)
}

/** Answers the app's requests in place of the network. A list without an answer is empty, and any other route is a 404. */
export const fakeApi = (given: Answers = {}) => {
  const answers: Answers = { serverInfo, listAlerts: { ...page([]), unreadCount: 0 }, ...given }
  const calls: Call[] = []

  http.defaults.adapter = async (config) => {
    const call = callOf(config)
    calls.push(call)
    const source = answers[call.name] ?? (call.name.startsWith('list') ? page([]) : refusal(404, 'Not found.'))
    const answer = typeof source === 'function' ? await source(call) : source
    const response = { status: 200, statusText: '', headers: {}, config, data: answer }
    if (answer instanceof Failure) {
      throw answer.status
        ? new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, {}, { ...response, status: answer.status, data: { error: answer.error } })
        : new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {})
    }
    return response
  }

  return { answers, callsTo: (name: EndpointName) => calls.filter((call) => call.name === name) }
}
