import type { ContractType } from '@mietfluss/types'
import { CONVINCING, type Nature } from '../categorising/clues'
import { type Entry, shows, showsAny } from '../categorising/classifyBookings'
import type { ContractRole } from '../derived'

export const NATURE_OF: Record<ContractType, Nature> = { lease: 'rent', loan: 'loan', maintenance_fee: 'fee' }

/** Rent comes in; instalments and fees go out. */
export const runsForward = (entry: Entry, type: ContractType): boolean => shows(entry, type === 'lease' ? 'in' : 'out')

export const isReturned = (entry: Entry): boolean => showsAny(entry, ['returned', 'returnCode'])

const isSettlement = (entry: Entry): boolean => {
  if (shows(entry, 'rent')) {
    return shows(entry, 'out') && shows(entry, 'utilities') && shows(entry, 'statement')
  }
  // Prepayments and arrears name a month, or come in round sums.
  const isYearly = shows(entry, 'year') || (entry.cents % 50 !== 0 && !shows(entry, 'month'))
  if (showsAny(entry, ['utilities', 'supply', 'buildingCost'])) {
    return showsAny(entry, ['statement', 'backPayment', 'out']) || (isYearly && !shows(entry, 'prepayment'))
  }
  return shows(entry, 'statement') || (shows(entry, 'year') && shows(entry, 'refund')) || (shows(entry, 'backPayment') && isYearly)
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
      return showsAny(entry, ['levy', 'statement', 'backPayment']) || (shows(entry, 'repair') && !showsAny(entry, ['fee', 'charge', 'utilities']))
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
        return (weight < CONVINCING && nature !== 'cost') || isSettlement(entry) || shows(entry, 'utilities')
      }
      return !shows(entry, 'repair') && (isSettlement(entry) || showsAny(entry, ['rent', 'refund']))
    case 'loan':
      return forward && shows(entry, 'specialRepayment') && nature !== 'consumer_credit'
    case 'maintenance_fee':
      return nature === 'unknown' || (showsAny(entry, ['levy', 'statement']) && !shows(entry, 'landlordCost') && !shows(entry, 'rent'))
  }
}
