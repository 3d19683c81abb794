import type { Contract, TransactionChange, TransactionDetail } from '@mietfluss/types'
import { useController, useForm } from 'react-hook-form'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { changeOf, type Choices, choicesAfter, type Edits, withPick } from '@/utils/transactionChoices'
import { useCloseScreen } from './useCloseScreen'
import { useLeaveGuard } from './useLeaveGuard'
import { type KnownTransaction, useLinkableContracts } from './useTransactions'
import { blockedOffline, useWrite, type Write } from './useWrite'

interface Draft {
  edits: Edits
  applyToSimilar: boolean
}

const UNTOUCHED: Draft = { edits: {}, applyToSimilar: false }

export interface TransactionEdits extends Draft {
  choices: Choices
  contracts: Contract[]
  pick: <Field extends keyof Choices>(field: Field, value: Choices[Field]) => void
  setApplyToSimilar: (applies: boolean) => void
  save: () => void
  saving: boolean
  reset: Write<void, TransactionDetail>
  join: Write<void, TransactionDetail>
}

/** The owner's unsaved corrections. They lie over the transaction, so a fresher answer never wipes them. */
export const useTransactionEdits = (transaction: KnownTransaction): TransactionEdits => {
  const closeScreen = useCloseScreen()
  const contracts = useLinkableContracts()
  const form = useForm({ defaultValues: UNTOUCHED })
  const { value: edits, onChange: setEdits } = useController({ control: form.control, name: 'edits' }).field
  const { value: applyToSimilar, onChange: setApplyToSimilar } = useController({ control: form.control, name: 'applyToSimilar' }).field
  useLeaveGuard(form)

  const send = (body: TransactionChange): Promise<TransactionDetail> => api.changeTransaction({ params: { id: transaction.id }, body })
  const write = useWrite(send, {
    form,
    success: t(applyToSimilar ? 'transactions.detail.ruleMade' : 'common.saved'),
    onDone: closeScreen,
  })

  return {
    edits,
    applyToSimilar,
    contracts,
    choices: choicesAfter(transaction, edits, contracts),
    pick: (field, value) => setEdits(withPick(transaction, edits, contracts, field, value)),
    setApplyToSimilar,
    save: () => {
      if (form.formState.isDirty) {
        void write.run(changeOf(transaction, edits, applyToSimilar))
      } else if (!blockedOffline()) {
        closeScreen()
      }
    },
    saving: write.busy,
    reset: useWrite(() => send({ reset: true }), { success: t('transactions.detail.resetDone'), onDone: () => form.reset(UNTOUCHED) }),
    join: useWrite(() => send({ shares: null }), { success: t('transactions.detail.joined') }),
  }
}
