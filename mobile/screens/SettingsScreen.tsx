import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Layout, Logo, Row, RowCard, RowSection, Text } from '@/components'
import { isPushAvailable, PushChannelRow } from '@/components/notifications/ChannelRow'
import { PermissionBanner } from '@/components/notifications/PermissionBanner'
import { AppSettings } from '@/components/settings/AppSettings'
import { Profile } from '@/components/settings/Profile'
import { APP_VERSION } from '@/config/env'
import { useDeletion, useExport } from '@/hooks/useOwner'
import { usePushPermission } from '@/hooks/usePush'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { signOut } from '@/services/signOut'
import { layout, space } from '@/theme'

export const SettingsScreen = ({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode => {
  const dataExport = useExport()
  const deletion = useDeletion()
  const permission = usePushPermission()
  return (
    <Layout title={t('common.settings')}>
      <Profile />
      <PermissionBanner />
      <RowCard>
        {isPushAvailable(permission) && <PushChannelRow title={t('common.notifications')} permission={permission} />}
        <Row icon="bell-outline" title={t('settings.alerts.title')} detail={t('settings.alerts.detail')} onPress={() => navigate('Notifications')} />
      </RowCard>

      <RowSection title={t('settings.books')}>
        <Row icon="file-chart-outline" title={t('settings.report.title')} detail={t('settings.report.detail')} onPress={() => navigate('Report')} />
        <Row icon="auto-fix" title={t('settings.rules.title')} detail={t('settings.rules.detail')} onPress={() => navigate('Rules')} />
      </RowSection>

      <AppSettings />

      <RowSection title={t('settings.data')}>
        <Row
          icon="tray-arrow-down"
          title={t('settings.export.title')}
          detail={t('settings.export.detail')}
          busy={dataExport.busy}
          onPress={dataExport.run}
        />
        <Row icon="shield-check-outline" title={t('privacy.title')} detail={t('settings.privacyDetail')} onPress={() => navigate('Privacy')} />
        <Row
          icon="trash-can-outline"
          tone="error"
          title={t('settings.delete.title')}
          detail={t('settings.delete.detail')}
          busy={deletion.busy}
          onPress={deletion.start}
        />
      </RowSection>

      <Button mode="neutral" icon="logout" label={t('settings.signOut')} onPress={signOut} style={styles.signOut} />
      <View style={[layout.row, styles.version]}>
        <Logo size={16} />
        <Text variant="bodySmall" muted>Mietfluss {APP_VERSION}</Text>
      </View>
    </Layout>
  )
}

const styles = StyleSheet.create({ signOut: { marginTop: space.md }, version: { justifyContent: 'center' } })
