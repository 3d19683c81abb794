import type { Part, Share } from '@mietfluss/types'
import type { Filing } from './derived'
import { sumOf } from './money'

/** A part belongs to its filing's property, unless it names its own or null. */
export const getPartPropertyId = (part: Part, filing: Pick<Filing, 'propertyId'>): string | null =>
  (part.propertyId === undefined ? filing.propertyId : part.propertyId)

export const listPartsWithProperty = (filing: Pick<Filing, 'propertyId' | 'parts'>): Part[] =>
  filing.parts.map((part) => ({ ...part, propertyId: getPartPropertyId(part, filing) }))

export const doSharesAddUp = (shares: Share[], amountCents: number): boolean => sumOf(shares, (share) => share.amountCents) === amountCents
