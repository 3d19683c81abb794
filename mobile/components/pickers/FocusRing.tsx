import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { useTheme } from '@/theme'

/** Lays a browser's own control, unseen, over the face that stands for it. Below 16 px, Safari would zoom in on it. */
export const unseenControl = (hitSlop = 0) =>
  ({ position: 'absolute', top: -hitSlop, bottom: -hitSlop, left: 0, width: '100%', opacity: 0, fontSize: 16, cursor: 'pointer' }) as const

interface FocusRingProps extends PropsWithChildren {
  face: ReactNode
  style?: StyleProp<ViewStyle>
}

/** Shows on the face that its unseen control has the keyboard's focus. */
export const FocusRing = ({ face, style, children }: FocusRingProps): ReactNode => {
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[style, focused && { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1, outlineColor: colors.primary }]}
    >
      {face}
      {children}
    </View>
  )
}
