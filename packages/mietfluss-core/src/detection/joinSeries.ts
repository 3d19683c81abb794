import { bestOf, groupBy, isSome, lastOf, type Some, unions } from '../collections'
import { unitKey } from '../evidence/units'
import type { Surroundings } from '../properties/surroundings'
import { CERTAIN, kinship } from './kinship'
import { finderOf } from './lookUp'
import { often, type Series } from './series'

/** Loans, fees and shares of a rent are listed under their type too, since their kin need have nothing in common with them. */
const keysOf = (series: Series): unknown[] => [
  series.payer,
  series.place,
  unitKey(series.unit),
  series.unit && `${series.place?.label} ${unitKey(series.unit)}`,
  series.entries[0].cents,
  lastOf(series.entries).cents,
  series.type !== 'lease' || often(series, 'share') ? series.type : null,
  ...series.party.words,
  ...series.names,
  ...series.references,
]

/** Gathers the series of each contract. One that fits several unrelated others equally well joins none. */
export const joinSeries = (all: Series[], surroundings: Surroundings): Some<Series>[] => {
  const resembling = finderOf(all, keysOf)
  const contracts = unions<Series>()
  const ties = all.map((series) =>
    resembling([series.type, ...keysOf(series)]).map((other) => ({ series, other, weight: kinship(series, other, surroundings) })).filter(({ weight }) => weight > 0))
  const join = ({ series, other }: { series: Series, other: Series }): void => contracts.join(other, series)

  ties.flat().filter(({ weight }) => weight >= CERTAIN).forEach(join)
  for (const closest of ties.map((own) => bestOf(own, ({ weight }) => weight)).filter(isSome)) {
    const [{ other: first }] = closest
    if (closest.every(({ other }) => contracts.leaderOf(other) === contracts.leaderOf(first) || kinship(other, first, surroundings) > 0)) {
      closest.forEach(join)
    }
  }
  return [...groupBy(all, contracts.leaderOf).values()]
}
