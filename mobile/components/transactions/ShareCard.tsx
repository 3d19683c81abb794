import type { ReactNode } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { AmountField, Card, CheckboxField, IconButton, Link, SelectField, Text } from '@/components'
import { usePropertyOptions } from '@/hooks/usePropertyOptions'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'
import type { Division, DivisionValues } from '@/utils/shares'
import { categoryOptions } from './options'

interface ShareCardProps {
  control: Control<DivisionValues, unknown, Division>
  index: number
  /** The amount with which this part would make the sum right. */
  fittingCents: number | null
  onAmount: (cents: number) => void
  onRemove?: () => void
}

export const ShareCard = ({ control, index, fittingCents, onAmount, onRemove }: ShareCardProps): ReactNode => {
  const category = useWatch({ control, name: `shares.${index}.category` })
  const title = t('transactions.divide.part', { number: index + 1 })

  return (
    <Card aria-label={title}>
      <View style={layout.row}>
        <View style={[layout.spread, layout.fill]}>
          <Text role="heading" aria-level={2} variant="titleMedium">{title}</Text>
          {fittingCents !== null && (
            <Link label={t('transactions.divide.takeRest', { amount: formatMoney(fittingCents) })} onPress={() => onAmount(fittingCents)} />
          )}
        </View>
        {onRemove && (
          <IconButton
            icon="close"
            label={t('transactions.divide.remove', { number: index + 1 })}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      <AmountField control={control} name={`shares.${index}.amountCents`} label={t('transactions.entry.amount')} />
      <SelectField control={control} name={`shares.${index}.propertyId`} label={t('common.property')} options={usePropertyOptions()} />
      <SelectField control={control} name={`shares.${index}.category`} label={t('transactions.filter.category')} options={categoryOptions()} />
      {category === 'operating_cost' && (
        <CheckboxField
          control={control}
          name={`shares.${index}.repair`}
          label={t('transactions.detail.repair')}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ remove: { marginVertical: -13, marginRight: -space.md } })
