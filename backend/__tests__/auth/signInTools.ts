import { randomUUID } from 'node:crypto'
import { apiClient } from '../support/apiClient'
import type { testServer } from '../support/testServer'

export const signInTools = (server: ReturnType<typeof testServer>) => {
  const post = (path: string, body: unknown, headers?: Record<string, string>) => server.anonymous().send('POST', path, body, headers)
  return {
    post,
    signUp: async (given = {}) => {
      const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID(), ...given }
      const session = await server.anonymous().post('/auth/signup', credentials)
      return { ...session, credentials, api: apiClient(server.url, session.accessToken) }
    },
    statusWith: async ({ accessToken }) => (await apiClient(server.url, accessToken).send('GET', '/account')).status,
    refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    lastCodeTo: (email: string) => server.mailCatcher.mails.findLast(({ to }) => to === email)?.text.match(/^\d{6}$/m)[0],
    letMinutesPass: (minutes: number) => server.clock.set(new Date(server.clock.now().getTime() + minutes * 60_000)),
  }
}
