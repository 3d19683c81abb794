import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { buildDirectory } from '../banking/directory/buildDirectory'
import { readSettings, refuseSandboxInPublic } from '../config/settings'
import { loadSettingsFile } from '../config/settingsFile'
import { VERSION } from '../config/version'
import { HELP } from './help'
import type { OpenBackend } from './serve'

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  sandbox: { type: 'boolean' },
  settings: { type: 'string' },
} as const

const misuse = (problem: string): Error => new Error(`${problem}\nSee mietfluss --help.`)

const parse = (args: string[]) => {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true })
  } catch (error) {
    throw misuse((error as Error).message.replace(/\. .*/s, '.'))
  }
}

/** The server's code is loaded only by the commands that need it, so that the others answer at once. */
const fileCommands = new Map<string, (file: string) => Promise<void>>([
  ['backup', async (file) => (await import('./backups')).backUp(readSettings(process.env), file)],
  ['restore', async (file) => (await import('./backups')).restore(readSettings(process.env), file)],
  ['banks', async (file) => console.log(JSON.stringify(buildDirectory(await readFile(file)), null, 2))],
])

const serveFrom = async (build: URL, sandbox = false): Promise<void> => {
  const settings = readSettings(process.env)
  let open: OpenBackend | undefined
  if (sandbox) {
    refuseSandboxInPublic(settings)
    open = (await import(new URL('sandbox.js', build).href)).openSandbox
  } else {
    if (settings.banks.length === 0) {
      console.log('No bank can be connected until MIETFLUSS_BANKS_FILE is set. Statements can be imported, and --sandbox has sample banks.')
    }
    if (!settings.smtpUrl) {
      console.log('No mail is sent, and so no password can be reset, until MIETFLUSS_SMTP_URL is set.')
    }
  }
  const { serve } = await import('./serve')
  await serve({ ...settings, webDir: settings.webDir ?? fileURLToPath(new URL('web', build)) }, new URL('tasks.js', build), open)
}

/** The `mietfluss` command. `build` is the folder with the web build and the other bundles. */
export const runCommand = async (args: string[], build: URL): Promise<void> => {
  const { values, positionals: [name, file, ...rest] } = parse(args)
  if (values.help || values.version) {
    return console.log(values.help ? HELP : VERSION)
  }
  if (values.settings) {
    loadSettingsFile(values.settings)
  }
  if (name === undefined) {
    return serveFrom(build, values.sandbox)
  }
  const command = fileCommands.get(name)
  if (!command) {
    throw misuse(`Unknown command '${name}'.`)
  }
  if (!file || rest.length > 0) {
    throw misuse(`mietfluss ${name} takes one file.`)
  }
  return command(file)
}
