import { totalOf } from '@mietfluss/core/terms'
import type { Amounts } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Amount, Notice, Text } from '@/components'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, radius, space, useTheme } from '@/theme'
import { fittingBaseRent } from '@/utils/contractTerms'

interface LeaseTotalProps {
  before?: Partial<Amounts>
}

/** Bookings seldom tell the utilities, so typing them offers to take them out of the base rent. */
export const LeaseTotal = ({ before = {} }: LeaseTotalProps): ReactNode => {
  const { colors } = useTheme()
  const { control, setValue } = useFormContext<Amounts>()
  const values = useWatch({ control })
  const baseRentCents = fittingBaseRent(values, before)
  return (
    <>
      <View accessible style={[layout.spread, styles.total, { backgroundColor: colors.surfaceVariant }]}>
        <Text muted style={layout.shrink}>{t('contracts.total')}</Text>
        <Amount cents={totalOf('lease', values) || 0} />
      </View>
      {baseRentCents !== undefined && (
        <Notice
          message={t('contracts.differs', { amount: formatMoney(totalOf('lease', before)) })}
          action={{
            label: t('contracts.setBaseRent', { amount: formatMoney(baseRentCents) }),
            onPress: () => setValue('baseRentCents', baseRentCents, { shouldDirty: true, shouldValidate: true }),
          }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ total: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.control } })
