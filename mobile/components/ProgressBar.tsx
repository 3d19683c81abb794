import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type ColorName, radius, useTheme } from '@/theme'

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number
  /** What a screen reader says. */
  label: string
  color?: ColorName
  track?: ColorName
  height?: number
}

export const ProgressBar = ({ share, label, color = 'primary', track = 'surfaceVariant', height = 4 }: ProgressBarProps): ReactNode => {
  const { colors } = useTheme()
  const percent = Math.round(100 * Math.min(1, Math.max(0, share || 0)))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.round, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.round, { height, width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill } })
