import type { ReactNode } from 'react'
import { CardsSkeleton, HeaderAction, Layout, Loaded } from '@/components'
import { AlertInbox } from '@/components/notifications/AlertInbox'
import { AlertSettings } from '@/components/notifications/AlertSettings'
import { useAlerts } from '@/hooks/useBooks'
import { useCramped } from '@/hooks/useCramped'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'

export const NotificationsScreen = (): ReactNode => {
  const alerts = useAlerts()
  const cramped = useCramped()
  const readAll = useWrite(() => api.changeAlerts({ body: { read: true } }))
  return (
    <Layout
      title={t('common.notifications')}
      refreshable
      actions={Boolean(alerts.data?.unreadCount) && (
        <HeaderAction label={t('notifications.markAllRead')} icon={cramped ? 'check-all' : undefined} disabled={readAll.busy} onPress={readAll.run} />
      )}
    >
      <Loaded queries={[alerts]} skeleton={<CardsSkeleton count={2} />}>{({ items }) => <AlertInbox alerts={items} />}</Loaded>
      <AlertSettings />
    </Layout>
  )
}
