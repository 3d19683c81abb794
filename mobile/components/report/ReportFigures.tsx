import type { ReportSection, YearlyReport } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { RowCard, SectionTitle } from '@/components'
import { t } from '@/lang/i18n'
import { ReportRow } from './ReportRow'

interface ReportFiguresProps {
  report: YearlyReport
  onProperty: (propertyId: string) => void
}

export const ReportFigures = ({ report, onProperty }: ReportFiguresProps): ReactNode => {
  const { year, groups, properties, surplusCents, reconciliation, movedIn, movedOut } = report

  // What the tax form asks for is listed even where it is nothing.
  const sectionCard = (section: ReportSection, cents: number): ReactNode => {
    const listed = groups.filter((group) => group.section === section && (section !== 'apart' || group.lines.length > 0))
    return listed.length > 0 && (
      <RowCard aria-label={t(`report.sections.${section}`)}>
        <ReportRow strong label={t(`report.sections.${section}`)} cents={cents} />
        {listed.map(({ group, totalCents, lines }) =>
          <ReportRow key={group} label={t(`report.groups.${group}`)} cents={totalCents} lines={lines} />)}
      </RowCard>
    )
  }

  return (
    <>
      <SectionTitle large title={t('report.overview')} />
      {sectionCard('income', report.incomeCents)}
      {sectionCard('expenses', report.expensesCents)}
      {properties.length > 1 && (
        <>
          <SectionTitle large title={t('report.byProperty')} />
          <RowCard>
            {properties.map(({ propertyId, name, surplusCents: cents }) =>
              <ReportRow key={propertyId} label={name} cents={cents} onPress={() => onProperty(propertyId)} />)}
          </RowCard>
        </>
      )}
      <SectionTitle large title={t('report.reconciliation')} />
      {sectionCard('apart', reconciliation.apartCents)}
      <RowCard aria-label={t('report.reconciliation')}>
        <ReportRow label={t('report.surplus')} cents={surplusCents} />
        <ReportRow label={t('report.sections.apart')} cents={reconciliation.apartCents} />
        {movedIn.length > 0 && <ReportRow label={t('report.movedIn', { year })} cents={-reconciliation.movedInCents} lines={movedIn} />}
        {movedOut.length > 0 && <ReportRow label={t('report.movedOut', { year })} cents={reconciliation.movedOutCents} lines={movedOut} />}
        <ReportRow strong label={t('report.cashFlow', { year })} cents={reconciliation.cashFlowCents} />
      </RowCard>
    </>
  )
}
