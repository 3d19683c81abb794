import type { Books, SavedContract } from '../books'
import { commonest, countOf, mostly, type Some, sumWeights, weighIf } from '../collections'
import { NAMED, scoreNameMatch, type Party, readParty, sameName } from '../evidence/parties'
import { sameUnit, type Unit, unitsDiffer } from '../evidence/units'
import { sumOf } from '../money'
import { unitOfLabel } from '../properties/dwellings'
import type { OwnerContext } from '../properties/ownerContext'
import { totalOf } from '../terms'
import { createCoPayerFinder } from './coPayers'
import { finderOf } from './lookUp'
import { getDueCents, isElsewhere, isActiveInPeriod } from './savedContracts'
import { closeness } from './separate'
import { often, type Series } from './series'

/** A saved contract, and the series that it has taken. */
export interface Claim {
  contract: SavedContract
  party: Party
  unit: Unit | null
  series: Series[]
}

const MIN_FIT = 4

/** Whether the contract is still short of its amount in the periods of a series: a second payer fits in, and a second loan does not. */
const hasRoomFor = ({ contract, series: taken }: Claim, series: Series): boolean =>
  taken.length === 0 || (isActiveInPeriod(contract, series.first, series.last) && mostly([...series.totals], ([period, cents]) => {
    const paid = sumOf(taken, ({ totals }) => totals.get(period) ?? 0)
    return paid === 0 || paid + cents <= getDueCents(contract, period) * 1.05
  }))

/** `usualCents` divided by the average number of months between payments. */
const getMonthlyCents = ({ usualCents, first, last, totals }: Series): number =>
  (totals.size > 1 ? usualCents / Math.round((last - first) / (totals.size - 1)) : usualCents)

/** Scores how well `series` matches the saved contract. */
const scoreMatch = ({ contract, party, unit }: Claim, series: Series, { useOf }: OwnerContext): { named: boolean, weight: number } => {
  const isLease = contract.type === 'lease'
  const amount = Math.max(...[series.first, series.last].flatMap((period) =>
    [series.usualCents, series.totals.get(period) ?? 0, isLease ? getMonthlyCents(series) : 0].map((cents) => closeness(cents, getDueCents(contract, period)))))
  // An office pays for many, so its IBAN says nothing where its text names someone.
  const byIban = series.entries.some(({ profile }) => profile.iban && profile.iban === contract.counterpartyIban)
    && !(often(series, 'welfare') && series.names.length > 0 && amount < 1)
  const byName = sameName(party, series.party) || (party.words.length === 1 && scoreNameMatch(series.party.words, party) > 0)
  const nameMatch = isLease ? scoreNameMatch([...series.names, ...series.party.words], party) : 0
  const byText = nameMatch >= (scoreNameMatch(series.names, party) > 0 ? NAMED.bySurname : NAMED.inFull)
  // A relative who pays the exact rent ranks last, so it is claimed only if the tenant's own series leaves the rent open.
  const bySurnameOnly = !byIban && !byName && !byText && nameMatch >= NAMED.bySurname && amount === 1
  const named = byIban || byName || byText || bySurnameOnly
  const atProperty = series.place?.properties.some(({ id }) => id === contract.propertyId) ?? false
  const weight = sumWeights(
    weighIf(4, named),
    weighIf(1, byIban && byName),
    weighIf(2, byText && !byName),
    weighIf(isLease ? 2 : 3, amount === 1),
    weighIf(1, amount >= 0.95),
    weighIf(named ? 2 : 0.5, atProperty),
    weighIf(named ? 2 : 0.5, sameUnit(unit, series.unit)),
    weighIf(-2, unitsDiffer(unit, series.unit)),
    weighIf(-3, !isActiveInPeriod(contract, series.first, series.last)),
    weighIf(-4, amount < 0.5 && (!isLease || series.parking || series.usualCents > getDueCents(contract, series.last))),
    weighIf(-4, isElsewhere(series.place, contract) || useOf(series.place) === 'home'),
  )
  return { named, weight: bySurnameOnly ? Math.min(weight, MIN_FIT) : weight }
}

/**
 * Gives saved contracts their series: first those that they were accepted from, then those that fit by IBAN, name, text and amount,
 * best fit first, then those that detection has joined to any of these, and last those that complete a lease's rent.
 */
export const claimSeries = (books: Books, joined: Some<Series>[], ownerContext: OwnerContext): { claims: Claim[], unclaimed: Series[][] } => {
  if (books.contracts.length === 0) {
    return { claims: [], unclaimed: joined }
  }
  const claims = books.contracts.map((contract): Claim =>
    ({ contract, party: readParty(contract.counterparty), unit: contract.unit === null ? null : unitOfLabel(contract.unit), series: [] }))
  const taken = new Map<Series, Claim>()
  const take = (claim: Claim, series: Series): void => {
    claim.series.push(series)
    taken.set(series, claim)
  }

  const resembling = finderOf(claims, ({ contract: { counterpartyIban, type, terms }, party }) =>
    [counterpartyIban, ...party.words, ...terms.map((term) => totalOf(type, term))])
  // If a suggestion mixed two payers, the owner corrects it by entering a separate contract for one of them.
  const hasOwnContract = (series: Series, acceptedAs: Claim): boolean => series.usualCents !== getDueCents(acceptedAs.contract, series.last)
    && resembling(series.party.words).some(({ contract, party }) => contract.acceptedBookingIds.length === 0 && contract.type === series.type
      && sameName(party, series.party) && mostly([...series.totals], ([period, cents]) => isActiveInPeriod(contract, period) && getDueCents(contract, period) === cents))
  const accepted = new Map<string, Claim>()
  claims.forEach((claim) => claim.contract.acceptedBookingIds.forEach((id) => accepted.set(id, claim)))
  for (const series of joined.flat()) {
    const claim = commonest(series.entries, ({ booking }) => accepted.get(booking.id))
    if (claim && (claim.contract.type === 'lease') === (series.type === 'lease') && !hasOwnContract(series, claim)) {
      take(claim, series)
    }
  }

  const fits = joined.flat().filter((series) => !taken.has(series)).flatMap((series) =>
    resembling([series.usualCents, ...series.party.words, ...series.names, ...new Set(series.entries.map(({ profile }) => profile.iban))])
      .filter(({ contract }) => contract.type === series.type)
      .map((claim) => ({ claim, series, ...scoreMatch(claim, series, ownerContext) })))
  for (const { claim, series, named, weight } of fits.sort((a, b) => b.weight - a.weight || b.series.totals.size - a.series.totals.size)) {
    if (weight >= MIN_FIT && !taken.has(series) && (named ? hasRoomFor(claim, series) : claim.series.length === 0)) {
      take(claim, series)
    }
  }

  for (const together of joined) {
    const claim = commonest(together, (series) => taken.get(series))
    for (const series of together) {
      if (claim && !taken.has(series) && (hasRoomFor(claim, series) || countOf(together, (other) => taken.get(other) === claim) > 1)) {
        take(claim, series)
      }
    }
  }

  const findCoPayers = createCoPayerFinder(joined.flat().filter((series) => !taken.has(series)))
  for (const claim of claims.filter(({ contract }) => contract.type === 'lease')) {
    findCoPayers(claim.contract, claim.party, claim.series).filter((series) => !taken.has(series)).forEach((series) => take(claim, series))
  }
  return { claims, unclaimed: joined.map((together) => together.filter((series) => !taken.has(series))) }
}
