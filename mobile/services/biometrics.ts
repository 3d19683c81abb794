import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import { Platform } from 'react-native'
import { t } from '@/lang/i18n'

export type AuthenticationOutcome = 'authenticated' | 'failed' | 'noPasscode'

/** The error for a device without a passcode. On iOS, `not_enrolled` means only that no biometrics are enrolled. */
const NO_PASSCODE_ERROR = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled'

/** Whether the phone has a face, a fingerprint or a code to check. */
export const canLock = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

export const authenticateOwner = async (): Promise<AuthenticationOutcome> => {
  const result = await authenticateAsync({ promptMessage: t('settings.lock.prompt'), cancelLabel: t('common.cancel') })
  if (result.success) {
    return 'authenticated'
  }
  return result.error === NO_PASSCODE_ERROR ? 'noPasscode' : 'failed'
}
