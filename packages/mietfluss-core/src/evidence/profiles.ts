import type { BookingFacts } from '../books'
import { memoised, memoiseLatest } from '../collections'
import type { TextTopic } from '../vocabulary'
import { CODE_WORDS } from '../vocabulary/codes'
import { createLexicon } from './lexicon'
import { findReferences } from './numbers'
import { type Party, type PartyTopic, readParty } from './parties'
import { toGist, readWording, type Wording } from './wording'
import { splitWords } from './words'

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

/** The facts that a profile depends on, other than the remittance text. A missing one is ''. */
interface Header {
  direction: 'in' | 'out'
  counterparty: string
  iban: string
  ultimateParty: string
  bookingKind: string
  purposeCode: string
}

export interface ParsedBooking {
  /** The same object for all bookings that say the same. */
  profile: Profile
  references: string[]
}

const NO_REFERENCES: string[] = []
const findCodes = createLexicon(CODE_WORDS)

const readHeader = ({ amountCents, counterparty, counterpartyIban, ultimateParty = '', bookingKind = '', purposeCode = '' }: BookingFacts): Header =>
  ({ direction: amountCents < 0 ? 'out' : 'in', counterparty: counterparty ?? '', iban: counterpartyIban ?? '', ultimateParty, bookingKind, purposeCode })

const areHeadersEqual = (a: Header, b: Header): boolean => a.direction === b.direction && a.counterparty === b.counterparty && a.iban === b.iban
  && a.ultimateParty === b.ultimateParty && a.bookingKind === b.bookingKind && a.purposeCode === b.purposeCode

/** Returns a function that reads what a booking says by itself. */
export const createBookingParser = (): ((booking: BookingFacts) => ParsedBooking) => {
  const getWording = memoised(readWording)
  const getParty = memoised(readParty)
  const getCodes = memoised((codes: string) => findCodes(splitWords(codes)).topics)

  const createProfile = ({ direction, counterparty, iban, ultimateParty, bookingKind, purposeCode }: Header, gist: string): Profile => {
    const wording = getWording(gist)
    const party = getParty(counterparty)
    const principal = getParty(ultimateParty)
    const signs = new Map<Sign, string | null>().set(direction, null)
    for (const topics of [wording.topics, party.topics, getCodes(`${bookingKind} ${purposeCode}`)]) {
      topics.forEach((spelled, topic) => signs.set(topic, spelled))
    }
    if (party.isPerson || party.key === '') {
      signs.set(party.key === '' ? 'nameless' : 'person', null)
    }
    if (principal.topics.has('association')) {
      signs.set('association', ultimateParty)
    }
    const names = [...principal.words, ...wording.names.map(({ folded }) => folded)]
    return { signs, wording, party, principal, names, iban: iban || null, isCardPayment: signs.has('card') || signs.has('cardCode') }
  }

  const createTextReader = (header: Header): ((remittance: string) => ParsedBooking) => {
    const getProfile = memoised((gist: string) => createProfile(header, gist))
    return memoiseLatest((remittance) => {
      const profile = getProfile(toGist(remittance))
      return { profile, references: profile.isCardPayment ? NO_REFERENCES : findReferences(remittance) }
    })
  }
  const getTextReader = memoised(createTextReader, (header) => Object.values(header).join('\n'))
  // Most counterparties have one header, and comparing it is several times as fast as building its key.
  const getReaderSelector = memoised((_counterparty: string) => memoiseLatest(getTextReader, areHeadersEqual))

  return (booking) => {
    const header = readHeader(booking)
    const selectTextReader = getReaderSelector(header.counterparty)
    return selectTextReader(header)(booking.remittance)
  }
}
