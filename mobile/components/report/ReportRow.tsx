import type { ReportLine } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Button, Icon, Text, Touchable } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { formatDay } from '@/lang/format'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, size, space, useTheme } from '@/theme'
import { dotted, propertyNameOf } from '@/utils/propertyWords'
import { marksOf } from '@/utils/reportWords'
import { partyName } from '@/utils/transactionFeed'

const FIRST_LINES = 15
const FURTHER_LINES = 60
const CHEVRON_SIZE = 20

interface LinesProps {
  lines: ReportLine[]
}

const Lines = ({ lines }: LinesProps): ReactNode => {
  const navigation = useNavigation()
  const { data: properties = [] } = useProperties()
  const [shown, setShown] = useState(FIRST_LINES)
  return (
    <View style={{ backgroundColor: useTheme().colors.background }}>
      {lines.slice(0, shown).map((line, index) => (
        <Touchable key={index} onPress={() => navigation.navigate('TransactionDetail', { id: line.transactionId })} style={styles.row}>
          <View style={layout.fill}>
            <Text numberOfLines={1}>{partyName(line)}</Text>
            <Text variant="bodySmall" muted>
              {dotted(formatDay(line.bookingDate), properties.length > 1 && propertyNameOf([line.propertyId], properties), ...marksOf(line))}
            </Text>
          </View>
          <Amount cents={line.amountCents} signed variant="bodyMedium" color="onSurface" style={styles.amount} />
          <Icon name="chevron-right" size={CHEVRON_SIZE} />
        </Touchable>
      ))}
      {lines.length > shown && (
        <Button compact mode="text" label={t('report.showMore', { count: lines.length - shown })} onPress={() => setShown(shown + FURTHER_LINES)} />
      )}
    </View>
  )
}

interface ReportRowProps extends Partial<LinesProps> {
  label: string
  cents: number
  /** A sum of other rows. */
  strong?: boolean
  /** For a row that leads elsewhere instead of unfolding its lines. */
  onPress?: () => void
}

/** A figure of the report. One that has bookings unfolds them on a tap. */
export const ReportRow = ({ label, cents, strong, lines = [], onPress }: ReportRowProps): ReactNode => {
  const [open, setOpen] = useState(false)
  const figure = (
    <View style={styles.figure}>
      <Text variant={strong ? 'titleMedium' : 'bodyMedium'} style={styles.label}>{label}</Text>
      <Amount cents={cents} signed variant={strong ? 'titleMedium' : 'bodyMedium'} color={strong ? undefined : 'onSurface'} style={styles.amount} />
    </View>
  )

  if (onPress) {
    return <Touchable onPress={onPress} style={styles.row}>{figure}<Icon name="chevron-right" size={CHEVRON_SIZE} /></Touchable>
  }
  return lines.length === 0 ? <View accessible style={[styles.row, styles.withoutChevron]}>{figure}</View> : (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        {figure}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} />
      </Touchable>
      {open && <Lines lines={lines} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: size.touch, paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.sm },
  withoutChevron: { paddingRight: space.sm + space.xs + CHEVRON_SIZE },
  figure: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 135 },
  amount: { marginLeft: 'auto', paddingLeft: space.sm },
})
