import type { OwnedProperty } from '../books'
import { sameUnit, type Unit, unitIn } from '../evidence/units'
import { readWording } from '../evidence/wording'

/** One of the units that the owner has listed for a property. */
export interface ListedUnit {
  label: string
  unit: Unit | null
  parking: boolean
}

export const unitOfLabel = (label: string): Unit | null => unitIn(/^(nr\.? ?)?\d+$/i.test(label) ? `WE ${label}` : label)

export const listedUnitsOf = ({ units }: OwnedProperty): ListedUnit[] =>
  units.map((label) => ({ label, unit: unitOfLabel(label), parking: readWording(label).topics.has('parking') }))

export const unitsMatching = (listed: ListedUnit[], unit: Unit | null, parking: boolean): ListedUnit[] =>
  listed.filter((other) => other.parking === parking && sameUnit(other.unit, unit))
