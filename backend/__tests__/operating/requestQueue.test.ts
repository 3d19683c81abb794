import { once } from 'node:events'
import { request } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'
import { afterEach, expect, jest, test } from '@jest/globals'
import { MAX_MEMORY_INTENSIVE_REQUESTS } from '../../src/routes/route'
import { testServer } from '../support/testServer'

const server = testServer()

afterEach(() => jest.restoreAllMocks())

/** Requests one report more than may run at once. Resolves when the permitted ones have reached their worker task, which then blocks. */
const fillQueue = async (owner) => {
  const { run } = server.context.workers
  const release = new AbortController()
  const runTask = jest.spyOn(server.context.workers, 'run')
  const startedTasks = Array.from({ length: MAX_MEMORY_INTENSIVE_REQUESTS }, () => new Promise((resolveStarted) => {
    runTask.mockImplementationOnce((name, input) => {
      resolveStarted()
      return once(release.signal, 'abort').then(() => run(name, input))
    })
  }))
  const reports = Promise.all(Array.from({ length: MAX_MEMORY_INTENSIVE_REQUESTS + 1 }, () => owner.get('/reports/2026')))
  await Promise.all(startedTasks)
  const drainQueue = () => {
    release.abort()
    return reports
  }
  return { runTask, drainQueue }
}

test('an owner\'s report beyond the limit waits for an earlier one', async () => {
  const { runTask, drainQueue } = await fillQueue(await server.newOwner())
  await sleep(200)
  expect(runTask).toHaveBeenCalledTimes(MAX_MEMORY_INTENSIVE_REQUESTS)
  expect(await drainQueue()).toHaveLength(MAX_MEMORY_INTENSIVE_REQUESTS + 1)
})

test('another owner\'s report does not wait', async () => {
  const [owner, otherOwner] = [await server.newOwner(), await server.newOwner()]
  const { drainQueue } = await fillQueue(owner)
  expect(await otherOwner.get('/reports/2026')).toMatchObject({ year: 2026 })
  await drainQueue()
})

test('aborted uploads leave the queue', async () => {
  const owner = await server.newOwner()
  const { accessToken } = await server.anonymous().post('/auth/login', owner.credentials)
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'multipart/form-data; boundary=b' }
  const uploads = Array.from({ length: 2 * MAX_MEMORY_INTENSIVE_REQUESTS }, () => request(`${server.url}/statements`, { method: 'POST', headers }))
  uploads.forEach((upload) => upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nBuchungstag;Betrag'))
  await sleep(200)
  await Promise.all(uploads.map((upload) => once(upload.destroy(), 'error')))
  expect(await owner.get('/reports/2026')).toMatchObject({ year: 2026 })
})
