import type { Bank } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { Icon, Remark, Touchable } from '@/components'
import { t } from '@/lang/i18n'
import { space, useTheme } from '@/theme'
import { bankDetail } from '@/utils/banks'
import { BankHeading } from './BankHeading'

interface BankRowProps {
  bank: Bank
  busy: boolean
  disabled: boolean
  onPress: () => unknown
}

export const BankRow = ({ bank, busy, ...props }: BankRowProps): ReactNode => {
  const { colors } = useTheme()
  return (
    <Touchable aria-busy={busy} style={styles.row} {...props}>
      <BankHeading
        name={bank.name}
        detail={bankDetail(bank)}
        sample={bank.sample}
        right={busy ? <ActivityIndicator color={colors.primary} aria-hidden /> : <Icon name="chevron-right" />}
      >
        {bank.unavailable && <Remark icon="file-upload-outline" tone="warning" text={t('banks.importOnly')} />}
      </BankHeading>
    </Touchable>
  )
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: space.md } })
