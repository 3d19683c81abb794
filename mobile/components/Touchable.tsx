import type { KeyboardEvent, ReactNode } from 'react'
import { type AccessibilityProps, type Insets, Platform, type StyleProp, type ViewStyle } from 'react-native'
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

/** On the web, only a button answers to the space bar by itself, but a switch, checkbox or tab must too. */
const spaceBar = (onPress: () => unknown): object => ({
  onKeyDown: (event: KeyboardEvent): void => {
    if (event.key === ' ') {
      event.preventDefault()
      onPress()
    }
  },
})

/** Anything that can be tapped: a button to a screen reader unless given another role, with a ripple inside its corners. */
export const Touchable = ({ onPress, role = 'button', ink = 'onSurface', children, ...props }: TouchableProps): ReactNode => (
  <TouchableRipple
    role={role}
    borderless
    rippleColor={`${useTheme().colors[ink]}1F`}
    onPress={() => void onPress()}
    {...(Platform.OS === 'web' && role !== 'button' && !props.disabled && spaceBar(onPress))}
    {...props}
  >
    <>{children}</>
  </TouchableRipple>
)
