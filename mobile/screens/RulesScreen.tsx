import type { ReactNode } from 'react'
import { EmptyState, Layout, Loaded, RowCard, SectionTitle, Text } from '@/components'
import { HomeRow } from '@/components/rules/HomeRow'
import { RuleCard } from '@/components/rules/RuleCard'
import { useList } from '@/hooks/useRead'
import { t } from '@/lang/i18n'

export const RulesScreen = (): ReactNode => (
  <Layout title={t('rules.title')}>
    <Loaded queries={[useList('listRules'), useList('listHomes')]}>
      {(rules, homes) => (
        <>
          {rules.length > 0
            ? <Text muted>{t('rules.intro')}</Text>
            : <EmptyState icon="auto-fix" title={t('rules.emptyTitle')} message={t('rules.emptyMessage')} />}
          {rules.map((rule) => <RuleCard key={rule.id} rule={rule} />)}
          {homes.length > 0 && (
            <>
              <SectionTitle large title={t('rules.homes.title')} />
              <RowCard>{homes.map((home) => <HomeRow key={home.id} home={home} />)}</RowCard>
            </>
          )}
        </>
      )}
    </Loaded>
  </Layout>
)
