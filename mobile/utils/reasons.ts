import type { Contract, Reason, Transaction } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import type { Choices, Edits } from './transactionChoices'

const contractPhrase = (contract?: Pick<Contract, 'type' | 'status'>): string =>
  t(contract
    ? `transactions.contract.${contract.status === 'suggested' ? 'suggested' : 'saved'}.${contract.type}`
    : 'transactions.contract.unknown')

/** Why a booking has its category and its split, in plain sentences. */
export const explainCategory = ({ category, evidence, split }: Reason, contract?: Pick<Contract, 'type' | 'status'>): string => [
  t(`transactions.reason.${category}`, { contract: contractPhrase(contract) }),
  evidence && t('transactions.clue', { evidence }),
  split && t(`transactions.splitReason.${split}`),
].filter(Boolean).join(' ')

/** Why the property field shows what it does, unless the owner has just picked it. */
export const explainProperty = ({ propertyId, reason }: Transaction, edits: Edits, shown: Choices): string | undefined => {
  if ('propertyId' in edits) {
    return undefined
  }
  if (shown.propertyId !== propertyId) {
    return t(`transactions.propertyReason.${shown.propertyId ? 'contract' : 'private'}`)
  }
  const mayGetOne = edits.category && edits.category !== 'other' && (reason.property === 'private' || reason.property === 'unknown')
  return t(mayGetOne ? 'transactions.detail.propertyOpen' : `transactions.propertyReason.${reason.property}`)
}
