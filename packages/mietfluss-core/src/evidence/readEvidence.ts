import type { BankAccount, Books } from '../books'
import { dayNumber, dayOfMonth, monthNumber } from '../calendar'
import { NOTHING_CHOSEN } from '../categorising/choices'
import { distinct, flatMap, groupBy, indexBy, memoised, type Some, unions } from '../collections'
import { type Entry, type Evidence, NO_VERDICT } from '../entry'
import { isFirstName } from './firstNames'
import { isTradeName, type Party, readParty, sameName, shareSurname } from './parties'
import { createBookingParser, type ParsedBooking, type Profile, type Sign } from './profiles'
import { readWording } from './wording'
import { fold } from './words'

type IndexedBooking = Pick<Entry, 'booking' | 'index'>

const MIN_PARTIES_OF_COMMON_WORD = 5

/**
 * Adds how each party stands to the owner.
 * Money sent to a loan account is an instalment, even if the owner holds that account.
 */
const markOwner = (books: Books, owners: Party[], profiles: Profile[]): void => {
  const isLoanAccount = ({ name }: BankAccount): boolean => (['loan', 'mortgage'] as const).some((topic) => readWording(name).topics.has(topic))
  const ownIbans = new Set(books.accounts.filter((account) => !isLoanAccount(account)).map((account) => account.iban))
  const standing = memoised((party: Party): Sign | null => {
    if (owners.some((owner) => sameName(owner, party) && owner.isPerson === party.isPerson)) {
      return 'owner'
    }
    return owners.some((owner) => shareSurname(owner, party)) ? 'relative' : null
  })
  for (const { signs, party, iban } of profiles) {
    const sign = iban && ownIbans.has(iban) ? 'ownAccount' : standing(party)
    if (sign) {
      signs.set(sign, null)
    }
  }
}

const getPersonalSurnames = (party: Party): string[] => (party.isPerson && !isTradeName(party) && party.surnames.length === 1 ? party.surnames : [])

/** Removes the signs raised by a word that is the payer's or the owner's surname, or a property's town: Mr Wiese's rent is not for a meadow. */
const removeProperNounSigns = (books: Books, towns: Party[], profiles: Profile[]): void => {
  const properNouns = new Set([
    ...books.accounts.map(({ ownerName }) => readParty(ownerName ?? '')).flatMap(getPersonalSurnames),
    ...towns.flatMap(({ words }) => words),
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

/** Removes from each profile's names `ownNames` and the words that many unrelated parties use, such as a bank's boilerplate or a street. */
const removeCommonWords = (profiles: Profile[], ownNames: string[]): void => {
  const profilesWithNames = profiles.filter(({ names }) => names.length > 0)
  const commonWords = new Set(ownNames)
  indexBy(profilesWithNames, ({ names }) => names).forEach((group, name) => {
    const partyKeys = distinct(group.map(({ party }) => (party.words.includes(name) ? null : party.key)))
    if (partyKeys.length >= MIN_PARTIES_OF_COMMON_WORD && !isFirstName(name)) {
      commonWords.add(name)
    }
  })
  for (const profile of profilesWithNames) {
    profile.names = profile.names.filter((name) => !commonWords.has(name))
  }
}

/** One name with two IBANs is one payer, and so are two names with one IBAN, unless it is a card processor's. */
const assignPayers = (profiles: Profile[], profileGroups: Some<Entry>[]): void => {
  const payers = unions<string>()
  for (const { iban, party, isCardPayment, signs } of profiles) {
    if (iban && party.key && !isCardPayment && !signs.has('ownAccount')) {
      payers.join(party.key, iban)
    }
  }
  for (const group of profileGroups) {
    const { party, iban } = group[0].profile
    const payer = payers.leaderOf(party.key || (iban ?? ''))
    group.forEach((entry) => {
      // A booking that names nobody is the account's own bank's.
      entry.payer = payer || `bank of ${entry.booking.accountId}`
    })
  }
}

const compareTexts = (a: string | null | undefined, b: string | null | undefined): number => (a === b ? 0 : (a ?? '') < (b ?? '') ? -1 : 1)

const compareSameDay = ({ booking: a }: IndexedBooking, { booking: b }: IndexedBooking): number => a.amountCents - b.amountCents
  || compareTexts(a.counterparty, b.counterparty) || compareTexts(a.remittance, b.remittance)
  || compareTexts(a.counterpartyIban, b.counterpartyIban) || compareTexts(a.mandateId, b.mandateId) || compareTexts(a.id, b.id)

const createEntry = ({ booking, index }: IndexedBooking, { profile, references }: ParsedBooking, account: BankAccount | null, date: Entry['date']): Entry => ({
  booking,
  index,
  account,
  profile,
  payer: '',
  references,
  isForeign: account !== null && account.currency !== 'EUR',
  amountCents: booking.amountCents,
  cents: Math.abs(booking.amountCents),
  date,
  place: null,
  placedBy: null,
  verdict: NO_VERDICT,
  likeness: null,
  chosen: NOTHING_CHOSEN,
  isRecurring: false,
})

/** Oldest first, in an order that follows from the bookings' facts, so that no later pass depends on how they arrived. */
const createEntries = ({ accounts, bookings }: Books): Entry[] => {
  const parseBooking = createBookingParser()
  const getAccount = memoised((accountId: string | null) => accounts.find(({ id }) => id === accountId) ?? null)
  const bookingsByDay = groupBy(bookings.map((booking, index) => ({ booking, index })), ({ booking }) => booking.bookingDate)
  return flatMap([...bookingsByDay.keys()].sort(), (day) => {
    const date = { day: dayNumber(day), month: monthNumber(day), dayOfMonth: dayOfMonth(day) }
    return bookingsByDay.get(day)?.sort(compareSameDay).map((item) => createEntry(item, parseBooking(item.booking), getAccount(item.booking.accountId), date)) ?? []
  })
}

/** Reads each booking once. */
export const readEvidence = (books: Books): Evidence => {
  const entries = createEntries(books)
  const profileGroups = [...groupBy(entries, ({ profile }) => profile).values()]
  const profiles = profileGroups.map((group) => group[0].profile)
  const owners = distinct([books.ownerName, ...books.accounts.map((account) => account.ownerName)]).map(readParty)
  const towns = distinct(books.properties.map(({ city }) => city)).map(readParty)
  markOwner(books, owners, profiles)
  removeProperNounSigns(books, towns, profiles)
  removeCommonWords(profiles, [...owners, ...towns].flatMap(({ surnames }) => surnames))
  assignPayers(profiles, profileGroups)
  return { entries, profiles, profileGroups, payerGroups: [...groupBy(entries, ({ payer }) => payer).values()] }
}
