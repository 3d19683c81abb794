import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterEach, expect, test } from '@jest/globals'
import { mongo } from 'mongoose'
import { runningMongoUri, startEmbeddedMongo } from '../../src/database/embedded/startEmbeddedMongo'
import { listen } from '../../src/utils/listen'
import { tempFolders } from '../support/tempFolder'

const newFolder = tempFolders()
const started = []
afterEach(() => Promise.all(started.splice(0).map((server) => server.stop())))

const start = async (dataDir: string) => {
  started.push(await startEmbeddedMongo({ dataDir }))
  return started.at(-1)
}
const withNotes = async ({ uri }, work) => {
  const client = new mongo.MongoClient(uri)
  return work(client.db('test').collection('notes')).finally(() => client.close())
}
const write = (server) => withNotes(server, (notes) => notes.insertOne({ text: 'kept' }))
const read = (server) => withNotes(server, (notes) => notes.distinct('text'))

test('it lets nobody in without its password', async () => {
  const { uri } = await start(newFolder())
  await expect(read({ uri: uri.replace(/\/\/.*@/, '//') })).rejects.toThrow('requires authentication')
})

test('a write survives a crash, and a start on another port', async () => {
  const dataDir = newFolder()
  const first = await start(dataDir)
  await write(first)
  process.kill(Number(await readFile(join(dataDir, 'mongodb', 'mongod.lock'), 'utf8')), 'SIGKILL')
  await first.exited

  const squatter = await listen((_request, response) => response.end(), { host: '127.0.0.1', port: Number(new URL(first.uri).port) })
  expect(await runningMongoUri({ dataDir })).toBeUndefined()
  const second = await start(dataDir).finally(squatter.close)
  expect(second.uri).not.toBe(first.uri)
  expect(await read(second)).toEqual(['kept'])
})

test('a second start on the same folder is refused, and does the first no harm', async () => {
  const dataDir = newFolder()
  await write(await start(dataDir))
  await expect(start(dataDir)).rejects.toThrow('Another Mietfluss is using')
  expect(await read({ uri: await runningMongoUri({ dataDir }) })).toEqual(['kept'])
})

test('its log quotes no query, however slow', async () => {
  const dataDir = newFolder()
  const server = await start(dataDir)
  await write(server)
  await withNotes(server, (notes) => notes.findOne({ $where: 'sleep(200) || "Jonas Albers"' }))
  await server.stop()
  expect(await readFile(join(dataDir, 'mongodb.log'), 'utf8')).not.toContain('Jonas Albers')
})
