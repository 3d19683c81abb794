import { changeDeviceState } from '@/services/deviceState'

/** To be called once a lease is saved. */
export const useAlertOffer = (): (() => void) => () => void changeDeviceState({ alertsOffered: true })
