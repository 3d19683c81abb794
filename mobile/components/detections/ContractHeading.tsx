import type { ContractType } from '@mietfluss/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Icon, IconTile, Text } from '@/components'
import { useCramped } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { contractIcons, layout, space } from '@/theme'
import { signedAmountOf } from '@/utils/detections'

interface ContractHeadingProps {
  type: ContractType
  name: string
  cents?: number
  /** Shown with an arrow, since a tap lists them. */
  payments?: number
  interval?: string
}

export const ContractHeading = ({ type, name, cents, payments, interval }: ContractHeadingProps): ReactNode => (
  <View style={styles.heading}>
    {!useCramped() && <IconTile icon={contractIcons[type]} />}
    <View style={layout.fill}>
      <View style={[layout.spread, styles.tight]}>
        <Text variant="titleSmall" style={styles.name}>{name}</Text>
        {cents !== undefined && <Amount cents={signedAmountOf(type, cents)} signed />}
      </View>
      <View style={[layout.spread, styles.tight]}>
        <View style={styles.kind}>
          <Text variant="bodySmall" muted style={layout.shrink}>
            {t(`common.contractType.${type}`)}
            {payments ? ` · ${t('detections.payments', { count: payments })}` : ''}
          </Text>
          {payments ? <Icon name="chevron-right" size={16} /> : null}
        </View>
        {interval ? <Text variant="bodySmall" muted>{interval}</Text> : null}
      </View>
    </View>
  </View>
)

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tight: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  kind: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
})
