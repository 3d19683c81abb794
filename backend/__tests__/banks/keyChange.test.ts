import { randomUUID } from 'node:crypto'
import { describe, expect, test } from '@jest/globals'
import { APP_REDIRECT_URL } from '@mietfluss/types'
import { createCipher } from '../../src/utils/cipher'
import { bankAccount, banking, SECOND_IBAN } from '../support/banks'
import { testServer } from '../support/testServer'

const server = testServer({ logLevel: 'silent' })
const { putBank, connect, consentCode, finish } = banking(server)
const customerNumber = '4701239876'

const changeEncryptionKey = () => {
  server.context.cipher = createCipher(randomUUID())
}

describe('after a change of the encryption key', () => {
  test('a renewal with the customer number succeeds', async () => {
    const owner = await server.newOwner()
    const { id } = await connect(owner, 'heidmoor', { customerNumber })
    changeEncryptionKey()
    const code = await consentCode(owner, `/connections/${id}/renew`, { customerNumber })
    expect(await finish(owner, code)).toMatchObject({ id, status: 'active' })
  })

  test('a renewal without the customer number asks for it', async () => {
    const owner = await server.newOwner()
    const { id } = await connect(owner, 'heidmoor', { customerNumber })
    changeEncryptionKey()
    expect(await owner.send('POST', `/connections/${id}/renew`, { redirectUrl: APP_REDIRECT_URL }))
      .toMatchObject({ status: 400, body: { error: { fields: { customerNumber: expect.any(String) } } } })
  })

  test('a login that shares an account with an earlier connection can be connected', async () => {
    const owner = await server.newOwner()
    const bankId = putBank([bankAccount([]), bankAccount([], { iban: SECOND_IBAN })])
    await connect(owner, bankId)
    changeEncryptionKey()
    expect(await connect(owner, putBank([bankAccount([])], {}, bankId))).toMatchObject({ status: 'active' })
  })
})
