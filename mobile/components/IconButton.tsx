import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { type ColorName, type IconName, radius, size } from '@/theme'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'ink'> {
  /** What a screen reader says. */
  label: string
  icon?: IconName
  color?: ColorName
  children?: ReactNode
}

export const IconButton = ({ label, icon, color = 'onSurfaceVariant', style, children, ...props }: IconButtonProps): ReactNode => (
  <Touchable aria-label={label} ink={color} style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
    {icon && <Icon name={icon} size={24} color={color} />}
    {children}
  </Touchable>
)

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
})
