import chardet from 'chardet'
import iconv from 'iconv-lite'

/** Decodes a text file that declares no encoding. Returns null if `bytes` are in no supported encoding. */
export const decodeFile = (bytes: Buffer): string | null => {
  const encoding = chardet.detect(bytes)
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding).normalize() : null
}
