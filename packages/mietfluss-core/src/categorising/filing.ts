import type { Category, Part, Share, SplitReason } from '@mietfluss/types'
import type { ContractFacts } from '../books'
import { monthOf } from '../calendar'
import type { Filing } from '../derived'
import type { Knowledge } from '../detection/inbox'
import type { Link } from '../detection/links'
import { createLoanSplitter, type Split, splitByText } from '../loans/splitInstalment'
import { doSharesAddUp } from '../parts'
import { type Assignment, NO_PROPERTY } from '../properties/assignProperties'
import { getUtilitiesCents, toLeaseParts } from '../rent/leaseParts'
import { categoriseEntry, type Categorised } from './categorise'
import { type Entry, shows, showsAny } from '../entry'

interface Findings {
  knowledge: Knowledge
  /** Saved and suggested, by id. */
  contracts: Map<string, ContractFacts>
  /** By a booking's index. */
  loanSplits: (Split | undefined)[]
}

interface Divided {
  category: Category
  parts: Part[]
  split: SplitReason | null
}

const IN_OTHER_CURRENCY: Categorised = { category: 'unassigned', reason: 'foreign_currency', evidence: null }

const isLetting = (category: Category): boolean => category !== 'other' && category !== 'unassigned'

const isRepair = (entry: Entry): boolean =>
  entry.chosen.repair?.value ?? (!shows(entry, 'upkeep')
    && (shows(entry, 'repair') || (showsAny(entry, ['trade', 'diyStore']) && !showsAny(entry, ['supply', 'buildingCost']))))

const propertyOf = (entry: Entry, link: Link | undefined, { category, reason }: Categorised, { assigner, detected }: Knowledge): Assignment => {
  const { propertyId } = entry.chosen
  if (entry.isForeign) {
    return NO_PROPERTY
  }
  if (propertyId) {
    return assigner.chosen(propertyId.value, propertyId.by)
  }
  if (category === 'other' && !link?.role) {
    return { property: null, reason: 'private' }
  }
  const ofContract = link && reason !== 'doubtful' ? assigner.ofAgreement(link.agreement) : NO_PROPERTY
  if (ofContract !== NO_PROPERTY || link?.agreement.place) {
    return ofContract
  }
  return assigner.ofEntry(entry, isLetting(category) && !link && !detected.dismissed.has(entry))
}

const loanParts = ({ amountCents }: Entry, { interestCents, principalCents, reason }: Split): Divided => {
  const category = principalCents > interestCents ? 'principal' : 'interest'
  const sign = Math.sign(amountCents)
  const parts: Part[] = [{ category: 'interest', amountCents: sign * interestCents }, { category: 'principal', amountCents: sign * principalCents }]
  return { category, parts: parts.filter((part) => part.amountCents !== 0 || part.category === category), split: reason }
}

/** A category that the owner has chosen takes the whole amount, but for rent, which still holds its prepayment. */
const splitIntoParts = (entry: Entry, link: Link | undefined, category: Category, { knowledge, contracts, loanSplits }: Findings): Divided => {
  const { amountCents, booking } = entry
  const lease = category === 'rent' && link?.agreement.type === 'lease' ? contracts.get(link.agreement.id) : undefined
  if (lease) {
    return { category, parts: toLeaseParts(amountCents, getUtilitiesCents(lease.terms, monthOf(booking.bookingDate), amountCents)), split: 'lease_ratio' }
  }
  if (category === 'interest' && !entry.chosen.category) {
    return loanParts(entry, loanSplits[entry.index] ?? splitByText(entry, knowledge.parsePrintedParts))
  }
  return { category, parts: [{ category, amountCents }], split: null }
}

/** A booking that the owner has divided goes by its largest share. */
const withShares = (filing: Filing, shares: Share[], { assigner }: Knowledge): Filing => {
  const parts = shares.map(({ category, amountCents, propertyId, repair = false }) =>
    ({ category, amountCents, propertyId: assigner.chosen(propertyId, 'chosen').property?.id ?? null, repair: repair && category === 'operating_cost' }))
  const { category, propertyId, repair } = parts.reduce((largest, part) => (Math.abs(part.amountCents) > Math.abs(largest.amountCents) ? part : largest))
  return {
    ...filing,
    category,
    categorySource: 'user',
    propertyId,
    parts,
    splitKnown: true,
    repair,
    toReview: shares.some((share, index) => isLetting(share.category) && share.propertyId !== parts[index]?.propertyId),
    reason: { category: 'divided', evidence: null, property: 'chosen', split: null },
  }
}

/** `link` must be undefined unless the booking has a role in a saved or suggested contract. */
const createFiling = (entry: Entry, link: Link | undefined, categorised: Categorised, { property, reason }: Assignment, { category, parts, split }: Divided): Filing => {
  const { chosen, isForeign } = entry
  const lacksProperty = isLetting(category) && !property && chosen.propertyId?.value !== null && !isForeign
  const lacksCategory = category === 'unassigned' && (property !== null || categorised.reason === 'doubtful')
  return {
    category,
    categorySource: chosen.category || chosen.propertyId || chosen.contractId ? 'user' : 'auto',
    propertyId: property?.id ?? null,
    contractId: link?.agreement.id ?? null,
    role: link?.role ?? null,
    parts,
    splitKnown: split !== 'unknown',
    repair: category === 'operating_cost' && isRepair(entry),
    // Shares are left over only if the bank has since corrected the amount.
    toReview: lacksProperty || lacksCategory || (!isForeign && chosen.shares !== undefined),
    reason: { category: categorised.reason, evidence: categorised.evidence, property: reason, split },
    ruleId: chosen.ruleId,
    likeness: entry.likeness,
  }
}

/** Puts together where one booking goes, and why. */
const fileEntry = (entry: Entry, findings: Findings): Filing => {
  const { chosen, booking, isForeign } = entry
  const { knowledge, contracts } = findings
  const link = knowledge.links.ofEntry[entry.index]
  const categorised = isForeign && !chosen.category ? IN_OTHER_CURRENCY : categoriseEntry(entry, link, knowledge)
  const assignment = propertyOf(entry, link, categorised, knowledge)
  const contractLink = link?.role && contracts.has(link.agreement.id) ? link : undefined
  const filing = createFiling(entry, contractLink, categorised, assignment, splitIntoParts(entry, link, categorised.category, findings))
  const shares = isForeign ? undefined : chosen.shares
  return shares?.length && doSharesAddUp(shares, booking.amountCents) ? withShares(filing, shares, knowledge) : filing
}

/** One filing for each booking, in the order of the books. */
export const buildFilings = (entries: Entry[], all: ContractFacts[], knowledge: Knowledge): Filing[] => {
  const contracts = new Map(all.map((contract) => [contract.id, contract]))
  const loanSplits = new Array<Split | undefined>(entries.length)
  knowledge.links.ofAgreement.forEach((links, { id }) => {
    const contract = contracts.get(id)
    if (contract?.type === 'loan') {
      const splitLink = createLoanSplitter(contract, knowledge.parsePrintedParts)
      for (const link of links) {
        loanSplits[link.entry.index] = splitLink(link)
      }
    }
  })
  const findings = { knowledge, contracts, loanSplits }
  const filings = new Array<Filing>(entries.length)
  entries.forEach((entry) => {
    filings[entry.index] = fileEntry(entry, findings)
  })
  return filings
}
