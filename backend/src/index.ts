#!/usr/bin/env node
import { runCommand } from './cli/command'
import { exitAfter } from './cli/exitAfter'

await exitAfter(() => runCommand(process.argv.slice(2), new URL('.', import.meta.url)))
