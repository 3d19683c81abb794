import type { ReactNode } from 'react'
import { FormSkeleton, Layout, Loaded } from '@/components'
import { ContractEditor } from '@/components/contracts/ContractEditor'
import { ContractGone } from '@/components/contracts/ContractGone'
import { useProperties } from '@/hooks/useBooks'
import { useContractSource } from '@/hooks/useContractSource'
import { useRead } from '@/hooks/useRead'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routes'

export const ContractFormScreen = ({ route: { params = {} } }: ScreenProps<'ContractForm'>): ReactNode => {
  const kind = (params.detectionId && 'suggested') || (params.id && 'saved') || 'new'
  const title = t(`contracts.title.${kind}`)
  const source = useContractSource(params)
  const needed = [useRead('serverInfo'), useProperties(), ...(kind === 'new' ? [] : [source])]

  return needed.every(({ data }) => data) ? <ContractEditor title={title} source={source.data ?? undefined} given={params} /> : (
    <Layout title={title} leading="close" plain>
      <Loaded queries={needed} skeleton={<FormSkeleton />}>{() => <ContractGone />}</Loaded>
    </Layout>
  )
}
