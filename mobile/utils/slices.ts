import { Category, type Totals, type Transaction } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import type { TransactionFilters } from '@/navigation/routes'

/** What screens divide money into: the categories, and instalments that the API counts as interest until they are split. */
export type Slice = Category | 'unsplit_loan'

export const FLOWS = ['income', 'expenses'] as const
export type Flow = (typeof FLOWS)[number]

export interface SliceAmount {
  slice: Slice
  cents: number
}

/** In the order in which the chart stacks them. */
export const SLICES = Category.options.flatMap((category): Slice[] => (category === 'principal' ? [category, 'unsplit_loan'] : [category]))

export const sliceName = (slice: Slice): string => t(slice === 'unsplit_loan' ? 'portfolio.unsplitLoan' : `common.category.${slice}`)

export const sliceOf = (category: Category, splitKnown: boolean): Slice => (category === 'interest' && !splitKnown ? 'unsplit_loan' : category)

export const slicesIn = ({ parts, splitKnown }: Pick<Transaction, 'parts' | 'splitKnown'>): Slice[] =>
  [...new Set(parts.map(({ category }) => sliceOf(category, splitKnown)))]

const centsIn = (slice: Slice, byCategory: Totals['byCategory'], unsplitCents: number): number =>
  slice === 'unsplit_loan' ? unsplitCents : byCategory[slice] - (slice === 'interest' ? unsplitCents : 0)

/** The slices that add up to a month's income, or to its expenses. */
export const amountsOf = (totals: Totals, flow: Flow): SliceAmount[] =>
  SLICES.map((slice) => {
    const income = centsIn(slice, totals.incomeByCategory, totals.unsplitLoanIncomeCents)
    return { slice, cents: flow === 'income' ? income : centsIn(slice, totals.byCategory, totals.unsplitLoanCents) - income }
  }).filter(({ cents }) => cents !== 0)

export const filtersForSlice = (slice?: Slice): Pick<TransactionFilters, 'category' | 'splitKnown'> =>
  slice === 'unsplit_loan'
    ? { category: 'interest', splitKnown: 'false' }
    : { category: slice, splitKnown: slice === 'interest' ? 'true' : undefined }

export const sliceOfFilters = ({ category, splitKnown }: TransactionFilters): Slice | undefined =>
  category && sliceOf(category, splitKnown !== 'false')
