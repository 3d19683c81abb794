import type { BankAccount, Booking, BookingFacts, Books } from '../books'
import { dayNumber, dayOfMonth, monthNumber } from '../calendar'
import { distinct, indexBy, memoised, unions } from '../collections'
import type { TextTopic } from '../vocabulary'
import { CODE_WORDS } from '../vocabulary/codes'
import { isFirstName } from './firstNames'
import { lexiconOf } from './lexicon'
import { referencesIn } from './numbers'
import { isPerson, isTradeName, type Party, type PartyTopic, readParty, sameName, shareSurname } from './parties'
import { gistOf, readWording, type Wording } from './wording'
import { fold, wordsOf } from './words'

/** Anything that can be true of a booking and bear on what it is. */
export type Sign
  = | TextTopic | PartyTopic | keyof typeof CODE_WORDS | 'year'
    | 'in' | 'out' | 'person' | 'nameless' | 'owner' | 'relative' | 'ownAccount' | 'atAddress' | 'atProperty' | 'smallAmount'

/** What bookings share that differ only in dates, amounts and numbers. */
export interface Profile {
  /** Each with the words that show it, if any do. */
  signs: Map<Sign, string | null>
  wording: Wording
  party: Party
  /** For whom the party pays or collects. */
  principal: Party
  /** The folded words of that party and of the text that may be names. */
  names: string[]
  iban: string | null
  isCardPayment: boolean
}

/** A booking, read once. */
export interface Evidence {
  booking: Booking
  /** Its index in `Books.bookings`. */
  index: number
  account: BankAccount | null
  profile: Profile
  /** The same for all bookings of one counterparty, through changes of name or IBAN. */
  payer: string
  references: string[]
  /** Without its sign. */
  cents: number
  date: { day: number, month: number, dayOfMonth: number }
}

const NO_REFERENCES: string[] = []
const MIN_PARTIES_OF_COMMON_WORD = 5
const codesIn = lexiconOf(CODE_WORDS)

/** Makes the function that reads what a booking says by itself. Bookings that say the same get the same object. */
export const profileReader = (): ((booking: BookingFacts) => Profile) => {
  const wordingOf = memoised(readWording)
  const partyOf = memoised(readParty)
  const codesOf = memoised((codes: string) => codesIn(wordsOf(codes)).topics)
  const profiles = new Map<string, Profile>()

  return ({ amountCents, counterparty, counterpartyIban: iban, remittance, ultimateParty = '', bookingKind = '', purposeCode = '' }) => {
    const gist = gistOf(remittance)
    const direction = amountCents < 0 ? 'out' : 'in'
    const key = [direction, gist, counterparty, iban, ultimateParty, bookingKind, purposeCode].join('\n')
    let profile = profiles.get(key)
    if (!profile) {
      const [wording, party, principal] = [wordingOf(gist), partyOf(counterparty ?? ''), partyOf(ultimateParty)]
      const signs = new Map<Sign, string | null>([[direction, null], ...wording.topics, ...party.topics, ...codesOf(`${bookingKind} ${purposeCode}`)])
      if (isPerson(party) || party.key === '') {
        signs.set(party.key === '' ? 'nameless' : 'person', null)
      }
      if (principal.topics.has('association')) {
        signs.set('association', ultimateParty)
      }
      const names = [...principal.words, ...wording.names.map(({ folded }) => folded)]
      profile = { signs, wording, party, principal, names, iban, isCardPayment: signs.has('card') || signs.has('cardCode') }
      profiles.set(key, profile)
    }
    return profile
  }
}

/**
 * Adds how each party stands to the owner, and takes the owner's name and towns out of the names that texts hold.
 * Money sent to a loan account is an instalment, even if the owner holds that account.
 */
const markOwner = (books: Books, profiles: Profile[]): void => {
  const owners = distinct([books.ownerName, ...books.accounts.map((account) => account.ownerName)]).map(readParty)
  const isLoanAccount = ({ name }: BankAccount): boolean => (['loan', 'mortgage'] as const).some((topic) => readWording(name).topics.has(topic))
  const ownIbans = new Set(books.accounts.filter((account) => !isLoanAccount(account)).map((account) => account.iban))
  const standing = memoised((party: Party): Sign | null => {
    if (owners.some((owner) => sameName(owner, party) && isPerson(owner) === isPerson(party))) {
      return 'owner'
    }
    return owners.some((owner) => shareSurname(owner, party)) ? 'relative' : null
  })
  const notTenants = new Set([...owners, ...books.properties.map(({ city }) => readParty(city ?? ''))].flatMap(({ surnames }) => surnames))
  for (const profile of profiles) {
    const { signs, party, iban, names } = profile
    profile.names = names.filter((name) => !notTenants.has(name))
    const sign = iban && ownIbans.has(iban) ? 'ownAccount' : standing(party)
    if (sign) {
      signs.set(sign, null)
    }
  }
}

