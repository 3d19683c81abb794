import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useRoomForIcon } from '@/hooks/useCramped'
import { type IconName, size, space, type Tone, useTheme } from '@/theme'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface RowProps extends Partial<Omit<TouchableProps, 'children' | 'ink' | 'hitSlop'>> {
  title: string
  detail?: string
  icon?: IconName
  /** The icon's tone. `error` also colours the title. */
  tone?: Tone
  /** In place of the icon. */
  left?: ReactNode
  right?: ReactNode
  chevron?: boolean
  busy?: boolean
}

/** A line of a `RowCard`. */
export const Row = ({
  title, detail, icon, tone = 'neutral', left, right, onPress, chevron = Boolean(onPress), busy, disabled, style, ...props
}: RowProps): ReactNode => {
  const { colors } = useTheme()
  const roomForIcon = useRoomForIcon()
  const content = (
    <>
      {left ?? (icon && roomForIcon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="titleSmall" color={tone === 'error' ? 'error' : 'onSurface'}>{title}</Text>
        {detail ? <Text variant="bodySmall" muted>{detail}</Text> : null}
      </View>
      {right}
      {busy ? <ActivityIndicator color={colors.primary} aria-hidden /> : chevron && <Icon name="chevron-right" />}
    </>
  )
  return onPress
    ? <Touchable onPress={onPress} disabled={disabled || busy} aria-busy={busy} style={[styles.row, style]} {...props}>{content}</Touchable>
    : <View style={[styles.row, style]} {...props}>{content}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
})
