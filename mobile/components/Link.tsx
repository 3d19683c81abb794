import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { type ColorName, type IconName, layout, radius, size, space } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface LinkProps extends Omit<TouchableProps, 'children' | 'ink'> {
  label: string
  icon?: IconName
  trailingIcon?: IconName
  color?: ColorName
}

/** An action that looks like a line of text. Its target is full size, and overhangs the line. */
export const Link = ({ label, icon, trailingIcon, color = 'primary', style, ...props }: LinkProps): ReactNode => (
  <Touchable ink={color} style={[styles.link, style]} {...props}>
    {icon && <Icon name={icon} size={18} color={color} />}
    <Text variant="titleSmall" color={color} style={layout.shrink}>{label}</Text>
    {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
  </Touchable>
)

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: size.touch,
    marginVertical: -space.md,
    paddingVertical: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
})
