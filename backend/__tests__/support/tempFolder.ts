import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll } from '@jest/globals'

/** Gives new folders, which are removed after the test file. */
export const tempFolders = (parent = tmpdir()) => {
  const root = mkdtempSync(join(parent, 'mietfluss-test-'))
  afterAll(() => rmSync(root, { recursive: true, force: true, maxRetries: 5 }))
  return () => mkdtempSync(join(root, 'folder '))
}
