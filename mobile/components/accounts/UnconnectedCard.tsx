import type { Account } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Button, Card, IconTile, MoreMenu } from '@/components'
import { useAskFirst } from '@/hooks/useAskFirst'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { api } from '@/services/api'
import { BankHeading } from '../banks/BankHeading'
import { AccountLines } from './AccountLines'

interface UnconnectedCardProps {
  account: Account
}

/** An account known from statements, or kept after its connection was removed. It has no consent to renew. */
export const UnconnectedCard = ({ account }: UnconnectedCardProps): ReactNode => {
  const navigation = useNavigation()
  const remove = useWrite(() => api.deleteAccount({ params: { id: account.id } }), { success: t('accounts.unconnected.deleted') })
  const bankName = account.bankName ?? t('accounts.unconnected.bank')
  const openImport = (): void => navigation.navigate('ImportStatement', { accountId: account.id })

  const askToDelete = useAskFirst({
    title: t('accounts.unconnected.question'),
    message: t('accounts.unconnected.message', { iban: account.ibanMasked }),
    confirmLabel: t('common.delete'),
  }, remove.run)

  return (
    <Card aria-label={bankName}>
      <BankHeading
        name={bankName}
        tile={account.bankName ? undefined : <IconTile icon="bank-outline" />}
        sample={account.sample}
        detail={t('accounts.unconnected.detail')}
        right={(
          <MoreMenu
            name={bankName}
            actions={[
              { icon: 'history', label: t('accounts.history'), onPress: openImport },
              { icon: 'trash-can-outline', label: t('accounts.unconnected.delete'), destructive: true, onPress: askToDelete },
            ]}
          />
        )}
      />
      <AccountLines account={account} />
      <Button
        compact
        mode="outlined"
        icon="file-upload-outline"
        label={t('accounts.unconnected.update')}
        busy={remove.busy}
        onPress={openImport}
      />
    </Card>
  )
}
