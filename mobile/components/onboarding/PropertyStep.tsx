import type { ReactNode } from 'react'
import { Button, Intro, Loaded, Point, Row, RowSection } from '@/components'
import { useDetections, useProperties } from '@/hooks/useBooks'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { api } from '@/services/api'
import { Bridge } from './Bridge'
import { StepLayout, type StepProps } from './StepLayout'

const POINTS = [['cashFlow', 'chart-box-outline'], ['rent', 'calendar-check-outline'], ['report', 'file-chart-outline']] as const

interface FoundAddressProps {
  address: string
  /** How many suggested contracts name it. */
  count: number
}

const FoundAddress = ({ address, count }: FoundAddressProps): ReactNode => {
  const add = useWrite(() => api.answerAddress({ body: { street: address, use: 'property' } }))
  return (
    <Row
      icon="map-marker-outline"
      tone="primary"
      title={address}
      detail={t('onboarding.property.contracts', { count })}
      right={(
        <Button
          compact
          mode="tonal"
          icon="plus"
          label={t('onboarding.property.addFound')}
          aria-label={t('onboarding.property.addNamed', { address })}
          busy={add.busy}
          onPress={add.run}
        />
      )}
    />
  )
}

export const PropertyStep = ({ onNext }: StepProps): ReactNode => {
  const navigation = useNavigation()
  const properties = useProperties()
  const detections = useDetections()
  const openForm = (id?: string): void => navigation.navigate('PropertyForm', id ? { id } : undefined)

  const footer = properties.data?.length ? (
    <>
      <Button mode="tonal" icon="plus" label={t('onboarding.property.another')} onPress={openForm} />
      <Button label={t('onboarding.nextReview')} onPress={onNext} />
    </>
  ) : <Button icon="plus" label={t('onboarding.property.add')} onPress={openForm} />

  return (
    <StepLayout step="property" onNext={onNext} footer={footer}>
      <Intro headline={t('onboarding.property.headline')} text={t('onboarding.property.intro')}>
        <Bridge from="home-city-outline" through="plus" />
      </Intro>
      <Loaded queries={[properties, detections]}>
        {(added, suggested) => {
          const named = suggested.flatMap(({ address }) => address ?? [])
          return added.length + named.length === 0 ? (
            <RowSection title={t('onboarding.property.meaning')}>
              {POINTS.map(([point, icon]) => (
                <Point key={point} icon={icon} title={t(`onboarding.property.${point}.title`)} text={t(`onboarding.property.${point}.text`)} />
              ))}
            </RowSection>
          ) : (
            <>
              <RowSection title={t('onboarding.property.found')}>
                {[...new Set(named)].map((address) => (
                  <FoundAddress key={address} address={address} count={named.filter((other) => other === address).length} />
                ))}
              </RowSection>
              <RowSection title={t('onboarding.property.yours')}>
                {added.map(({ id, name, city }) => (
                  <Row key={id} icon="check-bold" tone="positive" title={name} detail={city ?? undefined} onPress={() => openForm(id)} />
                ))}
              </RowSection>
            </>
          )
        }}
      </Loaded>
    </StepLayout>
  )
}
