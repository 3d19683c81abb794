import { totalOf } from '@mietfluss/core/terms'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Notice, Text } from '@/components'
import type { ContractForm } from '@/hooks/useContractForm'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, radius, space, useTheme } from '@/theme'
import { isDetection } from '@/utils/contractForm'
import { fittingBaseRent, isDivided } from '@/utils/contractTerms'

/** Bookings seldom tell the utilities, so typing them offers to take them out of the base rent. */
export const LeaseTotal = ({ source, values, fill }: ContractForm): ReactNode => {
  const { colors } = useTheme()
  const paidCents = source && (isDetection(source) || !isDivided('lease', source)) ? source.amountCents : 0
  const baseRentCents = fittingBaseRent(values, paidCents)
  return (
    <>
      <View accessible style={[layout.spread, styles.total, { backgroundColor: colors.surfaceVariant }]}>
        <Text muted style={layout.shrink}>{t('contracts.total')}</Text>
        <Amount cents={totalOf('lease', values) || 0} />
      </View>
      {baseRentCents !== undefined && (
        <Notice
          message={t('contracts.differs', { amount: formatMoney(paidCents) })}
          action={{ label: t('contracts.setBaseRent', { amount: formatMoney(baseRentCents) }), onPress: () => fill({ baseRentCents }) }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ total: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.control } })
