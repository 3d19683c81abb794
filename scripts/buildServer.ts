import { build, type Metafile } from 'esbuild'
import manifest from '../package.json' with { type: 'json' }

/**
 * Bundles the command, its worker threads' file and the sandbox. They share chunks, but only the sandbox's own file holds
 * anything from dev/. The root's `dependencies` are the libraries that load files of their own, and so stay outside.
 * `entryPoints` overrides the source file of a bundle by name.
 */
export const buildServer = async (outdir: string, entryPoints: Record<string, string> = {}): Promise<Metafile> => {
  const { metafile } = await build({
    entryPoints: { mietfluss: 'backend/src/index.ts', tasks: 'backend/src/workers/tasks.ts', sandbox: 'dev/sandbox.ts', ...entryPoints },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(manifest.dependencies),
    // Mongoose goes by the names of functions.
    keepNames: true,
    // CommonJS libraries call `require` for Node's own modules.
    banner: { js: 'const require = process.getBuiltinModule(\'node:module\').createRequire(import.meta.url);' },
    metafile: true,
    logLevel: 'warning',
  })
  return metafile
}
