import type { Books, OwnedProperty } from '../books'
import { dayOfMonth, monthNumber } from '../calendar'
import { CONVINCING } from '../categorising/clues'
import { type Entry, shows } from '../entry'
import { countOf, lastOf } from '../collections'
import { NAMED, scoreNameMatch, sameName, shareSurname } from '../evidence/parties'
import { sameUnit, unitKey, unitsDiffer } from '../evidence/units'
import { sumOf } from '../money'
import { unitsMatching } from '../properties/dwellings'
import type { OwnerContext } from '../properties/ownerContext'
import type { Agreement } from './agreements'
import { areDifferentLocations } from './affinity'
import { finderOf } from './lookUp'
import { namesIn } from './separate'
import { often, type Series } from './series'

/** `silent` is a lease whose rent has stopped with nothing to say why: a tenant in arrears looks just like one who has left. */
export type ResolveStatus = (agreement: Agreement, intervalMonths: number) => 'running' | 'silent' | 'ended'

/** A refund below this share of the rent is the deposit's interest. */
const MIN_REFUND_SHARE = 0.2

/** The last month whose payment the account's data should show by now. */
const reachOf = ({ series }: Agreement, today: string): number => {
  const days = series.map(({ entries }) => lastOf(entries).account?.coverage.at(-1)?.to ?? today)
  const day = days.reduce((a, b) => (a > b ? a : b), days[0] ?? today)
  return monthNumber(day) - Number(dayOfMonth(day) < 6)
}

/** Makes the function that tells whether a contract has evidently ended. */
export const createStatusResolver = (books: Books, entries: Entry[], all: Series[], { unitsOf }: OwnerContext): ResolveStatus => {
  const refunds = entries.filter((entry) => entry.verdict.nature === 'deposit' && shows(entry, 'out') && !shows(entry, 'owner'))
  const refundsTo = finderOf(refunds, (entry) => [entry.payer, ...entry.profile.party.words, ...namesIn(entry)])
  const newcomers = all.filter(({ type, totals, entries: [{ verdict }] }) => type === 'lease' && (totals.size > 1 || verdict.weight >= CONVINCING))
  const leasesAt = finderOf(newcomers, (series) => [series.place, unitKey(series.unit)])

  const gotDepositBack = ({ series, people, last }: Agreement): boolean =>
    refundsTo([...series.map(({ payer }) => payer), ...people.flatMap(({ words }) => words), ...series.flatMap(({ names }) => names)]).some((refund) =>
      refund.date.month >= last && series.some(({ usualCents }) => refund.cents >= usualCents * MIN_REFUND_SHARE)
      && (series.some((one) => one.payer === refund.payer || scoreNameMatch([...one.names, ...one.party.words], refund.profile.party) === NAMED.inFull)
        || people.some((party) => sameName(party, refund.profile.party))))

  const mayBeInSeveralHouses = ({ unit, parking }: Agreement): boolean => {
    const mayHaveUnit = (property: OwnedProperty): boolean => property.units.length === 0 || unitsMatching(unitsOf(property), unit, parking).length > 0
    return books.properties.find(mayHaveUnit) !== books.properties.findLast(mayHaveUnit)
  }

  const hasSuccessor = (lease: Agreement): boolean => {
    const listed = lease.place?.properties.flatMap(unitsOf) ?? []
    const neighbours = leasesAt([lease.place, unitKey(lease.unit)]).filter((other) =>
      !lease.series.includes(other) && other.parking === lease.parking && !areDifferentLocations(other.place, lease.place) && !unitsDiffer(other.unit, lease.unit))
    const alongside = neighbours.filter(({ first, last }) => first < lease.last && last > lease.first)
    const isOnlyUnit = listed.length > 0 ? countOf(listed, ({ parking }) => parking === lease.parking) === 1 : alongside.length === 0
    // A floor may have two flats, and another house a flat of the same number.
    const unitIsUnique = !alongside.some(({ unit }) => sameUnit(unit, lease.unit)) && unitsMatching(listed, lease.unit, lease.parking).length < 2
    const rent = lease.series.reduce((most, { entries: paid }) => Math.max(most, lastOf(paid).cents), 0)
    const totalRent = sumOf(lease.series, ({ totals }) => totals.get(lease.last) ?? 0)
    return neighbours.some((other) => {
      const sameHouse = lease.place !== null && other.place === lease.place
      const sameFlat = (isOnlyUnit && sameHouse) || (unitIsUnique && sameUnit(other.unit, lease.unit) && (sameHouse || !mayBeInSeveralHouses(lease)))
      // Whoever carries on with the very same rent may just be paying for the tenant.
      const carriesOn = [rent, totalRent].includes(other.entries[0].cents) && other.first <= lease.last + 1
      const isRelated = lease.people.some((tenant) => shareSurname(tenant, other.party) || scoreNameMatch(other.names, tenant) > 0)
      return sameFlat && !carriesOn && !isRelated && !often(other, 'irregular')
        && other.first >= lease.last && other.last > lease.last && other.usualCents * 2 > rent
    })
  }

  return (agreement, intervalMonths) => {
    const missed = Math.floor((reachOf(agreement, books.today) - agreement.last) / intervalMonths)
    if (agreement.series.length === 0 || missed < 1) {
      return 'running'
    }
    if (agreement.type !== 'lease') {
      return missed > 2 ? 'ended' : 'running'
    }
    if (gotDepositBack(agreement) || hasSuccessor(agreement)) {
      return 'ended'
    }
    return missed > 1 ? 'silent' : 'running'
  }
}
