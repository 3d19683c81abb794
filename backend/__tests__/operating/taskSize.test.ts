import { randomBytes } from 'node:crypto'
import { constants, gzipSync } from 'node:zlib'
import { expect, test } from '@jest/globals'
import { isLargeTask } from '../../src/workers/taskSize'

const isLargeUpload = (byteCount, level) => isLargeTask('readPackedStatements', { gzipBytes: gzipSync(randomBytes(byteCount / 2).toString('hex'), { level }) })

test('an uncompressed upload of 1 MB is a small task', () => {
  expect(isLargeUpload(1_000_000, constants.Z_NO_COMPRESSION)).toBe(false)
})

test('a compressed upload of 2 MB is a large task', () => {
  expect(isLargeUpload(2_000_000, constants.Z_BEST_SPEED)).toBe(true)
})
