import { hashKey, onlineManager, useMutation } from '@tanstack/react-query'
import { useRef } from 'react'
import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form'
import { t } from '@/lang/i18n'
import { ApiError, isNotFound, isOutcomeUnknown, messageOf } from '@/services/ApiError'
import { markAllStale, refreshAll } from '@/services/queryClient'
import { toast } from '@/utils/toast'

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError' | 'reset'>

interface WriteOptions<Input, Answer, Values extends FieldValues> {
  /** Gets the server's messages for its fields, and counts as saved afterwards. */
  form?: Form<Values>
  /** A toast for when it has worked. */
  success?: string
  /** Runs as soon as it has worked, while what is shown is still being refreshed. */
  onDone?: (answer: Answer, input: Input) => unknown
  /** Returns true if it has dealt with the failure, which then gets no toast. */
  onError?: (error: ApiError, input: Input) => boolean
  /** False for a call that changes nothing in the books. */
  refresh?: boolean
}

export interface Write<Input, Answer> {
  /** Never rejects: a write that was blocked or has failed gives undefined, and the owner has been told. */
  run: (input: Input) => Promise<Answer | undefined>
  busy: boolean
  /** What is being written. */
  input: Input | undefined
}

/** True, with the toast that says why, if nothing can be changed now. */
export const blockedOffline = (): boolean => {
  if (!onlineManager.isOnline()) {
    toast.info(t('common.offline.blocked'))
  }
  return !onlineManager.isOnline()
}

/** Puts each message beside its field, and returns one that found no place. */
const showInForm = <Values extends FieldValues>(error: ApiError, form?: Form<Values>): string | undefined => {
  const messages = Object.entries(error.fields)
  const hasField = ([name]: [string, string]): boolean => get(form?.getValues(), name) !== undefined
  messages.filter(hasField).forEach(([name, message], index) => form?.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }))
  return messages.length === 0 ? error.message : messages.find((entry) => !hasField(entry))?.[1]
}

/** A 404 shows that the cache is outdated. After a timeout, a network error or a 5xx, the write may have been stored. */
const invalidateAfterFailure = (error: ApiError): void => {
  if (error.code === 'timeout' || error.status === 404) {
    void refreshAll()
  } else if (isOutcomeUnknown(error)) {
    // An immediate refetch would most likely fail too, and replace the write's toast with its own.
    void markAllStale()
  }
}

/** Every change goes through here: blocked while offline, its failure shown, and the screens refreshed after it. */
export const useWrite = <Input = void, Answer = unknown, Values extends FieldValues = FieldValues>(
  write: (input: Input) => Promise<Answer>,
  { form, success, onDone, onError, refresh = true }: WriteOptions<Input, Answer, Values> = {},
): Write<Input, Answer> => {
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: async (answer, input) => {
      const refreshed = refresh && refreshAll()
      form?.reset(form.getValues())
      if (success) {
        toast.success(success)
      }
      await Promise.all([onDone?.(answer, input), refreshed])
    },
    onError: (error, input) => {
      const untold = error instanceof ApiError ? !onError?.(error, input) && showInForm(error, form) : messageOf(error)
      // An action on a list item, such as a dismissal, gets a 404 when it is repeated after a lost response.
      const isObsoleteAction = refresh && !form && isNotFound(error)
      if (untold && isObsoleteAction) {
        toast.info(t('common.alreadyDone'))
      } else if (untold) {
        toast.error(untold)
      }
      if (refresh && error instanceof ApiError) {
        invalidateAfterFailure(error)
      }
    },
  })

  // A ref, because `isPending` changes only with the next render, and the second tap of a double tap can arrive earlier.
  const pendingInputHash = useRef<string | null>(null)

  const run = async (input: Input): Promise<Answer | undefined> => {
    const inputHash = hashKey([input])
    const isDuplicate = form ? pendingInputHash.current !== null : pendingInputHash.current === inputHash
    if (isDuplicate || blockedOffline()) {
      return undefined
    }
    pendingInputHash.current = inputHash
    const response = await mutateAsync(input).catch(() => undefined)
    pendingInputHash.current = null
    return response
  }

  return { run, busy: isPending, input: isPending ? variables : undefined }
}
