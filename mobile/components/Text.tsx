import type { ReactNode } from 'react'
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { Text as PaperText } from 'react-native-paper'
import { type ColorName, type TextVariant, useTheme } from '@/theme'

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  /** Short for the colour `onSurfaceVariant`. */
  muted?: boolean
  align?: 'center' | 'right'
  /** Digits of one width, for figures. */
  tabular?: boolean
}

export const Text = ({ variant = 'bodyMedium', muted, color, align, tabular, style, children, ...props }: TextProps): ReactNode => {
  const { colors } = useTheme()
  const ink = colors[color ?? (muted ? 'onSurfaceVariant' : 'onSurface')]
  return (
    <PaperText variant={variant} style={[styles.text, { color: ink }, align && { textAlign: align }, tabular && styles.tabular, style]} {...props}>
      {children}
    </PaperText>
  )
}

const styles = StyleSheet.create({
  // A browser would otherwise let one long word widen its row.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
})
