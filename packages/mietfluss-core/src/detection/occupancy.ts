import type { OwnedProperty } from '../books'
import { HINT } from '../categorising/clues'
import { flatMap, indexBy, listRange, mostly } from '../collections'
import { sumOf } from '../money'
import type { Series } from './series'

/** Whether every unit has a recognisable tenant. `probably full` means that some property lists no units and was counted as one. */
export type Occupancy = 'vacancy' | 'probably full' | 'full'

export const hasRentHint = (series: Series[]): boolean =>
  series.some(({ type, entries }) => type === 'lease' && entries.some(({ verdict }) => verdict.weight >= HINT))

const listPeriods = (series: Series[]): number[] => flatMap(series, ({ first, last }) => listRange(first, last))

/** Returns a function that gives the occupancy during most periods of some series. `contracts` holds the series of each contract. */
export const createOccupancyResolver = (properties: OwnedProperty[], contracts: Series[][]): ((series: Series[]) => Occupancy) => {
  const liveProperties = properties.filter(({ deleted }) => !deleted)
  const unitCount = Math.max(1, sumOf(liveProperties, ({ units }) => Math.max(1, units.length)))
  const areUnitsListed = liveProperties.length > 0 && liveProperties.every(({ units }) => units.length > 0)
  const leases = contracts.filter(hasRentHint)
  const areAllEntered = leases.flat().every(({ place }) => !place || place.properties.length > 0)
  const leasesByPeriod = indexBy(leases, listPeriods)
  return (series) => {
    if (!mostly(listPeriods(series), (period) => (leasesByPeriod.get(period)?.length ?? 0) >= unitCount)) {
      return 'vacancy'
    }
    return areUnitsListed && areAllEntered ? 'full' : 'probably full'
  }
}
