import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { t } from '@/lang/i18n'

export type ToastKind = 'success' | 'error' | 'info'

export interface ToastAction {
  label: string
  onPress: () => unknown
}

const show = (type: ToastKind) => (message: string, action?: ToastAction): void => {
  Toast.show({ type, text1: message, props: { action }, visibilityTime: action || type === 'error' ? 7000 : 3500 })
  AccessibilityInfo.announceForAccessibility(message)
}

export const toast = {
  success: show('success'),
  error: show('error'),
  info: show('info'),
  retry: (message: string, onPress: () => unknown): void => show('error')(message, { label: t('common.retry'), onPress }),
  undo: (message: string, onPress: () => unknown): void => show('success')(message, { label: t('common.undo'), onPress }),
}
