import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { createServer } from 'node:net'
import { basename, join, resolve } from 'node:path'
import { afterEach, beforeAll, describe, expect, test } from '@jest/globals'
import { findFreePort } from '@mietfluss/dev/findFreePort'
import { buildServer } from '../../../scripts/buildServer'
import { findMongod } from '../../src/database/embedded/findMongod'
import { apiClient } from '../support/apiClient'
import { followRedirects } from '../support/banks'
import { tempFolders } from '../support/tempFolder'
import { KEPT_BACKUPS } from './keptBackups'

// The build lies inside the checkout, where it finds the libraries that are not bundled.
mkdirSync('.cache', { recursive: true })
const build = tempFolders(resolve('.cache'))()
const newFolder = tempFolders()
const credentials = { email: 'owner@example.org', password: crypto.randomUUID() }
const running = []
let outputs

beforeAll(async () => {
  ({ outputs } = await buildServer(build))
  mkdirSync(join(build, 'web'))
  writeFileSync(join(build, 'web', 'index.html'), 'the app')
})
afterEach(() => Promise.all(running.splice(0).map((command) => command.stop())))

const launch = (args: string[], env = {}, [program, ...start] = [process.execPath, join(build, 'mietfluss.js')]) => {
  const { PATH, HOME, XDG_CACHE_HOME } = process.env
  const child = spawn(program, [...start, ...args], { env: { PATH, HOME, XDG_CACHE_HOME, MIETFLUSS_DATA_DIR: newFolder(), ...env } })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => child.emit('output', output += text))
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }))
  const printed = async (text: string) => {
    while (!output.includes(text)) {
      await Promise.race([once(child, 'output'), ended.then(() => Promise.reject(new Error(output)))])
    }
  }
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal)
    return ended
  }
  running.push({ stop })
  return { ended, printed, stop }
}
const run = (args: string[], env = {}) => launch(args, env).ended
const serve = async (args: string[] = [], env = {}, program?: string[]) => {
  const port = await findFreePort()
  const url = `http://${args[0] === '--lan' ? args[1] : '127.0.0.1'}:${port}`
  const command = launch(args, { PORT: port, ...env }, program)
  await command.printed(`ready at ${url}`)
  const signedIn = async (route: string) => apiClient(url, (await apiClient(url).post(route, credentials)).accessToken)
  return { ...command, port, url, signedIn }
}

describe('the production build', () => {
  test('has code from dev/ in the sandbox\'s file alone, which no other file imports', () => {
    const filesWhere = (holds) => Object.keys(outputs).filter((file) => holds(outputs[file])).map((file) => basename(file))
    expect(filesWhere(({ inputs }) => Object.keys(inputs).some((input) => /^dev\/|smtp-server|__tests__/.test(input)))).toEqual(['sandbox.js'])
    expect(filesWhere(({ imports }) => imports.some(({ path }) => path.endsWith('sandbox.js')))).toEqual([])
  })

  test('has nothing of the stand-in, not even in the sandbox', () => {
    const inputs = Object.values(outputs).flatMap((output) => Object.keys(output.inputs))
    expect(inputs.filter((input) => /^dev\/(stand-in|identityProvider)/.test(input))).toEqual([])
  })

  test('leaves outside only libraries that the backend uses, at the same versions', () => {
    const [root, backend] = ['package.json', 'backend/package.json'].map((file) => JSON.parse(readFileSync(file, 'utf8')).dependencies)
    expect(backend).toMatchObject(root)
  })
})

test('--version and --help answer, whatever the settings', async () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'))
  expect(await run(['--version'], { PORT: 'wrong' })).toEqual({ code: 0, output: `${version}\n` })
  expect(await run(['--help'])).toEqual({ code: 0, output: expect.stringContaining('mietfluss --sandbox') })
})

test.each([
  [['--sandbx'], {}, 'Unknown option \'--sandbx\'.\nSee mietfluss --help.'],
  [['constructor'], {}, 'Unknown command'],
  [['backup'], {}, 'takes one file'],
  [['banks', 'package.json'], {}, 'holds no bank code'],
  [['--settings', 'missing.env'], {}, 'missing.env'],
  [[], { MIETFLUSS_PUBLIC_URL: 'https://mietfluss.example' }, 'needs MIETFLUSS_TOKEN_SECRET'],
])('%j with %j fails with a message and no stack', async (args, env, message) => {
  const { code, output } = await run(args, env)
  expect([code, output]).toEqual([1, expect.stringContaining(message)])
  expect(output).not.toMatch(/^\s+at /m)
})

test('a MongoDB without transactions is refused at the start', async () => {
  const port = await findFreePort()
  const mongod = spawn(await findMongod(), ['--bind_ip=127.0.0.1', `--port=${port}`, `--dbpath=${newFolder()}`], { stdio: 'ignore' })
  running.push({ stop: () => mongod.kill() && once(mongod, 'exit') })
  expect(await run([], { MIETFLUSS_DATABASE_URI: `mongodb://127.0.0.1:${port}` })).toEqual({ code: 1, output: expect.stringContaining('standalone') })
})

