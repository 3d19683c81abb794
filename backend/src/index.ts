#!/usr/bin/env node
import { runInThread } from './cli/runInThread'

await runInThread(new URL(import.meta.url), async () => {
  const { runCommand } = await import('./cli/command')
  await runCommand(process.argv.slice(2), new URL('.', import.meta.url))
})
