import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState, Remark } from '@/components'
import { useDetections } from '@/hooks/useBooks'
import { useCashFlow } from '@/hooks/useCashFlow'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { FoundContracts } from './FoundContracts'
import { NotAssigned } from './PropertyFigures'

interface EmptyPortfolioProps {
  month: string
  hasBank: boolean
}

/** For an owner without a property, who may have bank data already. */
export const EmptyPortfolio = ({ month, hasBank }: EmptyPortfolioProps): ReactNode => {
  const navigation = useNavigation()
  const { data: detections = [] } = useDetections()
  const { data: cashFlow } = useCashFlow(month)
  return (
    <>
      <FoundContracts found={detections.length} />
      <EmptyState
        icon="home-plus-outline"
        title={t(hasBank ? 'portfolio.empty.withBankTitle' : 'portfolio.empty.title')}
        message={t(hasBank ? 'portfolio.empty.withBankMessage' : 'portfolio.empty.message')}
      >
        <Button icon="plus" label={t('portfolio.addProperty')} onPress={() => navigation.navigate('PropertyForm')} />
        {!hasBank && (
          <>
            <Button mode="tonal" icon="bank-outline" label={t('portfolio.connectBank')} onPress={() => navigation.navigate('ConnectBank')} />
            <View style={styles.promise}><Remark icon="lock-outline" text={t('portfolio.empty.readOnly')} /></View>
          </>
        )}
      </EmptyState>
      {cashFlow && <NotAssigned month={month} totals={cashFlow.withoutProperty} />}
    </>
  )
}

const styles = StyleSheet.create({ promise: { flexDirection: 'row', justifyContent: 'center' } })
