import type { Books } from '../books'
import { dayOfMonth, monthNumber } from '../calendar'
import { CONVINCING } from '../categorising/clues'
import { type Entry, shows } from '../categorising/weigh'
import { countOf, lastOf } from '../collections'
import { NAMED, naming, sameName } from '../evidence/parties'
import { sameUnit, unitKey, unitsDiffer } from '../evidence/units'
import type { Surroundings } from '../properties/surroundings'
import type { Agreement } from './agreements'
import { placesDiffer } from './kinship'
import { finderOf } from './lookUp'
import { closeness, namesIn } from './separate'
import type { Series } from './series'

/** `silent` is a lease whose rent has stopped with nothing to say why: a tenant in arrears looks just like one who has left. */
export type Standing = 'running' | 'silent' | 'ended'

/** The last month whose payment the account's data should show by now. */
const reachOf = ({ series }: Agreement, today: string): number => {
  const days = series.map(({ entries }) => lastOf(entries).account?.coverage.at(-1)?.to ?? today)
  const day = days.reduce((a, b) => (a > b ? a : b), days[0] ?? today)
  return monthNumber(day) - Number(dayOfMonth(day) < 6)
}

/** Makes the function that tells whether a contract has evidently ended. */
export const standingReader = (books: Books, entries: Entry[], all: Series[], { unitsOf }: Surroundings) => {
  const refunds = entries.filter((entry) => entry.verdict.nature === 'deposit' && shows(entry, 'out') && !shows(entry, 'owner'))
  const refundsTo = finderOf(refunds, (entry) => [entry.payer, ...entry.profile.party.words, ...namesIn(entry)])
  const newcomers = all.filter(({ type, totals, entries: [{ verdict }] }) => type === 'lease' && (totals.size > 1 || verdict.weight >= CONVINCING))
  const leasesAt = finderOf(newcomers, (series) => [series.place, unitKey(series.unit)])

  const gotDepositBack = ({ series, people, last }: Agreement): boolean =>
    refundsTo([...series.map(({ payer }) => payer), ...people.flatMap(({ words }) => words), ...series.flatMap(({ names }) => names)]).some((refund) =>
      refund.date.month >= last && (series.some((one) => one.payer === refund.payer || naming([...one.names, ...one.party.words], refund.profile.party) === NAMED.inFull)
        || people.some((party) => sameName(party, refund.profile.party))))

  const hasSuccessor = (lease: Agreement): boolean => {
    const listed = lease.place?.properties.flatMap(unitsOf) ?? []
    const neighbours = leasesAt([lease.place, unitKey(lease.unit)]).filter((other) =>
      !lease.series.includes(other) && other.parking === lease.parking && !placesDiffer(other.place, lease.place) && !unitsDiffer(other.unit, lease.unit))
    const isOnlyUnit = listed.length > 0
      ? countOf(listed, ({ parking }) => parking === lease.parking) === 1
      : neighbours.every(({ first, last }) => first >= lease.last || last <= lease.first)
    const rent = lease.series.reduce((most, { usualCents }) => Math.max(most, usualCents), 0)
    return neighbours.some((other) => other.first >= lease.last && other.last > lease.last && closeness(other.usualCents, rent) > 0.4
      && (sameUnit(other.unit, lease.unit) || (isOnlyUnit && lease.place !== null && other.place === lease.place)))
  }

  return (agreement: Agreement, intervalMonths: number): Standing => {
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
