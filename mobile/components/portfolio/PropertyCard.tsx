import type { Property, RentSummary, Totals } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Amount, Icon, IconTile, RowCard, StatusChip, Text, Touchable } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, size, space } from '@/theme'
import { placeLine, rentHeadline } from '@/utils/propertyWords'
import { FLOWS } from '@/utils/slices'

/** The width in dp of everything beside the name: gutters, padding, icon, rent chip and chevron. */
const WIDTH_BESIDE_NAME = 240
const NAME_CHARACTER_WIDTH = 9
const MIN_INLINE_CHIP_WIDTH = 300

/** The screen width at which the rent chip fits beside `name` without breaking a word. */
const getInlineChipWidth = (name: string): number => {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length))
  return Math.max(MIN_INLINE_CHIP_WIDTH, WIDTH_BESIDE_NAME + longestWordLength * NAME_CHARACTER_WIDTH)
}

interface PropertyCardProps {
  property: Property
  month: string
  /** Absent in a month without transactions. */
  totals?: Totals
  rent?: RentSummary
  onRent: () => void
}

export const PropertyCard = ({ property, month, totals, rent, onRent }: PropertyCardProps): ReactNode => {
  const navigation = useNavigation()
  const cramped = useCramped(350)
  const stacked = useCramped(getInlineChipWidth(property.name))
  const { id, name, units } = property
  const place = placeLine(property)
  const headline = rent && rentHeadline(rent)
  const open = (): void => navigation.navigate('PropertyDetail', { id, month })
  const rentChip = headline && (
    <Touchable aria-label={t('portfolio.rent.ofProperty', { name, status: headline.label })} onPress={onRent} style={styles.rent}>
      <StatusChip {...headline} />
    </Touchable>
  )

  return (
    <RowCard aria-label={name}>
      <View style={styles.head}>
        <Touchable onPress={open} style={styles.identity}>
          {!cramped && <IconTile icon={units.length > 1 ? 'home-city-outline' : 'home-outline'} />}
          <View style={layout.fill}>
            <Text variant="titleMedium" numberOfLines={3}>{name}</Text>
            {place ? <Text variant="bodySmall" muted numberOfLines={2}>{place}</Text> : null}
          </View>
        </Touchable>
        {!stacked && rentChip}
        <Pressable aria-hidden tabIndex={-1} onPress={open} style={styles.chevron}><Icon name="chevron-right" /></Pressable>
      </View>
      {stacked && rentChip && <View style={styles.ownLine}>{rentChip}</View>}
      <View style={styles.figures}>
        {FLOWS.map((flow) => (
          <Touchable key={flow} onPress={() => navigation.navigate('TransactionList', { month, propertyId: id, flow })} style={styles.figure}>
            <Text variant="bodySmall" muted>{t(`portfolio.${flow}`)}</Text>
            <Amount cents={totals?.[`${flow}Cents`] ?? 0} signed variant={cramped ? 'bodySmall' : 'bodyMedium'} color="onSurface" />
          </Touchable>
        ))}
        <Touchable onPress={() => navigation.navigate('TransactionList', { month, propertyId: id })} style={[styles.figure, styles.net]}>
          <Text variant="bodySmall" muted>{t('portfolio.net')}</Text>
          <Amount cents={totals?.netCents ?? 0} signed variant={cramped ? 'titleSmall' : 'titleMedium'} />
        </Touchable>
      </View>
    </RowCard>
  )
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  rent: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.control },
  ownLine: { alignItems: 'flex-start', paddingHorizontal: space.lg },
  chevron: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: space.xs, paddingRight: 10 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md },
  figure: {
    minWidth: '31%',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    paddingBottom: 10,
    borderRadius: radius.control,
  },
  net: { flexGrow: 1, alignItems: 'flex-end' },
})
