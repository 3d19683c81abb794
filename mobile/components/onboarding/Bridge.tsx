import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, IconTile, Logo } from '@/components'
import { type IconName, radius, space, useTheme } from '@/theme'

const TILE = 72

const Dots = (): ReactNode => {
  const { colors } = useTheme()
  return <View style={styles.dots}>{[0, 1, 2].map((dot) => <View key={dot} style={[styles.dot, { backgroundColor: colors.primary }]} />)}</View>
}

interface BridgeProps {
  from: IconName
  through: IconName
}

/** The picture of something of the owner's being joined to Mietfluss. */
export const Bridge = ({ from, through }: BridgeProps): ReactNode => (
  <>
    <Card style={styles.tile}><Icon name={from} size={36} color="primary" /></Card>
    <Dots />
    <IconTile icon={through} size={36} round />
    <Dots />
    <Logo size={TILE} />
  </>
)

const styles = StyleSheet.create({
  tile: { width: TILE, height: TILE, alignItems: 'center', justifyContent: 'center' },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: { width: 4, height: 4, borderRadius: radius.pill },
})
