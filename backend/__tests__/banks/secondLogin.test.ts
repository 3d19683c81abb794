import { EventEmitter, once } from 'node:events'
import { afterEach, describe, expect, jest, test } from '@jest/globals'
import { BankError } from '../../src/banking/BankProvider'
import { bankAccount, banking, entry, SECOND_IBAN } from '../support/banks'
import { testServer } from '../support/testServer'

const server = testServer()
const { putBank, connect, consentCode } = banking(server)
const OWN_ACCOUNTS = [bankAccount([entry('2026-11-02')])]
const PARTNER_ACCOUNTS = [bankAccount([entry('2026-11-03', '1.00')], { iban: SECOND_IBAN })]

const listConsentStatuses = (bankId) => server.sandboxBank.consentsAt(bankId).map(({ status }) => status)
const startFirstSync = async (owner, bankId) => owner.post('/connections/finish', { code: await consentCode(owner, '/connections', { bankId }) })

afterEach(() => jest.restoreAllMocks())

describe('while the first sync runs', () => {
  test.each([
    ['a partner\'s login adds a connection', PARTNER_ACCOUNTS, ['valid', 'valid']],
    ['the same login renews the connection', OWN_ACCOUNTS, ['terminatedByTpp', 'valid']],
  ])('%s', async (_name, secondAccounts, expectedStatuses) => {
    const owner = await server.newOwner()
    const bankId = putBank(OWN_ACCOUNTS)
    const reportEvents = new EventEmitter()
    const { fetchTransactions } = server.context.bankProvider
    jest.spyOn(server.context.bankProvider, 'fetchTransactions').mockImplementationOnce((...args) => fetchTransactions(...args).finally(() => {
      reportEvents.emit('fetched')
      return once(reportEvents, 'released')
    }))
    await Promise.all([once(reportEvents, 'fetched'), startFirstSync(owner, bankId)])

    await startFirstSync(owner, putBank(secondAccounts, {}, bankId))
    reportEvents.emit('released')
    await server.context.background.idle()
    expect(listConsentStatuses(bankId)).toEqual(expectedStatuses)
  })
})

describe('after the first sync failed to list the accounts', () => {
  const connectWithFailure = async (owner, bankId) => {
    jest.spyOn(server.context.bankProvider, 'fetchAccounts').mockRejectedValueOnce(new BankError('unreachable', 'Connection refused'))
    return connect(owner, bankId)
  }

  test('a partner\'s login adds a connection', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(OWN_ACCOUNTS)
    await connectWithFailure(owner, bankId)
    await connect(owner, putBank(PARTNER_ACCOUNTS, {}, bankId))
    expect(listConsentStatuses(bankId)).toEqual(['valid', 'valid'])
  })

  test('a login that ends the earlier consent renews the connection', async () => {
    const owner = await server.newOwner()
    const bankId = putBank(OWN_ACCOUNTS, { oneConsent: true })
    const { id } = await connectWithFailure(owner, bankId)
    expect(await connect(owner, bankId)).toMatchObject({ id, status: 'active' })
  })
})

describe('removing the newer of two logins that share an account', () => {
  const PARTNER_IBAN = 'DE02500105170137075030'
  const connectBothLogins = async (owner) => {
    const jointAccount = bankAccount([entry('2026-11-03', '1.00')], { iban: SECOND_IBAN })
    const bankId = putBank([...OWN_ACCOUNTS, jointAccount])
    const older = await connect(owner, bankId)
    const newer = await connect(owner, putBank([bankAccount([entry('2026-11-04', '2.00')], { iban: PARTNER_IBAN }), jointAccount], {}, bankId))
    return { older, newer }
  }

  test('deletes only the transactions that the other login does not supply', async () => {
    const owner = await server.newOwner()
    const { newer } = await connectBothLogins(owner)
    await owner.delete(`/connections/${newer.id}?transactions=delete`)
    expect((await owner.list('/transactions')).map(({ amountCents }) => amountCents)).toEqual([100, 95000])
  })

  test('leaves the shared account connected to the other login', async () => {
    const owner = await server.newOwner()
    const { older, newer } = await connectBothLogins(owner)
    await owner.delete(`/connections/${newer.id}`)
    expect((await owner.list('/accounts')).map(({ connectionId }) => connectionId)).toEqual([older.id, older.id, null])
  })
})
