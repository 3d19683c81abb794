import { AccessibilityInfo } from 'react-native'
import Toast, { type ToastShowParams } from 'react-native-toast-message'
import { t } from '@/lang/i18n'

export type ToastKind = 'success' | 'error' | 'info'

export interface ToastAction {
  label: string
  onPress: () => unknown
}

let latest: ToastShowParams = {}

export const repeatToast = (): void => Toast.show(latest)

const show = (type: ToastKind) => (message: string, action?: ToastAction): void => {
  latest = { type, text1: message, props: { action }, visibilityTime: action || type === 'error' ? 7000 : 3500 }
  Toast.show(latest)
  AccessibilityInfo.announceForAccessibility(message)
}

export const toast = {
  success: show('success'),
  error: show('error'),
  info: show('info'),
  retry: (message: string, onPress: () => unknown): void => show('error')(message, { label: t('common.retry'), onPress }),
  undo: (message: string, onPress: () => unknown): void => show('success')(message, { label: t('common.undo'), onPress }),
}
