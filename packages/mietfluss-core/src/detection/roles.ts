import type { ContractType } from '@mietfluss/types'
import { yearOf } from '../calendar'
import { CONVINCING, type Nature } from '../categorising/clues'
import { type Entry, shows, showsAny } from '../entry'
import type { ContractRole } from '../derived'
import { isFirstName } from '../evidence/firstNames'

export const NATURE_OF: Record<ContractType, Nature> = { lease: 'rent', loan: 'loan', maintenance_fee: 'fee' }

/** Shorter unknown words are mostly remarks or abbreviations. */
const MIN_NOUN_LENGTH = 9

/** Rent comes in; instalments and fees go out. */
export const runsForward = (entry: Entry, type: ContractType): boolean => shows(entry, type === 'lease' ? 'in' : 'out')

export const isReturned = (entry: Entry): boolean => showsAny(entry, ['returned', 'returnCode'])

/** Identifies a settlement in any language: a one-off, non-round amount whose text names the previous year. */
const isOneOffForPreviousYear = (entry: Entry): boolean =>
  Number(entry.profile.signs.get('year')) === yearOf(entry.booking.bookingDate) - 1 && entry.verdict.nature !== 'cost'
  && !entry.isRecurring && entry.cents % 500 !== 0 && !showsAny(entry, ['irregular', 'rise'])

const isSettlement = (entry: Entry): boolean => {
  const isForwardedRent = entry.verdict.nature === 'rent' && shows(entry, 'manager') && !shows(entry, 'year')
  if (shows(entry, 'rent') || isForwardedRent) {
    return shows(entry, 'out') && shows(entry, 'utilities') && showsAny(entry, ['statement', 'credit'])
  }
  // Prepayments and arrears name a month, recur, or come in round sums.
  const isYearly = shows(entry, 'year') || (entry.cents % 50 !== 0 && !shows(entry, 'month') && !entry.isRecurring)
  if (showsAny(entry, ['utilities', 'supply', 'buildingCost', 'prepayment'])) {
    return showsAny(entry, ['statement', 'backPayment']) || (shows(entry, 'out') ? !entry.isRecurring : isYearly && !shows(entry, 'prepayment'))
  }
  return shows(entry, 'statement') || isOneOffForPreviousYear(entry)
    || (shows(entry, 'year') && shows(entry, 'refund')) || (shows(entry, 'backPayment') && isYearly)
}

/** "Miete Mai, Kaution folgt", or both in one sum. */
export const isRentWithDeposit = (entry: Entry): boolean => shows(entry, 'deposit') && shows(entry, 'rent') && shows(entry, 'month') && shows(entry, 'in')

/** Whether it comes on top of the regular payments. */
export const isExtra = (entry: Entry, type: ContractType): boolean => {
  switch (type) {
    case 'lease':
      return isSettlement(entry)
    case 'loan':
      return shows(entry, 'specialRepayment')
    case 'maintenance_fee':
      return showsAny(entry, ['levy', 'statement', 'backPayment'])
        || (shows(entry, 'repair') && !showsAny(entry, ['fee', 'charge']) && !(shows(entry, 'utilities') && entry.isRecurring))
  }
}

/** The role of a booking that is known to belong to a contract. */
export const roleIn = (entry: Entry, type: ContractType): ContractRole => {
  const forward = runsForward(entry, type)
  if (isExtra(entry, type) && (forward || !isReturned(entry) || shows(entry, 'statement'))) {
    return 'extra'
  }
  return forward ? 'regular' : 'return'
}

/** A tenant's one-off payment for an invoice, or for a thing that the vocabulary does not know. */
export const isUnrelatedPayment = (entry: Entry): boolean => {
  const { verdict, profile: { names, party } } = entry
  if (entry.isRecurring || entry.place || !shows(entry, 'person') || showsAny(entry, ['irregular', 'rise', 'month', 'instalment'])) {
    return false
  }
  return verdict.nature === 'income'
    || (verdict.weight === 0 && names.some((name) => name.length >= MIN_NOUN_LENGTH && !party.words.includes(name) && !isFirstName(name)))
}

/** Whether a booking with a contract's counterparty is about that contract. Its usual amount outweighs a stray word. */
export const concerns = (entry: Entry, type: ContractType, hasUsualAmount: boolean): boolean => {
  const { nature, weight } = entry.verdict
  const forward = runsForward(entry, type)
  if (nature === 'deposit' || shows(entry, 'ownAccount')) {
    return nature === 'deposit' && forward && hasUsualAmount && isRentWithDeposit(entry)
  }
  if (hasUsualAmount || nature === NATURE_OF[type] || (!forward && isReturned(entry) && nature !== 'bank_charge')) {
    return true
  }
  switch (type) {
    case 'lease':
      if (forward) {
        return (weight < CONVINCING && nature !== 'cost' && !isUnrelatedPayment(entry)) || isSettlement(entry) || shows(entry, 'utilities')
      }
      return (!shows(entry, 'repair') || shows(entry, 'utilities')) && (isSettlement(entry) || showsAny(entry, ['rent', 'refund']))
    case 'loan':
      return forward && shows(entry, 'specialRepayment') && nature !== 'consumer_credit'
    case 'maintenance_fee':
      return nature === 'unknown' || (showsAny(entry, ['levy', 'statement']) && !shows(entry, 'landlordCost') && !shows(entry, 'rent'))
  }
}
