import type { BookingFacts } from '@mietfluss/core'
import type { DayRange } from '@mietfluss/types'

/** A booked entry as read from a bank's interface or a statement file. */
export interface ReadBooking extends BookingFacts {
  /** The bank's id for it, which may be missing, repeated or changed by the next read. */
  bankId: string | null
}

export interface ReadAccount {
  iban: string | null
  currency: string
  name: string | null
  ownerName: string | null
  balanceCents: number | null
}

/** One account's bookings in a statement file. */
export interface Statement extends ReadAccount {
  /** The days that the file covers: those it states, else from its first booking to its last. */
  covers: DayRange[]
  bookings: ReadBooking[]
}
