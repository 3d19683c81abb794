import type { Category, CategoryReason } from '@mietfluss/types'
import type { Books } from '../books'
import { commonest, groupBy, memoised, mostly } from '../collections'
import { isTradeName } from '../evidence/parties'
import type { Evidence, Profile, Sign } from '../evidence/readEvidence'
import type { Locations, Place } from '../properties/places'
import { CODE_WORDS } from '../vocabulary/codes'
import { PARTY_WORDS } from '../vocabulary/parties'
import { type Chosen, choiceReader } from './choices'
import { type Clue, CONVINCING, HINT, isPrivate, LETTING_CLUES, type Nature, PRIVATE_CLUES, SMALL_AMOUNT_CENTS } from './clues'
import { likenessReader } from './likeness'

/** What a booking is, going by its own signs. */
export interface Verdict {
  nature: Nature
  weight: number
  reason: CategoryReason
  evidence: string | null
}

/** A booking with all that is known of it before contracts are looked for. */
export interface Entry extends Evidence {
  place: Place | null
  /** The reference that gave it its place. */
  placedBy: string | null
  verdict: Verdict
  /** Its payer has the same signed amount or the same text about a month earlier or later. */
  isRecurring: boolean
  likeness: string | null
  chosen: Chosen
}

export const shows = (entry: Evidence, sign: Sign): boolean => entry.profile.signs.has(sign)
export const showsAny = (entry: Evidence, signs: Sign[]): boolean => signs.some((sign) => shows(entry, sign))
export const isForeign = ({ account }: Evidence): boolean => account !== null && account.currency !== 'EUR'

const DAYS_PER_MONTH = 30
const REFUND_SIGNS: Sign[] = ['returned', 'returnCode', 'refund']
const NO_VERDICT: Verdict = { nature: 'unknown', weight: 0, reason: 'no_evidence', evidence: null }

const CLUES_BY_FIRST_SIGN = groupBy(
  (Object.entries({ ...PRIVATE_CLUES, ...LETTING_CLUES }) as [Nature, Clue[]][])
    .flatMap(([nature, clues]) => clues.map(([weight, ...signs]) => ({ nature, weight, signs }))),
  ({ signs }) => signs[0],
)

const CHOSEN_NATURES: Partial<Record<Category, Nature>> = { rent: 'rent', maintenance_fee: 'fee', interest: 'loan', principal: 'loan' }

const sourceOf = (sign: Sign): CategoryReason => (sign in PARTY_WORDS ? 'payee' : sign in CODE_WORDS ? 'purpose_code' : 'keyword')

/** The heaviest clue decides. */
const findVerdict = (signs: Profile['signs'], isSmallAmount: boolean): Verdict => {
  let verdict = NO_VERDICT
  for (const [sign, evidence] of signs) {
    for (const { nature, weight, signs: needed } of CLUES_BY_FIRST_SIGN.get(sign) ?? []) {
      if (weight > verdict.weight && needed.every((other) => (other === 'smallAmount' ? isSmallAmount : signs.has(other)))) {
        verdict = { nature, weight, reason: isPrivate(nature) ? nature : sourceOf(sign), evidence }
      }
    }
  }
  return verdict
}

const signsAt = (place: Place, { signs }: Profile): Profile['signs'] => {
  const placed = new Map(signs).set('atAddress', place.label)
  return place.properties.length > 0 ? placed.set('atProperty', place.label) : placed
}

/** Whether a booking is of the nature that most of its payer's are, though it does not say so. */
const follows = (entry: Entry, usual: Nature, isOnlyPrivate: boolean): boolean => {
  const { nature, weight } = entry.verdict
  if (usual === 'cost') {
    return (weight < CONVINCING || nature === 'settlement') && showsAny(entry, ['credit', 'refund', 'returned', 'invoice'])
  }
  if (usual === 'own_home' && !entry.place && showsAny(entry, ['utilities', 'statement', 'rent'])) {
    return !isPrivate(nature) && !entry.chosen.category
  }
  return nature === 'unknown' && isOnlyPrivate && !entry.place && usual !== 'deposit'
}

