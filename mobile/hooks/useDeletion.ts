import type { FieldValues } from 'react-hook-form'
import type { Question } from '@/components'
import { useConfirm } from '@/context/ConfirmContext'
import { t } from '@/lang/i18n'
import { blockedOffline, useWrite } from './useWrite'

/** A write that destroys something, and so asks first. */
export const useDeletion = <Values extends FieldValues>(
  remove: () => Promise<unknown>,
  question: Pick<Question, 'title'> & Partial<Question>,
  options: Parameters<typeof useWrite<void, unknown, Values>>[1],
): { ask: () => Promise<void>, busy: boolean } => {
  const confirm = useConfirm()
  const { run, busy } = useWrite(remove, options)
  return {
    busy,
    ask: async () => {
      if (!blockedOffline() && await confirm({ confirmLabel: t('common.delete'), destructive: true, ...question })) {
        await run()
      }
    },
  }
}
