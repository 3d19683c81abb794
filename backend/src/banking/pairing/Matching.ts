import { dayNumber } from '@mietfluss/core/calendar'
import { groupBy, type Some } from '@mietfluss/core/collections'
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

  /** Also releases `wording`, which is several times the size of `booking`. */
  markTaken(): void {
    this.taken = true
    this.#wording = undefined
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

/** Exceeds every day number that a reader accepts. Multiplied by the largest amount, it is still a safe integer. */
const DAY_RANGE = 50_000

/** The key of the same amount `offset` days later is `key + offset`. */
const groupByDayAndAmount = (candidates: Candidate[]): Map<number, Some<Candidate>> =>
  groupBy(candidates, ({ booking, day }) => booking.amountCents * DAY_RANGE + day)

/** A one-to-one matching that grows pass by pass. `stored` and `read` hold what is still unpaired. */
export class Matching {
  readonly pairs: [stored: Candidate, read: Candidate][] = []
  stored: Candidate[]
  read: Candidate[]

  constructor(stored: ReadBooking[], read: ReadBooking[]) {
    this.stored = stored.map((booking, index) => new Candidate(booking, index))
    this.read = read.map((booking, index) => new Candidate(booking, index))
  }

  run(pass: Pass): void {
    if (this.stored.length === 0 || this.read.length === 0) {
      return
    }
    const readGroups = groupByDayAndAmount(this.read)
    const storedGroups = groupByDayAndAmount(this.stored)
    for (const offset of nearestFirst(pass.withinDays ?? 0)) {
      for (const [key, stored] of storedGroups) {
        const read = readGroups.get(key + offset)
        if (read) {
          this.pairByKey(stored, read, pass)
        }
      }
    }
    this.stored = this.stored.filter(({ taken }) => !taken)
    this.read = this.read.filter(({ taken }) => !taken)
  }

  private pairByKey(stored: Some<Candidate>, read: Some<Candidate>, { keyOf, accepts }: Pass): void {
    const getKey = (candidate: Candidate): string | null => (candidate.taken ? null : keyOf(candidate) || null)
    // The usual case, which needs neither hashing nor ranking.
    if (stored.length === 1 && read.length === 1) {
      const key = getKey(stored[0])
      if (key && key === getKey(read[0]) && (accepts?.(stored[0], read[0]) ?? true)) {
        this.take(stored[0], read[0])
      }
      return
    }
    const readGroups = groupBy(read, getKey)
    for (const [key, group] of groupBy(stored, getKey)) {
      this.pairGroup(group, readGroups.get(key) ?? [], accepts)
    }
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
      stored.markTaken()
      read.markTaken()
      this.pairs.push([stored, read])
    }
  }
}
