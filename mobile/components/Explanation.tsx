import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useRoomForIcon } from '@/hooks/useCramped'
import { type IconName, space } from '@/theme'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface IntroProps extends PropsWithChildren {
  headline: string
  text: string
}

/** Opens a screen that has to explain itself. Its child is the picture. */
export const Intro = ({ headline, text, children }: IntroProps): ReactNode => (
  <View style={styles.intro}>
    <View aria-hidden style={styles.picture}>{children}</View>
    <Text role="heading" aria-level={2} variant="headlineSmall" align="center">{headline}</Text>
    <Text variant="bodyLarge" muted align="center">{text}</Text>
  </View>
)

interface PointProps {
  icon: IconName
  title: string
  text: string
  /** Without padding, outside a `RowCard`. */
  flush?: boolean
}

/** One point of an explanation. */
export const Point = ({ icon, title, text, flush }: PointProps): ReactNode => (
  <View accessible style={[styles.point, !flush && styles.padded]}>
    {useRoomForIcon() && <IconTile icon={icon} />}
    <View style={styles.words}>
      <Text variant="titleMedium">{title}</Text>
      <Text muted>{text}</Text>
    </View>
  </View>
)

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  picture: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, marginTop: space.lg, marginBottom: space.md },
  point: { flexDirection: 'row', gap: space.md },
  padded: { padding: space.lg },
  words: { flex: 1, gap: 2 },
})
