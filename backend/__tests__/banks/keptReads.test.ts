import { expect, test } from '@jest/globals'
import { keepRead, loadKeptReads } from '../../src/services/connections/keptReads'
import { packList, packTransientBlock, unpackList } from '../../src/utils/packedList'
import { bankAccount, banking } from '../support/banks'
import { booked, TENANT } from '../support/landlord'
import { testServer } from '../support/testServer'

const server = testServer()
const { putBank, connect } = banking(server)
const BOOKINGS = [booked('2026-11-02', 95000, TENANT, 'Miete')]

test.each([
  ['compressed', packList(BOOKINGS)],
  ['uncompressed', [packTransientBlock(BOOKINGS, 0)]],
])('a kept read with %s blocks is reloaded unchanged', async (_name, bookings) => {
  const owner = await server.newOwner()
  const { id } = await connect(owner, putBank([bankAccount([])]))
  await keepRead(owner.rows, id, { account: {}, bookings, unreadable: 0, covers: [], problem: null } as never)
  const [read] = await loadKeptReads(owner.rows, id)
  expect(unpackList(read.bookings)).toEqual(BOOKINGS)
})
