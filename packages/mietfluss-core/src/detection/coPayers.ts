import type { SavedContract } from '../books'
import { distinct, groupBy, sole } from '../collections'
import { type Party, shareSurname } from '../evidence/parties'
import { sumOf } from '../money'
import { finderOf } from './lookUp'
import { getDueCents, isElsewhere, isActiveInPeriod } from './savedContracts'
import type { Series } from './series'

type FindCoPayers = (lease: SavedContract, tenant: Party, claimed: Series[]) => Series[]

/** Larger combinations add up to an amount by chance too often. */
const MAX_CO_PAYER_COUNT = 4

const getPaidCents = ({ totals }: Series, period: number): number => totals.get(period) ?? 0

/** Every combination of at most `maxCount` candidates whose payments for `period` add up to `cents`. */
const listCombinations = (candidates: Series[], period: number, cents: number, maxCount: number): Series[][] => {
  if (cents <= 0 || maxCount === 0) {
    return cents === 0 ? [[]] : []
  }
  return candidates.flatMap((series, index) =>
    listCombinations(candidates.slice(index + 1), period, cents - getPaidCents(series, period), maxCount - 1).map((others) => [series, ...others]))
}

/**
 * Returns a function that finds the `unclaimed` series which complete a partly paid lease to the cent in most of their periods.
 * A period without any payment is skipped, because a neighbour with the same rent would hide the tenant's arrears.
 */
export const createCoPayerFinder = (unclaimed: Series[]): FindCoPayers => {
  const findByPeriod = finderOf(unclaimed, ({ type, totals }) => (type === 'lease' ? [...totals.keys()] : []))

  return (lease, tenant, claimed) => {
    const isCandidate = ({ place, party, parking, totals }: Series): boolean =>
      !isElsewhere(place, lease) && ((totals.size > 1 && !parking) || shareSurname(tenant, party))
    const periods = distinct(claimed.flatMap(({ totals }) => [...totals.keys()])).filter((period) => isActiveInPeriod(lease, period))
    const matches = periods.flatMap((period) => {
      const openCents = getDueCents(lease, period) - sumOf(claimed, (series) => getPaidCents(series, period))
      const candidates = openCents > 0 ? findByPeriod([period]).filter(isCandidate) : []
      const combinations = listCombinations(candidates, period, openCents, MAX_CO_PAYER_COUNT)
      return sole(combinations) ?? sole(combinations.filter(({ length }) => length === 1)) ?? []
    })
    return [...groupBy(matches, (series) => series)].filter(([{ totals }, { length }]) => length * 2 > totals.size).map(([series]) => series)
  }
}
