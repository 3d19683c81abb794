import type { Category } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import { type ColorName, type IconName, layout, radius, size, space, type Status, statuses, type Tone, tones, useTheme } from '@/theme'
import { CategoryIcon, Icon } from './Icon'
import { Text } from './Text'

interface ChipProps {
  label: string
  tone?: Tone
  icon?: IconName
  /** In place of the icon. */
  left?: ReactNode
  color?: ColorName
}

export const Chip = ({ label, tone = 'neutral', icon, left, color = tones[tone].color }: ChipProps): ReactNode => (
  <View style={[styles.chip, { backgroundColor: useTheme().colors[tones[tone].tint] }]}>
    {left ?? (icon && <Icon name={icon} size={14} color={color} />)}
    <Text variant="labelMedium" color={color} style={layout.shrink}>{label}</Text>
  </View>
)

interface StatusChipProps {
  status: Status
  /** In place of the status's name, such as "1 overdue". */
  label?: string
}

export const StatusChip = ({ status, label = t(`common.status.${status}`) }: StatusChipProps): ReactNode =>
  <Chip label={label} {...statuses[status]} />

interface CategoryChipProps {
  category: Category
  label?: string
}

export const CategoryChip = ({ category, label = t(`common.category.${category}`) }: CategoryChipProps): ReactNode =>
  <Chip label={label} color="onSurface" left={<CategoryIcon category={category} size={14} />} />

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.chip,
    maxWidth: '100%',
    paddingLeft: space.sm,
    paddingRight: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
})
