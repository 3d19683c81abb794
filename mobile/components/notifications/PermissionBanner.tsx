import { openSettings } from 'expo-linking'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { Notice } from '@/components'
import { usePushPermission } from '@/hooks/usePush'
import { t } from '@/lang/i18n'

/** Says how to turn notifications on once they have been denied, since the app may not ask again. */
export const PermissionBanner = (): ReactNode => {
  const inBrowser = Platform.OS === 'web'
  return usePushPermission() === 'denied' && (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('notifications.denied.title')}
      message={t(inBrowser ? 'notifications.denied.inBrowser' : 'notifications.denied.onPhone')}
      action={inBrowser ? undefined : { label: t('notifications.denied.openSettings'), trailingIcon: 'open-in-new', onPress: openSettings }}
    />
  )
}
