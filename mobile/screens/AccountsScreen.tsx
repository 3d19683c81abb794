import type { ReactNode } from 'react'
import { Button, CardsSkeleton, EmptyState, Layout, Loaded, OwnerActions, RowSection, SectionTitle, Unfolding } from '@/components'
import { ConnectionCard } from '@/components/accounts/ConnectionCard'
import { SampleNotice } from '@/components/accounts/SampleNotice'
import { UnconnectedCard } from '@/components/accounts/UnconnectedCard'
import { ImportRow } from '@/components/statements/ImportRow'
import { useAccounts, useConnections, useProperties } from '@/hooks/useBooks'
import { useConsent } from '@/hooks/useConsent'
import { useList } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { TabProps } from '@/navigation/routes'
import { accountsOf } from '@/utils/accounts'

export const AccountsScreen = ({ route, navigation }: TabProps<'Accounts'>): ReactNode => {
  const consent = useConsent({ returnedWith: route.params?.consentError })
  const { data: imports = [] } = useList('listImports')
  const connect = { icon: 'plus', label: t('banks.title'), onPress: () => navigation.navigate('ConnectBank') } as const
  const importFile = { icon: 'file-upload-outline', label: t('statements.title'), onPress: () => navigation.navigate('ImportStatement') } as const

  return (
    <Layout title={t('accounts.title')} leading="logo" actions={<OwnerActions />} refreshable>
      <Loaded queries={[useConnections(), useAccounts(), useProperties()]} skeleton={<CardsSkeleton count={2} body={150} />}>
        {(connections, accounts) => (connections.length + accounts.length === 0 ? (
          <>
            <EmptyState icon="bank-outline" title={t('accounts.empty.title')} message={t('accounts.empty.message')}>
              <Button {...connect} />
              <Button mode="tonal" {...importFile} />
            </EmptyState>
            <SampleNotice />
          </>
        ) : (
          <>
            {connections.map((connection) => (
              <ConnectionCard
                key={connection.id}
                connection={connection}
                accounts={accountsOf(accounts, connection.id)}
                renewing={consent.input?.connectionId === connection.id}
                onRenew={() => consent.busy || consent.run({ bankId: connection.bankId, connectionId: connection.id })}
              />
            ))}
            {accountsOf(accounts, null).length > 0 && <SectionTitle title={t('accounts.unconnected.title')} />}
            {accountsOf(accounts, null).map((account) => <UnconnectedCard key={account.id} account={account} />)}
            <Button mode="tonal" {...connect} />
            <Button mode="outlined" {...importFile} />
            <SampleNotice />
            <Unfolding items={imports}>
              {(shown) => <RowSection title={t('statements.list')}>{shown.map((one) => <ImportRow key={one.id} imported={one} />)}</RowSection>}
            </Unfolding>
          </>
        ))}
      </Loaded>
    </Layout>
  )
}
