import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { HeaderAction, Layout, Loaded } from '@/components'
import { ContractGone } from '@/components/contracts/ContractGone'
import { LeaseHero } from '@/components/rent/LeaseHero'
import { LeaseMonths } from '@/components/rent/LeaseMonths'
import { useContracts } from '@/hooks/useBooks'
import { useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'
import { itemOf } from '@/utils/itemOf'

export const LeaseAccountScreen = ({ route: { params: { contractId: id } }, navigation }: ScreenProps<'LeaseAccount'>): ReactNode => {
  const contract = itemOf(useContracts(), id)
  const lease = contract.data?.type === 'lease' ? contract.data : undefined
  const gone = contract.data !== undefined && !lease
  // Not while its form lies on top, where the lease may just have been deleted.
  const account = useRead('getLeaseAccount', { params: { id } }, { enabled: useIsFocused() && !gone })
  const edit = (): void => navigation.navigate('ContractForm', { id }, { pop: true })
  return (
    <Layout
      title={t('rent.account.title')}
      scrolledSubtitle={lease?.counterparty}
      actions={lease && <HeaderAction icon="pencil-outline" label={t('contracts.title.saved')} onPress={edit} />}
      hero={lease && account.data && <LeaseHero lease={lease} account={account.data} />}
      refreshable
    >
      {gone ? <ContractGone /> : (
        <Loaded queries={[account, contract]}>{({ periods }) => lease && <LeaseMonths lease={lease} periods={periods} />}</Loaded>
      )}
    </Layout>
  )
}
