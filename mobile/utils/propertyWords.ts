import { type Property, RentStatus, type RentSummary } from '@mietfluss/types'
import { dotted } from '@/lang/format'
import { t } from '@/lang/i18n'

const unitCount = ({ units }: Property): string | false => units.length > 0 && t('properties.units', { count: units.length })

/** `Leipzig · 3 units` */
export const placeLine = (property: Property): string => dotted(property.city, unitCount(property))

/** The whole address, without a street that is the property's name anyway. */
export const addressLine = (property: Property): string => {
  const { name, street, postcode, city } = property
  return dotted(street !== name && street, [postcode, city].filter(Boolean).join(' '), unitCount(property))
}

/** Whose these parts of a booking are. */
export const propertyNameOf = (ids: (string | null)[], properties: Property[]): string => {
  const [id, ...others] = new Set(ids)
  if (others.length > 0) {
    return t('transactions.severalProperties')
  }
  return id ? properties.find((property) => property.id === id)?.name ?? '' : t('common.noProperty')
}

/** The most urgent status among a property's rents. */
export const rentHeadline = ({ counts }: RentSummary): { status: RentStatus, label: string } => {
  const status = RentStatus.options.find((each) => counts[each] > 0) ?? 'paid'
  const holdsForAll = status === 'paid' || (status === 'expected' && counts.paid === 0)
  return { status, label: holdsForAll ? t(`common.status.${status}`) : t(`portfolio.rent.${status}`, { count: counts[status] }) }
}
