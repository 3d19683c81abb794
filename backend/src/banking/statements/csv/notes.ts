import { readName } from '../../entries/counterparty'
import { findIban } from '../../entries/findIban'
import type { Row } from './rows'
import { filledCells } from './tables'

/** What the rows around a table say of its account. */
export interface Notes {
  iban: string | null
  /** comdirect's title, which alone tells its accounts apart. */
  section: string | null
  name: string | null
  ownerName: string | null
  bankName: string | null
  balance: string | undefined
  from: string | undefined
  to: string | undefined
}

const DAY = /\b(?:\d\d?[./]\d\d?[./](?:\d{4}|\d\d)|\d{4}-\d\d-\d\d)\b/g
const LABEL = /^(?:iban|konto|kontonummer|account|account number)\b|:$/i

export const findDates = (cells: string[]): string[] => cells.join(' ').match(DAY)?.slice(0, 3) ?? []

export const readNotes = (rows: Row[], readDay: (cell: string) => string[]): Notes => {
  const notes = rows.map(filledCells)
  const labelled = (label: RegExp): string[] => notes.find(([first = '']) => label.test(first)) ?? []
  const valueOf = (label: RegExp): string | null => {
    const [, value, more] = labelled(label)
    return more ? null : readName(value)
  }
  const readDays = (cells: string[]): string[] => findDates(cells).flatMap((cell) => readDay(cell).slice(0, 1))

  const [beforeIban = '', ...rest] = notes.find((cells) => cells.some(findIban)) ?? []
  const section = readName(/^Umsätze (\D+)$/i.exec(labelled(/^Umsätze /i)[0] ?? '')?.[1])
  const [from, to] = notes.map(readDays).find((days) => days.length === 2)
    ?? [/^(?:von|from)\b/i, /^(?:bis|to)\b/i].map((label) => readDays(labelled(label))[0])
  // A period can run past the day of the export, and the bookings cannot.
  const [exportedOn] = readDays(notes.find((cells) => /erstellt am|kontostand vom/i.test(cells.join())) ?? [])
  return {
    iban: findIban([beforeIban, ...rest].join(';')),
    section,
    name: valueOf(/^(?:kontoname|account name)/i) ?? (LABEL.test(beforeIban) || findIban(beforeIban) ? null : readName(beforeIban)) ?? section,
    ownerName: valueOf(/^(?:kunde|kontoinhaber|account holder):?$/i),
    bankName: valueOf(/^bank:?$/i),
    balance: labelled(/^(?:(?:neuer |aktueller )?kontostand|(?:end|schluss)?saldo|closing balance)/i).slice(1)
      .find((cell) => /\d/.test(cell) && readDays([cell]).length === 0),
    from,
    to: to && exportedOn && exportedOn < to ? exportedOn : to,
  }
}
