import type { Some } from '@mietfluss/core/collections'
import type { RentPeriod } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { shareText } from '@/services/shareText'
import { reminderOf } from '@/utils/reminder'
import { toast } from '@/utils/toast'
import { useProperties } from './useBooks'
import { useUser } from './useDeviceState'

/** Words a reminder for the owner to send. The app never writes to a tenant itself. */
export const useReminder = (): ((periods: Some<RentPeriod>) => Promise<unknown>) => {
  const { data: properties = [] } = useProperties()
  const { name } = useUser()
  return (periods) => shareText(t('rent.reminder.subject'), reminderOf(periods, properties, name)).then(
    (outcome) => outcome === 'copied' && toast.success(t('rent.reminder.copied')),
    () => toast.error(t('rent.reminder.failed')),
  )
}
