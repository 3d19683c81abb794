// An install from a git URL runs only `prepare`, so that has to build. A plain `npm install` in this folder does not.
import { execSync } from 'node:child_process'

if (process.env.npm_config_local_prefix !== process.cwd()) {
  execSync('node scripts/run.js scripts/build.ts', { stdio: 'inherit' })
}
