import { distinct, groupBy } from '@mietfluss/core/collections'
import { plainWords } from '../../entries/words'
import { COLUMN_NAMES, type Role } from './columnNames'
import { readCurrency } from './currency'

export interface Column {
  index: number
  /** Lower for a better name. The numbered parts of one text share a rank. */
  rank: number
  /** The trailing number of a name such as "Verwendungszweck 2", else 0. */
  partNumber: number
  /** Where the name states one. */
  currency?: string
}

/** For each role its columns, best first. */
export type Header = Partial<Record<Role, Column[]>>

const MAX_NAME_LENGTH = 60
const TRAILING_CURRENCY = /^(.+?)(?:[\s_([]+in)?[\s_([]*((?<!\p{L})(?:euro|[a-z]{3})|[€£$])[)\]]?$/iu

const GENDER_SUFFIX = /(?<=er)(?:[*:/_]in|\(in\))(?!\p{L})/giu
const GENITIVE_SUFFIX = /(?<=\bdes \p{L}+)s\b/iu
const STOP_WORDS = new Set(['der', 'des', 'oder', 'bzw', 'or', 'of'])

const toLookupKey = (name: string): string =>
  plainWords(name.replace(GENDER_SUFFIX, '').replace(GENITIVE_SUFFIX, '')).filter((word) => !STOP_WORDS.has(word)).join('').replace(/\d+$/, '')

/** An editor that opened the file in the wrong encoding saves each umlaut as U+FFFD, which `toLookupKey` drops. */
const getLookupKeys = (name: string): string[] => distinct([name, name.replace(/[äöü]/g, '\uFFFD')]).map(toLookupKey)

const MEANINGS = groupBy(
  Object.entries(COLUMN_NAMES)
    .flatMap(([role, names]) => names.flatMap((name, rank) => getLookupKeys(name).map((key) => ({ key, role: role as Role, rank })))),
  ({ key }) => key,
)

const findColumnRoles = (cell: string, index: number): (Column & { role: Role })[] => {
  const name = cell.trim().slice(0, MAX_NAME_LENGTH)
  const [, stem = '', unit] = TRAILING_CURRENCY.exec(name) ?? []
  const currency = readCurrency(unit)
  const withCurrency = currency ? MEANINGS.get(toLookupKey(stem)) ?? MEANINGS.get(toLookupKey(`${stem} in`)) : undefined
  const partNumber = Number(/\d*$/.exec(name)?.[0])
  return (withCurrency ?? MEANINGS.get(toLookupKey(name)) ?? [])
    .map(({ role, rank }) => ({ role, rank, index, partNumber, currency: withCurrency && currency }))
}

/** Of "Betrag" and "Betrag in EUR", the first is the foreign amount. */
const compareColumns = (a: Column, b: Column): number =>
  a.rank - b.rank || Number(b.currency === 'EUR') - Number(a.currency === 'EUR') || a.partNumber - b.partNumber

export const hasDay = (header: Header): boolean => Boolean(header.day ?? header.valueDay)
export const hasAmount = (header: Header): boolean => Boolean(header.amount ?? (header.debit && header.credit))

const groupColumns = (cells: string[]): Header => Object.fromEntries(groupBy(cells.flatMap(findColumnRoles).sort(compareColumns), ({ role }) => role))

export const readHeader = (cells: string[]): Header => {
  const header = groupColumns(cells)
  const [fallbackAmount] = header.fallbackAmount ?? []
  if (!fallbackAmount || hasAmount(header)) {
    return header
  }
  // Blanking the cell removes the column's other roles.
  return { ...groupColumns(cells.with(fallbackAmount.index, '')), amount: [fallbackAmount] }
}

export const getKnownIndexes = (header: Header): number[] => Object.values(header).flat().map(({ index }) => index)
