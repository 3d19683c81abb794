import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, space, useTheme } from '@/theme'
import { Touchable } from './Touchable'

interface CardProps extends Pick<ViewProps, 'style' | 'aria-label' | 'aria-expanded' | 'testID' | 'children'> {
  onPress?: () => unknown
  /** Less padding above and below. */
  dense?: boolean
}

export const Card = ({ onPress, dense, style, children, ...props }: CardProps): ReactNode => {
  const { colors } = useTheme()
  const look = [styles.card, dense && styles.dense, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]
  return onPress
    ? <Touchable onPress={onPress} style={look} {...props}>{children}</Touchable>
    : <View role={props['aria-label'] ? 'group' : undefined} style={look} {...props}>{children}</View>
}

interface DividerProps {
  /** Keeps clear of the edges of a card that has no padding of its own. */
  inset?: boolean
}

export const Divider = ({ inset }: DividerProps): ReactNode =>
  <View style={[styles.divider, inset && styles.inset, { backgroundColor: useTheme().colors.outlineVariant }]} />

/** A card of rows, with a line between each two. The rows bring their own padding. */
export const RowCard = ({ children, style, ...props }: Omit<CardProps, 'onPress' | 'dense'>): ReactNode => (
  <Card style={[styles.rows, style]} {...props}>
    {Children.toArray(children).filter(isValidElement).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset />}
        {row}
      </Fragment>
    ))}
  </Card>
)

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.lg, gap: space.md },
  dense: { paddingVertical: space.md, gap: space.sm },
  rows: { paddingHorizontal: 0, paddingVertical: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1 },
  inset: { marginHorizontal: space.lg },
})
