import type { Contract, ContractInput } from '@mietfluss/types'
import { useEffect, useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { t } from '@/lang/i18n'
import type { StackParams } from '@/navigation/routes'
import { api } from '@/services/api'
import { changeOf, type ContractSource, ContractValues, followUp, initialValues, isDetection, mayRewritePast } from '@/utils/contractForm'
import { NEW_PROPERTY } from '@/utils/detections'
import { toast } from '@/utils/toast'
import { useAlertOffer } from './useAlertOffer'
import { useCloseScreen } from './useCloseScreen'
import { useIdempotentCreate } from './useIdempotentCreate'
import { useLeaveGuard } from './useLeaveGuard'
import { useSchemaForm } from './useSchemaForm'
import { useToday } from './useToday'
import { blockedOffline, useWrite } from './useWrite'

export interface ContractForm {
  form: UseFormReturn<ContractValues>
  source?: ContractSource
  initial: ContractValues
  values: ContractValues
  /** Changes fields on the owner's behalf. */
  fill: (changes: Partial<ContractValues>) => void
  /** Checks the form and saves it, or first asks since when a changed amount applies. */
  submit: () => Promise<unknown>
  saving: boolean
  /** Set while that question is open. An answer without a month is a correction. */
  question?: { onAnswer: (from?: string) => unknown, onCancel: () => void }
}

const updateContract = (id: string, body: ContractInput): Promise<Contract> => api.changeContract({ params: { id }, body })

/** Replaces the `NEW_PROPERTY` placeholder with the id of the property at the suggestion's address, which is created if it does not exist. */
const resolveNewProperty = async (source: ContractSource | undefined, body: ContractInput): Promise<ContractInput> => {
  const street = body.propertyId === NEW_PROPERTY && isDetection(source) && source.address
  const { propertyId } = street ? await api.answerAddress({ body: { street, use: 'property' } }) : body
  return { ...body, propertyId }
}

/** Returns the function that updates a saved contract, accepts a suggestion or, without `source`, creates a contract. */
const useSaveContract = (source: ContractSource | undefined): ((body: ContractInput) => Promise<Contract>) => {
  const createContract = useIdempotentCreate({
    create: (body: ContractInput, idempotencyKey) =>
      (source ? api.acceptDetection({ params: { id: source.id }, body, idempotencyKey }) : api.createContract({ body, idempotencyKey })),
    update: updateContract,
  })
  return async (body) => (source && !isDetection(source) ? updateContract(source.id, body) : createContract(await resolveNewProperty(source, body)))
}

const fillIn = ({ setValue, formState, trigger }: ContractForm['form'], changes: Partial<ContractValues>): void => {
  for (const name of Object.keys(changes) as (keyof ContractValues)[]) {
    setValue(name, changes[name], { shouldDirty: true })
  }
  // One field's error can be mended in another.
  if (formState.isSubmitted) {
    void trigger()
  }
}

export const useContractForm = (source: ContractSource | undefined, given: StackParams['ContractForm']): ContractForm => {
  const closeScreen = useCloseScreen()
  const today = useToday()
  const offerAlerts = useAlertOffer()
  const [initial] = useState(() => initialValues(source, given, today))
  const [undecided, setUndecided] = useState<ContractValues>()
  const form = useSchemaForm(ContractValues, initial)
  const values = useWatch({ control: form.control, compute: (all) => all })
  useLeaveGuard(form)

  useEffect(() => form.subscribe({
    formState: { values: true },
    callback: ({ type, name, values: typed }) => type === 'change' && fillIn(form, followUp(name, typed, today)),
  }), [form, today])

  const save = useWrite(useSaveContract(source), {
    form,
    success: t('contracts.saved'),
    onDone: ({ type }) => {
      closeScreen()
      if (type === 'lease') {
        offerAlerts()
      }
    },
  })

  const send = (checked: ContractValues, from?: string): unknown => {
    setUndecided(undefined)
    return save.run(changeOf(checked, source && !isDetection(source) ? initial : undefined, today, from))
  }

  return {
    form,
    source,
    initial,
    values,
    fill: (changes) => fillIn(form, changes),
    submit: form.handleSubmit(
      (checked) => blockedOffline() || (mayRewritePast(checked, source, today) ? setUndecided(checked) : send(checked)),
      // A date cannot take the focus, so its message may be out of sight.
      ({ endDate }) => endDate && toast.error(t('contracts.invalid')),
    ),
    saving: save.busy,
    question: undecided && { onAnswer: (from) => send(undecided, from), onCancel: () => setUndecided(undefined) },
  }
}
