import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { formatMoney } from '@/lang/format'
import { size, space, useTheme } from '@/theme'
import { Text, type TextProps } from './Text'

/** The mean width of a figure's characters in Inter Bold, as a share of the font size. */
const CHARACTER_WIDTH = 0.6

interface AmountProps extends Omit<TextProps, 'children'> {
  cents: number
  /** Money that comes in gets a plus and is green. */
  signed?: boolean
  currency?: string
}

export const Amount = ({ cents, signed, currency, variant = 'titleMedium', color, ...props }: AmountProps): ReactNode => (
  <Text variant={variant} tabular color={color ?? (signed && cents > 0 && !props.muted ? 'positive' : undefined)} {...props}>
    {formatMoney(cents, { signed, currency })}
  </Text>
)

/** The large figure of a blue header, which gets smaller until it fits on its line. */
export const HeroAmount = ({ variant = 'displaySmall', style, ...props }: AmountProps): ReactNode => {
  const { width, fontScale } = useWindowDimensions()
  const room = Math.min(width, size.column) - 2 * space.lg
  const fontSize = Math.min(useTheme().fonts[variant].fontSize * fontScale, room / (formatMoney(props.cents, props).length * CHARACTER_WIDTH))
  return <Amount variant={variant} color="onAppBar" allowFontScaling={false} style={[{ fontSize, lineHeight: Math.ceil(fontSize * 1.2) }, style]} {...props} />
}
