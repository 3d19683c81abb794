import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'

/** Runs Node with these arguments, and tells whether it succeeded. It is stopped along with this process. */
export const runNode = async (args: string[], options: SpawnOptions = {}): Promise<boolean> => {
  const child = spawn(process.execPath, args, { stdio: 'inherit', ...options })
  const stop = (): boolean => child.kill()
  process.on('SIGTERM', stop)
  const [code] = await once(child, 'exit')
  process.off('SIGTERM', stop)
  return code === 0 && !child.killed
}
