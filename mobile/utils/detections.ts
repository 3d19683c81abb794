import { addMonths, monthOf, monthRange } from '@mietfluss/core/calendar'
import { distinct, groupBy } from '@mietfluss/core/collections'
import type { Contract, ContractType, Detection } from '@mietfluss/types'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'

/** In a picker, the property that accepting a suggestion will make of its address. */
export const NEW_PROPERTY = 'new'

export const suggestedPropertyOf = ({ propertyId, address }: Detection): string | null => propertyId ?? (address ? NEW_PROPERTY : null)

export const signedAmountOf = (type: ContractType, cents: number): number => (type === 'lease' ? cents : -cents)

export const typeAndAmountOf = ({ type, amountCents }: Contract): string => `${t(`common.contractType.${type}`)} · ${formatMoney(amountCents)}`

export const lastMonthOf = ({ months, startDate }: Detection): string =>
  months.reduce((last, month) => (month > last ? month : last), monthOf(startDate))

/** Twelve months up to today or, for a contract that has ended or long been silent, up to its last payment. */
export const monthDotsOf = (detection: Detection, today: string): { month: string, matched: boolean }[] => {
  const last = lastMonthOf(detection)
  const end = detection.endDate || last < addMonths(monthOf(today), -11) ? last : monthOf(today)
  return monthRange(addMonths(end, -11), end).map((month) => ({ month, matched: detection.months.includes(month) }))
}

/** Without a question of their own, and at no address that may be the owner's home. */
export const clearOnes = (detections: Detection[]): Detection[] => {
  const doubted = distinct(detections.map(({ address, question }) => (question === 'home_or_property' ? address : null)))
  return detections.filter(({ question, address }) => !question && !(address && doubted.includes(address)))
}

/** The addresses that are no property yet, each with the number of suggestions that name it. */
export const addressesIn = (detections: Detection[]): { address: string, count: number }[] =>
  [...groupBy(detections, ({ address }) => address)].map(([address, naming]) => ({ address, count: naming.length }))
