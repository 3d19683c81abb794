import type { Contract, Reason } from '@mietfluss/types'
import { t } from '@/lang/i18n'

const contractPhrase = (contract?: Pick<Contract, 'type' | 'status'>): string =>
  t(contract ? `transactions.contract.${contract.status === 'suggested' ? 'suggested' : 'saved'}.${contract.type}` : 'transactions.contract.unknown')

/** Why a booking has its category and its split, in plain sentences. */
export const explainCategory = ({ category, evidence, split }: Reason, contract?: Pick<Contract, 'type' | 'status'>): string => [
  t(`transactions.reason.${category}`, { contract: contractPhrase(contract) }),
  evidence && t('transactions.clue', { evidence }),
  split && t(`transactions.splitReason.${split}`),
].filter(Boolean).join(' ')