/** Applies a payer's majority nature to its inconclusive bookings, such as a supplier's refund or an employer's transfer without text. */
const propagatePayerNature = (payerEntries: Entry[]): void => {
  const nature = commonest(payerEntries, ({ verdict }) => verdict.nature) ?? 'unknown'
  const outliers = payerEntries.filter(({ verdict }) => verdict.nature !== nature)
  const isOnlyPrivate = isPrivate(nature) && outliers.every(({ verdict }) => verdict.nature === 'unknown' || isPrivate(verdict.nature))
  for (const entry of outliers.filter((outlier) => outliers.length * 2 < payerEntries.length && follows(outlier, nature, isOnlyPrivate))) {
    entry.verdict = { nature, weight: HINT, reason: isPrivate(nature) ? nature : 'payee', evidence: entry.booking.counterparty }
  }
}

/** A property manager settles once a year. One that pays every month is forwarding rent. */
const classifyForwardedRent = (payerEntries: Entry[]): void => {
  const credits = payerEntries.filter((entry) => shows(entry, 'manager') && shows(entry, 'in') && !isPrivate(entry.verdict.nature)
    && !showsAny(entry, [...REFUND_SIGNS, 'association', 'credit']) && entry.verdict.nature !== 'settlement' && !entry.chosen.category)
  const months = new Set(credits.map(({ date }) => date.month))
  if (mostly([...months], (month) => months.has(month - 1) || months.has(month + 1))) {
    for (const entry of credits.filter((credit) => !shows(credit, 'rent'))) {
      entry.verdict = { nature: 'rent', weight: CONVINCING, reason: 'payee', evidence: entry.booking.counterparty }
    }
  }
}

/** `payerEntries` must be sorted by date. */
const markRecurringEntries = (payerEntries: Entry[]): void => {
  const latestByKey = new Map<number | Profile, Entry>()
  for (const entry of payerEntries) {
    for (const key of [entry.booking.amountCents, entry.profile]) {
      const previous = latestByKey.get(key)
      if (previous && Math.abs(entry.date.day - previous.date.day - DAYS_PER_MONTH) < DAYS_PER_MONTH / 2) {
        previous.isRecurring = true
        entry.isRecurring = true
      }
      latestByKey.set(key, entry)
    }
  }
}

/** A refund does not recur monthly. Such a credit is rent if it names a unit or an address; else a firm's is private income. */
const classifyRecurringCredit = (entry: Entry): void => {
  if (!entry.isRecurring || entry.verdict.nature !== 'cost' || showsAny(entry, [...REFUND_SIGNS, 'out', 'utilities', 'statement'])) {
    return
  }
  const evidence = entry.booking.counterparty
  const isFromIndividual = shows(entry, 'person') && !isTradeName(entry.profile.party)
  if (showsAny(entry, ['dwelling', 'parking']) || (entry.place && !showsAny(entry, ['supplier', 'insurer', 'repair']))) {
    entry.verdict = { nature: 'rent', weight: HINT, reason: 'payee', evidence }
  } else if (isFromIndividual) {
    entry.verdict = NO_VERDICT
  } else if (!entry.place || shows(entry, 'supplier')) {
    entry.verdict = { nature: 'income', weight: HINT, reason: 'income', evidence }
  }
}

/** Classifies each booking by its signs, then by its payer's other bookings. An owner's choice of rent, fee or loan overrides the signs. */
export const classifyBookings = (books: Books, all: Evidence[], locations: Locations): Entry[] => {
  const choiceFor = choiceReader(books)
  const likenessOf = likenessReader()
  const getVerdict = memoised((isSmallAmount: boolean) => memoised((place: Place | null) =>
    memoised((profile: Profile) => findVerdict(place ? signsAt(place, profile) : profile.signs, isSmallAmount))))

  const entries = all.map((evidence): Entry => {
    const { booking, index, account, profile, payer, references, cents, date } = evidence
    const { place = null, reference: placedBy = null } = locations[index] ?? {}
    const likeness = booking.accountId === null ? null : likenessOf(evidence)
    const chosen = choiceFor(booking, likeness)
    const chosenNature = chosen.category && CHOSEN_NATURES[chosen.category.value]
    const verdict: Verdict = chosenNature
      ? { nature: chosenNature, weight: 100, reason: 'chosen', evidence: null }
      : getVerdict(cents < SMALL_AMOUNT_CENTS)(place)(profile)
    return { booking, index, account, profile, payer, references, cents, date, place, placedBy, verdict, isRecurring: false, likeness, chosen }
  })
  for (const payerEntries of groupBy(entries, (entry) => (shows(entry, 'nameless') ? null : entry.payer)).values()) {
    classifyForwardedRent(payerEntries)
    propagatePayerNature(payerEntries)
    markRecurringEntries(payerEntries)
    payerEntries.forEach(classifyRecurringCredit)
  }
  return entries
}
