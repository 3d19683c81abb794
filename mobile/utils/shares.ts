import { shareOf, sumOf } from '@mietfluss/core/money'
import { Share, type Transaction } from '@mietfluss/types'
import { z } from 'zod'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import type { ColorName } from '@/theme'
import { filterParts } from './transactionParts'

/** The form holds amounts as the owner types them: without the booking's sign, and null while a field is empty. */
export const Division = z.object({ shares: z.array(Share.extend({ amountCents: z.number().nullable().pipe(Share.shape.amountCents) })) })
export type DivisionValues = z.input<typeof Division>
export type Division = z.output<typeof Division>
type TypedShare = DivisionValues['shares'][number]

export const isDivided = ({ reason }: Transaction): boolean => reason.category === 'divided'

export const blankShare = ({ category, propertyId, repair }: Transaction): TypedShare => ({ category, propertyId, repair, amountCents: null })

/** The parts that the booking has, or two to fill in. */
export const divisionOf = (transaction: Transaction): DivisionValues => ({
  shares: transaction.parts.length > 1
    ? withSignOf(transaction, filterParts(transaction).map((part) => ({ repair: false, ...part })))
    : [blankShare(transaction), blankShare(transaction)],
})

/** Turns typed amounts into signed ones, and back. */
export const withSignOf = ({ amountCents }: Transaction, shares: Share[]): Share[] =>
  shares.map((share) => ({ ...share, amountCents: amountCents < 0 ? -share.amountCents : share.amountCents }))

/** What is still to assign; negative where the parts are too much. */
export const restOf = ({ amountCents }: Transaction, shares: TypedShare[]): number =>
  Math.abs(amountCents) - sumOf(shares, (share) => (Share.shape.amountCents.safeParse(share.amountCents).data ?? 0))

/** The amount with which a part would make the sum right. It is offered to the empty parts while there are any, and not at the start. */
export const fittingAmount = (transaction: Transaction, shares: TypedShare[], index: number): number | null => {
  const restCents = restOf(transaction, shares)
  const typedCents = shares[index]?.amountCents || 0
  const filled = shares.filter(({ amountCents }) => amountCents).length
  const offered = typedCents === 0 ? filled > 0 : filled === shares.length
  return offered && restCents !== 0 && typedCents + restCents > 0 ? typedCents + restCents : null
}

/** Amounts that differ by a cent at most, and add up. */
export const evenAmounts = ({ amountCents }: Transaction, count: number): number[] => {
  const upTo = (index: number): number => shareOf(Math.abs(amountCents), index, count)
  return Array.from({ length: count }, (_, index) => upTo(index + 1) - upTo(index))
}

export const restInWords = (restCents: number): { text: string, color: ColorName } => {
  if (restCents === 0) {
    return { text: t('transactions.divide.addsUp'), color: 'positive' }
  }
  const amount = formatMoney(Math.abs(restCents))
  return restCents > 0
    ? { text: t('transactions.divide.left', { amount }), color: 'onSurfaceVariant' }
    : { text: t('transactions.divide.over', { amount }), color: 'error' }
}
