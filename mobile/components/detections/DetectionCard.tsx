import type { Detection } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, ButtonRow, Card, Divider, PillPicker, Remark, Text, Touchable } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { useDismissal } from '@/hooks/useDismissal'
import { usePropertyChoices } from '@/hooks/usePropertyChoices'
import { blockedOffline, useWrite } from '@/hooks/useWrite'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { api } from '@/services/api'
import { layout, radius, space } from '@/theme'
import { NEW_PROPERTY, suggestedPropertyOf } from '@/utils/detections'
import { intervalName } from '@/utils/intervals'
import { ContractHeading } from './ContractHeading'
import { MonthDots } from './MonthDots'
import { OpenQuestion } from './OpenQuestion'

interface DetectionCardProps {
  detection: Detection
}

export const DetectionCard = ({ detection }: DetectionCardProps): ReactNode => {
  const { id, type, counterparty: name, amountCents, transactionIds, intervalMonths, endDate, address } = detection
  const navigation = useNavigation()
  const largeText = useCramped(280)
  const { dismiss } = useDismissal(detection)
  // An address stays on offer until it is answered for, so "no property" could not hold beside it.
  const choices = usePropertyChoices(address).filter(({ value }) => value !== null || !address)
  const assign = useWrite((body: Pick<Detection, 'propertyId'>) => api.changeDetection({ params: { id }, body }))
  const accept = (endedOn?: string): unknown =>
    blockedOffline() || navigation.navigate('ContractForm', { detectionId: id, ...(endedOn && { endDate: endedOn }) })

  return (
    <Card aria-label={name} style={styles.card}>
      <Touchable
        accessibilityHint={t('detections.showsPayments')}
        onPress={() => navigation.navigate('TransactionList', { contractId: id })}
        style={styles.facts}
      >
        <ContractHeading type={type} name={name} cents={amountCents} payments={transactionIds.length} interval={intervalName(intervalMonths)} />
        <MonthDots detection={detection} />
        {endDate && <Remark icon="calendar-remove-outline" text={t('detections.ended', { day: formatDay(endDate) })} />}
      </Touchable>
      {detection.question ? <OpenQuestion detection={detection} onAccept={accept} /> : <Divider />}
      <View style={[layout.spread, !largeText && styles.oneLine]}>
        <Text variant="bodySmall" muted style={styles.label}>{t('detections.property')}</Text>
        <PillPicker
          label={t('detections.propertyOf', { name })}
          icon={address ? 'home-plus-outline' : 'home-outline'}
          options={choices}
          value={assign.input ? assign.input.propertyId : suggestedPropertyOf(detection)}
          onChange={(propertyId) => propertyId === NEW_PROPERTY || assign.run({ propertyId })}
        />
      </View>
      <ButtonRow>
        <Button compact mode="outlined" label={t('detections.dismiss')} busy={dismiss.busy} onPress={dismiss.run} />
        <Button compact label={t('detections.accept')} busy={assign.busy} onPress={accept} />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  oneLine: { flexWrap: 'nowrap' },
  label: { flexShrink: 0 },
  facts: { gap: space.md, margin: -space.sm, padding: space.sm, borderRadius: radius.control },
})
