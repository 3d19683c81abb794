import { once } from 'node:events'
import http, { type RequestListener } from 'node:http'
import https from 'node:https'
import type { Settings } from '../config/settings'

export interface Listening {
  /** Takes no new requests, and waits for those under way. */
  close: () => Promise<void>
}

export const listen = async (app: RequestListener, { host, port, tls }: Pick<Settings, 'host' | 'port' | 'tls'>): Promise<Listening> => {
  // Longer than the minute for which proxies commonly keep a connection, so that none is closed just as it is reused.
  const options = { keepAliveTimeout: 65_000 }
  const server = tls ? https.createServer({ ...options, ...tls }, app) : http.createServer(options, app)
  await once(server.listen(port, host), 'listening')
  return {
    close: async () => {
      const sweep = setInterval(() => server.closeIdleConnections(), 50)
      await once(server.close(), 'close')
      clearInterval(sweep)
    },
  }
}
