import type { RentSummary } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Bone, HeroAmount, MonthPicker, MonthSwipeArea, ProgressBar, Text } from '@/components'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'
import { collectionOf } from '@/utils/rent'

const CollectedAmount = ({ paidCents, expectedCents }: RentSummary): ReactNode => (expectedCents > 0 ? (
  <>
    <HeroAmount variant="headlineSmall" cents={paidCents} />
    <Text color="onAppBarMuted" tabular>{t('rent.ofExpected', { amount: formatMoney(expectedCents) })}</Text>
  </>
) : <Text variant="headlineSmall" color="onAppBar">–</Text>)

interface RentHeroProps {
  month: string
  onMonth: (month: string) => void
  /** Undefined while it loads. */
  summary?: RentSummary
  /** True if `summary` includes every lease that runs in `month`. */
  isComplete: boolean
}

export const RentHero = ({ month, onMonth, summary, isComplete }: RentHeroProps): ReactNode => {
  const collection = summary && collectionOf(summary)
  const showsOpenAmount = summary && summary.expectedCents > 0 && (isComplete || summary.paidCents < summary.expectedCents)
  return (
    <MonthSwipeArea month={month} onChange={onMonth} style={styles.hero}>
      <View style={layout.spread}>
        <Text color="onAppBarMuted">{t('rent.collected')}</Text>
        <MonthPicker month={month} onChange={onMonth} />
      </View>
      <View accessible style={styles.amounts}>
        {summary ? <CollectedAmount {...summary} /> : <Bone width="60%" height={32} color="appBarInset" />}
      </View>
      <ProgressBar share={collection?.share ?? 0} label={t('rent.collected')} color="appBarAccent" track="appBarInset" height={8} />
      <View style={[layout.spread, styles.counts]}>
        <Text variant="bodySmall" color="onAppBarMuted">{collection?.paid}</Text>
        <Text variant="bodySmall" color="onAppBarMuted" tabular>{showsOpenAmount && collection?.open}</Text>
      </View>
    </MonthSwipeArea>
  )
}

const styles = StyleSheet.create({
  hero: { gap: space.sm },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm, marginTop: -6 },
  counts: { minHeight: space.lg },
})
