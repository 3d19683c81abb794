import { bestOf, groupBy, lastOf, type Some, unions } from '../collections'
import type { Surroundings } from '../properties/surroundings'
import { CERTAIN, kinship } from './kinship'
import { finderOf } from './lookUp'
import { often, type Series } from './series'

const keysOf = (series: Series): unknown[] => [
  series.payer,
  series.place,
  series.unit && `${series.place?.label} ${series.unit.number ?? series.unit.floor}`,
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
  for (const series of all) {
    const kin = resembling(keysOf(series)).map((other) => ({ other, weight: kinship(series, other, surroundings) }))
    const closest = bestOf(kin, ({ weight }) => weight)
    const agreed = closest.every(({ other }, index) => index === 0 || kinship(other, closest[index - 1]?.other ?? other, surroundings) > 0)
    for (const { other } of [...kin.filter(({ weight }) => weight >= CERTAIN), ...agreed ? closest : []]) {
      contracts.join(other, series)
    }
  }
  return [...groupBy(all, contracts.leaderOf).values()]
}
