import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useConfirm } from '@/context/ConfirmContext'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

/** Asks whether what has been typed may be thrown away. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const confirm = useConfirm()
  return () => confirm({
    title: t('common.leave.title'),
    message: t('common.leave.message'),
    confirmLabel: t('common.leave.discard'),
    cancelLabel: t('common.leave.stay'),
    destructive: true,
  })
}

/** Asks before a screen with unsaved changes is left, by button, gesture or the phone's back key. */
export const useLeaveGuard = <Values extends FieldValues>({ formState, subscribe }: Pick<UseFormReturn<Values>, 'formState' | 'subscribe'>): void => {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  // A save leaves the screen at once, before a render could tell that the form is clean.
  const unsaved = useRef(false)

  useEffect(() => subscribe({
    formState: { isDirty: true },
    callback: ({ isDirty }) => {
      unsaved.current = isDirty ?? unsaved.current
    },
  }), [subscribe])

  usePreventRemove(formState.isDirty, async ({ data }) => {
    if (!unsaved.current || await confirmDiscard()) {
      navigation.dispatch(data.action)
    }
  })
}
