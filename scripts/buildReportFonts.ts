// Derives the PDF report's fonts from Inter. docs/report.md explains why the report does not use the original files.
import { copyFile, readFile, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { createFont, type TTF } from 'fonteditor-core'
import { create as parseFont, type Font, type Glyph } from 'fontkit'

const SOURCE_PACKAGE = '@expo-google-fonts/inter'
const SOURCE_FILES = { Regular: '400Regular/Inter_400Regular.ttf', SemiBold: '600SemiBold/Inter_600SemiBold.ttf' }
const OUTPUT_DIRECTORY = 'backend/src/reports/fonts'
/** Characters are kerned against those of the same alphabet. PDFKit parses all pairs for each document, so rare ones are omitted. */
const KERNED_ALPHABETS = [
  'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÜÇĞİŞŁŚŻabcdefghijklmnopqrstuvwxyzäöüßáéèíóçğışąćęłńśźż0123456789 .,:;!?\'’"()/&%+*=_-–…§€',
  'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩαβγδεζηθικλμνξοπρσςτυφχψωάέήίόύώ',
  'АБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯабвгдеёжзийклмнопрстуфхцчшщъыьэюяєії',
]
const AMOUNT_CHARACTERS = '0123456789.,+-−€ \u00A0\u202F'

type KerningPair = [leftGlyphId: number, rightGlyphId: number, adjustment: number]

const { resolve } = createRequire(import.meta.url)

const measureKerning = (font: Font, left: string, right: string): KerningPair => {
  const { glyphs, advanceWidth } = font.layout(left + right, { calt: false, ccmp: false })
  const [leftGlyph, rightGlyph] = glyphs as [Glyph, Glyph]
  return [leftGlyph.id, rightGlyph.id, advanceWidth - leftGlyph.advanceWidth - rightGlyph.advanceWidth]
}

/** Lists the pairs with a non-zero adjustment, sorted by glyph id. */
const listKerningPairs = (font: Font): KerningPair[] => KERNED_ALPHABETS
  .flatMap((alphabet) => [...alphabet].flatMap((left) => [...alphabet].map((right) => measureKerning(font, left, right))))
  .filter(([, , adjustment]) => adjustment !== 0)
  .sort((a, b) => a[0] - b[0] || a[1] - b[1])

/** Encodes a TrueType `kern` table with one horizontal subtable of format 0. Every field is a big-endian 16-bit integer. */
const encodeKernTable = (pairs: KerningPair[]): number[] => {
  const [pairSize, subtableHeaderSize] = [6, 14]
  const entrySelector = Math.floor(Math.log2(pairs.length))
  const searchRange = 2 ** entrySelector * pairSize
  const header = {
    version: 0,
    subtableCount: 1,
    subtableVersion: 0,
    subtableLength: subtableHeaderSize + pairs.length * pairSize,
    coverage: 1,
    pairCount: pairs.length,
    searchRange,
    entrySelector,
    rangeShift: pairs.length * pairSize - searchRange,
  }
  return [...Buffer.from(Int16Array.from([...Object.values(header), ...pairs.flat()]).buffer).swap16()]
}

/** Keeps every glyph. `createFont` drops the OpenType layout tables, so the kerning is added as a `kern` table. */
const buildTextFont = (source: Buffer): Buffer => {
  const font = createFont(source, { type: 'ttf' })
  const tables = { ...font.get(), kern: encodeKernTable(listKerningPairs(parseFont(source) as Font)) }
  return font.set(tables).write({ type: 'ttf', kerning: true, toBuffer: true })
}

/** Keeps only `AMOUNT_CHARACTERS`, each mapped to the glyph that the OpenType feature `tnum` selects. */
const buildTabularFont = (source: Buffer, postScriptName: string): Buffer => {
  const { glyphs } = (parseFont(source) as Font).layout(AMOUNT_CHARACTERS, { tnum: true, calt: false })
  const font = createFont(source, { type: 'ttf', compound2simple: true })
  const tables = font.get()
  const [missingGlyph] = tables.glyf
  const glyf = [missingGlyph, ...glyphs.map(({ id, codePoints }) => ({ ...tables.glyf[id], unicode: codePoints }))] as TTF.Glyph[]
  return font.set({ ...tables, glyf, name: { ...tables.name, postScriptName } }).write({ type: 'ttf', toBuffer: true })
}

for (const [weight, sourceFile] of Object.entries(SOURCE_FILES)) {
  const source = await readFile(resolve(`${SOURCE_PACKAGE}/${sourceFile}`))
  await writeFile(join(OUTPUT_DIRECTORY, `Inter-${weight}.ttf`), buildTextFont(source))
  await writeFile(join(OUTPUT_DIRECTORY, `InterTabular-${weight}.ttf`), buildTabularFont(source, `InterTabular-${weight}`))
}
await copyFile(resolve(`${SOURCE_PACKAGE}/LICENSE_FONT`), join(OUTPUT_DIRECTORY, 'LICENSE'))
