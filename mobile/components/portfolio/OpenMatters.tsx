import type { ReactNode } from 'react'
import { Row, RowCard } from '@/components'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { counted } from '@/utils/reading'

interface OpenMattersProps {
  earlierRents: number
  toReview: number
  unplacedContracts: number
  unsplitLoanIds: string[]
  onRent: () => void
}

/** What waits for the owner, whichever month it is from. */
export const OpenMatters = ({ earlierRents, toReview, unplacedContracts, unsplitLoanIds, onRent }: OpenMattersProps): ReactNode => {
  const navigation = useNavigation()
  return earlierRents + toReview + unplacedContracts + unsplitLoanIds.length > 0 && (
    <RowCard>
      {earlierRents > 0 && (
        <Row
          icon="alert-circle"
          tone="error"
          title={t('portfolio.rent.earlierOpen', { count: earlierRents })}
          onPress={onRent}
        />
      )}
      {unplacedContracts > 0 && (
        <Row
          icon="file-question-outline"
          tone="warning"
          title={t('portfolio.unplaced.title', { count: unplacedContracts })}
          detail={t('portfolio.unplaced.detail')}
          onPress={() => navigation.navigate('Detections')}
        />
      )}
      {unsplitLoanIds.length > 0 && (
        <Row
          icon="percent"
          tone="warning"
          title={t('portfolio.unsplit.title', { count: unsplitLoanIds.length })}
          detail={t('portfolio.unsplit.detail')}
          onPress={() => navigation.navigate('ContractForm', { id: unsplitLoanIds[0] })}
        />
      )}
      {toReview > 0 && (
        <Row
          icon="help-circle-outline"
          tone="warning"
          title={t('portfolio.toReview.title', counted(toReview))}
          detail={t('portfolio.toReview.detail')}
          onPress={() => navigation.navigate('TransactionList', { toReview: 'true' })}
        />
      )}
    </RowCard>
  )
}
