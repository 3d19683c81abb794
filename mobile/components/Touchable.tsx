import type { ReactNode } from 'react'
import type { AccessibilityProps, Insets, StyleProp, ViewStyle } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { type ColorName, useTheme } from '@/theme'

export interface TouchableProps extends AccessibilityProps {
  onPress: () => unknown
  disabled?: boolean
  hitSlop?: number | Insets
  /** The colour of what stands on it, from which the ripple is mixed. */
  ink?: ColorName
  style?: StyleProp<ViewStyle>
  testID?: string
  children: ReactNode
}

/** Anything that can be tapped: a button to a screen reader unless given another role, with a ripple inside its corners. */
export const Touchable = ({ onPress, ink = 'onSurface', children, ...props }: TouchableProps): ReactNode => (
  <TouchableRipple role="button" borderless rippleColor={`${useTheme().colors[ink]}1F`} onPress={() => void onPress()} {...props}>
    <>{children}</>
  </TouchableRipple>
)
