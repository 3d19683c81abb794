import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Bone, Icon, Text, Touchable } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { radius, space, useTheme } from '@/theme'
import { type Flow, FLOWS } from '@/utils/slices'

const ICONS = { income: 'arrow-up', expenses: 'arrow-down' } as const
const TILE_HEIGHT = 56

interface HeroTilesProps {
  totals: { incomeCents: number, expensesCents: number }
  labelOf: (flow: Flow) => string
  onPress?: (flow: Flow) => void
}

/** Income and expenses on the blue header. They go below each other when the amounts need the room. */
export const HeroTiles = ({ totals, labelOf, onPress }: HeroTilesProps): ReactNode => {
  const look = [styles.tile, { backgroundColor: useTheme().colors.appBarInset }]
  const cramped = useCramped()
  return (
    <View style={styles.tiles}>
      {FLOWS.map((flow) => {
        const content = (
          <>
            {!cramped && <Icon name={ICONS[flow]} color="onAppBarMuted" />}
            <View>
              <Text variant="bodySmall" color="onAppBarMuted">{labelOf(flow)}</Text>
              <Amount cents={totals[`${flow}Cents`]} signed color="onAppBar" />
            </View>
          </>
        )
        return onPress
          ? <Touchable key={flow} ink="onAppBar" onPress={() => onPress(flow)} style={look}>{content}</Touchable>
          : <View key={flow} accessible style={look}>{content}</View>
      })}
    </View>
  )
}

/** Keeps the place of a hero's amount and tiles until they are known. */
export const HeroBones = (): ReactNode => (
  <>
    <View style={styles.amount}><Bone width={200} height={40} color="appBarInset" /></View>
    <View style={styles.tiles}><Bone height={TILE_HEIGHT} color="appBarInset" /></View>
  </>
)

const styles = StyleSheet.create({
  amount: { paddingVertical: space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
})
