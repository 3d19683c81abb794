import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { exitAfter } from '@mietfluss/backend/cli/exitAfter'
import { serve } from '@mietfluss/backend/cli/serve'
import { readSettings, refuseSandboxInPublic } from '@mietfluss/backend/config/settings'
import { loadSettingsFile } from '@mietfluss/backend/config/settingsFile'
import { buildWeb } from '../scripts/buildWeb'
import { lanAddress, onLan } from './lan'
import { openSandbox } from './sandbox'

const SETTINGS_FILE = 'backend/.env'

await exitAfter(async () => {
  const { values: { lan }, positionals: [address] } = parseArgs({ options: { lan: { type: 'boolean' } }, allowPositionals: true })
  if (existsSync(SETTINGS_FILE)) {
    loadSettingsFile(SETTINGS_FILE)
  }
  const local = readSettings(process.env)
  refuseSandboxInPublic(local)
  const settings = lan ? onLan(local, address ?? lanAddress()) : local
  const webDir = settings.webDir ?? await buildWeb(process.env.MIETFLUSS_PUSH_GATEWAY)
  if (lan) {
    console.log('Anyone in your network can reach this server, and its traffic is not encrypted: use sample data only.')
    console.log(`For the app on a phone: cd mobile && EXPO_PUBLIC_API_URL=${settings.publicUrl} npx expo start`)
  }
  await serve({ ...settings, webDir }, new URL('tasksFromSource.js', import.meta.url), openSandbox)
})
