import type { RentPeriod } from '@mietfluss/types'
import { type PropsWithChildren, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Button, ButtonRow, Card, ProgressBar, StatusChip, Text, Touchable } from '@/components'
import { useRentChange } from '@/hooks/useRentChange'
import { blockedOffline } from '@/hooks/useWrite'
import { capitalised, dotted, formatDay, formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius, space } from '@/theme'
import { needsAttention } from '@/utils/rent'
import { PeriodFacts } from './PeriodFacts'

interface PeriodCardProps extends PropsWithChildren {
  period: RentPeriod
  title: string
  place?: string
}

/** One lease's month. Its actions, and further ones as children, show by themselves where money is missing, and else on a tap. */
export const PeriodCard = ({ period, title, place, children }: PeriodCardProps): ReactNode => {
  const { id: periodId, month, status, expectedCents, paidCents, dueDate } = period
  const navigation = useNavigation()
  const { mark } = useRentChange(period)
  const [toggled, setToggled] = useState<boolean>()
  const open = toggled ?? needsAttention(period)
  const partial = status === 'partial'
  // Non-breaking spaces prevent a line break inside the due date.
  const due = t('rent.due', { day: formatDay(dueDate, 'short') }).replaceAll(' ', '\u00A0')

  return (
    <Card dense aria-label={title}>
      <Touchable aria-expanded={open} onPress={() => setToggled(!open)} style={styles.heading}>
        <View style={layout.spread}>
          <Text variant="titleMedium" style={layout.shrink}>{title}</Text>
          <Text muted tabular>
            <Amount cents={partial ? paidCents : expectedCents} />
            {partial && ` ${t('rent.of', { amount: formatMoney(expectedCents) })}`}
          </Text>
        </View>
        <View style={layout.spread}>
          <Text variant="bodySmall" muted style={styles.detail}>{place ? dotted(place, due) : capitalised(due)}</Text>
          <StatusChip status={status} />
        </View>
      </Touchable>
      {partial && <ProgressBar share={paidCents / expectedCents} label={t('rent.collected')} color="warning" />}
      <PeriodFacts period={period} />
      {open && (
        <View style={styles.actions}>
          <ButtonRow>
            {status !== 'paid' && <Button compact mode="tonal" icon="check" label={t('rent.markPaid')} busy={mark.busy} onPress={mark.run} />}
            <Button
              compact
              mode="outlined"
              icon="link-variant"
              label={t('rent.link')}
              onPress={() => blockedOffline() || navigation.navigate('LinkPayment', { periodId, month })}
            />
          </ButtonRow>
          {children}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 2, margin: -6, padding: 6, borderRadius: radius.control },
  detail: { flexGrow: 1, flexBasis: '50%' },
  actions: { gap: space.md, paddingBottom: 2 },
})
