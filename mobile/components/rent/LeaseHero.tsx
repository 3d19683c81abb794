import type { Contract, LeaseAccount } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, HeroAmount, StatusChip, Text } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { useToday } from '@/hooks/useToday'
import { dotted, formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { radius, space, useTheme } from '@/theme'
import { periodOf } from '@/utils/reading'
import { balanceOf, lacksBankData, placeOf } from '@/utils/rent'

interface FigureProps {
  label: string
  cents: number
}

const Figure = ({ label, cents }: FigureProps): ReactNode => (
  <View accessible style={[styles.figure, { backgroundColor: useTheme().colors.appBarInset }]}>
    <Text variant="bodySmall" color="onAppBarMuted">{label}</Text>
    <Amount cents={cents} color="onAppBar" />
  </View>
)

interface LeaseHeroProps {
  lease: Contract
  account: LeaseAccount
}

export const LeaseHero = ({ lease, account }: LeaseHeroProps): ReactNode => {
  const { kind, cents } = balanceOf(account)
  const isBalanceKnown = !lacksBankData(lease, account.periods, useToday())
  const { startDate, endDate } = lease
  const dateRange = endDate ? periodOf({ from: startDate, to: endDate }) : t('rent.account.since', { day: formatDay(startDate) })
  return (
    <View style={styles.hero}>
      <View>
        <Text role="heading" aria-level={2} variant="titleMedium" color="onAppBar">{lease.counterparty}</Text>
        <Text variant="bodySmall" color="onAppBarMuted">{dotted(placeOf(lease, useProperties().data), dateRange)}</Text>
      </View>
      {isBalanceKnown && (
        <>
          <View accessible style={[styles.line, styles.balance]}>
            <HeroAmount cents={cents} />
            <StatusChip status={kind === 'arrears' ? 'overdue' : 'paid'} label={t(`rent.account.${kind}`)} />
          </View>
          <View style={styles.line}>
            <Figure label={t('rent.account.due')} cents={account.dueCents} />
            <Figure label={t('rent.account.paid')} cents={account.paidCents} />
          </View>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  balance: { alignItems: 'center', columnGap: space.md, rowGap: 0 },
  figure: { flexGrow: 1, minWidth: '45%', paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
})
