import { buildWeb } from './buildWeb'
import { findChromium } from './findChromium'
import { runNode } from './runNode'

const npm = (...args: string[]): Promise<boolean> => runNode([String(process.env.npm_execpath), ...args])

const browserTests = async (): Promise<boolean> => {
  await buildWeb(process.env.MIETFLUSS_PUSH_GATEWAY)
  const hasBrowser = Boolean(findChromium()) || await npm('exec', 'playwright', 'install', 'chromium')
  return hasBrowser && npm('exec', 'playwright', 'test')
}

process.exitCode = await npm('run', 'jest') && await browserTests() ? 0 : 1
