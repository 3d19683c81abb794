import type { Account, Connection } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, PropertyPill, Remark, Text } from '@/components'
import { useToday } from '@/hooks/useToday'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { api } from '@/services/api'
import { layout, space } from '@/theme'
import { getAccountRemarks } from '@/utils/accounts'

interface AccountLinesProps {
  account: Account
  connection?: Connection
}

export const AccountLines = ({ account, connection }: AccountLinesProps): ReactNode => {
  const { id, name, ibanMasked, balanceCents, currency } = account
  const today = useToday()
  const assign = useWrite((body: Pick<Account, 'propertyId'>) => api.changeAccount({ params: { id }, body }), { success: t('common.saved') })
  return (
    <View style={styles.lines}>
      <View accessible style={layout.spread}>
        <Text variant="titleSmall" style={layout.shrink}>{name}</Text>
        {balanceCents === null ? <Text variant="bodySmall" muted>{t('accounts.noBalance')}</Text> : <Amount cents={balanceCents} currency={currency} />}
      </View>
      <View style={layout.spread}>
        <Text variant="bodySmall" muted tabular>{ibanMasked}</Text>
        <PropertyPill
          label={t('accounts.propertyOf', { name })}
          value={(assign.input ?? account).propertyId}
          onChange={(propertyId) => assign.run({ propertyId })}
        />
      </View>
      {getAccountRemarks(account, today, connection).map((remark) => <Remark key={remark.text} {...remark} />)}
    </View>
  )
}

const styles = StyleSheet.create({ lines: { gap: space.xs } })
