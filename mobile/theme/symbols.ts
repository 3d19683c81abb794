import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { Category, ConnectionStatus, ContractType, RentStatus } from '@mietfluss/types'
import type { ColorName } from './colors'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

/** A text colour and the tint that it stands on. */
export const tones = {
  primary: { color: 'primary', tint: 'primaryContainer' },
  positive: { color: 'positive', tint: 'positiveContainer' },
  warning: { color: 'warning', tint: 'warningContainer' },
  error: { color: 'error', tint: 'errorContainer' },
  neutral: { color: 'onSurfaceVariant', tint: 'surfaceVariant' },
} as const satisfies Record<string, { color: ColorName, tint: ColorName }>
export type Tone = keyof typeof tones

export type Status = RentStatus | ConnectionStatus

export const statuses: Record<Status, { icon: IconName, tone: Tone }> = {
  expected: { icon: 'clock-outline', tone: 'primary' },
  paid: { icon: 'check-circle', tone: 'positive' },
  partial: { icon: 'circle-half-full', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'error' },
  active: { icon: 'check-circle', tone: 'positive' },
  expiring: { icon: 'timer-sand', tone: 'warning' },
  expired: { icon: 'link-variant-off', tone: 'neutral' },
  error: { icon: 'alert-circle', tone: 'error' },
}

export const categoryIcons: Record<Category, IconName> = {
  rent: 'key-variant',
  utilities: 'water',
  maintenance_fee: 'office-building',
  operating_cost: 'wrench',
  interest: 'percent',
  principal: 'bank',
  other: 'shape',
  unassigned: 'help-circle-outline',
}

export const contractIcons: Record<ContractType, IconName> = { lease: 'key-variant', loan: 'bank', maintenance_fee: 'office-building' }
