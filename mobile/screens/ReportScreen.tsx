import { formatReportScope } from '@mietfluss/core/report/naming'
import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Layout, Loaded } from '@/components'
import { ReportCaveats, ReportNotes } from '@/components/report/ReportCaveats'
import { ReportDownloads } from '@/components/report/ReportDownloads'
import { ReportFigures } from '@/components/report/ReportFigures'
import { ReportHero } from '@/components/report/ReportHero'
import { useRead } from '@/hooks/useRead'
import { useToday } from '@/hooks/useToday'
import { dotted } from '@/lang/format'
import { language, t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { isEmptyReport, likeliestYear } from '@/utils/reportWords'

export const ReportScreen = ({ route, navigation }: ScreenProps<'Report'>): ReactNode => {
  const today = useToday()
  const { year = likeliestYear(today), propertyId } = route.params ?? {}
  const query = useRead('getReport', { params: { year }, query: { propertyId } })

  return (
    <Layout
      title={t('report.title')}
      hero={<ReportHero year={year} propertyId={propertyId} report={query.data} onChange={navigation.setParams} />}
      scrolledSubtitle={dotted(String(year), query.data && formatReportScope(query.data, language()))}
      footer={query.data && !isEmptyReport(query.data) && <ReportDownloads report={query.data} />}
      refreshable
    >
      <Loaded queries={[query]} skeleton={<CardsSkeleton body={72} />}>
        {(report) => (isEmptyReport(report) ? (
          <EmptyState icon="file-chart-outline" title={t('report.emptyTitle', { year })} message={t('report.emptyMessage')}>
            {report.toReview.count > 0 && (
              <Button label={t('report.open.review')} onPress={() => navigation.navigate('TransactionList', { toReview: 'true' })} />
            )}
            <Button
              mode="tonal"
              icon="file-upload-outline"
              label={t('transactions.empty.import')}
              onPress={() => navigation.navigate('ImportStatement')}
            />
          </EmptyState>
        ) : (
          <>
            <ReportCaveats report={report} />
            <ReportFigures report={report} onProperty={(id) => navigation.push('Report', { year, propertyId: id })} />
            <ReportNotes />
          </>
        ))}
      </Loaded>
    </Layout>
  )
}
