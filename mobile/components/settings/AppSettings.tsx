import type { Language } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Icon, type Option, OptionPicker, Row, RowSection, SwitchRow } from '@/components'
import { useDeviceFact } from '@/hooks/useDeviceFact'
import { useDeviceState, useUser } from '@/hooks/useDeviceState'
import { changeUser } from '@/hooks/useOwner'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { authenticateOwner, canLock } from '@/services/biometrics'
import { changeDeviceState } from '@/services/deviceState'

/** Each in its own words, so that it can be found from the other. */
const LANGUAGES: Option<Language>[] = [{ value: 'de', label: 'Deutsch' }, { value: 'en', label: 'English' }]

/** Both ways need proof: turning it on shows that it can be opened, and a borrower cannot turn it off. */
const setAppLock = async (appLock: boolean): Promise<void> => {
  if (await authenticateOwner() === 'authenticated') {
    await changeDeviceState({ appLock })
  }
}

export const AppSettings = (): ReactNode => {
  const navigation = useNavigation()
  const { language, hasPassword } = useUser()
  const { appLock } = useDeviceState()
  const lockable = useDeviceFact('canLock', canLock)
  const change = useWrite(changeUser)
  return (
    <RowSection title={t('settings.app')}>
      <OptionPicker label={t('settings.language')} options={LANGUAGES} value={language} onChange={(chosen) => change.run({ language: chosen })}>
        <Row
          aria-hidden
          icon="translate"
          title={t('settings.language')}
          detail={LANGUAGES.find(({ value }) => value === language)?.label}
          right={!change.busy && <Icon name="menu-down" />}
          busy={change.busy}
        />
      </OptionPicker>
      {lockable && (
        <SwitchRow icon="fingerprint" label={t('settings.lock.title')} detail={t('settings.lock.detail')} value={appLock} onChange={setAppLock} />
      )}
      <Row
        icon="lock-outline"
        title={t(hasPassword ? 'auth.newPassword.change' : 'auth.newPassword.set')}
        detail={t('settings.passwordDetail')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowSection>
  )
}
