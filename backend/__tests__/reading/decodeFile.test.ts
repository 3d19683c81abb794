import { expect, it } from '@jest/globals'
import iconv from 'iconv-lite'
import { decodeFile } from '../../src/banking/decodeFile'

const ASCII_ROWS = '02.11.2026;Jonas Albers;Miete November;950,00\r\n'.repeat(5000)
const ENCODINGS = ['utf8', 'windows-1252', 'utf16le', 'utf16be']

it.each(ENCODINGS)('decodes %s whose first umlaut comes after 200 kB', (encoding) => {
  const bytes = iconv.encode(`${ASCII_ROWS}03.11.2026;Müller`, encoding)
  expect(decodeFile(bytes)?.slice(-6)).toBe('Müller')
})

it.each(ENCODINGS)('decodes %s whose first euro sign comes 200 kB after its first umlaut', (encoding) => {
  const bytes = iconv.encode(`Datum;Empfänger;Text;Betrag\r\n${ASCII_ROWS}950,00 €`, encoding)
  expect(decodeFile(bytes)?.slice(-8)).toBe('950,00 €')
})

it.each([['ISO-2022-KR', '\x1B$)C'], ['ISO-2022-CN', '\x1B$)A']])('returns null for %s, which has no decoder', (_encoding, escapeSequence) => {
  expect(decodeFile(Buffer.from(`${escapeSequence}\x0E0!\x0F;950,00\r\n`.repeat(10)))).toBeNull()
})
