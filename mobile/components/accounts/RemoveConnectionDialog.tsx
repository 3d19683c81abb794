import type { Connection } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ConfirmDialog, Radio } from '@/components'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'

const CHOICES = ['keep', 'delete'] as const

interface RemoveConnectionDialogProps {
  connection: Connection
  onClose: () => void
}

export const RemoveConnectionDialog = ({ connection: { id, bankName }, onClose }: RemoveConnectionDialogProps): ReactNode => {
  const [transactions, setTransactions] = useState<(typeof CHOICES)[number]>('keep')
  const remove = useWrite(() => api.removeConnection({ params: { id }, query: { transactions } }), {
    success: t('accounts.remove.done'),
    onDone: onClose,
  })
  return (
    <ConfirmDialog
      title={t('accounts.remove.title')}
      message={t('accounts.remove.message', { bank: bankName })}
      confirmLabel={t('accounts.remove.confirm')}
      destructive
      busy={remove.busy}
      onConfirm={remove.run}
      onCancel={onClose}
    >
      <View role="radiogroup" aria-label={t('common.tabs.Transactions')}>
        {CHOICES.map((choice) => (
          <Radio
            key={choice}
            label={t(`accounts.remove.${choice}`)}
            detail={t(`accounts.remove.${choice}Detail`)}
            value={transactions === choice}
            onChange={() => setTransactions(choice)}
          />
        ))}
      </View>
    </ConfirmDialog>
  )
}
