import type { StatementImport } from '@mietfluss/types'
import { readCamtReports } from '../camt/readCamt'
import { BrokenXmlError } from '../camt/walkXml'
import { decodeFile } from '../decodeFile'
import type { PackedStatement, StatementPart } from '../ReadBooking'
import { type CsvSetting, readCsv } from './csv/readCsv'
import { joinParts } from './joinParts'
import { readMt940 } from './mt940/readMt940'
import { type Refusal, refuse, RefusedFileError } from './Refusal'
import { type Member, unzip } from './unzip'

export interface StatementFile extends CsvSetting {
  /** A function, so that the caller does not retain the bytes while their text is parsed. */
  readBytes: () => Buffer
  /** Holds where the file names none. */
  iban?: string
}

type Format = StatementImport['format']

export type ReadResult = { format: Format, statements: PackedStatement[] } | { refusal: Refusal }

interface Document {
  format: Format
  parts: StatementPart[]
}

const SIGNATURES = { zip: 'PK\x03\x04', pdf: '%PDF', oldExcel: '\xD0\xCF\x11\xE0' }
const SPREADSHEET_MEMBER = /^(?:\[Content_Types]\.xml|mimetype|Index\/Document\.iwa)$/
const STATEMENT_MEMBER = /\.(?:csv|tsv|sta|mta|(?:mt)?940|zip)$/i
const MT940 = /(?:^|@@)(?::60[FM]:[CD]|:61:)\d{6}/m
const CSV_LINE_BREAK = /\r\n?|\n/g
const MT940_LINE_BREAK = /\r\n?|\n|@@/g
const MAX_LINES_A_BOOKING = 20
const MAX_LINE_LENGTH = 100_000

const isA = (kind: keyof typeof SIGNATURES, bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === SIGNATURES[kind]

const refusalOf = (error: unknown): Refusal => {
  if (error instanceof BrokenXmlError) {
    return { code: 'broken_xml', line: error.line }
  }
  if (error instanceof RefusedFileError) {
    return error.refusal
  }
  throw error
}

const splitLines = function* (text: string, lineBreak: RegExp): Generator<string> {
  let startIndex = 0
  for (const match of text.matchAll(lineBreak)) {
    yield text.slice(startIndex, match.index)
    startIndex = match.index + match[0].length
  }
  if (startIndex < text.length) {
    yield text.slice(startIndex)
  }
}

/** Keeps a file of nothing but line breaks or separators from being split into millions of pieces. */
const checkLineLimits = (lines: Iterable<string>, maxBookings: number): void => {
  let lineNumber = 0
  for (const line of lines) {
    lineNumber++
    if (line.length >= MAX_LINE_LENGTH) {
      refuse('broken_row', lineNumber)
    }
    if (lineNumber > maxBookings * MAX_LINES_A_BOOKING) {
      refuse('too_many_rows')
    }
  }
}

const readCamt = (xml: string): StatementPart[] => {
  const reports = readCamtReports(xml) ?? refuse('unknown_format')
  const [fault] = reports.flatMap(({ faults }) => faults)
  return fault ? refuse(`unreadable_${fault.field}`, fault.line, fault.value) : reports
}

/** Separate from `parseDocument`, so that `bytes` can be garbage-collected before parsing. */
const decodeDocument = (bytes: Buffer): string => {
  if (isA('pdf', bytes) || isA('oldExcel', bytes)) {
    refuse(isA('pdf', bytes) ? 'file_is_pdf' : 'file_is_spreadsheet')
  }
  return decodeFile(bytes) ?? refuse('unknown_format')
}

const parseDocument = (text: string, file: StatementFile): Document => {
  const firstCharacter = /\S/.exec(text)?.[0] ?? refuse('file_empty')
  if (firstCharacter === '<') {
    return { format: 'camt', parts: readCamt(text) }
  }
  const isMt940 = MT940.test(text)
  checkLineLimits(splitLines(text, isMt940 ? MT940_LINE_BREAK : CSV_LINE_BREAK), file.maxBookings)
  return isMt940 ? { format: 'mt940', parts: readMt940(splitLines(text, MT940_LINE_BREAK)) } : { format: 'csv', parts: readCsv(text, file) }
}

/** Banks pack PDF copies, notes and camt.054 notices beside the statements. Those are passed over. */
const readMember = async ({ name, readBytes }: Member, file: StatementFile): Promise<Document[]> => {
  try {
    return [parseDocument(await readBytes().then(decodeDocument), file)]
  } catch (error) {
    const refusal = refusalOf(error)
    if (['file_empty', 'file_is_pdf', 'unknown_format'].includes(refusal.code) && !STATEMENT_MEMBER.test(name)) {
      return []
    }
    throw new RefusedFileError({ ...refusal, member: name.slice(-80) })
  }
}

const readArchive = async (members: Member[], file: StatementFile): Promise<Document[]> => {
  if (members.some(({ name }) => SPREADSHEET_MEMBER.test(name))) {
    refuse('file_is_spreadsheet')
  }
  const documents: Document[] = []
  for (const member of members) {
    documents.push(...await readMember(member, file))
  }
  return documents
}

const unzipOrDecode = async (bytes: Buffer): Promise<Member[] | string> => (isA('zip', bytes) ? unzip(bytes) : decodeDocument(bytes))

/** Recognises a file by its content and reads it whole, or says why not. Runs in a worker thread. */
export const readStatementFile = async (file: StatementFile): Promise<ReadResult> => {
  try {
    const content = await unzipOrDecode(file.readBytes())
    const documents = Array.isArray(content) ? await readArchive(content, file) : [parseDocument(content, file)]
    const { format } = documents[0] ?? refuse('unknown_format')
    const parts = documents.flatMap((document, origin) => document.parts.map((part) => ({ ...part, origin })))
    const count = parts.reduce((sum, { entries }) => sum + entries.length, 0)
    if (count === 0 || count > file.maxBookings) {
      refuse(count === 0 ? 'no_bookings' : 'too_many_rows')
    }
    return { format, statements: joinParts(parts, file.iban, file.today) }
  } catch (error) {
    return { refusal: refusalOf(error) }
  }
}
