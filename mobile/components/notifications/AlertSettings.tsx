import { AlertType, RENEWAL_NOTICE_DAYS } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { RowSection, SwitchRow } from '@/components'
import { useUser } from '@/hooks/useDeviceState'
import { changeUser } from '@/hooks/useOwner'
import { usePushPermission } from '@/hooks/usePush'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { ChannelRow, isPushAvailable, PushChannelRow } from './ChannelRow'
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

export const AlertSettings = (): ReactNode => {
  const navigation = useNavigation()
  const { emailConfirmed } = useUser()
  const permission = usePushPermission()
  return (
    <>
      <RowSection title={t('notifications.notifyMe')}>{AlertType.options.map((type) => <AlertSwitch key={type} type={type} />)}</RowSection>

      <RowSection title={t('notifications.channels.title')}>
        {isPushAvailable(permission) && <PushChannelRow title={t('notifications.channels.device')} permission={permission} />}
        <ChannelRow
          icon="email-outline"
          title={t('notifications.channels.email')}
          detail={t(emailConfirmed ? 'notifications.channels.confirmed' : 'notifications.channels.unconfirmed')}
          setupAction={!emailConfirmed && { label: t('notifications.channels.confirm'), onPress: () => navigation.navigate('ConfirmEmail') }}
        />
      </RowSection>
      <PermissionBanner />
    </>
  )
}
