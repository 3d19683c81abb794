import type { ReactNode } from 'react'
import { Button, Card, Intro, Loaded, Point, Row, RowSection, SectionTitle } from '@/components'
import { AddressLine } from '@/components/detections/QuickSetup'
import { useDetections, useProperties } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { addressesIn } from '@/utils/detections'
import { Bridge } from './Bridge'
import { StepLayout, type StepProps } from './StepLayout'

const POINTS = [['cashFlow', 'chart-box-outline'], ['rent', 'calendar-check-outline'], ['report', 'file-chart-outline']] as const

export const PropertyStep = ({ onNext }: StepProps): ReactNode => {
  const navigation = useNavigation()
  const properties = useProperties()
  const detections = useDetections()
  const openForm = (id?: string): void => navigation.navigate('PropertyForm', id ? { id } : undefined)

  const footer = properties.data?.length
    ? <Button label={t('onboarding.nextReview')} onPress={onNext} />
    : <Button icon="plus" label={t('onboarding.property.add')} onPress={openForm} />

  return (
    <StepLayout step="property" onNext={onNext} footer={footer}>
      <Intro headline={t('onboarding.property.headline')} text={t('onboarding.property.intro')}>
        <Bridge from="home-city-outline" through="plus" />
      </Intro>
      <Loaded queries={[properties, detections]}>
        {(added, suggested) => {
          const named = addressesIn(suggested)
          return added.length + named.length === 0 ? (
            <RowSection title={t('onboarding.property.meaning')}>
              {POINTS.map(([point, icon]) => (
                <Point key={point} icon={icon} title={t(`onboarding.property.${point}.title`)} text={t(`onboarding.property.${point}.text`)} />
              ))}
            </RowSection>
          ) : (
            <>
              {named.length > 0 && (
                <>
                  <SectionTitle title={t('detections.address.title')} />
                  <Card dense>{named.map((line) => <AddressLine key={line.address} {...line} />)}</Card>
                </>
              )}
              <RowSection title={t('onboarding.property.yours')}>
                {added.map(({ id, name, city }) => (
                  <Row key={id} icon="check-bold" tone="positive" title={name} detail={city ?? undefined} onPress={() => openForm(id)} />
                ))}
              </RowSection>
              {added.length > 0 && <Button mode="tonal" icon="plus" label={t('onboarding.property.another')} onPress={openForm} />}
            </>
          )
        }}
      </Loaded>
    </StepLayout>
  )
}
