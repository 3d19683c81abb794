import type { Category } from '@mietfluss/types'

export const lightColors = {
  primary: '#1A4BC4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E7EEFE',
  appBar: '#1A4BC4',
  onAppBar: '#FFFFFF',
  onAppBarMuted: '#D3DFFF',
  appBarInset: '#133CA5',
  appBarAccent: '#86D5F7',
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EEF1F7',
  onSurface: '#111A2E',
  onSurfaceVariant: '#566178',
  outline: '#838DA1',
  outlineVariant: '#E1E6EF',
  positive: '#0B6B45',
  positiveContainer: '#DDF4E8',
  warning: '#835000',
  warningContainer: '#FFEFCF',
  error: '#B3202C',
  onError: '#FFFFFF',
  errorContainer: '#FDE6E6',
  badge: '#D92D3A',
  inverseSurface: '#111A2E',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#9DB9FF',
  backdrop: '#0D121C99',
  unsplitLoan: '#7563B8',
}

export const darkColors: typeof lightColors = {
  primary: '#9DB9FF',
  onPrimary: '#0A1F55',
  primaryContainer: '#213562',
  appBar: '#16327D',
  onAppBar: '#FFFFFF',
  onAppBarMuted: '#BFD0FA',
  appBarInset: '#0F2562',
  appBarAccent: '#86D5F7',
  background: '#0D121C',
  surface: '#171E2C',
  surfaceVariant: '#232C3E',
  onSurface: '#EDF1F8',
  onSurfaceVariant: '#A5B0C5',
  outline: '#6E7A92',
  outlineVariant: '#2A3447',
  positive: '#6FD9A6',
  positiveContainer: '#14382B',
  warning: '#F7C867',
  warningContainer: '#3D2F12',
  error: '#FFA3A3',
  onError: '#471F26',
  errorContainer: '#471F26',
  badge: '#D92D3A',
  inverseSurface: '#EDF1F8',
  inverseOnSurface: '#111A2E',
  inversePrimary: '#1A4BC4',
  backdrop: '#000000B3',
  unsplitLoan: '#BBA4EE',
}

export type ColorName = keyof typeof lightColors

/** For icons and bars, never for text. They stay distinct with every kind of colour blindness. */
export const lightCategoryColors: Record<Category, string> = {
  rent: '#2458DB',
  utilities: '#2A99E5',
  maintenance_fee: '#C48810',
  operating_cost: '#B8482A',
  interest: '#A05C96',
  principal: '#3B2F6B',
  other: '#09614F',
  unassigned: '#8D9590',
}

export const darkCategoryColors: Record<Category, string> = {
  rent: '#5583FF',
  utilities: '#86D5F7',
  maintenance_fee: '#F8B244',
  operating_cost: '#D4693B',
  interest: '#E5C0BE',
  principal: '#935DBA',
  other: '#34AA79',
  unassigned: '#678191',
}

/** The logo and the avatar look the same in both themes. */
export const brand = {
  blue: lightColors.primary,
  tint: lightColors.primaryContainer,
  white: lightColors.onPrimary,
  river: lightColors.appBarAccent,
  riverOnWhite: lightCategoryColors.utilities,
  /** Grounds for a bank's white initials. */
  banks: ['#14705F', '#3B2F6B', '#1F6A9B', '#A6431F', '#85407D', '#3A4358', '#835000', '#2458DB'],
}
