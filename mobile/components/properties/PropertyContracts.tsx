import { type Contract, ContractType, type Property } from '@mietfluss/types'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Button, EmptyState, IconTile, Link, Loaded, RowCard, SectionTitle, Text, Touchable } from '@/components'
import { FigureLine } from '@/components/cash-flow/FigureLine'
import { FoundContracts } from '@/components/portfolio/FoundContracts'
import { useContracts, useDetections } from '@/hooks/useBooks'
import { useCramped } from '@/hooks/useCramped'
import { dotted, formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { contractIcons, layout, space } from '@/theme'
import { signedAmountOf } from '@/utils/detections'
import { intervalName } from '@/utils/intervals'

const SECTIONS = [...ContractType.options, 'ended'] as const

/** Sorts in the order of the property's `units`. Contracts without a unit come last, by counterparty. */
const sortByUnit = (contracts: Contract[], units: string[]): Contract[] => {
  const getUnitIndex = ({ unit }: Contract): number => (unit === null ? units.length : units.indexOf(unit))
  return [...contracts].sort((a, b) => getUnitIndex(a) - getUnitIndex(b) || a.counterparty.localeCompare(b.counterparty))
}

interface ContractCardProps {
  contract: Contract
}

const ContractCard = ({ contract }: ContractCardProps): ReactNode => {
  const navigation = useNavigation()
  const { id, type, status, counterparty, unit, split, amountCents, intervalMonths, startDate, endDate } = contract
  const span = t(endDate ? 'properties.contracts.until' : 'properties.contracts.since', { day: formatDay(endDate ?? startDate) })
  const cramped = useCramped(350)
  const amount = (
    <>
      <Amount cents={signedAmountOf(type, amountCents)} signed muted={status === 'ended'} />
      <Text variant="bodySmall" muted>{intervalName(intervalMonths)}</Text>
    </>
  )

  return (
    <RowCard aria-label={counterparty}>
      <Touchable onPress={() => navigation.navigate('ContractForm', { id })} style={styles.row}>
        {!cramped && <IconTile icon={contractIcons[type]} tone={status === 'ended' ? 'neutral' : 'primary'} />}
        <FigureLine figure={amount} style={layout.fill}>
          <Text variant="titleSmall">{counterparty}</Text>
          <Text variant="bodySmall" muted>{dotted(unit, span, type === 'loan' && !split && t('portfolio.unsplitLoan'))}</Text>
        </FigureLine>
      </Touchable>
      <View style={styles.links}>
        <Link label={t('properties.contracts.payments')} onPress={() => navigation.navigate('TransactionList', { contractId: id })} />
        {type === 'lease' && (
          <Link
            label={t('properties.contracts.rentAccount')}
            onPress={() => navigation.navigate('LeaseAccount', { contractId: id })}
          />
        )}
      </View>
    </RowCard>
  )
}

interface PropertyContractsProps {
  property: Property
}

export const PropertyContracts = ({ property: { id: propertyId, units } }: PropertyContractsProps): ReactNode => {
  const navigation = useNavigation()
  const isOwn = (contract: Contract): boolean => contract.propertyId === propertyId
  const add = (
    <Button
      mode="tonal"
      icon="plus"
      label={t('properties.contracts.add')}
      onPress={() => navigation.navigate('ContractForm', { propertyId })}
    />
  )

  return (
    <>
      <FoundContracts found={useDetections().data?.filter(isOwn).length ?? 0} />
      <Loaded queries={[useContracts()]}>
        {(contracts) => (contracts.some(isOwn) ? (
          <>
            {SECTIONS.map((section) => {
              const listed = contracts.filter(isOwn).filter(({ type, status }) => (status === 'ended' ? status : type) === section)
              return listed.length > 0 && (
                <Fragment key={section}>
                  <SectionTitle title={t(`properties.contracts.${section}`)} />
                  {sortByUnit(listed, units).map((contract) => <ContractCard key={contract.id} contract={contract} />)}
                </Fragment>
              )
            })}
            {add}
          </>
        ) : (
          <EmptyState icon="file-sign" title={t('properties.contracts.emptyTitle')} message={t('properties.contracts.emptyMessage')}>
            {add}
          </EmptyState>
        ))}
      </Loaded>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl, paddingHorizontal: space.lg, paddingVertical: 10 },
})
