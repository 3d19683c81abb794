import type { Some } from '@mietfluss/core/collections'
import type { Property, RentPeriod } from '@mietfluss/types'
import { formatDay, formatMoney, formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { arrearsOf } from './rent'

const lineOf = ({ month, arrearsCents, expectedCents, dueDate }: RentPeriod): string =>
  t(arrearsCents < expectedCents ? 'rent.reminder.partLine' : 'rent.reminder.line', {
    month: formatMonth(month), amount: formatMoney(arrearsCents), expected: formatMoney(expectedCents), day: formatDay(dueDate),
  })

/** For one lease's open months. It names the street, since the name that the owner gave the property is not meant for the tenant. */
export const reminderOf = (periods: Some<RentPeriod>, properties: Property[], owner: string | null): string => {
  const [{ tenant, propertyId }] = periods
  const street = properties.find(({ id }) => id === propertyId)?.street
  const place = street ? t('rent.reminder.place', { place: street }) : ''
  const lines = [...periods].sort((a, b) => a.month.localeCompare(b.month)).map(lineOf)
  if (lines.length > 1) {
    lines.push(t('rent.reminder.total', { amount: formatMoney(arrearsOf(periods)) }))
  }
  return t('rent.reminder.text', { tenant, place, lines: lines.join('\n'), owner: owner ?? '' }).trim()
}
