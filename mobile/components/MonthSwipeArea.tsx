import { addMonths } from '@mietfluss/core/calendar'
import type { PropsWithChildren, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

/** The movement in dp after which a touch is classified as a horizontal swipe or as vertical scrolling. */
const DIRECTION_THRESHOLD = 16
const MIN_SWIPE_DISTANCE = 48

interface MonthSwipeAreaProps extends PropsWithChildren {
  month: string
  onChange: (month: string) => void
  style?: ViewStyle
}

/** A swipe to the left selects the next month, and a swipe to the right the previous one. */
export const MonthSwipeArea = ({ month, onChange, style, children }: MonthSwipeAreaProps): ReactNode => {
  const swipe = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onChange(addMonths(month, translationX < 0 ? 1 : -1))
      }
    })

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={style}>{children}</View>
    </GestureDetector>
  )
}
