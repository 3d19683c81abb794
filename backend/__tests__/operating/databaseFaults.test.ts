import { afterEach, describe, expect, jest, test } from '@jest/globals'
import mongoose, { mongo } from 'mongoose'
import { buildAppNamePrefix } from '../../src/database/connect'
import { abortOrphanedTransactions } from '../../src/database/orphanedTransactions'
import { SignIn } from '../../src/models/auth'
import { Heartbeat } from '../../src/models/Heartbeat'
import { resumeSyncs } from '../../src/services/connections/dailyRound'
import { countTransactions } from '../support/landlord'
import { letFlat, transfer } from '../support/letFlat'
import { testServer } from '../support/testServer'
import { startDatabaseProxy } from './databaseProxy'

const proxy = await startDatabaseProxy()
const server = testServer({ databaseUri: proxy.uri, logLevel: 'silent' })

const throwNetworkError = () => {
  throw new mongo.MongoNetworkError('Connection closed')
}

afterEach(() => jest.restoreAllMocks())

describe('a lost database connection', () => {
  test('does not fail the update of a single row', async () => {
    const { owner, flat } = await letFlat(server)
    proxy.dropCommands('Renamed flat')
    const matchedCount = await owner.rows.properties.updateMany({ _id: flat.id }, { $set: { name: 'Renamed flat' } })
    expect([proxy.hasDropped(), matchedCount]).toEqual([true, 1])
  })

  test('during several transactions stores each change once', async () => {
    const owners = [await server.newOwner(), await server.newOwner()]
    const entry = { bookingDate: '2026-12-01', amountCents: -4200, counterparty: 'Caretaker', category: 'operating_cost' }
    proxy.dropCommands(entry.counterparty, owners.length)
    await Promise.all(owners.map((owner) => owner.post('/transactions', entry)))
    const transactionCounts = await Promise.all(owners.map(countTransactions))
    expect([proxy.hasDropped(), transactionCounts]).toEqual([true, [1, 1]])
  })

  test('is answered with 503', async () => {
    const owner = await server.newOwner()
    proxy.dropCommands('readAt')
    expect(await owner.send('POST', '/alerts', { read: true })).toMatchObject({ status: 503, body: { error: { code: 'database_unreachable' } } })
  })

  test('during a sync raises no alert, and the sync is resumed', async () => {
    const { owner, book, sync } = await letFlat(server)
    book(transfer('2026-12-01', '950.00'))
    jest.spyOn(mongoose.connection, 'transaction').mockImplementationOnce(throwNetworkError)
    await sync()
    await owner.rows.connections.updateMany({ lease: { $ne: null } }, { $set: { 'lease.until': new Date(0) } })
    await resumeSyncs(server.context)
    expect([await countTransactions(owner), await owner.list('/alerts')]).toEqual([3, []])
  })

  test('during a password change keeps the old password unless the other sign-ins have ended', async () => {
    const owner = await server.newOwner()
    jest.spyOn(SignIn, 'deleteMany').mockImplementationOnce(throwNetworkError)
    await owner.send('POST', '/account/password', { currentPassword: owner.credentials.password, password: 'a new password' })
    expect((await server.anonymous().send('POST', '/auth/login', owner.credentials)).status).toBe(200)
  })
})

test('a write conflict that outlasts all retries is answered with 503', async () => {
  const owner = await server.newOwner()
  const writeConflict = new mongo.MongoServerError({ codeName: 'WriteConflict', errorLabels: [mongo.MongoErrorLabel.TransientTransactionError] })
  jest.spyOn(mongoose.connection, 'transaction').mockRejectedValueOnce(writeConflict)
  expect((await owner.send('POST', '/properties', { name: 'Flat' })).status).toBe(503)
})

describe('the open transaction of another process', () => {
  const clients: mongo.MongoClient[] = []
  afterEach(() => Promise.all(clients.splice(0).map((client) => client.close())))

  /** Locks the books of `userId` from a second client, and leaves the transaction open. */
  const openTransaction = async (appName, userId = 'any owner') => {
    const client = await mongo.MongoClient.connect(process.env.TEST_DATABASE_URI, { appName })
    clients.push(client)
    const session = client.startSession()
    session.startTransaction()
    await client.db(server.context.settings.databaseName).collection<{ _id: string }>('BooksHead')
      .updateOne({ _id: userId }, { $set: { userId, lockId: 'uncommitted' } }, { upsert: true, session })
  }
  const buildAppName = (processId) => buildAppNamePrefix(server.context.settings.databaseName) + processId
  const abortWithoutDelay = () => abortOrphanedTransactions(mongoose.connection.db, 0)

  test('is aborted if that process sends no heartbeat, which unblocks the owner', async () => {
    const owner = await server.newOwner()
    await openTransaction(buildAppName('crashed'), owner.user.id)
    expect(await abortWithoutDelay()).toBe(1)
    expect(await owner.post('/properties', { name: 'Flat A' })).toMatchObject({ name: 'Flat A' })
  })

  test('is kept while that process sends heartbeats', async () => {
    await openTransaction(buildAppName('running'))
    await Heartbeat.create({ _id: buildAppName('running'), receivedAt: new Date(Date.now() + 3_600_000) })
    expect(await abortWithoutDelay()).toBe(0)
  })

  test('is kept if it belongs to another application', async () => {
    await openTransaction('mongosh')
    expect(await abortWithoutDelay()).toBe(0)
  })
})
