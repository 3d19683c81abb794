import type { Totals } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { HeroAmount, MonthPicker, MonthSwipeArea, Text, Touchable } from '@/components'
import { HeroBones, HeroTiles } from '@/components/cash-flow/HeroTiles'
import { formatMoney } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, radius } from '@/theme'
import type { Flow } from '@/utils/slices'

interface PortfolioHeroProps {
  month: string
  totals?: Totals
  onMonth: (month: string) => void
}

export const PortfolioHero = ({ month, totals, onMonth }: PortfolioHeroProps): ReactNode => {
  const navigation = useNavigation()
  const open = (flow?: Flow): void => navigation.navigate('TransactionList', { month, propertyId: 'any', flow })
  return (
    <MonthSwipeArea month={month} onChange={onMonth}>
      <View style={layout.spread}>
        <Text color="onAppBarMuted">{t('portfolio.netCashFlow')}</Text>
        <MonthPicker month={month} onChange={onMonth} />
      </View>
      {totals ? (
        <>
          <Touchable
            aria-label={`${t('portfolio.netCashFlow')} ${formatMoney(totals.netCents, { signed: true })}`}
            ink="onAppBar"
            onPress={() => open()}
            style={styles.net}
          >
            <HeroAmount cents={totals.netCents} signed />
          </Touchable>
          <HeroTiles totals={totals} labelOf={(flow) => t(`portfolio.${flow}`)} onPress={open} />
        </>
      ) : <HeroBones />}
    </MonthSwipeArea>
  )
}

const styles = StyleSheet.create({ net: { alignSelf: 'flex-start', borderRadius: radius.control } })
