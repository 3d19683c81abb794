import type { ReactNode } from 'react'
import { Chip, Row, Text } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { askForPush } from '@/hooks/usePush'
import { t } from '@/lang/i18n'
import type { PushPermission } from '@/services/push/PushGateway'
import type { IconName } from '@/theme'

interface ChannelRowProps {
  icon: IconName
  title: string
  detail: string
  /** The action that enables the channel, or false if it is enabled. */
  setupAction: false | { label: string, onPress: () => unknown }
}

export const ChannelRow = ({ setupAction, ...rowProps }: ChannelRowProps): ReactNode => {
  const isNarrow = useCramped()
  if (!setupAction) {
    return <Row {...rowProps} right={<Chip tone="positive" icon="check-circle" label={t('notifications.channels.on')} />} />
  }
  const actionLabel = <Text variant="titleSmall" color="primary">{setupAction.label}</Text>
  return <Row {...rowProps} chevron={isNarrow} onPress={setupAction.onPress} right={!isNarrow && actionLabel} />
}

interface PushChannelRowProps {
  title: string
  permission: 'granted' | 'undecided'
}

/** False for a denied permission, which `PermissionBanner` shows instead, and on platforms without notifications. */
export const isPushAvailable = (permission?: PushPermission): permission is PushChannelRowProps['permission'] =>
  permission === 'granted' || permission === 'undecided'

export const PushChannelRow = ({ title, permission }: PushChannelRowProps): ReactNode => (
  <ChannelRow
    icon="cellphone-message"
    title={title}
    detail={t(`notifications.channels.${permission}`)}
    setupAction={permission === 'undecided' && { label: t('notifications.channels.turnOn'), onPress: askForPush }}
  />
)
