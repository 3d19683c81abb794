import type { StatementImport } from '@mietfluss/types'
import { readCamtReports } from '../camt/readCamt'
import { BrokenXmlError } from '../camt/walkXml'
import { decodeFile } from '../decodeFile'
import type { Statement, StatementPart } from '../ReadBooking'
import { type CsvSetting, readCsv } from './csv/readCsv'
import { joinParts } from './joinParts'
import { readMt940 } from './mt940/readMt940'
import { type Refusal, refuse, RefusedFileError } from './Refusal'
import { type Member, unzip } from './unzip'

export interface StatementFile extends CsvSetting {
  bytes: Uint8Array
  /** Holds where the file names none. */
  iban?: string
}

type Format = StatementImport['format']

interface Document {
  format: Format
  parts: StatementPart[]
}

const SIGNATURES = { zip: 'PK\x03\x04', pdf: '%PDF', oldExcel: '\xD0\xCF\x11\xE0' }
const SPREADSHEET_MEMBER = /^(?:\[Content_Types]\.xml|mimetype|Index\/Document\.iwa)$/
const STATEMENT_MEMBER = /\.(?:csv|tsv|sta|mta|(?:mt)?940|zip)$/i
const MT940 = /(?:^|@@)(?::60[FM]:[CD]|:61:)\d{6}/m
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

/** Keeps a file of nothing but line breaks or separators from being split into millions of pieces. */
const withinBounds = (text: string, maxBookings: number): string => {
  for (let start = 0, line = 1; start < text.length; line++) {
    const end = text.indexOf('\n', start) + 1 || text.length
    if (end - start > MAX_LINE_LENGTH) {
      refuse('broken_row', line)
    }
    start = line > maxBookings * MAX_LINES_A_BOOKING ? refuse('too_many_rows') : end
  }
  return text
}

const readCamt = (xml: string): StatementPart[] => {
  const reports = readCamtReports(xml) ?? refuse('unknown_format')
  const [fault] = reports.flatMap(({ faults }) => faults)
  return fault ? refuse(`unreadable_${fault.field}`, fault.line, fault.value) : reports
}

const readDocument = (bytes: Buffer, file: StatementFile): Document => {
  if (isA('pdf', bytes) || isA('oldExcel', bytes)) {
    refuse(isA('pdf', bytes) ? 'file_is_pdf' : 'file_is_spreadsheet')
  }
  const text = decodeFile(bytes) ?? refuse('unknown_format')
  const firstMark = /\S/.exec(text)?.[0] ?? refuse('file_empty')
  if (firstMark === '<') {
    return { format: 'camt', parts: readCamt(text) }
  }
  return MT940.test(text)
    ? { format: 'mt940', parts: readMt940(withinBounds(text.replace(/\r\n?|@@/g, '\n'), file.maxBookings)) }
    : { format: 'csv', parts: readCsv(withinBounds(text.replace(/\r\n?/g, '\n'), file.maxBookings), file) }
}

/** Banks pack PDF copies, notes and camt.054 notices beside the statements. Those are passed over. */
const readMember = ({ name, bytes }: Member, file: StatementFile): Document[] => {
  try {
    return [readDocument(bytes, file)]
  } catch (error) {
    const refusal = refusalOf(error)
    if (['file_empty', 'file_is_pdf', 'unknown_format'].includes(refusal.code) && !STATEMENT_MEMBER.test(name)) {
      return []
    }
    throw new RefusedFileError({ ...refusal, member: name.slice(-80) })
  }
}

const readArchive = async (bytes: Buffer, file: StatementFile): Promise<Document[]> => {
  const members = await unzip(bytes)
  return members.some(({ name }) => SPREADSHEET_MEMBER.test(name))
    ? refuse('file_is_spreadsheet')
    : members.flatMap((member) => readMember(member, file))
}

/** Recognises a file by its content and reads it whole, or says why not. Runs in a worker thread. */
export const readStatementFile = async (file: StatementFile): Promise<{ format: Format, statements: Statement[] } | { refusal: Refusal }> => {
  try {
    const bytes = Buffer.from(file.bytes.buffer, file.bytes.byteOffset, file.bytes.byteLength)
    const documents = isA('zip', bytes) ? await readArchive(bytes, file) : [readDocument(bytes, file)]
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
