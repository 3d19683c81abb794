import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type IconName, radius, type Tone, tones, useTheme } from '@/theme'
import { Icon } from './Icon'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  size?: number
  round?: boolean
  /** A light icon on the tone's full colour. */
  solid?: boolean
}

export const IconTile = ({ icon, tone = 'primary', size = 40, round, solid }: IconTileProps): ReactNode => {
  const { colors } = useTheme()
  const { color, tint } = tones[tone]
  return (
    <View style={[styles.tile, round && styles.round, { width: size, height: size, backgroundColor: colors[solid ? color : tint] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={solid ? 'onPrimary' : color} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.pill },
})
