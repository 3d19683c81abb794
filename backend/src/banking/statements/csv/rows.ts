import Papa from 'papaparse'
import { refuse } from '../Refusal'
import { type Column, hasAmount, hasDay, type Header, readHeader } from './header'
import { findImplicitHeader } from './layouts'

export interface Row {
  /** Where it starts, as an editor counts. */
  line: number
  cells: string[]
}

const DELIMITERS = [';', ',', '\t', '|']
/** The header must begin within this many characters, and have at most this many columns. */
const HEAD_LENGTH = 8000
const MAX_COLUMNS = 1024
/** With this many known names, a row is a header that lacks a column rather than a title. */
const NAMES_OF_A_HEADER = 3
/** A complete header with this many roles ends the search for the delimiter. */
const CONCLUSIVE_ROLE_COUNT = 5
/** Spreadsheets' ways to keep a cell as text: `="0815"` and `'-45`. */
const TEXT_GUARD = /^="(.*)"$|^'(?=[-+=\d])/s
const NOTHING = /^(?:n\/a|null|-{1,2})$/i

export const cleanCell = (cell: string | undefined): string => {
  const text = cell ? cell.trim() : ''
  const firstCharacter = text.charAt(0)
  if (firstCharacter === '=' || firstCharacter === '\'') {
    return text.replace(TEXT_GUARD, '$1')
  }
  return text && text.length <= 4 && NOTHING.test(text) ? '' : text
}

/** The cell of the best column. */
export const cellOf = ({ cells }: Row, columns: Column[] | undefined): string => (columns?.[0] ? cleanCell(cells[columns[0].index]) : '')

const splitLine = (line: string, delimiter: string): string[] => Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? []

/** A spreadsheet that expects another separator shows each row in one cell, and saves it in quotes. */
const unwrapped = (cells: string[], delimiter: string): string[] =>
  cells.length === 1 && cells[0]?.includes(delimiter) && !cells[0].includes('\n') ? splitLine(cells[0], delimiter) : cells

interface Dialect {
  delimiter: string
  /** The column names of a known layout that has no header row. */
  implicitHeader?: string[]
}

interface HeaderCandidate extends Row {
  delimiter: string
  header: Header
  roleCount: number
}

const isComplete = ({ header }: HeaderCandidate): boolean => hasDay(header) && hasAmount(header)

/** The first lines of `text`, split at each delimiter. Those with the most known column names come first. */
const listHeaderCandidates = (text: string): HeaderCandidate[] => {
  const candidates: HeaderCandidate[] = []
  for (const [index, line] of text.slice(0, HEAD_LENGTH).split('\n').entries()) {
    const lineCandidates = DELIMITERS.filter((delimiter) => line.includes(delimiter)).map((delimiter) => {
      const cells = unwrapped(splitLine(line, delimiter), delimiter)
      const header = readHeader(cells)
      return { delimiter, cells, header, line: index + 1, roleCount: Object.keys(header).length }
    })
    candidates.push(...lineCandidates)
    if (lineCandidates.some((candidate) => isComplete(candidate) && candidate.roleCount >= CONCLUSIVE_ROLE_COUNT)) {
      break
    }
  }
  return candidates.sort((a, b) => b.roleCount - a.roleCount || DELIMITERS.indexOf(a.delimiter) - DELIMITERS.indexOf(b.delimiter))
}

/** Title rows distort delimiter counts, so the delimiter is the one that yields a header or a row of a known headerless layout. */
const detectDialect = (text: string): Dialect => {
  const candidates = listHeaderCandidates(text)
  const complete = candidates.find(isComplete)
  if (complete) {
    return { delimiter: complete.delimiter }
  }
  const incomplete = candidates.find(({ roleCount }) => roleCount >= NAMES_OF_A_HEADER)
  if (incomplete) {
    refuse(hasDay(incomplete.header) ? 'no_amount_column' : 'no_day_column', incomplete.line)
  }
  const { delimiter, cells } = candidates.find((candidate) => findImplicitHeader(candidate.cells)) ?? refuse('unknown_format')
  return { delimiter, implicitHeader: findImplicitHeader(cells) }
}

const countLineBreaks = (text: string, startIndex: number, endIndex: number): number => {
  let count = 0
  for (let index = text.indexOf('\n', startIndex); index >= 0 && index < endIndex; index = text.indexOf('\n', index + 1)) {
    count++
  }
  return count
}

const hasText = (cell: string): boolean => cell.trim() !== ''

/** The rows that are not blank. A headerless layout gets its header as the first row. */
export const splitRows = (fileText: string, maxRows: number): Row[] => {
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ')
  const { delimiter, implicitHeader } = detectDialect(text)
  const rows: Row[] = implicitHeader ? [{ line: 1, cells: implicitHeader }] : []
  let line = 1
  let rowStartIndex = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors, meta: { cursor } }) => {
      // Some banks leave quotes inside a text unescaped. That is harmless unless it swallows the end of the row.
      if (errors.some(({ code }) => code === 'MissingQuotes' || cells.some((cell) => cell.includes('\n')))) {
        refuse('broken_quotes', line)
      }
      if (cells.some(hasText) && rows.push({ line, cells: unwrapped(cells, delimiter).slice(0, MAX_COLUMNS) }) > maxRows) {
        refuse('too_many_rows')
      }
      line += countLineBreaks(text, rowStartIndex, cursor)
      rowStartIndex = cursor
    },
  })
  return rows
}
