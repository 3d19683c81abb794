import { crc32, deflateRawSync } from 'node:zlib'

const words = (...numbers: number[]) => Buffer.from(Uint16Array.from(numbers).buffer)
const longs = (...numbers: number[]) => Buffer.from(Uint32Array.from(numbers).buffer)

/** Written by hand, so that an archive can lie about the size of its members. */
export const zipOf = (files: Record<string, string | Buffer>, statedSize?: number) => {
  let body = Buffer.alloc(0)
  let directory = Buffer.alloc(0)
  for (const [name, content] of Object.entries(files)) {
    const packed = deflateRawSync(content)
    const sizes = longs(crc32(content), packed.length, statedSize ?? Buffer.byteLength(content))
    const header = Buffer.concat([words(20, 0, 8, 0, 0), sizes, words(name.length, 0)])
    directory = Buffer.concat([directory, longs(0x02014B50), words(20), header, words(0, 0, 0), longs(0, body.length), Buffer.from(name)])
    body = Buffer.concat([body, longs(0x04034B50), header, Buffer.from(name), packed])
  }
  const count = Object.keys(files).length
  return Buffer.concat([body, directory, longs(0x06054B50), words(0, 0, count, count), longs(directory.length, body.length), words(0)])
}
