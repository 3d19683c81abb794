import { apiUrl } from '@/config/env'
import { api } from '@/services/api'
import { deviceState } from '@/services/deviceState'
import { keychain } from '@/services/keychain'
import { endSession, readTokens, restoreSession } from '@/services/session'
import { type Call, noAnswer, owner, page, refusal } from './support/fakeApi'
import { prepareDevice } from './support/renderApp'

const fresh = { accessToken: 'fresh', refreshToken: 'rotated' }
const onlyFresh = ({ headers }: Call) => (headers.Authorization === 'Bearer fresh' ? page([]) : refusal(401))

const outcomeOf = async (request: Promise<unknown>) => {
  const outcome = request.catch((error: unknown) => error)
  await jest.advanceTimersByTimeAsync(10_000)
  return outcome
}

describe('a request', () => {
  it('carries the token and the owner\'s language, and keeps an id inside its path', async () => {
    const server = await prepareDevice({ user: { language: 'de' }, answers: { deleteProperty: { ok: true } } })
    await api.deleteProperty({ params: { id: '../account' } })
    expect(server.callsTo('deleteProperty')).toMatchObject([{ params: { id: '..%2Faccount' }, headers: { Authorization: 'Bearer access', 'Accept-Language': 'de' } }])
  })

  it('to an open route has no token, and its 401 starts no refresh', async () => {
    const server = await prepareDevice({ answers: { signIn: refusal(401, 'Wrong password.') } })
    await expect(api.signIn({ body: { email: owner.email, password: 'wrong' } })).rejects.toThrow('Wrong password.')
    expect(server.callsTo('signIn')[0]?.headers.Authorization).toBeUndefined()
    expect(server.callsTo('refresh')).toEqual([])
  })

  it('is refused over plain HTTP in a release', () => {
    const environment = jest.replaceProperty(process.env, 'EXPO_PUBLIC_API_URL', 'http://192.168.1.20:4000')
    expect(apiUrl()).toBe('http://192.168.1.20:4000')
    const release = jest.replaceProperty(globalThis, '__DEV__', false)
    expect(apiUrl).toThrow('https')
    release.restore()
    environment.restore()
  })
})

describe.each([['no answer', noAnswer], ['a 503', refusal(503)]])('after %s', (_, failure) => {
  it('a read is tried three more times', async () => {
    const server = await prepareDevice({ answers: { listProperties: failure } })
    expect(await outcomeOf(api.listProperties())).toBeInstanceOf(Error)
    expect(server.callsTo('listProperties')).toHaveLength(4)
  })

  it('a write is not repeated', async () => {
    const server = await prepareDevice({ answers: { createProperty: failure, deleteUser: failure } })
    await outcomeOf(api.createProperty({ body: { name: 'Flat A' } }))
    await outcomeOf(api.deleteUser())
    expect([server.callsTo('createProperty').length, server.callsTo('deleteUser').length]).toEqual([1, 1])
  })

  it('to a refresh, the owner stays signed in and the next call recovers', async () => {
    const server = await prepareDevice({ answers: { listProperties: onlyFresh, refresh: failure } })
    expect(await outcomeOf(api.listProperties())).toBeInstanceOf(Error)
    expect(deviceState().user).toEqual(owner)
    server.answers.refresh = { ...fresh, user: owner }
    expect(await api.listProperties()).toEqual(page([]))
  })
})

it('does not repeat a read that was refused', async () => {
  const server = await prepareDevice({ answers: { listProperties: refusal(400, 'Check the fields.', { limit: 'Too big.' }) } })
  expect(await outcomeOf(api.listProperties())).toMatchObject({ status: 400, message: 'Check the fields.', fields: { limit: 'Too big.' } })
  expect(server.callsTo('listProperties')).toHaveLength(1)
})

describe('a stale token', () => {
  it('is refreshed once for all calls, a slow one included', async () => {
    const late = (call: Call) => new Promise((resolve) => setTimeout(() => resolve(onlyFresh(call)), 1000))
    const server = await prepareDevice({ answers: { listProperties: onlyFresh, listAccounts: onlyFresh, listRules: late, refresh: { ...fresh, user: owner } } })
    expect(await outcomeOf(Promise.all([api.listProperties(), api.listAccounts(), api.listRules()]))).toEqual([page([]), page([]), page([])])
    expect(server.callsTo('refresh')).toMatchObject([{ body: { refreshToken: 'refresh' } }])
    expect(await readTokens()).toEqual(fresh)
  })

  it('signs the owner out if the refresh is refused', async () => {
    await prepareDevice({ answers: { listProperties: onlyFresh, refresh: refusal(401) } })
    expect(await outcomeOf(api.listProperties())).toMatchObject({ status: 401 })
    expect([deviceState().user, await readTokens()]).toEqual([null, null])
  })

  it('does not bring back an owner who signed out during the refresh', async () => {
    await prepareDevice({ answers: { listProperties: onlyFresh, refresh: () => endSession().then(() => ({ ...fresh, user: owner })) } })
    await outcomeOf(api.listProperties())
    expect(await readTokens()).toBeNull()
  })
})

it('starts signed out on a phone whose backup had no keychain', async () => {
  await prepareDevice()
  await keychain.removeItem('mietfluss.tokens')
  await restoreSession()
  expect(deviceState().user).toBeNull()
})
