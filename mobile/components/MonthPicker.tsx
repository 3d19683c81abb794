import { addMonths, monthOf, monthRange } from '@mietfluss/core/calendar'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCramped } from '@/hooks/useCramped'
import { useToday } from '@/hooks/useToday'
import { formatMonth } from '@/lang/format'
import { t } from '@/lang/i18n'
import { radius, slopFor, useTheme } from '@/theme'
import { Icon } from './Icon'
import { OptionPicker } from './pickers/OptionPicker'
import { Text } from './Text'
import { Touchable } from './Touchable'

const HEIGHT = 36
const MONTHS_LISTED_BACK = 36

interface MonthPickerProps {
  month: string
  onChange: (month: string) => void
  /** On a card instead of the blue header. */
  onSurface?: boolean
}

/** The arrows go one month; a tap on the name lists the months, for a longer jump. */
export const MonthPicker = ({ month, onChange, onSurface }: MonthPickerProps): ReactNode => {
  const { colors } = useTheme()
  const current = monthOf(useToday())
  const cramped = useCramped()
  const ink = onSurface ? 'onSurface' : 'onAppBar'
  const [earlier, later] = month < current ? [month, current] : [current, month]
  const options = monthRange(addMonths(earlier, -MONTHS_LISTED_BACK), addMonths(later, 1)).reverse()
    .map((value) => ({ value, label: formatMonth(value) }))

  const arrow = (months: -1 | 1): ReactNode => (
    <Touchable
      aria-label={t(months < 0 ? 'common.previousMonth' : 'common.nextMonth')}
      ink={ink}
      hitSlop={slopFor(HEIGHT)}
      onPress={() => onChange(addMonths(month, months))}
      style={styles.part}
    >
      <Icon name={months < 0 ? 'chevron-left' : 'chevron-right'} color={ink} />
    </Touchable>
  )

  return (
    <View style={[styles.picker, { backgroundColor: onSurface ? colors.surfaceVariant : colors.appBarInset }]}>
      {arrow(-1)}
      <OptionPicker label={t('common.month')} options={options} value={month} onChange={onChange} hitSlop={slopFor(HEIGHT)} style={styles.part}>
        <Text aria-hidden variant="titleSmall" color={ink}>{formatMonth(month, cramped ? 'short' : 'long')}</Text>
      </OptionPicker>
      {arrow(1)}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', borderRadius: radius.pill },
  part: { minWidth: HEIGHT, minHeight: HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
})
