import { once } from 'node:events'
import { connect } from 'node:net'
import { findFreePort } from '@mietfluss/dev/findFreePort'
import { listen } from '../../src/utils/listen'

const HOST = '127.0.0.1'

test('close disconnects a socket that has never sent a request', async () => {
  const port = await findFreePort()
  const server = await listen((_request, response) => response.end(), { host: HOST, port })
  const unusedSocket = connect(port, HOST).resume()
  await once(unusedSocket, 'connect')
  // The response to a later connection shows that the server has accepted `unusedSocket`.
  await fetch(`http://${HOST}:${port}`)

  await Promise.all([server.close(), once(unusedSocket, 'close')])
  expect(unusedSocket.destroyed).toBe(true)
})

test('close lets a running request finish', async () => {
  const port = await findFreePort()
  let closePromise
  const server = await listen((_request, response) => setImmediate(() => {
    closePromise = server.close()
    response.end('finished')
  }), { host: HOST, port })

  expect(await (await fetch(`http://${HOST}:${port}`)).text()).toBe('finished')
  await closePromise
})
