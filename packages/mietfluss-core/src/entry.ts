import type { CategoryReason } from '@mietfluss/types'
import type { BankAccount, Booking } from './books'
import type { Chosen } from './categorising/choices'
import { isPrivate, type Nature } from './categorising/clues'
import type { Some } from './collections'
import type { Profile, Sign } from './evidence/profiles'
import type { Place } from './properties/places'

/** What a booking is, going by its own signs. */
export interface Verdict {
  nature: Nature
  weight: number
  reason: CategoryReason
  evidence: string | null
}

/** A booking with all that is known of it before contracts are looked for. `readEvidence` creates it, and later passes complete it. */
export interface Entry {
  booking: Booking
  /** Its index in `Books.bookings`. */
  index: number
  account: BankAccount | null
  profile: Profile
  /** The same for all bookings of one counterparty, through changes of name or IBAN. */
  payer: string
  references: string[]
  /** Its account is not in euros. */
  isForeign: boolean
  amountCents: number
  /** Without its sign. */
  cents: number
  date: { day: number, month: number, dayOfMonth: number }
  /** Set by `resolveAddresses`. */
  place: Place | null
  /** The reference that gave it its place. */
  placedBy: string | null
  /** Set by `classifyBookings`, as are `likeness` and `chosen`. */
  verdict: Verdict
  likeness: string | null
  chosen: Chosen
  /** Its payer has the same signed amount or the same text about a month earlier or later. Set by `refineByPayer`. */
  isRecurring: boolean
}

/** An owner's entries. Each list is sorted oldest first, and the groups by their first entry. */
export interface Evidence {
  entries: Entry[]
  profiles: Profile[]
  profileGroups: Some<Entry>[]
  payerGroups: Some<Entry>[]
}

export const NO_VERDICT: Verdict = { nature: 'unknown', weight: 0, reason: 'no_evidence', evidence: null }

export const hasAnySign = (profile: Profile, signs: Sign[]): boolean => signs.some((sign) => profile.signs.has(sign))

export const haveSameReferences = ({ references: a }: Entry, { references: b }: Entry): boolean =>
  a === b || (a.length === b.length && a.every((reference, index) => reference === b[index]))

export const mayBeLetting = ({ verdict }: Entry): boolean => !isPrivate(verdict.nature)
export const shows = (entry: Entry, sign: Sign): boolean => entry.profile.signs.has(sign)
export const showsAny = ({ profile }: Entry, signs: Sign[]): boolean => hasAnySign(profile, signs)
