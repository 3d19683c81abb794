import { buildWeb } from './buildWeb'
import { findChromium } from './findChromium'
import { runNode } from './runNode'

const npm = (...args: string[]): Promise<boolean> => runNode([String(process.env.npm_execpath), ...args])

/**
 * A Jest process decides once per file whether it is an ES module, and the app's tests load the shared packages as CommonJS,
 * so they get a run of their own. Loaded modules are never freed, hence the limit.
 */
const jest = (...projects: string[]): Promise<boolean> => npm('run', 'jest', '--', '--workerIdleMemoryLimit=1GB', '--selectProjects', ...projects)

const browserTests = async (): Promise<boolean> => {
  await buildWeb(process.env.MIETFLUSS_PUSH_GATEWAY)
  const hasBrowser = Boolean(findChromium()) || await npm('exec', 'playwright', 'install', 'chromium')
  return hasBrowser && npm('exec', 'playwright', 'test')
}

process.exitCode = await jest('packages', 'server') && await jest('ios', 'android') && await browserTests() ? 0 : 1
