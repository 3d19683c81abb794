import type { Transaction } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { HeroAmount, Text } from '@/components'
import { useAccounts } from '@/hooks/useBooks'
import { dotted, formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { accountName, partyName } from '@/utils/transactionFeed'

interface TransactionHeroProps {
  transaction: Transaction
}

export const TransactionHero = ({ transaction }: TransactionHeroProps): ReactNode => {
  const { accountId, amountCents, currency, bookingDate, sample } = transaction
  const account = useAccounts().data?.find(({ id }) => id === accountId)
  const source = accountId ? account && accountName(account) : t('transactions.detail.byHand')
  return (
    <View style={styles.hero}>
      <Text variant="titleMedium" color="onAppBar" numberOfLines={4}>{partyName(transaction)}</Text>
      <HeroAmount cents={amountCents} currency={currency} signed />
      <Text variant="bodySmall" color="onAppBarMuted">{dotted(formatDay(bookingDate, 'full'), source, sample && t('common.sample'))}</Text>
    </View>
  )
}

const styles = StyleSheet.create({ hero: { gap: 2 } })
