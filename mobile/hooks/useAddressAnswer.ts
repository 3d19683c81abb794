import type { AddressAnswer } from '@mietfluss/types'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { toast } from '@/utils/toast'
import { useWrite, type Write } from './useWrite'

/** Makes an address that bookings name a property, or the owner's own home. */
export const useAddressAnswer = (address: string): Write<AddressAnswer['use'], unknown> => {
  const takeBack = useWrite((id: string) => api.deleteHome({ params: { id } }))
  return useWrite((use: AddressAnswer['use']) => api.answerAddress({ body: { street: address, use } }), {
    onDone: ({ homeId }) => (homeId
      ? toast.undo(t('detections.address.isHome', { address }), () => takeBack.run(homeId))
      : toast.success(t('detections.address.added', { address }))),
  })
}
