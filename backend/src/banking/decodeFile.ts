import chardet from 'chardet'
import { decodeBuffer } from 'encoding-sniffer'

const BLOCK_BYTES = 2 * 1024
/** chardet detects these, but the WHATWG Encoding Standard has no decoder for them, so `decodeBuffer` would throw. */
const UNSUPPORTED_ENCODINGS = new Set(['ISO-2022-CN', 'ISO-2022-KR'])

/** chardet's docs advise sampling large inputs. Leading blocks of pure ASCII are skipped, since they fit every encoding. */
const selectSample = (bytes: Buffer): Buffer => {
  const firstNonAsciiIndex = Math.max(bytes.findIndex((byte) => byte > 0x7F), 0)
  const blockStart = firstNonAsciiIndex - firstNonAsciiIndex % BLOCK_BYTES
  return bytes.subarray(blockStart, blockStart + 2 * BLOCK_BYTES)
}

/** Composes decomposed umlauts and accents. Tests first, because `normalize` copies the whole text even if nothing changes. */
const composeDiacritics = (text: string): string => (/[\u0300-\u036F]/.test(text) ? text.normalize() : text)

/** Decodes a text file that declares no encoding. Returns null if no encoding is detected, or one without a decoder. */
export const decodeFile = (bytes: Buffer): string | null => {
  const encoding = chardet.detect(selectSample(bytes))
  return encoding && !UNSUPPORTED_ENCODINGS.has(encoding) ? composeDiacritics(decodeBuffer(bytes, { userEncoding: encoding })) : null
}
