import type { Property, RentBoard, Totals } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Amount, CardsSkeleton, Icon, Loaded, Text, Touchable } from '@/components'
import { FigureLine } from '@/components/cash-flow/FigureLine'
import { useCashFlow } from '@/hooks/useCashFlow'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, space, useTheme } from '@/theme'
import { counted } from '@/utils/reading'
import { PropertyCard } from './PropertyCard'

interface NotAssignedProps {
  month: string
  totals: Totals
}

export const NotAssigned = ({ month, totals: { count, netCents } }: NotAssignedProps): ReactNode => {
  const navigation = useNavigation()
  const { colors } = useTheme()
  return count > 0 && (
    <Touchable
      onPress={() => navigation.navigate('TransactionList', { month, propertyId: 'none' })}
      style={[layout.row, styles.apart, { borderColor: colors.outline }]}
    >
      <FigureLine figure={<Amount cents={netCents} signed color="onSurface" />} style={layout.fill}>
        <Text variant="titleSmall">{t('portfolio.notAssigned.title')}</Text>
        <Text variant="bodySmall" muted>{t('portfolio.notAssigned.detail', counted(count))}</Text>
      </FigureLine>
      <Icon name="chevron-right" />
    </Touchable>
  )
}

interface PropertyFiguresProps {
  month: string
  properties: Property[]
  board?: RentBoard
  onRent: () => void
}

/** Each property's month, their sum, and what belongs to none. */
export const PropertyFigures = ({ month, properties, board, onRent }: PropertyFiguresProps): ReactNode => {
  const navigation = useNavigation()
  return (
    <Loaded queries={[useCashFlow(month)]} skeleton={<CardsSkeleton count={properties.length} body={36} />}>
      {(cashFlow) => (
        <>
          {properties.map((property) => (
            <PropertyCard
              key={property.id}
              property={property}
              month={month}
              totals={cashFlow.properties.find(({ propertyId }) => propertyId === property.id)}
              rent={board?.byProperty[property.id]}
              onRent={onRent}
            />
          ))}
          <Touchable onPress={() => navigation.navigate('TransactionList', { month, propertyId: 'any' })} style={[layout.spread, styles.total]}>
            <Text variant="titleSmall" muted>{t('portfolio.total')}</Text>
            <Amount cents={cashFlow.netCents} signed />
          </Touchable>
          <NotAssigned month={month} totals={cashFlow.withoutProperty} />
        </>
      )}
    </Loaded>
  )
}

const styles = StyleSheet.create({
  total: { marginVertical: -space.md, paddingVertical: space.md + 1, paddingHorizontal: space.lg + 1, borderRadius: radius.control },
  apart: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    gap: space.xs,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: 10,
  },
})
