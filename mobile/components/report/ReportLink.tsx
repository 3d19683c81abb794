import type { ReactNode } from 'react'
import { Row } from '@/components'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

interface ReportLinkProps {
  propertyId?: string
}

export const ReportLink = ({ propertyId }: ReportLinkProps): ReactNode => {
  const navigation = useNavigation()
  return (
    <Row
      icon="file-chart-outline"
      tone="primary"
      title={t('report.title')}
      detail={t('portfolio.reportDetail')}
      onPress={() => navigation.navigate('Report', { propertyId })}
    />
  )
}