test('it serves the app, imports and reports, with no sample bank and no /dev route', async () => {
  const server = await serve()
  expect(await (await fetch(server.url)).text()).toBe('the app')
  const owner = await server.signedIn('/auth/signup')
  const upload = new FormData()
  upload.set('file', new Blob([readFileSync('test/data/statements/sparkasse.csv')]), 'sparkasse.csv')
  expect((await owner.post('/statements', upload)).added).toBeGreaterThan(0)
  expect((await owner.get('/reports/2026/pdf')).subarray(0, 4).toString()).toBe('%PDF')
  expect(await owner.list('/banks')).toEqual([])
  expect((await owner.send('POST', '/dev/clock', { now: null })).status).toBe(404)
  expect(await run([], { PORT: server.port })).toEqual({ code: 1, output: expect.stringContaining(`Port ${server.port} is in use`) })
})

test('--sandbox adds sample banks and prints mail, but has no /dev route either', async () => {
  const server = await serve(['--sandbox'])
  const owner = await server.signedIn('/auth/signup')
  expect(await owner.list('/banks')).toContainEqual(expect.objectContaining({ sample: true }))
  await owner.post('/account/email-code')
  await server.printed(`Caught a mail to ${credentials.email}`)
  expect((await owner.send('GET', '/dev/mail')).status).toBe(404)
})

test('npm start -- --lan takes a consent at the address given, and stops when npm alone is signalled', async () => {
  // Only Linux has a second loopback address.
  const address = process.platform === 'linux' ? '127.0.0.2' : '127.0.0.1'
  const server = await serve(['--lan', address], { MIETFLUSS_WEB_DIR: join(build, 'web'), npm_config_update_notifier: false }, ['npm', 'start', '--'])
  const owner = await server.signedIn('/auth/signup')
  const { consentUrl } = await owner.post('/connections', { bankId: 'elsterfeld', redirectUrl: `${server.url}/app/consent` })
  expect(new URL(consentUrl).hostname).toBe(address)
  expect((await followRedirects(consentUrl, { destination: `${server.url}/app/consent` })).searchParams.has('code')).toBe(true)
  expect((await owner.send('GET', '/dev/mail')).status).toBe(404)
  expect((await server.stop()).output).toContain('Stopping')
})

test('on SIGTERM it finishes the request under way', async () => {
  const server = await serve()
  const signUp = request(`${server.url}/auth/signup`, { method: 'POST', headers: { expect: '100-continue' } })
  await once(signUp, 'continue')
  void server.stop()
  await server.printed('Stopping')
  const [response] = await once(signUp.end(JSON.stringify(credentials)), 'response')
  expect([response.resume().statusCode, (await server.ended).code]).toEqual([200, 0])
})

/** An environment in which the server runs the JavaScript `statement` on each HTTP request. */
const buildRequestHookEnv = (statement) => {
  const preloadFile = join(newFolder(), 'preload.cjs')
  writeFileSync(preloadFile, `require('node:diagnostics_channel').subscribe('http.server.request.start', () => { ${statement} })`)
  return { NODE_OPTIONS: `--require=${JSON.stringify(preloadFile)}` }
}

const crashServer = async (statement) => {
  const server = await serve([], buildRequestHookEnv(statement))
  await Promise.allSettled([fetch(server.url)])
  return server.ended
}

test('an uncaught exception ends the server without logging its message', async () => {
  const { code, output } = await crashServer('Promise.reject(new Error("Jonas Albers"))')
  expect([code, output]).toEqual([1, expect.stringContaining('uncaught exception')])
  expect(output).not.toContain('Jonas Albers')
})

test('a server that exceeds its heap limit exits with a message', async () => {
  const exit = await crashServer('const arrays = []; for (;;) arrays.push(Array(10_000).fill(0.5))')
  expect(exit).toEqual({ code: 1, output: expect.stringContaining('reaching memory limit') })
})

test('SIGINT terminates a server that is still connecting to its database', async () => {
  const silentDatabase = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1').unref()
  await once(silentDatabase, 'listening')
  const command = launch([], { MIETFLUSS_DATABASE_URI: `mongodb://127.0.0.1:${silentDatabase.address().port}` })
  const [socket] = await once(silentDatabase, 'connection')
  socket.unref()
  expect((await command.stop('SIGINT')).code).toBe(130)
})

test('data survives a kill, and moves to another folder by a backup of the running server', async () => {
  const [here, there] = [{ MIETFLUSS_DATA_DIR: newFolder() }, { MIETFLUSS_DATA_DIR: newFolder() }]
  const file = join(newFolder(), 'backup.gz')
  const first = await serve([], here)
  const flat = await (await first.signedIn('/auth/signup')).post('/properties', { name: 'Flat A' })
  await first.stop('SIGKILL')

  await serve([], here)
  expect(await run(['backup', file], here)).toMatchObject({ code: 0 })
  expect(await run(['restore', file], there)).toEqual({ code: 0, output: expect.stringContaining('another encryption key') })
  const moved = await serve([], there)
  expect(await (await moved.signedIn('/auth/login')).list('/properties')).toEqual([flat])
}, 180_000)

test('a running server shows the transactions of a restored backup in an older format', async () => {
  const env = { MIETFLUSS_DATA_DIR: newFolder() }
  const { url } = await serve([], env)
  const backup = JSON.parse(readFileSync(join(KEPT_BACKUPS, 'format-3.json'), 'utf8'))
  await run(['restore', join(KEPT_BACKUPS, 'format-3.gz')], env)
  const { accessToken } = await apiClient(url).post('/auth/login', backup.credentials)
  expect(await apiClient(url, accessToken).list('/transactions')).toHaveLength(backup.facts.bookings.length)
}, 180_000)
