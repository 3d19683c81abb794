import type { Share } from '@mietfluss/types'
import type { Booking, Books, Choice } from '../books'
import { doSharesAddUp } from '../parts'
import { indexRentLinks } from '../rent/rentLinks'
import { hasRentShare } from '../rent/rentShares'

export interface Picked<Value> {
  value: Value
  by: 'chosen' | 'rule'
}

/** What the owner has decided about a booking, directly or by a rule. An absent field is left to the rules. */
export type Chosen = { [Field in keyof Choice]?: Picked<Exclude<Choice[Field], undefined>> } & {
  ruleId: string | null
  /** Linked to a month on the Rent Board, so it is rent whatever its text says. */
  paysRent?: boolean
  /** A link overrides shares without rent, as it overrides a category. */
  shares?: Share[]
}

export const NOTHING_CHOSEN: Chosen = { ruleId: null }

const pick = <Value>(direct: Value | undefined, ruled: Value | undefined): Picked<Value> | undefined => {
  if (direct !== undefined) {
    return { value: direct, by: 'chosen' }
  }
  return ruled === undefined ? undefined : { value: ruled, by: 'rule' }
}

/** A link made on the Rent Board is the owner's latest word. Then comes a direct choice, and then a rule. */
export const choiceReader = (books: Books): ((booking: Booking, likeness: string | null) => Chosen) => {
  const rules = new Map(books.rules.map((rule) => [rule.likeness, rule]))
  const rentLinks = indexRentLinks(books)

  return ({ id, choice, amountCents }, likeness) => {
    const rule = likeness !== null && rules.size > 0 ? rules.get(likeness) : undefined
    const linkedLeaseId = rentLinks.size > 0 ? rentLinks.get(id)?.lease.id : undefined
    const contractId = linkedLeaseId ?? choice?.contractId
    if (!choice && !rule && !contractId) {
      return NOTHING_CHOSEN
    }
    // A contract chosen for this one booking brings its category and property, whatever a rule says of the similar ones.
    const standing = contractId ? undefined : rule
    const shares = choice?.shares ?? []
    const includesRent = hasRentShare(shares)
    // A rent share files the booking to the payer's lease, whatever its text says, unless the bank has since corrected the amount.
    const category = includesRent && doSharesAddUp(shares, amountCents) ? 'rent' : choice?.category
    return {
      ruleId: rule?.id ?? null,
      paysRent: linkedLeaseId !== undefined,
      shares: linkedLeaseId === undefined || includesRent ? choice?.shares : undefined,
      category: linkedLeaseId === undefined ? pick(category, standing?.category) : undefined,
      propertyId: pick(choice?.propertyId, standing?.propertyId),
      contractId: pick(contractId, rule?.contractId),
      repair: pick(choice?.repair, rule?.repair),
    }
  }
}
