import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type IconName, layout, type Tone, tones } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export interface RemarkProps {
  icon: IconName
  text: string
  tone?: Tone
}

/** A small line with an icon, for what is too slight for a `Notice`. */
export const Remark = ({ icon, text, tone = 'neutral' }: RemarkProps): ReactNode => (
  <View style={styles.remark}>
    <Icon name={icon} size={16} color={tones[tone].color} />
    <Text variant="bodySmall" color={tones[tone].color} style={layout.shrink}>{text}</Text>
  </View>
)

const styles = StyleSheet.create({ remark: { flexDirection: 'row', alignItems: 'flex-start', flexShrink: 1, gap: 6 } })
