import type { RentCandidate, RentPeriod } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Amount, Button, EmptyState, Loaded, RowSection, Text, Touchable, Unfolding } from '@/components'
import { useList } from '@/hooks/useRead'
import { useRentChange } from '@/hooks/useRentChange'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, space, useTheme } from '@/theme'
import { candidatesMatching } from '@/utils/rent'

interface CandidatesProps {
  period: RentPeriod
  search: string
}

export const Candidates = ({ period, search }: CandidatesProps): ReactNode => {
  const { colors } = useTheme()
  const { link, mark } = useRentChange(period, useNavigation().goBack)
  const candidates = useList('listRentCandidates', { params: { id: period.id } }, { meta: { passing: true } })
  const matching = candidatesMatching(candidates.data ?? [], search)
  const likely = matching.filter((candidate) => candidate.likely)

  const rowOf = ({ transactionId: id, counterparty, bookingDate, remittance, amountCents }: RentCandidate): ReactNode => (
    <Touchable key={id} disabled={link.busy} aria-busy={link.input === id} onPress={() => link.run(id)} style={styles.row}>
      <View style={layout.spread}>
        <Text variant="titleSmall" style={styles.payer}>{counterparty ?? t('rent.candidates.unnamed')}</Text>
        {link.input === id ? <ActivityIndicator color={colors.primary} aria-hidden /> : <Amount cents={amountCents} signed />}
      </View>
      <Text variant="bodySmall" muted numberOfLines={2}>{[formatDay(bookingDate), remittance].filter(Boolean).join(' · ')}</Text>
    </Touchable>
  )

  return (
    <Loaded queries={[candidates]}>
      {() => (matching.length === 0 ? (
        <EmptyState icon="link-variant-off" tone="neutral" title={t('rent.candidates.none.title')} message={t('rent.candidates.none.message')}>
          {period.status !== 'paid' && <Button mode="tonal" icon="check" label={t('rent.markPaid')} busy={mark.busy} onPress={mark.run} />}
        </EmptyState>
      ) : (
        <>
          <RowSection title={t('rent.candidates.likely')}>{likely.map(rowOf)}</RowSection>
          <Unfolding items={matching.filter((candidate) => !candidate.likely)}>
            {(shown) => <RowSection title={t(likely.length > 0 ? 'rent.candidates.others' : 'rent.candidates.all')}>{shown.map(rowOf)}</RowSection>}
          </Unfolding>
        </>
      ))}
    </Loaded>
  )
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  payer: { flexGrow: 1, flexBasis: '50%' },
})
