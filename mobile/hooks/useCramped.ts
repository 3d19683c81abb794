import { useWindowDimensions } from 'react-native'
import { size } from '@/theme'

/** True on a narrow phone or with large text, where things that stand side by side must go below each other. */
export const useCramped = (neededWidth = 340): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return Math.min(width, size.column) / fontScale < neededWidth
}
