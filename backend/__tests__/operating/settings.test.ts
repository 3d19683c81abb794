import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from '@jest/globals'
import { lanAddress, onLan } from '@mietfluss/dev/lan'
import { readSettings, refuseSandboxInPublic } from '../../src/config/settings'
import { loadSettingsFile } from '../../src/config/settingsFile'
import { Variables } from '../../src/config/variables'
import { tempFolders } from '../support/tempFolder'

const newFolder = tempFolders()
const read = (env = {}) => readSettings({ MIETFLUSS_DATA_DIR: newFolder(), ...env })

describe('on loopback', () => {
  test('nothing needs setting, and an empty variable counts as not set', () => {
    expect(read({ PORT: '', MIETFLUSS_SMTP_URL: ' ' })).toMatchObject({
      host: '127.0.0.1',
      publicUrl: 'http://127.0.0.1:4004',
      webOrigins: ['http://127.0.0.1:4004', 'http://localhost:4004'],
      trustProxy: false,
      smtpUrl: undefined,
    })
  })

  test('each data folder gets secrets of its own, which stay and are private', () => {
    const env = { MIETFLUSS_DATA_DIR: join(newFolder(), 'data') }
    const { tokenSecret, encryptionKey, dataDir } = read(env)
    expect(read(env)).toMatchObject({ tokenSecret, encryptionKey })
    expect(new Set([tokenSecret, encryptionKey, read().tokenSecret]).size).toBe(3)
    expect([dataDir, join(dataDir, 'secrets', 'token-secret')].map((path) => statSync(path).mode & 0o077)).toEqual([0, 0])

    writeFileSync(join(dataDir, 'secrets', 'token-secret'), '')
    expect(() => read(env)).toThrow('is damaged')
  })

  test('web origins are taken as people type them', () => {
    expect(read({ MIETFLUSS_WEB_ORIGINS: 'https://App.example/, http://localhost:8081' }).webOrigins.slice(2))
      .toEqual(['https://app.example', 'http://localhost:8081'])
  })
})

describe('anywhere else', () => {
  const needed = {
    MIETFLUSS_PUBLIC_URL: 'https://mietfluss.example',
    MIETFLUSS_TOKEN_SECRET: 't'.repeat(32),
    MIETFLUSS_ENCRYPTION_KEY: 'e'.repeat(32),
    MIETFLUSS_TRUST_PROXY: 'loopback',
  }

  test.each(Object.keys(needed))('%s is demanded', (name) => {
    expect(() => read({ MIETFLUSS_HOST: '0.0.0.0', ...needed, [name]: undefined })).toThrow(name)
  })

  test('so is https, also of a server on loopback behind a proxy', () => {
    expect(() => read({ ...needed, MIETFLUSS_PUBLIC_URL: 'http://mietfluss.example' })).toThrow('https://')
    expect(() => read({ MIETFLUSS_HOST: '127.0.0.1.example' })).toThrow('MIETFLUSS_TOKEN_SECRET')
  })

  test('no secret is generated, no local origin is trusted, and the sandbox is refused', () => {
    const settings = read({ MIETFLUSS_HOST: '::', ...needed })
    expect([readdirSync(settings.dataDir).length, ...settings.webOrigins]).toEqual([0, 'https://mietfluss.example'])
    expect(() => refuseSandboxInPublic(settings)).toThrow('loopback only')
  })
})

test.each([
  ['PORT', 'eighty', 'whole number'],
  ['MIETFLUSS_PUBLIC_URL', 'mietfluss.example', 'such as https://'],
  ['MIETFLUSS_PUBLIC_URL', 'https://example.org/mietfluss', 'without a path'],
  ['MIETFLUSS_WEB_ORIGINS', '*', 'such as https://'],
  ['MIETFLUSS_TRUST_PROXY', 'true', 'IP addresses'],
  ['MIETFLUSS_TLS_CERT_FILE', 'missing.pem', 'cannot be read'],
  ['MIETFLUSS_TLS_CERT_FILE', 'package.json', 'its unencrypted key'],
  ['MIETFLUSS_DATABASE_URI', 'postgres://me:hunter2@db', 'mongodb://'],
  ['MIETFLUSS_SMTP_URL', 'me:hunter2@mail', 'smtps://'],
  ['MIETFLUSS_TOKEN_SECRET', 'hunter2', '32 characters'],
])('%s=%s is refused by name, without quoting a secret', (name, value, hint) => {
  expect(() => read({ [name]: value })).toThrow(new RegExp(`^(?![^]*hunter2)[^]*${name} .*${hint}`))
})

test.each(['docs/operating.md', 'backend/.env.example'])('%s names every setting, and no other', (file) => {
  expect([...new Set(readFileSync(file, 'utf8').match(/\b(PORT|MIETFLUSS_\w+)/g))].sort()).toEqual(Object.keys(Variables.shape).sort())
})

test('the example file changes nothing, even as Notepad saves it, and the environment takes precedence over a file', () => {
  const file = join(newFolder(), '.env')
  const text = `MIETFLUSS_FIRST=line\n${readFileSync('backend/.env.example', 'utf8')}PORT=1\nMIETFLUSS_OPERATOR_NAME="Müller GmbH"\n`
  writeFileSync(file, `\uFEFF${text.replaceAll('\n', '\r\n')}`)
  const env = { PORT: '2' }
  loadSettingsFile(file, env)
  expect(Object.fromEntries(Object.entries(env).filter(([, value]) => value)))
    .toEqual({ PORT: '2', MIETFLUSS_FIRST: 'line', MIETFLUSS_OPERATOR_NAME: 'Müller GmbH' })
})

describe('--lan', () => {
  const interfacesWith = (...addresses: string[]) => ({ all: addresses.map((address) => ({ address })) })

  test('picks the home network\'s address, and never a public one', () => {
    expect(lanAddress(interfacesWith('127.0.0.1', '172.17.0.1', '192.168.178.20'))).toBe('192.168.178.20')
    expect(() => lanAddress(interfacesWith('127.0.0.1', '203.0.113.5'))).toThrow('no address in a local network')
  })

  test('sends the consent back to that address', () => {
    const publicUrl = 'http://127.0.0.2:4004'
    expect(onLan(read(), '127.0.0.2')).toMatchObject({ publicUrl, webOrigins: expect.arrayContaining([publicUrl]) })
  })
})
