import type { BookingFacts } from '../books'
import { haveSameItems, memoised } from '../collections'
import type { TextTopic } from '../vocabulary'
import { CODE_WORDS } from '../vocabulary/codes'
import { lexiconOf } from './lexicon'
import { type Party, type PartyTopic, readParty } from './parties'
import { gistOf, readWording, type Wording } from './wording'
import { wordsOf } from './words'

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

const findCodes = lexiconOf(CODE_WORDS)

const getDirection = ({ amountCents }: BookingFacts): Sign => (amountCents < 0 ? 'out' : 'in')

/** The facts other than text and counterparty that a profile depends on. */
const listDetails = (booking: BookingFacts): string[] =>
  [getDirection(booking), booking.counterpartyIban ?? '', booking.ultimateParty ?? '', booking.bookingKind ?? '', booking.purposeCode ?? '']

/** Makes the function that reads what a booking says by itself. Bookings that say the same get the same object. */
export const createProfileReader = (): ((booking: BookingFacts) => Profile) => {
  const getParty = memoised(readParty)
  const getCodes = memoised((codes: string) => findCodes(wordsOf(codes)).topics)
  const getText = memoised((gist: string) => ({ wording: readWording(gist), latestByName: new Map<string, { details: string[], profile: Profile }>() }))
  const profiles = new Map<string, Profile>()

  const createProfile = (booking: BookingFacts, wording: Wording): Profile => {
    const { counterparty, counterpartyIban: iban, ultimateParty = '', bookingKind = '', purposeCode = '' } = booking
    const party = getParty(counterparty ?? '')
    const principal = getParty(ultimateParty)
    const signs = new Map<Sign, string | null>().set(getDirection(booking), null)
    for (const topics of [wording.topics, party.topics, getCodes(`${bookingKind} ${purposeCode}`)]) {
      topics.forEach((spelled, topic) => signs.set(topic, spelled))
    }
    if (party.isPerson || party.key === '') {
      signs.set(party.key === '' ? 'nameless' : 'person', null)
    }
    if (principal.topics.has('association')) {
      signs.set('association', ultimateParty)
    }
    const names = principal.words.concat(wording.names.map(({ folded }) => folded))
    return { signs, wording, party, principal, names, iban, isCardPayment: signs.has('card') || signs.has('cardCode') }
  }

  return (booking) => {
    const gist = gistOf(booking.remittance)
    const name = booking.counterparty ?? ''
    const details = listDetails(booking)
    const { wording, latestByName } = getText(gist)
    const latest = latestByName.get(name)
    // Comparing the details is several times as fast as joining and hashing a key.
    if (latest && haveSameItems(latest.details, details)) {
      return latest.profile
    }
    const key = [gist, name, ...details].join('\n')
    const profile = profiles.get(key) ?? createProfile(booking, wording)
    profiles.set(key, profile)
    latestByName.set(name, { details, profile })
    return profile
  }
}
