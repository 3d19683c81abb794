import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import { pipeline } from 'node:stream'

/** A TCP proxy on loopback in front of the test database, which can close connections as a failover does. */
export const startDatabaseProxy = async () => {
  const uri = new URL(process.env.TEST_DATABASE_URI)
  const databasePort = Number(uri.port)
  const blockedSockets: Socket[] = []
  let dropPattern = ''
  let remainingDropCount = 0

  const blockSocket = (socket: Socket) => {
    blockedSockets.push(socket)
    remainingDropCount -= 1
    if (remainingDropCount === 0) {
      blockedSockets.splice(0).forEach((blockedSocket) => blockedSocket.destroy())
    }
  }
  const server = createServer({ noDelay: true }, (clientSocket) => {
    const forwardCommands = async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        if (remainingDropCount > 0 && chunk.includes(dropPattern)) {
          blockSocket(clientSocket)
        } else {
          yield chunk
        }
      }
    }
    const databaseSocket = connect({ host: '127.0.0.1', port: databasePort, noDelay: true })
    pipeline(clientSocket, forwardCommands, databaseSocket, clientSocket, () => {})
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  uri.port = String((server.address() as AddressInfo).port)

  return {
    uri: uri.href,
    /** Discards the next `commandCount` commands that contain `pattern`, then closes all their connections at once. */
    dropCommands: (pattern: string, commandCount = 1) => {
      dropPattern = pattern
      remainingDropCount = commandCount
    },
    hasDropped: () => remainingDropCount === 0,
  }
}
