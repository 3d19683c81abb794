import { once } from 'node:events'
import { type AddressInfo, connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/** A TCP proxy on loopback in front of the test database, which can close a connection as a failover does. */
export const startDatabaseProxy = async () => {
  const uri = new URL(process.env.TEST_DATABASE_URI)
  const databasePort = Number(uri.port)
  let dropPattern: string | null = null

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const forwardCommands = async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        if (dropPattern && chunk.includes(dropPattern)) {
          dropPattern = null
          throw new Error('Connection dropped by the test')
        }
        yield chunk
      }
    }
    const databaseSocket = connect({ host: '127.0.0.1', port: databasePort, noDelay: true })
    pipeline(clientSocket, forwardCommands, databaseSocket, clientSocket, () => {})
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  uri.port = String((server.address() as AddressInfo).port)

  return {
    uri: uri.href,
    /** Closes the connection of the next command that contains `pattern`, without forwarding it. */
    dropNextCommand: (pattern: string) => {
      dropPattern = pattern
    },
    hasDropped: () => dropPattern === null,
  }
}
