import type { BookingFacts } from '@mietfluss/core'
import type { DayRange } from '@mietfluss/types'
import type { PackedList } from '../utils/packedList'
import type { Entry } from './entries/toBooking'

/** A booked entry as read from a bank's interface or a statement file. */
export interface ReadBooking extends BookingFacts {
  /** The bank's id for it, which may be missing, repeated or changed by the next read. */
  bankId?: string
}

/** What one sync or one file says of one account. */
export interface Reading {
  /** A bank's answer is its latest word. A file may be older than what is stored. */
  kind: 'sync' | 'import'
  bookings: ReadBooking[]
  /** The days that were asked for, or that the file covers. None for an answer that broke off. */
  covers: DayRange[]
}

export interface ReadAccount {
  iban: string | null
  currency: string
  name: string | null
  ownerName: string | null
  balanceCents: number | null
}

export interface Balance {
  cents: number
  day: string | null
}

/** One report, daily statement or table of a file, before those of the same account are joined. */
export interface StatementPart extends Omit<ReadAccount, 'balanceCents'> {
  /** How the file names an account for which it has no IBAN. */
  accountNumber?: string
  bankName: string | null
  opening?: Balance
  closing?: Balance
  /** The period, as far as it is stated. */
  from: string | null
  to: string | null
  entries: Entry[]
}

/** One account's bookings in a statement file. */
export interface PackedStatement extends ReadAccount {
  bankName: string | null
  /** The days that the file covers: those it states, else from its first booking to its last. */
  covers: DayRange[]
  bookings: PackedList<ReadBooking>
}
