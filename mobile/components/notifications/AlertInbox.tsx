import type { Alert, AlertType } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip, EmptyState, IconTile, RowSection, Text, Touchable, Unfolding } from '@/components'
import { useCramped, useRoomForIcon } from '@/hooks/useCramped'
import { useToday } from '@/hooks/useToday'
import { capitalised, formatRecentDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { openAlert } from '@/navigation/openAlert'
import { useNavigation } from '@/navigation/routes'
import { type IconName, layout, radius, space, type Tone, useTheme } from '@/theme'

/** Few enough that the switches below stay within reach. */
const INITIAL_READ_ALERT_COUNT = 3
/** The minimum window width, at a font scale of 1, at which a title's longest word fits beside the date. */
const MIN_INLINE_DATE_WIDTH = 320

const SYMBOLS: Record<AlertType, { icon: IconName, tone: Tone }> = {
  missing_rent: { icon: 'alert-circle', tone: 'error' },
  connection_renewal: { icon: 'timer-sand', tone: 'warning' },
  sync_error: { icon: 'sync-alert', tone: 'error' },
}

interface AlertRowProps {
  alert: Alert
}

const AlertRow = ({ alert }: AlertRowProps): ReactNode => {
  const { colors } = useTheme()
  const navigation = useNavigation()
  const today = useToday()
  const headerStyle = useCramped(MIN_INLINE_DATE_WIDTH) ? layout.spread : styles.inlineHeader
  const { icon, tone } = SYMBOLS[alert.type]
  return (
    <Touchable onPress={() => openAlert(navigation, alert)} style={styles.alert}>
      {useRoomForIcon() && <IconTile icon={icon} tone={alert.settled ? 'neutral' : tone} />}
      <View style={styles.words}>
        <View style={headerStyle}>
          <Text variant="titleSmall" style={layout.shrink}>{alert.title}</Text>
          <View style={layout.row}>
            <Text variant="bodySmall" muted>{capitalised(formatRecentDay(alert.createdAt, today))}</Text>
            {!alert.readAt && <View role="img" aria-label={t('notifications.unread')} style={[styles.dot, { backgroundColor: colors.primary }]} />}
          </View>
        </View>
        <Text muted>{alert.message}</Text>
        <View style={[layout.row, styles.outcome]}>
          {alert.settled
            ? <Chip tone="positive" icon="check-circle" label={t('notifications.settled')} />
            : <Text variant="titleSmall" color="primary">{t(`notifications.types.${alert.type}.action`)}</Text>}
        </View>
      </View>
    </Touchable>
  )
}

interface AlertInboxProps {
  alerts: Alert[]
}

const rowOf = (alert: Alert): ReactNode => <AlertRow key={alert.id} alert={alert} />

export const AlertInbox = ({ alerts }: AlertInboxProps): ReactNode => {
  const earlier = alerts.filter(({ readAt }) => readAt)
  if (alerts.length === 0) {
    return <EmptyState icon="bell-check-outline" title={t('notifications.empty.title')} message={t('notifications.empty.message')} />
  }
  return (
    <>
      <RowSection title={t('notifications.new')}>{alerts.filter(({ readAt }) => !readAt).map(rowOf)}</RowSection>
      <Unfolding items={earlier} initialCount={INITIAL_READ_ALERT_COUNT} buttonLabel={t('notifications.showOlder')}>
        {(shown) => <RowSection title={t('notifications.earlier')}>{shown.map(rowOf)}</RowSection>}
      </Unfolding>
    </>
  )
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: 2 },
  inlineHeader: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  outcome: { marginTop: 6 },
})
