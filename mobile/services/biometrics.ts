import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import { t } from '@/lang/i18n'

/** Whether the phone has a face, a fingerprint or a code to check. */
export const canLock = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

export const proveOwner = async (): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: t('settings.lock.prompt'), cancelLabel: t('common.cancel') })).success
