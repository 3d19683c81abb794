import { addDays, dayNumber } from '@mietfluss/core/calendar'
import { distinct, groupBy, isSome, lastOf } from '@mietfluss/core/collections'
import { sumOf } from '@mietfluss/core/money'
import type { ReadBooking, Reading } from '../ReadBooking'
import { changedFacts } from './changedFacts'
import { agreeIn, differIn, mayBeOneParty, namesAgree, shareTellingText, textsAgree } from './likeness'
import { type Candidate, Matching, type Pass } from './Matching'

export interface Pairing {
  /** The stored bookings that the reading holds too, by their place in the list, with what they learn from it. */
  known: { index: number, changes: Partial<ReadBooking> }[]
  added: ReadBooking[]
}

const TWO_WEEKS = 14
/** Under a week, so that a weekly transfer is never taken for the one before. Card payments can take longer to settle. */
const TRANSFER_DRIFT_DAYS = 6

const contentOf = ({ booking }: Candidate): string => `${booking.counterparty}\n${booking.counterpartyIban}\n${booking.remittance}`

/** Twins are told apart by their references and ids as far as these go, so that each keeps its own choices. */
const EQUAL_CONTENT: Pass[] = [
  { keyOf: (one) => `${one.booking.bankId ?? ''}\n${one.booking.endToEndId}\n${one.booking.mandateId}\n${contentOf(one)}` },
  { keyOf: (one) => `${one.booking.endToEndId}\n${one.booking.mandateId}\n${contentOf(one)}` },
  { keyOf: contentOf, accepts: () => true },
]

const isRewording = ({ wording: a }: Candidate, { wording: b }: Candidate): boolean =>
  mayBeOneParty(a, b) || (agreeIn(a, b, 'counterpartyIban') && textsAgree(a, b))
  || (!differIn(a, b, 'counterpartyIban') && (agreeIn(a, b, 'endToEndId') || shareTellingText(a, b)))

/** The same day and amount in other words, from the strongest evidence down. These go before ids, which can be mere positions in a day. */
const REWORDED: Pass[] = [
  ({ booking }: Candidate) => booking.endToEndId,
  ({ wording }: Candidate) => wording.name + wording.text,
  ({ booking }: Candidate) => booking.counterpartyIban,
  ({ wording }: Candidate) => wording.name,
].map((keyOf) => ({ keyOf, accepts: isRewording }))

const ANY = 'any'
const SAME_DAY: Pass = { keyOf: () => ANY, accepts: isRewording }

interface Days {
  asked: (day: number) => boolean
  /** A bank may answer with less history than was asked for, so only the days from its first booking on count. */
  answered: (day: number) => boolean
}

const getCoveredDays = ({ kind, bookings, covers }: Reading): Days => {
  const days = distinct(bookings.map(({ bookingDate }) => bookingDate)).map(dayNumber)
  const first = days.reduce((a, b) => Math.min(a, b), Infinity)
  const last = kind === 'sync' && covers.length > 0 ? Infinity : days.reduce((a, b) => Math.max(a, b), -Infinity)
  const covered = new Set(days)
  for (const { from, to } of covers) {
    for (let day = dayNumber(from), end = dayNumber(to); day <= end; day++) {
      covered.add(day)
    }
  }
  const asked = (day: number): boolean => covers.length === 0 || covered.has(day)
  return { asked, answered: (day) => day >= first && day <= last && asked(day) }
}

/** An id that repeats within one reading is none, and neither is one that has plainly passed to another party's payment. */
const sameId = ({ bookings }: Reading, { asked, answered }: Days): Pass => {
  const holders = groupBy(bookings, ({ bankId }) => bankId)
  return {
    keyOf: ({ booking, day }) => (asked(day) && holders.get(booking.bankId ?? '')?.length === 1 ? booking.bankId ?? null : null),
    withinDays: TWO_WEEKS,
    accepts: ({ wording: a, day }, { wording: b }) => {
      // A card payment often names its payee anew when it settles.
      const mayBeRenamed = a.facts.amountCents < 0 || answered(day)
      return differIn(a, b, 'counterpartyIban') ? a.name === b.name : mayBeRenamed || mayBeOneParty(a, b)
    },
  }
}

/** A stored booking that the reading should hold and does not has moved, if a like one has turned up nearby. */
const moved = ({ kind }: Reading, { answered }: Days): Pass => ({
  keyOf: ({ day }) => (answered(day) ? ANY : null),
  withinDays: TWO_WEEKS,
  accepts: ({ wording: a, day: storedDay }, { wording: b, day: readDay }) => {
    const sameIban = agreeIn(a, b, 'counterpartyIban')
    const near = Math.abs(readDay - storedDay) <= TRANSFER_DRIFT_DAYS || (kind === 'sync' && !sameIban)
    const alike = textsAgree(a, b) || (kind === 'sync' && (sameIban || namesAgree(a, b)))
    return near && alike && mayBeOneParty(a, b) && !(sameIban && differIn(a, b, 'endToEndId'))
  },
})

/** One format lists a batch as its sum, another as its payments: what is left of a day then adds up to the same on both sides. */
const takeBatches = (stored: Candidate[], read: Candidate[]): void => {
  const dayAndDirection = ({ day, booking }: Candidate): number => day * Math.sign(booking.amountCents)
  const total = (group: Candidate[]): number => sumOf(group, ({ booking }) => booking.amountCents)
  const readGroups = groupBy(read, dayAndDirection)
  for (const [key, storedGroup] of groupBy(stored, dayAndDirection)) {
    const [fewer = [], payments = []] = [storedGroup, readGroups.get(key) ?? []].sort((a, b) => a.length - b.length)
    const sums = fewer.filter(({ booking }) => !booking.counterpartyIban && booking.amountCents !== 0)
    if (sums.length > 0 && sums.length < payments.length && total(sums) === total(payments)) {
      for (const candidate of [...sums, ...payments]) {
        candidate.markTaken()
      }
    }
  }
}

/** The stored bookings that lie near enough to a reading to pair with it. */
export const withinReach = <Stored extends ReadBooking>(stored: Stored[], { bookings }: Reading): Stored[] => {
  const days = distinct(bookings.map(({ bookingDate }) => bookingDate)).sort()
  if (!isSome(days)) {
    return []
  }
  const [from, to] = [addDays(days[0], -TWO_WEEKS), addDays(lastOf(days), TWO_WEEKS)]
  return stored.filter(({ bookingDate }) => bookingDate >= from && bookingDate <= to)
}

/**
 * Pairs read bookings one to one with an account's stored ones. Banks' ids go missing, repeat and change, and formats
 * word a booking differently, so content decides first. Stored bookings that stay unpaired are left as they are.
 */
export const pairBookings = ({ stored, reading }: { stored: ReadBooking[], reading: Reading }): Pairing => {
  const matching = new Matching(stored, reading.bookings)
  const days = getCoveredDays(reading)
  for (const pass of [...EQUAL_CONTENT, ...REWORDED, sameId(reading, days), SAME_DAY, moved(reading, days)]) {
    matching.run(pass)
  }
  takeBatches(matching.stored, matching.read)
  return {
    known: [
      ...matching.pairs.map(([one, read]) => ({ index: one.index, changes: changedFacts(one.booking, read.booking, reading.kind) })),
      ...matching.stored.filter(({ taken }) => taken).map(({ index }) => ({ index, changes: {} })),
    ],
    added: matching.read.filter(({ taken }) => !taken).map(({ booking }) => booking),
  }
}
