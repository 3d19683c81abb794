import type { CashFlow, Contract, Property, RentBoard, Totals } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Card, Link, Remark, Row, RowCard, SectionTitle } from '@/components'
import { CategoryTotals } from '@/components/cash-flow/CategoryTotals'
import { TwelveMonths } from '@/components/cash-flow/TwelveMonths'
import { ReportLink } from '@/components/report/ReportLink'
import { useDetections } from '@/hooks/useBooks'
import { useList } from '@/hooks/useRead'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { sumPaymentsFromOtherMonths } from '@/utils/rent'
import { FoundContracts } from './FoundContracts'
import { OpenMatters } from './OpenMatters'
import { PropertyFigures } from './PropertyFigures'
import { RentSummaryCard } from './RentSummaryCard'

interface PortfolioOverviewProps {
  month: string
  twelveMonths: CashFlow
  totals?: Totals
  properties: Property[]
  contracts: Contract[]
  board?: RentBoard
  hasBank: boolean
  onMonth: (month: string) => void
}

export const PortfolioOverview = ({ month, twelveMonths, totals, properties, contracts, board, hasBank, onMonth }: PortfolioOverviewProps): ReactNode => {
  const navigation = useNavigation()
  const { data: detections = [] } = useDetections()
  const { data: proposals = [] } = useList('listProposals')
  const hasLeases = contracts.some(({ type }) => type === 'lease')
  const hasUnsplitInstalments = twelveMonths.months.some(({ unsplitLoanCents }) => unsplitLoanCents !== 0)
  const unsplitLoanIds = contracts.filter(({ type, status, split }) => type === 'loan' && status === 'active' && !split).map(({ id }) => id)
  const otherMonthRentCents = sumPaymentsFromOtherMonths(board?.items ?? [])
  const found = <FoundContracts found={detections.length} changes={proposals.length} />
  const openRent = (): void => navigation.navigate('Tabs', { screen: 'Rent', params: { month } }, { pop: true })

  return (
    <>
      {!hasBank && (
        <RowCard>
          <Row
            icon="bank-outline"
            tone="primary"
            title={t('portfolio.connectBank')}
            detail={t('portfolio.connectBankDetail')}
            onPress={() => navigation.navigate('ConnectBank')}
          />
        </RowCard>
      )}
      {hasLeases ? <RentSummaryCard board={board} onPress={openRent} /> : found}
      <Card dense><TwelveMonths cashFlow={twelveMonths} selected={month} onSelect={onMonth} /></Card>
      {otherMonthRentCents > 0 && (
        <Remark icon="information-outline" text={t('portfolio.rent.otherMonth', { amount: formatMoney(otherMonthRentCents) })} />
      )}
      {hasLeases && found}
      <OpenMatters
        earlierRents={board?.earlierOpen.length ?? 0}
        toReview={twelveMonths.toReviewCount}
        unplacedContracts={contracts.filter(({ propertyId, status }) => !propertyId && status === 'active').length}
        unsplitLoanIds={hasUnsplitInstalments ? unsplitLoanIds : []}
        onRent={openRent}
      />
      <SectionTitle
        large
        title={t('portfolio.properties')}
        right={<Link icon="plus" label={t('portfolio.addProperty')} onPress={() => navigation.navigate('PropertyForm')} />}
      />
      <PropertyFigures month={month} properties={properties} board={board} onRent={openRent} />
      {totals && totals.count > 0 && (
        <>
          <SectionTitle large title={t('portfolio.byCategory')} />
          <CategoryTotals totals={totals} scope={{ month, propertyId: 'any' }} />
        </>
      )}
      <RowCard>
        <ReportLink />
        <Row
          icon="text-box-search-outline"
          tone="primary"
          title={t('detections.title')}
          detail={t('portfolio.detectionsDetail')}
          onPress={() => navigation.navigate('Detections')}
        />
      </RowCard>
    </>
  )
}
