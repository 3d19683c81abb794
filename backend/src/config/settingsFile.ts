import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

/** Fills the variables that the environment leaves empty. Node's `loadEnvFile` would miss the first line after a byte order mark. */
export const loadSettingsFile = (file: string, env = process.env): void => {
  for (const [name, value] of Object.entries(parseEnv(new TextDecoder().decode(readFileSync(file))))) {
    env[name] ||= value
  }
}
