// An install from a git URL runs only `prepare`, so that has to build. A plain `npm install` in this folder does not.
import { execSync } from 'node:child_process'
import { existsSync, lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs'
import { join } from 'node:path'

/**
 * For `npm install --global git+URL`, npm replaces the package's folder by a link to its temporary clone, and would unpack
 * through that link. Any dependency that it had put there is lost too, which is why the package bundles its own.
 */
const unlinkClone = () => {
  const place = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), 'mietfluss')
  const isClone = process.cwd().startsWith(realpathSync(process.env.npm_config_cache))
  if (isClone && existsSync(place) && lstatSync(place).isSymbolicLink() && realpathSync(place) === process.cwd()) {
    unlinkSync(place)
    mkdirSync(place)
  }
}

if (process.env.npm_config_local_prefix !== process.cwd()) {
  execSync('node scripts/run.js scripts/build.ts', { stdio: 'inherit' })
  unlinkClone()
}
