import type { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createGzip, gunzipSync } from 'node:zlib'

/** The size of a socket read. Each chunk costs a round trip to the thread pool. */
const CHUNK_BYTES = 64 * 1024

/** Compresses a body of up to 4 GB as it arrives, so that the server thread never holds it uncompressed. */
export const compressStream = (source: Readable, level = constants.Z_BEST_SPEED): Promise<Buffer> =>
  pipeline(source, createGzip({ level, chunkSize: CHUNK_BYTES }), (compressed) => buffer(compressed))

/** A gzip stream ends with its uncompressed size. */
export const getUncompressedSize = (gzipBytes: Uint8Array): number => Buffer.from(gzipBytes.subarray(-4)).readUInt32LE()

/** Reverses `compressStream` with a single allocation. */
export const decompressBytes = (gzipBytes: Uint8Array): Buffer =>
  gunzipSync(gzipBytes, { chunkSize: getUncompressedSize(gzipBytes) + constants.Z_MIN_CHUNK })
