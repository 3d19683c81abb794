import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { Platform } from 'react-native'
import type { Question } from '@/components/ConfirmDialog'
import { useConfirm } from '@/context/ConfirmContext'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

const discardQuestion = (): Question => ({
  title: t('common.leave.title'),
  message: t('common.leave.message'),
  confirmLabel: t('common.leave.discard'),
  cancelLabel: t('common.leave.stay'),
  destructive: true,
})

/** Asks before a screen with unsaved changes is left, by button, gesture, back key or closing the tab. */
export const useLeaveGuard = <Values extends FieldValues>({ formState, subscribe }: Pick<UseFormReturn<Values>, 'formState' | 'subscribe'>): void => {
  const navigation = useNavigation()
  const confirm = useConfirm()
  // A save leaves the screen at once, before a render could tell that the form is clean.
  const unsaved = useRef(false)

  useEffect(() => subscribe({
    formState: { isDirty: true },
    callback: ({ isDirty }) => {
      unsaved.current = isDirty ?? unsaved.current
    },
  }), [subscribe])

  useEffect(() => {
    if (Platform.OS === 'web' && formState.isDirty) {
      const letBrowserAsk = (event: Event): void => event.preventDefault()
      window.addEventListener('beforeunload', letBrowserAsk)
      return () => window.removeEventListener('beforeunload', letBrowserAsk)
    }
  }, [formState.isDirty])

  usePreventRemove(formState.isDirty, async ({ data }) => {
    if (!unsaved.current || await confirm(discardQuestion())) {
      navigation.dispatch(data.action)
    }
  })
}
