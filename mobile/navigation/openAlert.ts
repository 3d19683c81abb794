import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { onlineManager } from '@tanstack/react-query'
import { api } from '@/services/api'
import { deviceState } from '@/services/deviceState'
import type { Push } from '@/services/push/PushGateway'
import { refreshAll } from '@/services/queryClient'
import type { StackParams } from './routes'

/** Goes to where an alert can be dealt with. If it cannot be marked as read just now, it simply stays unread. */
export const openAlert = async (navigation: NativeStackNavigationProp<StackParams>, { id, type, month }: Push): Promise<void> => {
  if (!deviceState().user?.onboarded) {
    return
  }
  navigation.navigate('Tabs', type === 'missing_rent' ? { screen: 'Rent', params: { month: month ?? undefined } } : { screen: 'Accounts' }, { pop: true })
  if (onlineManager.isOnline()) {
    await api.changeAlert({ params: { id }, body: { read: true } }).then(refreshAll, () => undefined)
  }
}
