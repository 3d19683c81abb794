import { once } from 'node:events'
import http, { type RequestListener } from 'node:http'
import https from 'node:https'
import type { Socket } from 'node:net'
import type { Settings } from '../config/settings'

export interface Listening {
  /** Takes no new requests, and waits for those under way. */
  close: () => Promise<void>
}

export const listen = async (app: RequestListener, { host, port, tls }: Pick<Settings, 'host' | 'port' | 'tls'>): Promise<Listening> => {
  // Longer than the minute for which proxies commonly keep a connection, so that none is closed just as it is reused.
  const options = { keepAliveTimeout: 65_000 }
  const server = tls ? https.createServer({ ...options, ...tls }, app) : http.createServer(options, app)
  // `closeIdleConnections` skips a socket that has never sent a request, such as a browser's preconnect.
  const unusedSockets = new Set<Socket>()
  server.on(tls ? 'secureConnection' : 'connection', (socket: Socket) => {
    unusedSockets.add(socket)
    socket.once('close', () => unusedSockets.delete(socket))
  })
  server.on('request', ({ socket }) => unusedSockets.delete(socket))
  await once(server.listen(port, host), 'listening')
  return {
    close: async () => {
      unusedSockets.forEach((socket) => socket.destroy())
      const sweep = setInterval(() => server.closeIdleConnections(), 50)
      await once(server.close(), 'close')
      clearInterval(sweep)
    },
  }
}