const getPersonalSurnames = (party: Party): string[] => (isPerson(party) && !isTradeName(party) && party.surnames.length === 1 ? party.surnames : [])

/** Removes the signs raised by a word that is the payer's or the owner's surname, or a property's town: Mr Wiese's rent is not for a meadow. */
const removeProperNounSigns = (books: Books, profiles: Profile[]): void => {
  const properNouns = new Set([
    ...books.accounts.map(({ ownerName }) => readParty(ownerName ?? '')).flatMap(getPersonalSurnames),
    ...books.properties.flatMap(({ city }) => readParty(city ?? '').words),
  ])
  for (const { signs, wording, party } of profiles) {
    const surnames = getPersonalSurnames(party)
    const nouns = wording.words.filter((word) => properNouns.has(word) || surnames.includes(word))
    for (const [topic, spelled] of nouns.length > 0 ? wording.topics : []) {
      if (nouns.includes(fold(spelled))) {
        signs.delete(topic)
      }
    }
  }
}

/** Removes from each profile's names the words that many unrelated parties use, such as a bank's boilerplate or a street. */
const removeCommonWords = (profiles: Profile[]): void => {
  const profilesByName = indexBy(profiles, ({ names, party }) => names.filter((name) => !isFirstName(name) && !party.words.includes(name)))
  const isCommon = memoised((name: string) => distinct((profilesByName.get(name) ?? []).map(({ party }) => party.key)).length >= MIN_PARTIES_OF_COMMON_WORD)
  for (const profile of profiles) {
    profile.names = profile.names.filter((name) => !isCommon(name))
  }
}

/** One name with two IBANs is one payer, and so are two names with one IBAN, unless it is a card processor's. */
const payersOf = (profiles: Profile[]): ((profile: Profile) => string) => {
  const payers = unions<string>()
  for (const profile of profiles) {
    if (profile.iban && profile.party.key && !profile.isCardPayment && !profile.signs.has('ownAccount')) {
      payers.join(profile.party.key, profile.iban)
    }
  }
  return memoised(({ party, iban }) => payers.leaderOf(party.key || (iban ?? '')))
}

const compareTexts = (a: string | null | undefined, b: string | null | undefined): number => (a === b ? 0 : (a ?? '') < (b ?? '') ? -1 : 1)

const compareSameDay = (a: Booking, b: Booking): number =>
  a.amountCents - b.amountCents || compareTexts(a.counterparty, b.counterparty) || compareTexts(a.remittance, b.remittance)
  || compareTexts(a.counterpartyIban, b.counterpartyIban) || compareTexts(a.mandateId, b.mandateId) || compareTexts(a.id, b.id)

/** Oldest first, in an order that follows from the bookings' facts, so that no later pass depends on how they arrived. */
export const readEvidence = (books: Books): Evidence[] => {
  const accounts = new Map(books.accounts.map((account) => [account.id, account]))
  const dateOf = memoised((day: string) => ({ day: dayNumber(day), month: monthNumber(day), dayOfMonth: dayOfMonth(day) }))
  const profileOf = profileReader()
  const all = books.bookings.map((booking, index): Evidence => {
    const profile = profileOf(booking)
    return {
      booking,
      index,
      account: accounts.get(booking.accountId ?? '') ?? null,
      profile,
      payer: '',
      references: profile.isCardPayment ? NO_REFERENCES : referencesIn(booking.remittance),
      cents: Math.abs(booking.amountCents),
      date: dateOf(booking.bookingDate),
    }
  }).sort((a, b) => a.date.day - b.date.day || compareSameDay(a.booking, b.booking))

  const profiles = distinct(all.map(({ profile }) => profile))
  markOwner(books, profiles)
  removeProperNounSigns(books, profiles)
  removeCommonWords(profiles)
  const payerOf = payersOf(profiles)
  for (const evidence of all) {
    // A booking that names nobody is the account's own bank's.
    evidence.payer = payerOf(evidence.profile) || `bank of ${evidence.booking.accountId}`
  }
  return all
}
