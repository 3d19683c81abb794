import { Category, type Contract } from '@mietfluss/types'
import type { Option } from '@/components'
import { dotted, formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { sliceName } from '@/utils/slices'

export const categoryOptions = (): Option<Category>[] => Category.options.map((value) => ({ value, label: sliceName(value) }))

/** The saved contracts, and the suggestion that the transaction belongs to now. Two with one party are told apart by their amounts. */
export const contractOptions = (contracts: Contract[], linkedId: string | null): Option<string | null>[] => [
  { value: null, label: t('transactions.detail.noContract') },
  ...contracts
    .filter(({ id, status }) => status !== 'suggested' || id === linkedId)
    .map(({ id, type, status, counterparty, amountCents }, _, offered) => {
      const hasTwin = offered.some((other) => other.id !== id && other.counterparty === counterparty)
      const contract = dotted(t(`common.contractType.${type}`), counterparty, hasTwin && formatMoney(amountCents))
      return { value: id, label: status === 'suggested' ? t('transactions.detail.suggested', { contract }) : contract }
    }),
]
