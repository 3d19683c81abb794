import type { Part } from '@mietfluss/types'
import type { Filing } from './derived'

/** A part belongs to its filing's property, unless it names its own or null. */
export const getPartPropertyId = (part: Part, filing: Pick<Filing, 'propertyId'>): string | null =>
  (part.propertyId === undefined ? filing.propertyId : part.propertyId)

export const listPartsWithProperty = (filing: Pick<Filing, 'propertyId' | 'parts'>): Part[] =>
  filing.parts.map((part) => ({ ...part, propertyId: getPartPropertyId(part, filing) }))
