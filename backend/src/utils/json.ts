import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib'

/** The UTF-8 JSON of a `Value`. It passes between threads much faster than the value. `valueType` is never set: it only carries the type. */
export type SerializedJson<Value> = Uint8Array & { valueType?: Value }

export const serializeJson = <Value>(value: Value): SerializedJson<Value> => Buffer.from(JSON.stringify(value))

export const compressJson = (json: string | Uint8Array): Uint8Array => {
  const compressed = brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MIN_QUALITY } })
  // Copied, because `compressed` may be a view of a larger buffer.
  return new Uint8Array(compressed)
}

export const decompressJson = <Value>(compressed: Uint8Array): Value => JSON.parse(brotliDecompressSync(compressed).toString()) as Value
