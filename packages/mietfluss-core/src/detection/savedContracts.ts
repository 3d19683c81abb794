import type { SavedContract } from '../books'
import { monthFromNumber, monthNumber } from '../calendar'
import type { Place } from '../properties/places'
import { termIn, totalOf } from '../terms'

export const getDueCents = ({ type, terms }: SavedContract, period: number): number => totalOf(type, termIn(terms, monthFromNumber(period)))

export const isActiveInPeriod = ({ startDate, endDate }: SavedContract, first: number, last = first): boolean =>
  last >= monthNumber(startDate) && (!endDate || first <= monthNumber(endDate))

export const isElsewhere = (place: Place | null, { propertyId }: SavedContract): boolean =>
  propertyId !== null && place !== null && place.properties.some(({ deleted }) => !deleted) && !place.properties.some(({ id }) => id === propertyId)
