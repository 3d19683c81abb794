import type { Category, CategoryReason, ContractType } from '@mietfluss/types'
import { CONVINCING, isPrivate } from '../categorising/clues'
import { type Entry, isForeign, shows } from '../categorising/weigh'
import { bestOf, groupBy, memoised } from '../collections'
import type { ContractRole } from '../derived'
import { sameName } from '../evidence/parties'
import { isCardPayment } from '../evidence/readEvidence'
import { sameUnit, unitsDiffer } from '../evidence/units'
import type { Surroundings } from '../properties/surroundings'
import { totalOf } from '../terms'
import { type Agreement, type Detected, entriesOf } from './agreements'
import { isElsewhere, runsIn } from './claims'
import { idFrom } from './ids'
import { naming, placesDiffer } from './kinship'
import { finderOf } from './lookUp'
import type { Payment } from './periods'
import { concerns, isExtra, roleIn, runsForward } from './roles'
import { isParking, namesIn } from './separate'

/** What ties a booking to a contract. */
export interface Link extends Payment {
  agreement: Agreement
  /** Null where the owner has put the booking in a category that is not the contract's: then it keeps only the property. */
  role: ContractRole | null
  reason: CategoryReason
}

export interface Links {
  ofEntry: Map<Entry, Link>
  /** Oldest first. */
  ofAgreement: Map<Agreement, Link[]>
}

const CATEGORIES_OF: Record<ContractType, Category[]> = { lease: ['rent', 'utilities'], loan: ['interest', 'principal'], maintenance_fee: ['maintenance_fee'] }

const hasIban = ({ saved }: Agreement, { profile }: Entry): boolean => profile.iban !== null && profile.iban === saved?.counterpartyIban
const hasName = ({ people }: Agreement, { profile }: Entry): boolean => people.some((party) => sameName(party, profile.party))

const isNamedIn = ({ type, people, series }: Agreement, entry: Entry): boolean => {
  const names = type === 'lease' ? namesIn(entry) : []
  return people.some((party) => naming(names, party) > 1)
    || series.some((one) => one.payer === entry.payer && one.names.length > 0 && one.names.every((name) => names.includes(name)))
}

const reasonFor = (agreement: Agreement, entry: Entry, role: ContractRole): CategoryReason => {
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

const linkOf = (agreement: Agreement, entry: Entry, role: ContractRole, period = entry.date.month): Link =>
  ({ entry, period, agreement, role, reason: reasonFor(agreement, entry, role) })

/** Makes the function that finds the contract of a booking outside any series: a return, a settlement, a one-off payer. */
const contractFinder = (agreements: Agreement[], { useOf }: Surroundings): ((entry: Entry, period: number) => Agreement | undefined) => {
  const resembling = finderOf(agreements, ({ saved, series, people, place }) =>
    [saved?.counterpartyIban, place, ...people.flatMap(({ words }) => words), ...series.flatMap((one) => [one.payer, ...one.references, ...one.names])])
  const amountsOf = memoised(({ type, saved, series }: Agreement) =>
    new Set([...saved?.terms.map((term) => totalOf(type, term)) ?? [], ...entriesOf(series).map(({ cents }) => cents)]))

  const fit = (agreement: Agreement, entry: Entry, period: number): number => {
    const { type, saved, series, place, unit, first, last } = agreement
    const { nature, weight } = entry.verdict
    const usualAmount = amountsOf(agreement).has(entry.cents)
    const elsewhere = placesDiffer(place, entry.place) || (saved && isElsewhere(entry.place, saved)) || (useOf(entry.place) === 'home' && place !== entry.place)
    if (elsewhere || !concerns(entry, type, usualAmount)) {
      return 0
    }
    const named = isNamedIn(agreement, entry)
    const byReference = series.some(({ references }) => references.some((reference) => entry.references.includes(reference)))
    const forOthers = shows(entry, 'welfare') && namesIn(entry).length > 0 && !named && !byReference
    const byParty = !forOthers && (hasIban(agreement, entry) || hasName(agreement, entry) || series.some(({ payer }) => payer === entry.payer))
    const running = saved ? runsIn(saved, period) : period >= first - 1 && period <= last + 2
    const atPlace = place !== null && place === entry.place
    const [atUnit, atOtherUnit] = [sameUnit(unit, entry.profile.wording.unit), unitsDiffer(unit, entry.profile.wording.unit)]
    // A stranger's booking must say by itself that it is about letting, and for whom or what.
    const speaks = !isPrivate(nature) && weight >= CONVINCING && !atOtherUnit
    const byText = speaks && (type === 'lease' ? named && nature !== 'cost' : (type === 'loan' && byReference) || (atPlace && isExtra(entry, type) && nature !== 'cost' && nature !== 'settlement'))
    if (!byParty && !byText) {
      return 0
    }
    return 5 + 8 * Number(byReference) + 6 * Number(named) + 5 * Number(byParty) + 4 * (Number(atUnit) - Number(atOtherUnit)) + 5 * Number(running)
      + 4 * Number(usualAmount) + 2 * Number(atPlace) + 2 * Number(agreement.parking === isParking(entry))
  }

  return (entry, period) => {
    const { payer, place, references, profile } = entry
    const candidates = resembling([payer, profile.iban, place, ...profile.party.words, ...references, ...namesIn(entry)])
    const [best, ...tied] = bestOf(candidates, (agreement) => fit(agreement, entry, period))
    return tied.length === 0 ? best : undefined
  }
}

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
export const linkBookings = (entries: Entry[], { agreements, dismissed, atHome }: Detected, surroundings: Surroundings): Links => {
  const links = new Map<Entry, Link>()
  const contractFor = contractFinder(agreements, surroundings)
  for (const agreement of agreements) {
    for (const { entry, period } of agreement.series.flatMap(({ payments }) => payments)) {
      // One series can outlast a contract, and go on under the next with the same party.
      const other = agreement.saved && !runsIn(agreement.saved, period) ? contractFor(entry, period) : undefined
      links.set(entry, linkOf(other?.saved ? other : agreement, entry, 'regular', period))
    }
  }

  const agreementWith = agreementsById(agreements)
  for (const entry of entries.filter((other) => !isForeign(other))) {
    const inSeries = links.get(entry)
    const isLoose = !inSeries && !isCardPayment(entry.profile) && !dismissed.has(entry) && !atHome.has(entry)
    const agreement = isLoose ? contractFor(entry, entry.date.month) : undefined
    const link = obeyOwner(entry, agreement ? linkOf(agreement, entry, roleIn(entry, agreement.type)) : inSeries, agreementWith)
    if (!link) {
      links.delete(entry)
    } else if (link !== inSeries) {
      links.set(entry, link)
    }
  }
  return { ofEntry: links, ofAgreement: groupBy(entries.flatMap((entry) => links.get(entry) ?? []), ({ agreement, role }) => role && agreement) }
}
