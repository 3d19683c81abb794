import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { type ColorName, type IconName, layout, radius, size, slopFor, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Look {
  ink: ColorName
  fill?: ColorName
  border?: ColorName
}

const LOOKS = {
  contained: { ink: 'onPrimary', fill: 'primary' },
  tonal: { ink: 'primary', fill: 'primaryContainer' },
  outlined: { ink: 'primary', fill: 'surface', border: 'outlineVariant' },
  neutral: { ink: 'onSurface', fill: 'surface', border: 'outline' },
  destructive: { ink: 'onError', fill: 'error' },
  text: { ink: 'primary' },
} satisfies Record<string, Look>

interface ButtonProps extends Omit<TouchableProps, 'children' | 'ink'> {
  label: string
  mode?: keyof typeof LOOKS
  icon?: IconName
  /** In place of the icon. */
  left?: ReactNode
  /** Another colour for the label, such as `error`. */
  color?: ColorName
  compact?: boolean
  busy?: boolean
}

/** Unlike Paper's own button, its label wraps, which German and large text need. */
export const Button = ({ label, mode = 'contained', icon, left, color, compact, busy, disabled, style, ...props }: ButtonProps): ReactNode => {
  const { colors } = useTheme()
  const look: Look = { ...LOOKS[mode], ...(color && { ink: color }) }
  const { ink, fill, border }: Look = disabled ? { ink: 'outline', fill: look.fill && 'outlineVariant' } : look
  return (
    <Touchable
      ink={ink}
      disabled={disabled || busy}
      aria-busy={busy}
      hitSlop={compact ? slopFor(size.compact) : undefined}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator color={colors[ink]} aria-hidden /> : left ?? (icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />)}
      <Text variant={compact ? 'titleSmall' : 'titleMedium'} color={ink} align="center" style={layout.shrink}>{label}</Text>
    </Touchable>
  )
}

interface SideBySideProps extends PropsWithChildren {
  gap?: number
}

/** Buttons that share a line, and go below each other when their labels need the room. */
export const ButtonRow = ({ gap = space.sm, children }: SideBySideProps): ReactNode => (
  <View style={[styles.row, { gap }]}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
)

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.compact, gap: 6, paddingHorizontal: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
})
