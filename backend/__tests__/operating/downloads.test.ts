import { get } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { MAX_MEMORY_INTENSIVE_REQUESTS } from '../../src/routes/route'
import { booked, landlord, SHOP } from '../support/landlord'
import { testServer } from '../support/testServer'

/** The time for the server to handle an event that it does not signal to the client. */
const SERVER_DELAY_MS = 100

const server = testServer()

afterEach(() => jest.restoreAllMocks())

const createOwner = async () => (await landlord(server, [booked('2026-05-04', -100, SHOP)])).owner

const spyOnErrorLog = () => jest.spyOn(server.context.logger, 'error').mockReturnValue(undefined)

/** Closes the connection during the request's worker task. By then the export has sent its headers, and a report has not. */
const cancelDownload = async (owner, path) => {
  const { accessToken } = await server.anonymous().post('/auth/login', owner.credentials)
  const { run } = server.context.workers
  const request = get(server.url + path, { headers: { authorization: `Bearer ${accessToken}`, 'accept-encoding': 'gzip' } }).on('error', () => {})
  await new Promise((resolveTaskFinished) => {
    jest.spyOn(server.context.workers, 'run').mockImplementationOnce(async (name, input) => {
      request.destroy()
      await sleep(SERVER_DELAY_MS)
      return run(name, input).finally(resolveTaskFinished)
    })
  })
  await sleep(SERVER_DELAY_MS)
}

describe.each(['/export', '/reports/2026/csv'])('a cancelled GET %s', (path) => {
  test('logs no error', async () => {
    const logError = spyOnErrorLog()
    await cancelDownload(await createOwner(), path)
    expect(logError).not.toHaveBeenCalled()
  })

  test('leaves the owner\'s request queue', async () => {
    const owner = await createOwner()
    for (let count = 0; count < MAX_MEMORY_INTENSIVE_REQUESTS; count++) {
      await cancelDownload(owner, path)
    }
    expect((await owner.send('GET', path)).status).toBe(200)
  })
})

test('an export that fails after its headers are sent is aborted and logged', async () => {
  const owner = await createOwner()
  const logError = spyOnErrorLog()
  jest.spyOn(server.context.workers, 'run').mockRejectedValueOnce(new RangeError('The worker crashed.'))
  const logEntry = new Promise((resolve) => logError.mockImplementation((_message, details) => resolve(details)))
  await expect(owner.send('GET', '/export')).rejects.toThrow()
  expect(await logEntry).toMatchObject({ route: '/export', error: 'RangeError' })
})
