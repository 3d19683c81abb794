import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { Category } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { categoryIcons, type ColorName, type IconName, useTheme } from '@/theme'

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** A colour's value, in place of its name. */
  tint?: string
}

/** Decoration: a screen reader skips it, so its meaning must stand in a text or label too. */
export const Icon = ({ name, size = 20, color = 'onSurfaceVariant', tint }: IconProps): ReactNode => {
  const { colors } = useTheme()
  return <MaterialCommunityIcons name={name} size={size} color={tint ?? colors[color]} aria-hidden />
}

interface CategoryIconProps {
  category: Category
  size?: number
}

export const CategoryIcon = ({ category, size }: CategoryIconProps): ReactNode =>
  <Icon name={categoryIcons[category]} size={size} tint={useTheme().categoryColors[category]} />
