import type { Category, CategoryReason } from '@mietfluss/types'
import type { Knowledge } from '../detection/inbox'
import type { Link } from '../detection/links'
import { isRentWithDeposit } from '../detection/roles'
import { isTradeName } from '../evidence/parties'
import type { Sign } from '../evidence/profiles'
import type { OwnerContext } from '../properties/ownerContext'
import { CONVINCING, isPrivate, type LETTING_CLUES } from './clues'
import { type Entry, shows, showsAny } from '../entry'

/** `interest` stands for any loan booking, until it is split. */
export interface Categorised {
  category: Category
  reason: CategoryReason
  evidence: string | null
}

const CATEGORY_OF: Record<keyof typeof LETTING_CLUES, Category> = {
  rent: 'rent', settlement: 'utilities', loan: 'interest', fee: 'maintenance_fee', cost: 'operating_cost',
}

const POSSIBLE_PROPERTY_COST_SIGNS: Sign[] = ['repair', 'upkeep', 'trade', 'upkeepFirm', 'buildingCost', 'insuranceClaim']

const doubtful = ({ place, verdict }: Entry): Categorised => ({ category: 'unassigned', reason: 'doubtful', evidence: place?.label ?? verdict.evidence })

const categoriseByContract = ({ entry, agreement: { type }, role, reason }: Link, isInDoubt: boolean): Categorised => {
  if (isInDoubt && !entry.chosen.contractId) {
    return doubtful(entry)
  }
  if (!role) {
    return { category: 'operating_cost', reason: entry.verdict.reason, evidence: entry.verdict.evidence }
  }
  const category = type === 'lease' ? (role === 'extra' ? 'utilities' : 'rent') : type === 'loan' ? 'interest' : type
  return { category, reason, evidence: null }
}

/** Whether a booking without an address names a let unit, or calls a property by its name or as "the flat in" its town. */
const namesLetProperty = ({ profile, place }: Entry, { isLetUnit, calledBy }: OwnerContext): boolean => {
  if (place) {
    return false
  }
  const { unit } = profile.wording
  const { byName, byTown } = calledBy(profile)
  return byName !== null || (byTown !== null && profile.signs.has('dwelling')) || (unit !== null && isLetUnit(unit))
}

/** A bill without an address, on an account that is also private: who gets such bills decides whose it is. */
const categoriseUnlocatedCost = (entry: Entry, found: Categorised, { couldBeHomes, ownRentCents }: OwnerContext): Categorised => {
  if (showsAny(entry, ['landlordCost', 'landlordService', 'letting'])) {
    return found
  }
  if (showsAny(entry, ['buildingCost', 'buildingService', 'taxCode']) && !shows(entry, 'supply')) {
    return couldBeHomes(entry) ? doubtful(entry) : found
  }
  if (shows(entry, 'utilities')) {
    return ownRentCents !== null && !shows(entry, 'statement') ? doubtful(entry) : found
  }
  return showsAny(entry, POSSIBLE_PROPERTY_COST_SIGNS) ? doubtful(entry) : { category: 'other', reason: 'household', evidence: found.evidence }
}

/** On an account for letting, what is bought or billed is for the house. */
const isHouseBill = (entry: Entry): boolean => {
  const { nature, weight } = entry.verdict
  if (nature === 'household') {
    return shows(entry, 'diyStore') || (weight < 70 && showsAny(entry, ['trade', 'repair', 'payrollAgency']))
  }
  return nature === 'cost' || (nature === 'unknown' && shows(entry, 'out') && (showsAny(entry, ['invoice', 'firm']) || isTradeName(entry.profile.party)))
}

const categoriseByEvidence = (entry: Entry, ownerContext: OwnerContext): Categorised => {
  const { nature, weight, reason, evidence } = entry.verdict
  const use = ownerContext.useOf(entry.place)
  if (use !== 'home' && ownerContext.isLetting(entry.account) && isHouseBill(entry)) {
    const category = 'operating_cost'
    return nature === 'cost' && weight >= CONVINCING ? { category, reason, evidence } : { category, reason: 'letting_account', evidence: null }
  }
  if (isPrivate(nature)) {
    return isRentWithDeposit(entry) ? doubtful(entry) : { category: 'other', reason, evidence }
  }
  if (use === 'home' || ownerContext.isOwnFlats(entry)) {
    return { category: 'other', reason: 'own_home', evidence: entry.place?.label ?? null }
  }
  const isLet = use === 'let' || namesLetProperty(entry, ownerContext)
  if (nature === 'unknown' && isLet && shows(entry, 'out')) {
    return { category: 'operating_cost', reason: 'keyword', evidence: entry.place?.label ?? entry.profile.signs.get('dwelling') ?? null }
  }
  if (nature === 'unknown') {
    return ownerContext.isLetting(entry.account) ? doubtful(entry) : { category: 'unassigned', reason, evidence }
  }
  const found = { category: CATEGORY_OF[nature], reason, evidence }
  if (use === 'probably home') {
    return doubtful(entry)
  }
  if (nature === 'cost') {
    return isLet || use ? found : categoriseUnlocatedCost(entry, found, ownerContext)
  }
  const isPartPayment = nature === 'rent' && !entry.isRecurring && ownerContext.isLetting(entry.account)
  return weight >= CONVINCING || isPartPayment ? found : doubtful(entry)
}

/** The owner's choice, then the contract, then what the booking says, then `unassigned`. */
export const categoriseEntry = (entry: Entry, link: Link | undefined, { detected, ownerContext, assigner }: Knowledge): Categorised => {
  const { dismissed, atHome, unrelated } = detected
  const { category } = entry.chosen
  if (category) {
    return { category: category.value, reason: entry.booking.accountId === null ? 'entered' : category.by, evidence: null }
  }
  if (link) {
    return categoriseByContract(link, Boolean(link.agreement.doubt?.leansPrivate) && !assigner.ofAgreement(link.agreement).property)
  }
  if (atHome.has(entry)) {
    return { category: 'other', reason: 'own_home', evidence: entry.place?.label ?? null }
  }
  const found = unrelated.has(entry) ? doubtful(entry) : categoriseByEvidence(entry, ownerContext)
  return found.category === 'unassigned' && dismissed.has(entry) ? { category: 'unassigned', reason: 'dismissed', evidence: null } : found
}
