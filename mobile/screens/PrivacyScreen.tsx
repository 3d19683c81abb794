import { CONSENT_DAYS } from '@mietfluss/types'
import { openURL } from 'expo-linking'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Card, CardsSkeleton, Layout, Link, Loaded, Point, RowSection, SectionTitle, Text } from '@/components'
import { useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import { layout } from '@/theme'

const TOPICS = [
  ['stored', 'database-outline'],
  ['purpose', 'target'],
  ['bank', 'bank-outline'],
  ['others', 'eye-off-outline'],
  ['security', 'shield-lock-outline'],
  ['retention', 'calendar-clock-outline'],
  ['rights', 'scale-balance'],
] as const

export const PrivacyScreen = (): ReactNode => (
  <Layout title={t('privacy.title')}>
    <SectionTitle title={t('privacy.controller')} />
    <Loaded queries={[useRead('serverInfo')]} skeleton={<CardsSkeleton count={1} />}>
      {({ operator: { name, address, email } }) => (
        <Card dense>
          {name ? <Text variant="titleMedium" selectable>{name}</Text> : null}
          {address ? <Text muted selectable>{address}</Text> : null}
          {email ? (
            <View style={layout.row}>
              <Link role="link" icon="email-outline" label={email} onPress={() => openURL(`mailto:${email}`)} />
            </View>
          ) : null}
          {!name && !address && !email && <Text muted>{t('privacy.noOperator')}</Text>}
        </Card>
      )}
    </Loaded>
    <RowSection title={t('privacy.handling')}>
      {TOPICS.map(([topic, icon]) => (
        <Point key={topic} icon={icon} title={t(`privacy.topics.${topic}.title`)} text={t(`privacy.topics.${topic}.text`, { days: CONSENT_DAYS })} />
      ))}
    </RowSection>
  </Layout>
)
