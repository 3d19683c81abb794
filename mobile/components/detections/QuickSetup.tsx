import type { Detection } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Card, MoreMenu, Text } from '@/components'
import { useAddressAnswer } from '@/hooks/useAddressAnswer'
import { useAlertOffer } from '@/hooks/useAlertOffer'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { acceptClear } from '@/services/acceptClear'
import { layout, space } from '@/theme'
import { addressesIn, clearOnes } from '@/utils/detections'
import { toast } from '@/utils/toast'

interface AddressLineProps {
  address: string
  count: number
}

export const AddressLine = ({ address, count }: AddressLineProps): ReactNode => {
  const answer = useAddressAnswer(address)
  return (
    <View style={layout.spread}>
      <View style={styles.address}>
        <Text variant="titleSmall">{address}</Text>
        <Text variant="bodySmall" muted>{t('detections.address.contracts', { count })}</Text>
      </View>
      <View style={styles.answers}>
        <Button
          compact
          mode="tonal"
          icon="plus"
          label={t('detections.address.add')}
          aria-label={t('detections.address.addNamed', { address })}
          busy={answer.busy}
          onPress={() => answer.run('property')}
          style={styles.add}
        />
        <MoreMenu name={address} actions={[{ icon: 'home-account', label: t('detections.address.home'), onPress: () => answer.run('home') }]} />
      </View>
    </View>
  )
}

interface QuickSetupProps {
  detections: Detection[]
  /** All suggestions have been accepted, each with its property. */
  onEmptied?: () => void
}

/** The short way through the inbox: the properties and contracts that leave no doubt, one by one or all at once. */
export const QuickSetup = ({ detections, onEmptied }: QuickSetupProps): ReactNode => {
  const offerAlerts = useAlertOffer()
  const clear = clearOnes(detections)
  const addresses = addressesIn(clear)
  const acceptAll = useWrite(acceptClear, {
    onDone: (contracts) => {
      if (contracts.length === 0) {
        toast.info(t('common.alreadyDone'))
        return
      }
      toast.success(t('detections.all.done', { count: contracts.length }))
      if (contracts.some(({ type }) => type === 'lease')) {
        offerAlerts()
      }
      if (contracts.filter(({ propertyId }) => propertyId).length === detections.length) {
        onEmptied?.()
      }
    },
  })

  return (clear.length > 1 || addresses.length > 0) && (
    <Card dense>
      {addresses.length > 0 && <Text role="heading" aria-level={2} variant="labelMedium" muted>{t('detections.address.title')}</Text>}
      {addresses.map((line) => <AddressLine key={line.address} {...line} />)}
      {clear.length > 1 && (
        <>
          <Button
            icon="check-all"
            label={t(clear.length === detections.length ? 'detections.all.accept' : 'detections.all.acceptClear', { count: clear.length })}
            busy={acceptAll.busy}
            onPress={() => acceptAll.run(clear)}
            style={styles.all}
          />
          <Text variant="bodySmall" muted align="center">
            {addresses.length > 0 ? t('detections.all.adds', { count: addresses.length }) : t('detections.all.editable')}
          </Text>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  address: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  answers: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  add: { paddingRight: space.md },
  all: { marginTop: space.xs },
})
