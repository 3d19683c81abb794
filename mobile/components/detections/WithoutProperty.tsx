import type { ReactNode } from 'react'
import { Remark, Row, RowSection } from '@/components'
import { useContracts } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { contractIcons } from '@/theme'
import { typeAndAmountOf } from '@/utils/detections'

/** Saved contracts that no property's page lists. */
export const WithoutProperty = (): ReactNode => {
  const navigation = useNavigation()
  const contracts = useContracts().data?.filter(({ propertyId }) => !propertyId) ?? []
  return contracts.length > 0 && (
    <>
      <RowSection title={t('detections.unassigned.title')}>
        {contracts.map((contract) => (
          <Row
            key={contract.id}
            icon={contractIcons[contract.type]}
            tone="primary"
            title={contract.counterparty}
            detail={typeAndAmountOf(contract)}
            onPress={() => navigation.navigate('ContractForm', { id: contract.id })}
          />
        ))}
      </RowSection>
      <Remark icon="information-outline" text={t('detections.unassigned.hint')} />
    </>
  )
}
