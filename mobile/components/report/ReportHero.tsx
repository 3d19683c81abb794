import type { YearlyReport } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { HeroAmount, PillPicker, Text } from '@/components'
import { HeroBones, HeroTiles } from '@/components/cash-flow/HeroTiles'
import { useProperties } from '@/hooks/useBooks'
import { useToday } from '@/hooks/useToday'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'
import { reportYears } from '@/utils/reportWords'

interface ReportScope {
  year: number
  propertyId?: string
}

interface ReportHeroProps extends ReportScope {
  report?: YearlyReport
  onChange: (scope: Partial<ReportScope>) => void
}

export const ReportHero = ({ year, propertyId, report, onChange }: ReportHeroProps): ReactNode => {
  const { data: properties = [] } = useProperties()
  return (
    <>
      <View style={[layout.row, styles.scope]}>
        <PillPicker
          look="onAppBar"
          icon="calendar-blank-outline"
          label={t('report.year')}
          text={String(year)}
          options={reportYears(useToday()).map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={(picked) => onChange({ year: picked })}
          style={styles.year}
        />
        <PillPicker
          look="onAppBar"
          icon="home-outline"
          label={t('common.property')}
          options={[{ value: undefined, label: t('properties.all') }, ...properties.map(({ id, name }) => ({ value: id, label: name }))]}
          value={propertyId}
          onChange={(picked) => onChange({ propertyId: picked })}
        />
      </View>
      <Text color="onAppBarMuted">{t('report.surplus')}</Text>
      {report ? (
        <>
          <HeroAmount cents={report.surplusCents} signed />
          <HeroTiles totals={report} labelOf={(flow) => t(`report.sections.${flow}`)} />
        </>
      ) : <HeroBones />}
    </>
  )
}

const styles = StyleSheet.create({ scope: { marginBottom: space.lg }, year: { flexShrink: 0 } })
