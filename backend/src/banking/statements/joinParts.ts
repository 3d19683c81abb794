import { addDays, mergeRanges } from '@mietfluss/core/calendar'
import { distinct, groupBy } from '@mietfluss/core/collections'
import type { DayRange } from '@mietfluss/types'
import { composeIBAN } from 'ibantools'
import { generateBatches, packTransientBlock } from '../../utils/packedList'
import { toBooking } from '../entries/toBooking'
import { pairBookings } from '../pairing/pairBookings'
import type { PackedStatement, ReadBooking, StatementPart } from '../ReadBooking'
import { refuse } from './Refusal'

interface Part extends StatementPart {
  /** Tells the files of an archive apart. */
  origin: number
}

interface DatedPart extends Part {
  /** From its first booking to its last. */
  span: DayRange
}

/** More accounts, or more statements that overlap, than any landlord's file holds. */
const MAX_ACCOUNTS = 100
const MAX_OVERLAPS = 400

/** The standard rule, which a few banks depart from. */
const germanIbanOf = (accountNumber: string): string | null => {
  const [, bankCode, number] = /^(\d{8})\/(\d{1,10})$/.exec(accountNumber) ?? []
  return number ? composeIBAN({ countryCode: 'DE', bban: bankCode + number.padStart(10, '0') }) : null
}

/** One IBAN can name only one account. Several numbered accounts get theirs by rule, if the given one shows that the bank follows it. */
const withIbans = (parts: Part[], given: string | undefined): Part[] => {
  const numbers = distinct(parts.filter(({ iban, entries }) => !iban && entries.length > 0).map(({ accountNumber = '' }) => accountNumber))
  if (numbers.length > 1 && !numbers.every(germanIbanOf)) {
    refuse('several_accounts')
  }
  const ibans = new Map(numbers.map((number) => [number, numbers.length > 1 ? germanIbanOf(number) : given]))
  if (numbers.length > 0 && !(given && [...ibans.values()].includes(given))) {
    refuse(given ? 'several_accounts' : 'iban_required')
  }
  return parts.map((part) => ({ ...part, iban: part.iban ?? ibans.get(part.accountNumber ?? '') ?? null }))
}

const dated = (part: Part): DatedPart[] => {
  const days = distinct(part.entries.map(({ bookingDate }) => bookingDate)).sort()
  const from = days[0] ?? part.to ?? part.closing?.day
  return from ? [{ ...part, span: { from, to: days.at(-1) ?? from } }] : []
}

/** An opening balance bears the day of the statement before. A stated period that the bookings lie outside of is not believed. */
const periodOf = ({ span, opening, closing, ...stated }: DatedPart): DayRange => {
  const from = stated.from ?? (opening?.day ? addDays(opening.day, 1) : span.from)
  const to = stated.to ?? closing?.day ?? span.to
  const isPlausible = from <= addDays(span.to, 1) && to >= span.from
  return isPlausible ? { from: from < span.from ? from : span.from, to: to > span.to ? to : span.to } : span
}

const carriesBalance = (before: DatedPart, part: DatedPart): boolean => part.opening !== undefined && part.opening.cents === before.closing?.cents

/** The next page or day, as opposed to a second export of the same days. Equal bookings on both sides are then two. */
const continues = (before: DatedPart, part: DatedPart): boolean =>
  part.span.from >= before.span.to && (part.opening
    ? carriesBalance(before, part) && (part.origin === before.origin || before.opening?.cents !== part.opening.cents)
    : part.origin === before.origin)

/** Banks send no statement for a day without bookings, so the days between two are covered if the balance carries over. */
const coversOf = (parts: DatedPart[], today: string): DayRange[] =>
  mergeRanges(parts.flatMap((part, index) => {
    const before = parts[index - 1]
    return [periodOf(part), ...before && carriesBalance(before, part) ? [{ from: before.span.from, to: part.span.from }] : []]
  }).map(({ from, to }) => ({ from: from < today ? from : today, to: to < today ? to : today })))

const convertEntries = function* ({ entries, iban }: DatedPart, ownerName: string | null): Generator<ReadBooking> {
  for (const entry of entries) {
    yield toBooking(entry, { iban, ownerName })
  }
}

/** Yields each booking of `parts`, which are sorted by their first day, once. Retains only those that a later part can repeat. */
const generateBookings = function* (parts: DatedPart[], ownerName: string | null): Generator<ReadBooking> {
  const retainedBookings: ReadBooking[] = []
  let furthest: DatedPart | undefined
  let overlapCount = 0
  for (const [index, part] of parts.entries()) {
    let added: Iterable<ReadBooking> = convertEntries(part, ownerName)
    const isNew = !furthest || part.span.from > furthest.span.to || continues(furthest, part)
    if (!isNew) {
      const stored = ++overlapCount > MAX_OVERLAPS ? refuse('too_many_rows') : retainedBookings.filter(({ bookingDate }) => bookingDate >= part.span.from)
      added = pairBookings({ stored, reading: { kind: 'import', bookings: [...added], covers: [part.span] } }).added
    }
    const nextPart = parts[index + 1]
    for (const booking of added) {
      if (nextPart && booking.bookingDate >= nextPart.span.from) {
        retainedBookings.push(booking)
      }
      yield booking
    }
    furthest = !isNew && furthest && furthest.span.to >= part.span.to ? furthest : part
  }
}

const buildStatement = (given: Part[], today: string): PackedStatement => {
  const parts = given.flatMap(dated).sort((a, b) => (a.span.from + a.span.to).localeCompare(b.span.from + b.span.to))
  const stated = (detail: 'name' | 'ownerName' | 'bankName'): string | null => parts.findLast((part) => part[detail])?.[detail] ?? null
  const latest = parts.reduce((a, b) => (a.span.to > b.span.to ? a : b))
  return {
    iban: latest.iban,
    currency: latest.currency,
    name: stated('name'),
    ownerName: stated('ownerName'),
    bankName: stated('bankName'),
    balanceCents: latest.closing?.cents ?? null,
    covers: coversOf(parts, today),
    bookings: Array.from(generateBatches(generateBookings(parts, stated('ownerName'))), packTransientBlock),
  }
}

/** Makes one statement for each account that has bookings. */
export const joinParts = (parts: Part[], givenIban: string | undefined, today: string): PackedStatement[] => {
  const accounts = [...groupBy(withIbans(parts, givenIban), ({ iban, currency }) => `${iban} ${currency}`).values()]
    .filter((own) => own.some(({ entries }) => entries.length > 0))
  return accounts.length > MAX_ACCOUNTS ? refuse('several_accounts') : accounts.map((own) => buildStatement(own, today))
}
