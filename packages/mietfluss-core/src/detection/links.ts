import type { Category, CategoryReason, ContractType } from '@mietfluss/types'
import { type Entry, shows } from '../entry'
import { addTo, flatMap, memoised, type Some } from '../collections'
import type { ContractRole } from '../derived'
import type { OwnerContext } from '../properties/ownerContext'
import { totalOf } from '../terms'
import type { Agreement, Detected } from './agreements'
import { getDueCents, isActiveInPeriod } from './savedContracts'
import { idFrom } from './ids'
import { createContractFinder, hasIban, hasName, isNamedIn } from './looseBookings'
import type { Payment } from './periods'
import { roleIn, runsForward } from './roles'
import { entriesOf } from './series'

/** What ties a booking to a contract. */
export interface Link extends Payment {
  agreement: Agreement
  /** Null for a booking of another category, such as a repair at a tenant's: it takes only the contract's property. */
  role: ContractRole | null
  reason: CategoryReason
}

export interface Links {
  /** By a booking's index. */
  ofEntry: (Link | undefined)[]
  /** Oldest first. */
  ofAgreement: Map<Agreement, Link[]>
}

const CATEGORIES_OF: Record<ContractType, Category[]> = { lease: ['rent', 'utilities'], loan: ['interest', 'principal'], maintenance_fee: ['maintenance_fee'] }

const reasonFor = (agreement: Agreement, entry: Entry, role: Link['role']): CategoryReason => {
  if (role === 'return') {
    return 'contract_return'
  }
  if (role === 'extra' && agreement.type !== 'loan' && !shows(entry, 'levy')) {
    return 'settlement'
  }
  if (!agreement.saved) {
    return 'series'
  }
  if (hasIban(agreement, entry)) {
    return 'contract_iban'
  }
  return hasName(agreement, entry) ? 'contract_name' : entry.references.length > 0 || isNamedIn(agreement, entry) ? 'contract_text' : 'contract_amount'
}

const linkOf = (agreement: Agreement, entry: Entry, role: Link['role'], period = entry.date.month): Link =>
  ({ entry, period, agreement, role, reason: reasonFor(agreement, entry, role) })

/** A choice may name a suggestion by an id that it had before older bookings arrived. */
const agreementsById = (agreements: Agreement[]): ((id: string) => Agreement | undefined) => {
  const byId = new Map(agreements.map((agreement) => [agreement.id, agreement]))
  const byFormerId = memoised((suggested: Agreement[]) =>
    new Map(suggested.flatMap((agreement) => entriesOf(agreement.series).map(({ booking }) => [idFrom('suggestion', booking.id), agreement]))))
  return (id) => byId.get(id) ?? byFormerId(agreements).get(id)
}

/** The owner's choice of contract makes or breaks a link, and their choice of category decides its role. */
const obeyOwner = (entry: Entry, found: Link | undefined, agreementWith: (id: string) => Agreement | undefined): Link | undefined => {
  const { contractId, category } = entry.chosen
  if (contractId?.value === null) {
    return undefined
  }
  const agreement = contractId && agreementWith(contractId.value)
  const link = agreement
    ? { ...linkOf(agreement, entry, roleIn(entry, agreement.type), found?.period), reason: contractId.by === 'rule' ? 'rule' as const : 'linked' as const }
    : found
  if (!link || (!category && !entry.chosen.paysRent)) {
    return link
  }
  const { type } = link.agreement
  if (category && !CATEGORIES_OF[type].includes(category.value)) {
    return { ...link, role: agreement ? 'extra' : null }
  }
  if (type !== 'lease') {
    return link
  }
  return { ...link, role: category?.value === 'utilities' ? 'extra' : runsForward(entry, type) ? 'regular' : 'return' }
}

/** Ties each booking to its contract: by its series, else by who and what it names, and in the end as the owner says. */
export const linkBookings = (entries: Entry[], { agreements, dismissed, atHome }: Detected, ownerContext: OwnerContext): Links => {
  const links = new Array<Link | undefined>(entries.length)
  const contractFor = createContractFinder(agreements, ownerContext)
  const savedAmounts = new Set(agreements.flatMap(({ type, saved }) => saved?.terms.map((term) => totalOf(type, term)) ?? []))
  for (const agreement of agreements) {
    const { saved, series } = agreement
    for (const { entry, period } of flatMap(series, ({ payments }) => payments)) {
      // What looks like one series may be two of the owner's contracts with one party: one after the other, or side by side.
      const strays = saved && (!isActiveInPeriod(saved, period) || (savedAmounts.has(entry.cents) && entry.cents !== getDueCents(saved, period)))
      const other = strays ? contractFor(entry, period)?.agreement : undefined
      links[entry.index] = linkOf(other?.saved ? other : agreement, entry, 'regular', period)
    }
  }

  const agreementWith = agreementsById(agreements)
  const linksByAgreement = new Map<Agreement, Some<Link>>()
  entries.forEach((entry) => {
    if (entry.isForeign) {
      return
    }
    const inSeries = links[entry.index]
    const isLoose = !inSeries && !entry.profile.isCardPayment && !dismissed.has(entry) && !atHome.has(entry)
    const found = isLoose ? contractFor(entry, entry.date.month) : null
    const link = obeyOwner(entry, found ? linkOf(found.agreement, entry, found.role) : inSeries, agreementWith)
    links[entry.index] = link
    if (link?.role) {
      addTo(linksByAgreement, link.agreement, link)
    }
  })
  return { ofEntry: links, ofAgreement: linksByAgreement }
}
