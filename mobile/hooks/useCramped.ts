import { useWindowDimensions } from 'react-native'
import { size } from '@/theme'

/** True on a narrow phone or with large text, where things that stand side by side must go below each other. */
export const useCramped = (neededWidth = 340): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return Math.min(width, size.column) / fontScale < neededWidth
}

/** False with text so large that it needs the room of the icon beside it. */
export const useRoomForIcon = (): boolean => !useCramped(240)
