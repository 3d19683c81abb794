import { buildReportFileName } from '@mietfluss/core/report/naming'
import type { YearlyReport } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { Button, ButtonRow } from '@/components'
import { useWrite } from '@/hooks/useWrite'
import { language, t } from '@/lang/i18n'
import { api } from '@/services/api'
import { saveFile } from '@/services/saveFile'
import type { IconName } from '@/theme'

const FORMATS = ['pdf', 'csv'] as const
const ICON = Platform.select<IconName>({ ios: 'export-variant', android: 'share-variant', default: 'download' })

interface ReportDownloadsProps {
  report: YearlyReport
}

export const ReportDownloads = ({ report }: ReportDownloadsProps): ReactNode => {
  const download = useWrite(async (format: (typeof FORMATS)[number]) => {
    const request = { params: { year: report.year }, query: { propertyId: report.propertyId ?? undefined } }
    await saveFile(buildReportFileName(report, language(), format), await (format === 'pdf' ? api.getReportPdf : api.getReportCsv)(request))
  }, { refresh: false })

  return (
    <ButtonRow>
      {FORMATS.map((format) => (
        <Button
          key={format}
          mode={format === 'pdf' ? 'contained' : 'tonal'}
          icon={ICON}
          label={t(`report.${format}`)}
          aria-label={t('report.saveAs', { format: t(`report.${format}`) })}
          busy={download.input === format}
          onPress={() => download.run(format)}
        />
      ))}
    </ButtonRow>
  )
}
