import type { CashFlow } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { Notice, Remark } from '@/components'
import { useConnections } from '@/hooks/useBooks'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { statuses } from '@/theme'

/** Why the figures may not be the whole truth. */
export const PortfolioNotices = ({ sample, otherCurrencies }: Pick<CashFlow, 'sample' | 'otherCurrencies'>): ReactNode => {
  const navigation = useNavigation()
  const { data: connections = [] } = useConnections()
  return (
    <>
      {connections.map(({ id, status, bankName, daysLeft }) => status !== 'active' && (
        <Notice
          key={id}
          tone={status === 'expiring' ? 'warning' : 'error'}
          icon={statuses[status].icon}
          message={t(`portfolio.notices.${status}`, { bank: bankName, count: daysLeft })}
          action={{
            label: t(status === 'error' ? 'portfolio.notices.openAccounts' : 'portfolio.notices.renew'),
            trailingIcon: 'chevron-right',
            onPress: () => navigation.navigate('Tabs', { screen: 'Accounts' }, { pop: true }),
          }}
        />
      ))}
      {sample && <Remark icon="flask-outline" text={t('portfolio.notices.sample')} />}
      {otherCurrencies.length > 0 && (
        <Remark
          icon="currency-eur-off"
          text={t('portfolio.notices.currencies', { currencies: otherCurrencies.join(', ') })}
        />
      )}
    </>
  )
}
