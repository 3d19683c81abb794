import type { Transaction } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Card, Notice, Text } from '@/components'
import { FigureLine } from '@/components/cash-flow/FigureLine'
import { SliceIcon, useSliceColors } from '@/components/cash-flow/SliceIcon'
import { useProperties } from '@/hooks/useBooks'
import { useLinkableContracts } from '@/hooks/useTransactions'
import { dotted, formatPercent } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, space } from '@/theme'
import { propertyNameOf } from '@/utils/propertyWords'
import { explainCategory } from '@/utils/reasons'
import { isDivided } from '@/utils/shares'
import { sliceName, sliceOf } from '@/utils/slices'
import { filterParts } from '@/utils/transactionParts'

interface TransactionPartsProps {
  transaction: Transaction
}

/** What the bank says, how the amount is split, and why. */
export const TransactionParts = ({ transaction }: TransactionPartsProps): ReactNode => {
  const navigation = useNavigation()
  const sliceColors = useSliceColors()
  const { data: properties = [] } = useProperties()
  const { remittance, amountCents, currency, splitKnown, reason, propertyId } = transaction
  const contract = useLinkableContracts().find(({ id }) => id === transaction.contractId)
  const parts = filterParts(transaction).map((part) => ({ ...part, slice: sliceOf(part.category, splitKnown) }))
  const isSplit = parts.length > 1 && amountCents !== 0

  const splitLoan = (): void => navigation.navigate('ContractForm', contract
    ? { [contract.status === 'suggested' ? 'detectionId' : 'id']: contract.id }
    : { type: 'loan', propertyId: propertyId ?? undefined })

  return (
    <Card style={styles.card}>
      {remittance ? (
        <View style={styles.reference}>
          <Text variant="bodySmall" muted>{t('transactions.detail.reference')}</Text>
          <Text selectable>{remittance}</Text>
        </View>
      ) : null}
      {isSplit && (
        <View style={styles.bar}>
          {parts.map((part, index) => (
            <View key={index} style={[styles.segment, { flexGrow: Math.abs(part.amountCents), backgroundColor: sliceColors[part.slice] }]} />
          ))}
        </View>
      )}
      {parts.map((part, index) => (
        <View key={index} accessible style={layout.row}>
          <SliceIcon slice={part.slice} />
          <FigureLine figure={<Amount cents={part.amountCents} currency={currency} signed />} style={layout.fill}>
            <Text>
              {sliceName(part.slice)}
              {isSplit && <Text muted> · {formatPercent((100 * part.amountCents) / amountCents)}</Text>}
            </Text>
            {isDivided(transaction) && (
              <Text variant="bodySmall" muted>{dotted(propertyNameOf([part.propertyId], properties), part.repair && t('rules.repair'))}</Text>
            )}
          </FigureLine>
        </View>
      ))}
      <Notice action={splitKnown ? undefined : { label: t('transactions.detail.splitLoan'), trailingIcon: 'chevron-right', onPress: splitLoan }}>
        <Text variant="bodySmall" color="primary" style={styles.reason}>
          <Text variant="labelMedium" color="primary">{t('transactions.detail.why')}</Text> {explainCategory(reason, contract)}
        </Text>
      </Notice>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  reference: { gap: 2 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 0, height: space.sm, minWidth: space.xs, borderRadius: radius.pill },
  reason: { paddingTop: 2 },
})
