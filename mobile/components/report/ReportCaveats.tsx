import { type Caveat, listCaveats } from '@mietfluss/core/report/notes'
import { noteTexts } from '@mietfluss/core/report/noteTexts'
import type { YearlyReport } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Link, Notice, Text } from '@/components'
import { useToday } from '@/hooks/useToday'
import { formatMoney } from '@/lang/format'
import { language, t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { space } from '@/theme'
import { formatMonthRanges } from '@/utils/reportWords'
import { filtersForSlice } from '@/utils/slices'

interface ReportCaveatsProps {
  report: YearlyReport
}

/** What is still open in this report, each with the way to settle it. */
export const ReportCaveats = ({ report }: ReportCaveatsProps): ReactNode => {
  const navigation = useNavigation()
  const caveats = listCaveats(report, useToday(), { language: language(), formatMoney, formatMonths: formatMonthRanges })
  const remedies: Partial<Record<Caveat['kind'], { label: string, onPress: () => void }>> = {
    withoutData: { label: t('transactions.empty.import'), onPress: () => navigation.navigate('ImportStatement') },
    toReview: { label: t('report.open.review'), onPress: () => navigation.navigate('TransactionList', { toReview: 'true' }) },
    unsplitLoan: {
      label: t('report.open.showInstalments'),
      onPress: () => navigation.navigate('TransactionList', { propertyId: report.propertyId ?? 'any', ...filtersForSlice('unsplit_loan') }),
    },
  }

  return (
    <>
      {report.sample && <Notice tone="neutral" icon="flask-outline" message={t('report.sample')} />}
      {caveats.length > 0 && (
        <Notice tone="warning" title={t('report.open.title')}>
          {caveats.map(({ kind, text }) => (
            <View key={kind} style={styles.paragraph}>
              <Text color="warning">{text}</Text>
              {remedies[kind] && <View style={styles.remedy}><Link color="warning" trailingIcon="chevron-right" {...remedies[kind]} /></View>}
            </View>
          ))}
        </Notice>
      )}
    </>
  )
}

/** What holds for every report. */
export const ReportNotes = (): ReactNode => (
  <Notice tone="neutral" title={t('report.notesTitle')}>
    {noteTexts[language()].general.map((note) => <Text key={note} muted style={styles.paragraph}>{note}</Text>)}
  </Notice>
)

const styles = StyleSheet.create({ paragraph: { marginTop: space.xs, gap: 2 }, remedy: { flexDirection: 'row' } })
