import { bestOf, groupBy, isSome, lastOf, memoised, type Some } from '../collections'
import { unitKey } from '../evidence/units'
import type { OwnerContext } from '../properties/ownerContext'
import { areIncompatible, CERTAIN, scoreAffinity } from './affinity'
import { finderOf } from './lookUp'
import { often, type Series, sharedPeriods } from './series'

interface SeriesPair {
  series: Series
  other: Series
}

/** Loans, fees and shares of a rent are listed under their type too, since two series of one contract may share no other key. */
const keysOf = (series: Series): unknown[] => [
  series.payer,
  series.place,
  unitKey(series.unit),
  series.unit && `${series.place?.label} ${unitKey(series.unit)}`,
  series.entries[0].cents,
  lastOf(series.entries).cents,
  series.type !== 'lease' || often(series, 'share') || often(series, 'room') ? series.type : null,
  ...series.party.words,
  ...series.names,
  ...series.references,
]

/** Groups the series by contract, strongest match first. A series that matches several unrelated others equally well joins none. */
export const joinSeries = (all: Series[], ownerContext: OwnerContext): Some<Series>[] => {
  const getKeys = memoised((series: Series) => keysOf(series).concat(ownerContext.findJointNames(series.party)))
  const resembling = finderOf(all, getKeys)
  const groups = new Map<Series, Some<Series>>(all.map((series) => [series, [series]]))
  // Two concurrent loans or fees must not become one contract through a common predecessor.
  const areInConflict = (a: Series, b: Series): boolean => areIncompatible(a, b, ownerContext)
    || (a.type !== 'lease' && sharedPeriods(a, b) > 1 && scoreAffinity(a, b, ownerContext) + scoreAffinity(b, a, ownerContext) === 0)
  const mergeGroups = ({ series, other }: SeriesPair): void => {
    const [ours = [], theirs] = [groups.get(series), groups.get(other)]
    if (theirs && ours !== theirs && !ours.some((one) => theirs.some((another) => areInConflict(one, another)))) {
      theirs.push(...ours)
      ours.forEach((one) => groups.set(one, theirs))
    }
  }

  const matches = all.map((series) => resembling([series.type, ...getKeys(series)])
    .map((other) => ({ series, other, weight: scoreAffinity(series, other, ownerContext) }))
    .filter(({ weight }) => weight > 0))
  matches.flat().filter(({ weight }) => weight >= CERTAIN).forEach(mergeGroups)
  const isRelatedToGroup = (series: Series, group: Series[] = []): boolean =>
    group.includes(series) || group.some((member) => scoreAffinity(member, series, ownerContext) > 0)
  for (const closest of matches.map((own) => bestOf(own, ({ weight }) => weight)).filter(isSome).sort(([a], [b]) => b.weight - a.weight)) {
    if (closest.every(({ other }) => isRelatedToGroup(closest[0].other, groups.get(other)))) {
      closest.forEach(mergeGroups)
    }
  }
  return [...groupBy(all, (series) => groups.get(series)).values()]
}
