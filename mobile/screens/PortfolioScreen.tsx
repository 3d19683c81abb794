import { monthOf } from '@mietfluss/core/calendar'
import { type ReactNode, useState } from 'react'
import { CardsSkeleton, Layout, Loaded, OwnerActions } from '@/components'
import { EmptyPortfolio } from '@/components/portfolio/EmptyPortfolio'
import { PortfolioHero } from '@/components/portfolio/PortfolioHero'
import { PortfolioNotices } from '@/components/portfolio/PortfolioNotices'
import { PortfolioOverview } from '@/components/portfolio/PortfolioOverview'
import { useAccounts, useContracts, useProperties, useRentBoard } from '@/hooks/useBooks'
import { useTwelveMonths } from '@/hooks/useCashFlow'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'

export const PortfolioScreen = (): ReactNode => {
  const today = useToday()
  const [month = monthOf(today), setMonth] = useState<string>()
  const { query, totals } = useTwelveMonths(month)
  const { data: board } = useRentBoard(month)

  return (
    <Layout
      title={t('portfolio.title')}
      leading="logo"
      actions={<OwnerActions />}
      hero={<PortfolioHero month={month} totals={totals} onMonth={setMonth} />}
      scrolledSubtitle={formatMonth(month)}
      refreshable
    >
      <Loaded queries={[query, useProperties(), useAccounts(), useContracts()]} skeleton={<CardsSkeleton body={72} />}>
        {(twelveMonths, properties, accounts, contracts) => (
          <>
            <PortfolioNotices sample={twelveMonths.sample} otherCurrencies={twelveMonths.otherCurrencies} />
            {properties.length === 0 ? <EmptyPortfolio month={month} hasBank={accounts.length > 0} /> : (
              <PortfolioOverview
                month={month}
                twelveMonths={twelveMonths}
                totals={totals}
                properties={properties}
                contracts={contracts}
                board={board}
                hasBank={accounts.length > 0}
                onMonth={setMonth}
              />
            )}
          </>
        )}
      </Loaded>
    </Layout>
  )
}
