import { StyleSheet } from 'react-native'

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const radius = { control: 10, card: 16, pill: 999 }
export const size = { appBar: 56, control: 54, search: 48, touch: 48, compact: 40, filter: 32, chip: 24, column: 480 }

/** The `hitSlop` that makes a control of this height large enough for a thumb. */
export const slopFor = (height: number): number => Math.max(0, (size.touch - height) / 2)

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** Two ends of a line, which go below each other when large text leaves no room. */
  spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm, rowGap: space.xs },
  stack: { gap: space.md },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
})
