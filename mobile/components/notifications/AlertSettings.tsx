import { AlertType, RENEWAL_NOTICE_DAYS } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Chip, Row, RowSection, SwitchRow, Text } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { useUser } from '@/hooks/useDeviceState'
import { changeUser } from '@/hooks/useOwner'
import { askForPush, usePushPermission } from '@/hooks/usePush'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import type { IconName } from '@/theme'
import { PermissionBanner } from './PermissionBanner'

const TOGGLES = { missing_rent: 'notifyMissingRent', connection_renewal: 'notifyConnection', sync_error: 'notifySyncError' } as const

interface AlertSwitchProps {
  type: AlertType
}

/** Moves at once, and back again if the change fails. */
const AlertSwitch = ({ type }: AlertSwitchProps): ReactNode => {
  const user = useUser()
  const change = useWrite(changeUser, { refresh: false })
  const toggle = TOGGLES[type]
  return (
    <SwitchRow
      label={t(`notifications.types.${type}.label`)}
      detail={t(`notifications.types.${type}.detail`, { days: RENEWAL_NOTICE_DAYS })}
      value={change.input?.[toggle] ?? user[toggle]}
      onChange={(on) => change.run({ [toggle]: on })}
    />
  )
}

interface ChannelProps {
  icon: IconName
  title: string
  detail: string
  /** What the owner must do before it works. */
  setUp: false | { label: string, onPress: () => unknown }
}

const Channel = ({ setUp, ...row }: ChannelProps): ReactNode => {
  const cramped = useCramped()
  return setUp
    ? <Row {...row} chevron={cramped} onPress={setUp.onPress} right={!cramped && <Text variant="titleSmall" color="primary">{setUp.label}</Text>} />
    : <Row {...row} right={<Chip tone="positive" icon="check-circle" label={t('notifications.channels.on')} />} />
}

export const AlertSettings = (): ReactNode => {
  const navigation = useNavigation()
  const { emailConfirmed } = useUser()
  const permission = usePushPermission()
  return (
    <>
      <RowSection title={t('notifications.notifyMe')}>{AlertType.options.map((type) => <AlertSwitch key={type} type={type} />)}</RowSection>

      <RowSection title={t('notifications.channels.title')}>
        {(permission === 'granted' || permission === 'undecided') && (
          <Channel
            icon="bell-outline"
            title={t('notifications.channels.device')}
            detail={t(`notifications.channels.${permission}`)}
            setUp={permission === 'undecided' && { label: t('notifications.channels.turnOn'), onPress: askForPush }}
          />
        )}
        <Channel
          icon="email-outline"
          title={t('notifications.channels.email')}
          detail={t(emailConfirmed ? 'notifications.channels.confirmed' : 'notifications.channels.unconfirmed')}
          setUp={!emailConfirmed && { label: t('notifications.channels.confirm'), onPress: () => navigation.navigate('ConfirmEmail') }}
        />
      </RowSection>
      <PermissionBanner />
    </>
  )
}
