import type { OwnedProperty } from '../books'
import { countOf } from '../collections'
import { sameUnit, type Unit, unitIn } from '../evidence/units'
import { readWording } from '../evidence/wording'

/** One of the units that the owner has listed for a property. */
export interface ListedUnit {
  label: string
  unit: Unit | null
  parking: boolean
  /** A single room of a flat. */
  room: boolean
}

/** Matches "Zimmer 2" and "Balkonzimmer", but not "3-Zimmer-Wohnung". */
const ROOM_LABEL = /(?<!\d[ -]?)(?:zimmer|\broom|\bzi)\b/i

export const unitOfLabel = (label: string): Unit | null => unitIn(label) ?? unitIn(label.replace(/(?:^|\bnr\.? ?)(?=\d+$)/i, 'WE '))

export const listedUnitsOf = ({ units }: OwnedProperty): ListedUnit[] =>
  units.map((label) => {
    const { topics } = readWording(label)
    return { label, unit: unitOfLabel(label), parking: topics.has('parking'), room: ROOM_LABEL.test(label) }
  })

export const countFlats = (listed: ListedUnit[]): number => countOf(listed, ({ parking }) => !parking)

export const unitsMatching = (listed: ListedUnit[], unit: Unit | null, parking: boolean): ListedUnit[] =>
  listed.filter((other) => other.parking === parking && sameUnit(other.unit, unit))
