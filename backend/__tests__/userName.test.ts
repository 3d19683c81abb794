import { expect, test } from '@jest/globals'
import { giveAccount, monthly, TENANT } from './support/landlord'
import { testServer } from './support/testServer'

const server = testServer()

test('setting the user\'s name withdraws the suggestion made from their own transfers', async () => {
  const owner = await server.newOwner()
  await giveAccount(owner, monthly(['09', '10', '11'], 95000, TENANT, 'Dauerauftrag'), { ownerName: null })
  expect(await owner.list('/detections')).toHaveLength(1)
  await owner.post('/account', { name: TENANT.counterparty })
  expect(await owner.list('/detections')).toEqual([])
})
