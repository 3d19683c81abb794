import { OPTIONAL_FACTS } from '../entries/toBooking'
import type { ReadBooking, Reading } from '../ReadBooking'

const FACTS = ['counterparty', 'counterpartyIban', 'remittance', ...OPTIONAL_FACTS] as const
/** No format cuts a name or a text shorter than this. */
const SHORTEST_CUT = 26

const richness = ({ counterparty, counterpartyIban }: ReadBooking): number => (counterpartyIban ? 2 : 0) + (counterparty ? 1 : 0)

const isCutFrom = (value: string, fuller: string): boolean => value.length >= SHORTEST_CUT && fuller.startsWith(value)

/**
 * What a stored booking learns from being read again. The version that says more of the party leads, and the bank's
 * latest word on a tie; the other only fills what is missing or cut off. Reading the same again changes nothing.
 */
export const changedFacts = (stored: ReadBooking, read: ReadBooking, kind: Reading['kind']): Partial<ReadBooking> => {
  const changes: Partial<ReadBooking> = {}
  const readLeads = kind === 'sync' ? richness(read) >= richness(stored) : richness(read) > richness(stored)
  const [leader, follower] = readLeads ? [read, stored] : [stored, read]
  for (const fact of FACTS) {
    const led = leader[fact]
    const followed = follower[fact]
    if (led === followed) {
      continue
    }
    // A poorer source may only have guessed where the name ends.
    const mayComplete = fact !== 'counterparty' || richness(follower) === richness(leader)
    const value = !led || (followed && mayComplete && isCutFrom(led, followed)) ? followed : led
    if (value && value !== stored[fact]) {
      changes[fact] = value
    }
  }
  if (kind === 'sync' && read.bookingDate !== stored.bookingDate) {
    changes.bookingDate = read.bookingDate
  }
  if (kind === 'sync' && read.bankId && read.bankId !== stored.bankId) {
    changes.bankId = read.bankId
  }
  return changes
}
