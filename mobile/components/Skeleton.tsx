import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, type DimensionValue, Platform, StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import { type ColorName, layout, radius, size, space, useTheme } from '@/theme'
import { Card } from './Card'

/** Holds `Bone`s in the shape of what is loading. It pulses unless motion is reduced. */
const Skeleton = ({ children }: PropsWithChildren): ReactNode => {
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' })
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]))
    let isMounted = true
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isMounted && !isReduced) {
        pulse.start()
      }
    })
    return () => {
      isMounted = false
      pulse.stop()
    }
  }, [opacity])

  return <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[layout.stack, { opacity }]}>{children}</Animated.View>
}

interface BoneProps {
  width?: DimensionValue
  height?: number
  color?: ColorName
}

export const Bone = ({ width = '100%', height = 14, color = 'surfaceVariant' }: BoneProps): ReactNode =>
  <View style={{ width, height, borderRadius: Math.min(radius.control, height / 2), backgroundColor: useTheme().colors[color] }} />

interface CardsSkeletonProps {
  count?: number
  /** The height of a block below each card's first line. */
  body?: number
}

export const CardsSkeleton = ({ count = 3, body }: CardsSkeletonProps): ReactNode => (
  <Skeleton>
    {Array.from({ length: count }, (_, index) => (
      <Card key={index}>
        <View style={styles.line}>
          <Bone width={40} height={40} />
          <View style={styles.words}>
            <Bone width="70%" />
            <Bone width="45%" height={10} />
          </View>
          <Bone width={64} />
        </View>
        {body ? <Bone height={body} /> : null}
      </Card>
    ))}
  </Skeleton>
)

const FORM_SKELETON_FIELD_COUNT = 6

export const FormSkeleton = (): ReactNode => (
  <Skeleton>{Array.from({ length: FORM_SKELETON_FIELD_COUNT }, (_, index) => <Bone key={index} height={size.control} />)}</Skeleton>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.sm },
})
