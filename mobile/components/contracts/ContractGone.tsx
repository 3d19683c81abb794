import type { ReactNode } from 'react'
import { Button, EmptyState } from '@/components'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'

export const ContractGone = (): ReactNode => (
  <EmptyState icon="file-remove-outline" tone="neutral" title={t('contracts.gone.title')} message={t('contracts.gone.message')}>
    <Button mode="tonal" label={t('common.close')} onPress={useNavigation().goBack} />
  </EmptyState>
)
