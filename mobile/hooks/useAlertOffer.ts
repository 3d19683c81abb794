import { changeDeviceState } from '@/services/deviceState'
import { useDeviceState } from './useDeviceState'

/** Gives what to call when a lease has been saved. The first time, the owner is asked how to hear of missing rent. */
export const useAlertOffer = (): (() => void) => {
  const { alertOffer } = useDeviceState()
  return () => {
    if (alertOffer === 'waiting') {
      void changeDeviceState({ alertOffer: 'due' })
    }
  }
}
