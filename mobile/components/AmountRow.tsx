import type { PropsWithChildren, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { type ColorName, layout, size, space, useTheme } from '@/theme'
import { Amount } from './Amount'
import { Icon } from './Icon'
import type { RowProps } from './Row'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface AmountRowProps extends Pick<RowProps, 'title' | 'detail' | 'left' | 'chevron' | 'busy' | 'disabled'>, PropsWithChildren {
  cents: number
  signed?: boolean
  color?: ColorName
  onPress: () => unknown
}

/** A line of a `RowCard` whose amount goes below its title where both do not fit. Its children are further lines. */
export const AmountRow = ({ title, detail, left, cents, signed, color, chevron = true, busy, children, ...props }: AmountRowProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <Touchable aria-busy={busy} style={styles.row} {...props}>
      {left}
      <View style={layout.fill}>
        <View style={[layout.spread, styles.line]}>
          <Text variant="titleSmall" style={layout.shrink}>{title}</Text>
          <Amount variant="titleSmall" cents={cents} signed={signed} color={color} />
        </View>
        {detail ? <Text variant="bodySmall" muted numberOfLines={3}>{detail}</Text> : null}
        {children ? <View style={styles.more}>{children}</View> : null}
      </View>
      {busy ? <ActivityIndicator color={colors.primary} aria-hidden /> : chevron && <Icon name="chevron-right" />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { rowGap: 0, marginBottom: 2 },
  more: { marginTop: space.xs },
})
