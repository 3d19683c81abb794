import { type Account, type Connection, CONSENT_DAYS } from '@mietfluss/types'
import { Fragment, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, ButtonRow, Card, Divider, MoreMenu, Notice, ProgressBar, StatusChip, Text } from '@/components'
import { useSyncNow } from '@/hooks/useSyncNow'
import { useToday } from '@/hooks/useToday'
import { blockedOffline } from '@/hooks/useWrite'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, tones } from '@/theme'
import { consentToneOf, needsRenewal, syncStateOf } from '@/utils/accounts'
import { BankHeading } from '../banks/BankHeading'
import { AccountLines } from './AccountLines'
import { RemoveConnectionDialog } from './RemoveConnectionDialog'

const ConsentBar = (connection: Connection): ReactNode => {
  const { color } = tones[consentToneOf(connection)]
  return (
    <View style={styles.consent}>
      <View style={layout.spread}>
        <Text variant="labelMedium" color={color}>{t('banks.daysLeft', { count: connection.daysLeft })}</Text>
        <Text variant="bodySmall" muted>{t('accounts.consentEnds', { day: formatDay(connection.consentEndsOn) })}</Text>
      </View>
      <ProgressBar share={connection.daysLeft / CONSENT_DAYS} label={t('accounts.consent')} color={color} />
    </View>
  )
}

interface ConnectionCardProps {
  connection: Connection
  accounts: Account[]
  renewing: boolean
  onRenew: () => unknown
}

export const ConnectionCard = ({ connection, accounts, renewing, onRenew }: ConnectionCardProps): ReactNode => {
  const { bankName, sample, status, syncing, problem } = connection
  const navigation = useNavigation()
  const today = useToday()
  const sync = useSyncNow(connection)
  const [removing, setRemoving] = useState(false)
  const addHistory = (): void => navigation.navigate('ImportStatement', accounts.length === 1 ? { accountId: accounts[0]?.id } : undefined)

  return (
    <Card aria-label={bankName}>
      <BankHeading
        name={bankName}
        sample={sample}
        detail={syncStateOf(connection, today)}
        status={<StatusChip status={status} />}
        right={(
          <MoreMenu
            name={bankName}
            actions={[
              { icon: 'shield-refresh-outline', label: t('accounts.renewEarly'), onPress: onRenew },
              { icon: 'history', label: t('accounts.history'), onPress: addHistory },
              { icon: 'link-variant-off', label: t('accounts.remove.action'), destructive: true, onPress: () => setRemoving(!blockedOffline()) },
            ]}
          />
        )}
      />
      {status !== 'expired' && <ConsentBar {...connection} />}
      {problem && <Notice tone={status === 'error' ? 'error' : 'warning'} message={problem.message} />}
      {accounts.map((account, index) => (
        <Fragment key={account.id}>
          {index > 0 && <Divider />}
          <AccountLines account={account} connection={connection} />
        </Fragment>
      ))}
      <ButtonRow>
        {(renewing || needsRenewal(connection, accounts)) && (
          <Button compact icon="shield-refresh-outline" label={t('accounts.renew')} busy={renewing} onPress={onRenew} />
        )}
        {status !== 'expired' && (
          <Button compact mode="outlined" icon="sync" label={t('accounts.sync')} busy={syncing || sync.busy} onPress={sync.run} />
        )}
      </ButtonRow>
      {removing && <RemoveConnectionDialog connection={connection} onClose={() => setRemoving(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({ consent: { gap: 6 } })
