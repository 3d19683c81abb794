import chardet from 'chardet'
import iconv from 'iconv-lite'

const BLOCK_BYTES = 2 * 1024

/** chardet's docs advise sampling large inputs. Leading blocks of pure ASCII are skipped, since they fit every encoding. */
const selectSample = (bytes: Buffer): Buffer => {
  const firstNonAsciiIndex = Math.max(bytes.findIndex((byte) => byte > 0x7F), 0)
  const blockStart = firstNonAsciiIndex - firstNonAsciiIndex % BLOCK_BYTES
  return bytes.subarray(blockStart, blockStart + 2 * BLOCK_BYTES)
}

/** Decodes a text file that declares no encoding. Returns null if `bytes` are in no supported encoding. */
export const decodeFile = (bytes: Buffer): string | null => {
  const encoding = chardet.detect(selectSample(bytes))
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding).normalize() : null
}
