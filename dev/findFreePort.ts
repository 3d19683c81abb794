import getPort, { portNumbers } from 'get-port'

/** All candidates are below the ephemeral range, from which any other socket could take the port before it is used. */
const MIN_PORT = 21_000
const PORTS_PER_PROCESS = 20
const RANGE_COUNT = 500

/** Returns a free loopback port for a test. Each process searches its own range, so that parallel tests do not select the same port. */
export const findFreePort = (): Promise<number> => {
  const firstPort = MIN_PORT + process.pid % RANGE_COUNT * PORTS_PER_PROCESS
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + PORTS_PER_PROCESS - 1) })
}
