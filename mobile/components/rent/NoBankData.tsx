import type { ReactNode } from 'react'
import { Button, EmptyState } from '@/components'
import { useAccounts } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

interface NoBankDataProps {
  message: string
}

export const NoBankData = ({ message }: NoBankDataProps): ReactNode => {
  const navigation = useNavigation()
  const hasNoAccount = useAccounts().data?.length === 0
  return (
    <EmptyState icon="calendar-question" tone="neutral" title={t('rent.noData.title')} message={message}>
      <Button icon="file-upload-outline" label={t('statements.title')} onPress={() => navigation.navigate('ImportStatement')} />
      {hasNoAccount && <Button mode="tonal" icon="bank-outline" label={t('banks.title')} onPress={() => navigation.navigate('ConnectBank')} />}
    </EmptyState>
  )
}
