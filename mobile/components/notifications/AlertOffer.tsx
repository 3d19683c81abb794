import { type ReactNode, useEffect } from 'react'
import { ConfirmDialog, Point } from '@/components'
import { useUser } from '@/hooks/useDeviceState'
import { askForPush, usePushPermission } from '@/hooks/usePush'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { changeDeviceState } from '@/services/deviceState'

const close = (): void => void changeDeviceState({ alertOffer: 'made' })

/** Asks, once, for whatever alerts still need: the permission to notify, and a confirmed address. */
export const AlertOffer = (): ReactNode => {
  const navigation = useNavigation()
  const permission = usePushPermission()
  const needsPermission = permission === 'undecided'
  const needsAddress = !useUser().emailConfirmed
  const needed = permission && (needsPermission || needsAddress)

  useEffect(() => {
    if (needed === false) {
      close()
    }
  }, [needed])

  const accept = async (): Promise<void> => {
    close()
    if (needsAddress) {
      navigation.navigate('ConfirmEmail')
    }
    if (needsPermission) {
      await askForPush()
    }
  }

  return needed && (
    <ConfirmDialog
      title={t('notifications.offer.title')}
      message={t('notifications.offer.message')}
      confirmLabel={t('notifications.offer.accept')}
      cancelLabel={t('notifications.offer.decline')}
      onConfirm={accept}
      onCancel={close}
    >
      {needsPermission && <Point flush icon="bell-outline" title={t('notifications.channels.device')} text={t('notifications.offer.device')} />}
      {needsAddress && <Point flush icon="email-outline" title={t('notifications.channels.email')} text={t('notifications.offer.email')} />}
    </ConfirmDialog>
  )
}
