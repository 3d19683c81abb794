import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'
import { runNode } from './runNode'

const WEB_DIR = resolve('mobile/dist/web')
const STAMP_FILE = `${WEB_DIR}.sha256`
const NO_SOURCE = /^(\.|(node_modules|dist|android|ios|__tests__)$)/

const sourcesIn = (folder: string): string[] => readdirSync(folder, { withFileTypes: true })
  .filter(({ name }) => !NO_SOURCE.test(name))
  .flatMap((entry) => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name)))

const stampOf = (pushGateway: string): string => {
  const files = ['package-lock.json', ...sourcesIn('mobile'), ...sourcesIn('packages'), ...pushGateway ? [resolve('mobile', pushGateway)] : []]
  return files.reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256')).digest('hex')
}

/** Exports the app for the web, unless that has been done from the same sources, and answers the folder. */
export const buildWeb = async (pushGateway = ''): Promise<string> => {
  const stamp = stampOf(pushGateway)
  if (existsSync(WEB_DIR) && existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === stamp) {
    return WEB_DIR
  }
  console.error('Building the app for the browser. The first time, this takes a minute or two…')
  const draft = `${WEB_DIR}-${process.pid}`
  const expo = createRequire(resolve('mobile/package.json')).resolve('expo/bin/cli')
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', MIETFLUSS_PUSH_GATEWAY: pushGateway }
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  if (!await runNode([expo, 'export', '--platform', 'web', '--output-dir', draft], { cwd: 'mobile', env, stdio: ['ignore', 2, 2] })) {
    rmSync(draft, { recursive: true, force: true })
    throw new Error('The app could not be built.')
  }
  rmSync(WEB_DIR, { recursive: true, force: true })
  renameSync(draft, WEB_DIR)
  writeFileSync(STAMP_FILE, stamp)
  return WEB_DIR
}
