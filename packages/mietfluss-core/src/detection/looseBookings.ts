import { HINT } from '../categorising/clues'
import { type Entry, haveSameReferences, shows, showsAny } from '../entry'
import { bestOf, countOf, flatMap, memoised, memoiseLatest, sole, sumWeights, weighIf } from '../collections'
import type { ContractRole } from '../derived'
import { NAMED, scoreNameMatch, sameName } from '../evidence/parties'
import type { Profile } from '../evidence/profiles'
import { sameUnit, unitsDiffer } from '../evidence/units'
import type { OwnerContext } from '../properties/ownerContext'
import { totalOf } from '../terms'
import type { Agreement } from './agreements'
import { getDueCents, isElsewhere, isActiveInPeriod } from './savedContracts'
import { areDifferentLocations } from './affinity'
import { finderOf } from './lookUp'
import { concerns, isExtra, NATURE_OF, roleIn } from './roles'
import { isParking, MAX_PARKING_CENTS, namesIn } from './separate'
import { entriesOf } from './series'

export interface Match {
  agreement: Agreement
  role: ContractRole | null
  weight: number
}

export const hasIban = ({ saved }: Agreement, { profile }: Entry): boolean => profile.iban !== null && profile.iban === saved?.counterpartyIban
export const hasName = ({ people, series }: Agreement, { profile }: Entry): boolean =>
  people.some((party) => sameName(party, profile.party)) || series.some(({ type, names }) => type === 'lease' && scoreNameMatch(names, profile.party) === NAMED.inFull)

/** Whether a text names a lease's tenant, or whom its payer usually names. */
export const isNamedIn = ({ type, people, series }: Agreement, entry: Entry): boolean => {
  const names = type === 'lease' ? namesIn(entry) : []
  return names.length > 0 && (people.some((party) => scoreNameMatch(names, party) >= NAMED.bySurname)
    || series.some((one) => one.payer === entry.payer && one.names.length > 0 && one.names.every((name) => names.includes(name)))
    || (shows(entry, 'letting') && series.some((one) => !one.party.isPerson && one.names.some((name) => names.includes(name)))))
}

const isAtOtherAddress = ({ place, saved }: Agreement, entry: Entry, { useOf }: OwnerContext): boolean =>
  areDifferentLocations(place, entry.place) || (saved !== null && isElsewhere(entry.place, saved)) || (useOf(entry.place) === 'home' && place !== entry.place)

const isBill = (entry: Entry): boolean =>
  shows(entry, 'out') && (entry.verdict.nature === 'cost' || (entry.verdict.nature === 'unknown' && showsAny(entry, ['dwelling', 'invoice'])))

/** A stranger's booking must say by itself what it is, and for whom or what. */
const speaksOf = (agreement: Agreement, entry: Entry, byReference: boolean): boolean => {
  const { type, place, saved } = agreement
  const { nature, weight } = entry.verdict
  if (type === 'lease') {
    const isExactRent = saved !== null && entry.booking.amountCents === getDueCents(saved, entry.date.month)
    return (isBill(entry) || isExactRent || ((nature === 'rent' || nature === 'settlement') && weight >= HINT)) && isNamedIn(agreement, entry)
  }
  return nature === NATURE_OF[type] && (byReference || (place !== null && place === entry.place && isExtra(entry, type)))
}

const matchOf = (agreement: Agreement, entry: Entry, period: number, hasUsualAmount: boolean): Match[] => {
  const { type, saved, series, place, unit, parking, first, last } = agreement
  const belongs = concerns(entry, type, hasUsualAmount)
  const isForTenant = type === 'lease' && isBill(entry)
  if (!belongs && !isForTenant) {
    return []
  }
  const named = isNamedIn(agreement, entry)
  const byReference = series.some(({ references }) => references.some((reference) => entry.references.includes(reference)))
  const isForOthers = shows(entry, 'welfare') && namesIn(entry).length > 0 && !named && !byReference
  const byParty = !isForOthers && (hasIban(agreement, entry) || hasName(agreement, entry) || series.some(({ payer }) => payer === entry.payer))
  if (!byParty && !speaksOf(agreement, entry, byReference)) {
    return []
  }
  // A guardian or an employer who pays for several tenants may give only a part of the name.
  const sharedNameCount = countOf(namesIn(entry), (name) => series.some(({ payer, names }) => payer === entry.payer && names.includes(name)))
  const weight = 5 + sumWeights(
    weighIf(8, byReference),
    weighIf(6, named),
    weighIf(5, byParty),
    weighIf(sharedNameCount, type === 'lease'),
    weighIf(5, saved ? isActiveInPeriod(saved, period) : period >= first - 1 && period <= last + 2),
    weighIf(4, hasUsualAmount),
    weighIf(3, saved !== null && getDueCents(saved, period) === entry.cents),
    weighIf(4, sameUnit(unit, entry.profile.wording.unit)),
    weighIf(-4, unitsDiffer(unit, entry.profile.wording.unit)),
    weighIf(2, place !== null && place === entry.place),
    weighIf(2, parking === isParking(entry)),
    weighIf(1, series.some(({ usualCents }) => usualCents > MAX_PARKING_CENTS)),
  )
  return [{ agreement, weight, role: belongs && (byParty || !isForTenant) ? roleIn(entry, type) : null }]
}

const haveSameKeys = (a: Entry, b: Entry): boolean => a.payer === b.payer && a.place === b.place && haveSameReferences(a, b)

/** Makes the function that finds the contract of a booking outside any series: a return, a settlement, a one-off payer. A tie finds none. */
export const createContractFinder = (agreements: Agreement[], ownerContext: OwnerContext): ((entry: Entry, period: number) => Match | null) => {
  const resembling = finderOf(agreements, ({ saved, series, people, place }) =>
    [saved?.counterpartyIban, place, ...people.flatMap(({ words }) => words), ...series.flatMap((one) => [one.payer, ...one.references, ...one.names])])
  const amountsOf = memoised(({ type, saved, series }: Agreement) =>
    new Set([...saved?.terms.map((term) => totalOf(type, term)) ?? [], ...entriesOf(series).map(({ cents }) => cents)]))
  const findCandidates = (entry: Entry): Agreement[] => {
    const { payer, place, references, profile } = entry
    return resembling([payer, profile.iban, place, ...profile.party.words, ...references, ...profile.names])
      .filter((agreement) => !isAtOtherAddress(agreement, entry, ownerContext))
  }
  const getCandidateFinder = memoised((_profile: Profile) => memoiseLatest(findCandidates, haveSameKeys))

  return (entry, period) => {
    const candidates = getCandidateFinder(entry.profile)(entry)
    const matches = flatMap(candidates, (agreement) => matchOf(agreement, entry, period, amountsOf(agreement).has(entry.cents)))
    return matches.length > 0 ? sole(bestOf(matches, ({ weight }) => weight)) : null
  }
}
