import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'
import { readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { beforeEach, describe, expect, test } from '@jest/globals'
import mongoose from 'mongoose'
import { restoreBackup, writeBackup } from '../../src/database/backup'
import { FORMAT_VERSION, migrate } from '../../src/database/format'
import { ownerOf } from '../../src/database/Owner'
import { deriveAgain } from '../../src/services/books/changeBooks'
import { createCipher } from '../../src/utils/cipher'
import { apiClient } from '../support/apiClient'
import { banking } from '../support/banks'
import { fillBooks } from '../support/busyBooks'
import { everythingStored } from '../support/everythingStored'
import { booked, giveAccount, SHOP } from '../support/landlord'
import { testServer } from '../support/testServer'
import { factsOf, KEPT_BACKUPS, KEPT_DAY } from './keptBackups'

const server = testServer()

const database = () => mongoose.connection.db
const newFile = () => join(server.context.settings.dataDir, randomUUID())
const loseAll = async () => Promise.all((await database().collections()).map((collection) => collection.deleteMany()))
const restore = (file: string, cipher = server.context.cipher) => restoreBackup(database(), file, cipher)
const backUp = async (file = newFile(), cipher = server.context.cipher) => {
  await writeBackup(database(), file, cipher)
  return file
}
const altered = async (file: string, alter: (bytes: Buffer) => Buffer) => {
  const copy = newFile()
  await writeFile(copy, alter(await readFile(file)))
  return copy
}
const inText = (alter: (text: string) => string) => (bytes: Buffer) => gzipSync(alter(gunzipSync(bytes).toString()))

beforeEach(async () => {
  await loseAll()
  await migrate(database())
})

test('a restore brings back every row, and the owner stays signed in and connected', async () => {
  const owner = await server.newOwner()
  const { connection } = await fillBooks(server, owner)
  const many = Array.from({ length: 3000 }, (_, index) => booked('2026-11-02', -3_000_000_000 - index, SHOP, 'line\u2028break {"$date":1}'))
  await giveAccount(owner, many, { iban: null })
  const before = await everythingStored()
  const file = await backUp()
  expect((await stat(file)).mode & 0o077).toBe(0)

  await loseAll()
  expect(await restore(file)).toMatchObject({ sameKey: true })
  expect(await everythingStored() === before).toBe(true)
  expect(await banking(server).sync(owner, connection.id)).toMatchObject({ status: 'active', problem: null })
})

test('a backup shows one instant, whatever is written meanwhile', async () => {
  const owner = await server.newOwner()
  const before = await everythingStored()
  const { cipher } = server.context
  const file = await backUp(newFile(), { ...cipher, seal: (value) => owner.post('/properties', { name: 'Later' }).then(() => cipher.seal(value)) })
  await loseAll()
  await restore(file)
  expect(await everythingStored()).toBe(before)
})

test('nothing is overwritten: neither a file nor an owner\'s data', async () => {
  await server.newOwner()
  const file = await backUp()
  await expect(backUp(file)).rejects.toThrow('exists already')
  await expect(restore(file)).rejects.toThrow('already has owners')
})

test('a database that no server has used gives no backup, since the settings must be wrong', async () => {
  await loseAll()
  await expect(backUp()).rejects.toThrow('nothing to back up')
})

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -20), 'damaged'],
  ['empty', () => Buffer.alloc(0), 'damaged'],
  ['something else', () => gzipSync('{"hello":1}\n'), 'not a Mietfluss backup'],
  ['from a newer release', inText((text) => text.replace(/"formatVersion":\d+/, '"formatVersion":999')), 'newer Mietfluss'],
])('a file that is %s is refused before anything is written', async (_kind, alter, message) => {
  await server.newOwner()
  const file = await altered(await backUp(), alter)
  await loseAll()
  await expect(restore(file)).rejects.toThrow(message)
  expect(await everythingStored()).toBe('')
})

test('after a restore that broke off no server starts, until it is repeated', async () => {
  await server.newOwner()
  const file = await backUp()
  await loseAll()
  await expect(restore(await altered(file, inText((text) => text + text.split('\n')[1])))).rejects.toThrow('duplicate key')
  await expect(migrate(database())).rejects.toThrow('has not finished')
  expect(await restore(file, createCipher('another key'))).toEqual({ rows: 2, sameKey: false })
  await migrate(database())
})

describe('the backups that earlier releases made', () => {
  const names = readdirSync(KEPT_BACKUPS).filter((name) => name.endsWith('.gz'))

  test('include one in the present format (npm run keep-backup)', () => {
    expect(names).toContain(`format-${FORMAT_VERSION}.gz`)
  })

  const openKeptBackup = async (name) => {
    const file = join(KEPT_BACKUPS, name)
    const { credentials, encryptionKey, facts } = JSON.parse(await readFile(file.replace(/gz$/, 'json'), 'utf8'))
    server.clock.set(KEPT_DAY)
    expect(await restore(file, createCipher(encryptionKey))).toMatchObject({ sameKey: true })
    await migrate(database())
    const { accessToken, user } = await server.anonymous().post('/auth/login', credentials)
    return { client: apiClient(server.url, accessToken), userId: user.id, facts }
  }

  test.each(names)('%s opens, and still shows the same after deriving anew', async (name) => {
    const { client, userId, facts } = await openKeptBackup(name)
    expect(await factsOf(client)).toEqual(facts)
    const owner = ownerOf(server.context, userId)
    await owner.head.updateMany({}, { $unset: { inputDigest: true } })
    await deriveAgain(owner)
    expect(await factsOf(client)).toEqual(facts)
  })

  test.each(names)('%s can be searched', async (name) => {
    const { client } = await openKeptBackup(name)
    const expectedTransactions = (await client.list('/transactions')).filter(({ counterparty }) => counterparty?.includes('Albers'))
    expect(expectedTransactions).not.toEqual([])
    expect(await client.list('/transactions?search=albers')).toEqual(expectedTransactions)
  })
})
