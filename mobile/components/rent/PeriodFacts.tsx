import type { RentPeriod } from '@mietfluss/types'
import { Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Icon, Link, Remark, Text, Touchable } from '@/components'
import { useRentChange } from '@/hooks/useRentChange'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, size, slopFor, space } from '@/theme'
import { dataLimitOf, paymentLineOf } from '@/utils/rent'

interface OwnersWordProps {
  text: string
  label: string
  disabled: boolean
  onPress: () => unknown
}

const OwnersWord = ({ text, ...link }: OwnersWordProps): ReactNode => (
  <View style={layout.row}>
    <View style={layout.fill}><Remark icon="account-check-outline" text={text} /></View>
    <Link {...link} />
  </View>
)

interface PeriodFactsProps {
  period: RentPeriod
}

/** What a month's status rests on: its payments, the owner's word, or the limits of the bank data. */
export const PeriodFacts = ({ period }: PeriodFactsProps): ReactNode => {
  const navigation = useNavigation()
  const { unmark, unlink } = useRentChange(period)
  const dataLimit = dataLimitOf(period)
  return (
    <>
      {period.payments.map((payment) => (
        <Fragment key={payment.transactionId}>
          <Touchable
            hitSlop={slopFor(size.filter)}
            onPress={() => navigation.navigate('TransactionDetail', { id: payment.transactionId })}
            style={styles.payment}
          >
            <Icon name={payment.amountCents < 0 ? 'arrow-u-left-top' : 'link-variant'} size={16} />
            <Text variant="bodySmall" muted numberOfLines={1} style={layout.fill}>{paymentLineOf(payment)}</Text>
            <Amount variant="labelMedium" cents={payment.amountCents} signed />
          </Touchable>
          {payment.linked && (
            <OwnersWord
              text={t('rent.linkedByYou')}
              label={t('rent.unlink')}
              disabled={unlink.busy}
              onPress={() => unlink.run(payment.transactionId)}
            />
          )}
        </Fragment>
      ))}
      {period.manual && <OwnersWord text={t('rent.manual')} label={t('common.undo')} disabled={unmark.busy} onPress={unmark.run} />}
      {dataLimit && <Remark icon="calendar-alert-outline" tone="warning" text={dataLimit} />}
    </>
  )
}

const styles = StyleSheet.create({
  payment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -space.sm,
    marginVertical: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
})
