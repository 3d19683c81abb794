import { dayNumber } from '@mietfluss/core/calendar'
import { groupBy } from '@mietfluss/core/collections'
import type { ReadBooking } from '../ReadBooking'
import { likeness, type Wording, wordingOf } from './likeness'

export class Candidate {
  readonly day: number
  taken = false
  #wording?: Wording

  constructor(readonly booking: ReadBooking, readonly index: number) {
    this.day = dayNumber(booking.bookingDate)
  }

  /** Worked out on demand, since most bookings pair by equal content. */
  get wording(): Wording {
    return this.#wording ??= wordingOf(this.booking)
  }
}

/** One way to tell that a read booking is a stored one. Amounts must always be equal. */
export interface Pass {
  /** What else the two must share. A booking without it sits the pass out. */
  keyOf: (candidate: Candidate) => string | null | undefined
  withinDays?: number
  /** Left out where those with one key cannot be told apart. */
  accepts?: (stored: Candidate, read: Candidate) => boolean
}

/** Comparing each with each is bounded, so that thousands of equal amounts on one day still take linear time. */
const MAX_COMPARED = 100

/** 0, 1, -1, 2, -2 and so on. */
const nearestFirst = (days: number): number[] => Array.from({ length: 2 * days + 1 }, (_, step) => (step % 2 ? (step + 1) / 2 : -step / 2))

/** A one-to-one matching that grows pass by pass. `stored` and `read` hold what is still unpaired. */
export class Matching {
  readonly pairs: [stored: Candidate, read: Candidate][] = []
  stored: Candidate[]
  read: Candidate[]

  constructor(stored: ReadBooking[], read: ReadBooking[]) {
    this.stored = stored.map((booking, index) => new Candidate(booking, index))
    this.read = read.map((booking, index) => new Candidate(booking, index))
  }

  run({ keyOf, withinDays = 0, accepts }: Pass): void {
    if (this.stored.length === 0 || this.read.length === 0) {
      return
    }
    const groupOf = (candidate: Candidate, offset = 0): string | null => {
      const key = keyOf(candidate)
      return key ? `${candidate.day + offset} ${candidate.booking.amountCents} ${key}` : null
    }
    const readGroups = groupBy(this.read, groupOf)
    for (const offset of readGroups.size > 0 ? nearestFirst(withinDays) : []) {
      for (const [group, stored] of groupBy(this.stored, (candidate) => (candidate.taken ? null : groupOf(candidate, offset)))) {
        this.pairGroup(stored, readGroups.get(group)?.filter(({ taken }) => !taken) ?? [], accepts)
      }
    }
    this.stored = this.stored.filter(({ taken }) => !taken)
    this.read = this.read.filter(({ taken }) => !taken)
  }

  private pairGroup(stored: Candidate[], read: Candidate[], accepts: Pass['accepts']): void {
    if (!accepts) {
      read.forEach((candidate, index) => this.take(stored[index], candidate))
      return
    }
    for (let start = 0; start < Math.min(stored.length, read.length); start += MAX_COMPARED) {
      const rivals = read.slice(start, start + MAX_COMPARED)
      stored.slice(start, start + MAX_COMPARED)
        .flatMap((one) => rivals.filter((other) => accepts(one, other)).map((other) => ({ one, other, rank: likeness(one.wording, other.wording) })))
        .sort((a, b) => b.rank - a.rank)
        .forEach(({ one, other }) => this.take(one, other))
    }
  }

  private take(stored: Candidate | undefined, read: Candidate): void {
    if (stored && !stored.taken && !read.taken) {
      stored.taken = read.taken = true
      this.pairs.push([stored, read])
    }
  }
}
