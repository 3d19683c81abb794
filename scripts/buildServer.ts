import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { build, type BuildOptions, type Metafile } from 'esbuild'
import manifest from '../package.json' with { type: 'json' }

/** The root's `dependencies` are the libraries that load files of their own, and so stay outside. */
const COMMON_OPTIONS = {
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  external: Object.keys(manifest.dependencies),
  // V8 keeps the source text in memory, at two bytes per character if a comment contains a non-Latin-1 character.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  // CommonJS libraries call `require` for Node's own modules.
  banner: { js: 'const require = process.getBuiltinModule(\'node:module\').createRequire(import.meta.url);' },
  metafile: true,
  logLevel: 'warning',
} satisfies BuildOptions

/**
 * Bundles the command, the sandbox and the worker threads' file. The first two share chunks, but only the sandbox's own
 * file holds anything from dev/. `entryPoints` overrides the source file of either by name.
 */
export const buildServer = async (outdir: string, entryPoints: Record<string, string> = {}): Promise<Pick<Metafile, 'outputs'>> => {
  const [server, tasks] = await Promise.all([
    // Mongoose goes by the names of functions.
    build({ ...COMMON_OPTIONS, outdir, entryPoints: { mietfluss: 'backend/src/index.ts', sandbox: 'dev/sandbox.ts', ...entryPoints }, keepNames: true }),
    // Built without `keepNames`, which adds a `defineProperty` call to every creation of a named closure.
    build({ ...COMMON_OPTIONS, outdir, entryPoints: { tasks: 'backend/src/workers/tasks.ts' } }),
    cp('backend/src/reports/fonts', join(outdir, 'fonts'), { recursive: true }),
  ])
  return { outputs: { ...server.metafile.outputs, ...tasks.metafile.outputs } }
}
