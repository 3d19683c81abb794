import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native'
import { space } from '@/theme'

const ROOM_FOR_A_WORD = 115

interface FigureLineProps extends PropsWithChildren {
  figure: ReactNode
  style?: ViewStyle
}

/** Words with their figure on the right. The figure goes below them before a word would have to break. */
export const FigureLine = ({ figure, style, children }: FigureLineProps): ReactNode => (
  <View style={[styles.line, style]}>
    <View style={[styles.words, { flexBasis: ROOM_FOR_A_WORD * useWindowDimensions().fontScale }]}>{children}</View>
    <View style={styles.figure}>{figure}</View>
  </View>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  figure: { alignItems: 'flex-end', marginLeft: 'auto' },
})
