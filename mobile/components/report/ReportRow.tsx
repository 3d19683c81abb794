import { listLineRemarks } from '@mietfluss/core/report/notes'
import type { ReportLine } from '@mietfluss/types'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Amount, Icon, Text, Touchable, Unfolding } from '@/components'
import { FigureLine } from '@/components/cash-flow/FigureLine'
import { useProperties } from '@/hooks/useBooks'
import { dotted, formatDay } from '@/lang/format'
import { language } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { layout, size, space, useTheme } from '@/theme'
import { propertyNameOf } from '@/utils/propertyWords'
import { partyName } from '@/utils/transactionFeed'

const CHEVRON_SIZE = 20

interface BookingLineProps {
  line: ReportLine
}

const BookingLine = ({ line }: BookingLineProps): ReactNode => {
  const navigation = useNavigation()
  const { data: properties = [] } = useProperties()
  return (
    <Touchable onPress={() => navigation.navigate('TransactionDetail', { id: line.transactionId })} style={styles.row}>
      <View style={layout.fill}>
        <View style={layout.row}>
          <Text numberOfLines={1} style={layout.fill}>{partyName(line)}</Text>
          <Amount cents={line.amountCents} signed variant="bodyMedium" color="onSurface" />
        </View>
        <Text variant="bodySmall" muted numberOfLines={2}>
          {dotted(formatDay(line.bookingDate), ...listLineRemarks(line, language()), properties.length > 1 && propertyNameOf([line.propertyId], properties))}
        </Text>
      </View>
      <Icon name="chevron-right" size={CHEVRON_SIZE} />
    </Touchable>
  )
}

interface ReportRowProps {
  label: string
  cents: number
  lines?: ReportLine[]
  /** A sum of other rows. */
  strong?: boolean
  /** For a row that leads elsewhere instead of unfolding its lines. */
  onPress?: () => void
}

/** A figure of the report. One that has bookings unfolds them on a tap. */
export const ReportRow = ({ label, cents, strong, lines = [], onPress }: ReportRowProps): ReactNode => {
  const { colors } = useTheme()
  const [open, setOpen] = useState(false)
  const variant = strong ? 'titleMedium' : 'bodyMedium'
  const figure = (
    <FigureLine figure={<Amount cents={cents} signed variant={variant} color={strong ? undefined : 'onSurface'} />} style={layout.fill}>
      <Text variant={variant}>{label}</Text>
    </FigureLine>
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
      {open && (
        <View style={{ backgroundColor: colors.background }}>
          <Unfolding items={lines}>{(shown) => shown.map((line, index) => <BookingLine key={index} line={line} />)}</Unfolding>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  withoutChevron: { paddingRight: space.sm + space.xs + CHEVRON_SIZE },
})
