import type { User } from '@mietfluss/types'
import AsyncStorage from '@react-native-async-storage/async-storage'

export const ONBOARDING_STEPS = ['bank', 'property', 'review'] as const
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]

/** The consent that the owner left for the bank's page with. */
export interface ConsentAttempt {
  bankId: string
  /** Set for a renewal. */
  connectionId?: string
  /** The consents that were there before, by which the new one can be told. */
  knownRefs: string[]
}

/** What the app must know before its first screen, with or without a network. */
export interface DeviceState {
  user: User | null
  onboardingStep: OnboardingStep
  appLock: boolean
  consentAttempt?: ConsentAttempt
  /** The question of how to hear of missing rent, which waits for the first saved lease. */
  alertOffer: 'waiting' | 'due' | 'made'
  /** Whether the phone has asked for the permission to notify. */
  pushAsked: boolean
  /** The unread alerts that have been shown as notifications. */
  announcedAlertIds: string[]
}

const KEY = 'mietfluss.device'
const SIGNED_OUT: DeviceState = { user: null, onboardingStep: 'bank', appLock: false, alertOffer: 'waiting', pushAsked: false, announcedAlertIds: [] }

const listeners = new Set<() => void>()
let state = SIGNED_OUT

const publish = (next: DeviceState): void => {
  state = next
  listeners.forEach((listener) => listener())
}

export const deviceState = (): DeviceState => state

export const onDeviceStateChange = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const loadDeviceState = async (): Promise<void> => publish({ ...SIGNED_OUT, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') })

export const changeDeviceState = (change: Partial<DeviceState>): Promise<void> => {
  publish({ ...state, ...change })
  return AsyncStorage.setItem(KEY, JSON.stringify(state))
}

export const wipeDeviceState = (): Promise<void> => {
  publish(SIGNED_OUT)
  return AsyncStorage.removeItem(KEY)
}
