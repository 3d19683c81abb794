import { bestOf, groupBy, isSome, lastOf, type Some } from '../collections'
import { unitKey } from '../evidence/units'
import type { OwnerContext } from '../properties/ownerContext'
import { areIncompatible, CERTAIN, scoreAffinity } from './affinity'
import { finderOf } from './lookUp'
import { often, type Series } from './series'

interface Tie {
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

/** Gathers the series of each contract, surest ties first. One that fits several unrelated others equally well joins none. */
export const joinSeries = (all: Series[], ownerContext: OwnerContext): Some<Series>[] => {
  const getKeys = (series: Series): unknown[] => [...keysOf(series), ...ownerContext.findJointNames(series.party)]
  const resembling = finderOf(all, getKeys)
  const groups = new Map<Series, Some<Series>>(all.map((series) => [series, [series]]))
  const join = ({ series, other }: Tie): void => {
    const [ours = [], theirs] = [groups.get(series), groups.get(other)]
    if (theirs && ours !== theirs && !ours.some((one) => theirs.some((another) => areIncompatible(one, another, ownerContext)))) {
      theirs.push(...ours)
      ours.forEach((one) => groups.set(one, theirs))
    }
  }

  const ties = all.map((series) => resembling([series.type, ...getKeys(series)]).map((other) => ({ series, other, weight: scoreAffinity(series, other, ownerContext) })))
  ties.flat().filter(({ weight }) => weight >= CERTAIN).forEach(join)
  for (const closest of ties.map((own) => bestOf(own, ({ weight }) => weight)).filter(isSome).sort(([a], [b]) => b.weight - a.weight)) {
    const [{ other: first }] = closest
    if (closest.every(({ other }) => groups.get(other) === groups.get(first) || scoreAffinity(other, first, ownerContext) > 0)) {
      closest.forEach(join)
    }
  }
  return [...groupBy(all, (series) => groups.get(series)).values()]
}
