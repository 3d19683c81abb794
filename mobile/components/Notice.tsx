import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type IconName, radius, space, type Tone, tones, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Link } from './Link'
import { Text } from './Text'

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  positive: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
}

interface NoticeProps extends PropsWithChildren {
  tone?: Tone
  icon?: IconName
  title?: string
  message?: string
  action?: { label: string, trailingIcon?: IconName, disabled?: boolean, onPress: () => unknown }
}

export const Notice = ({ tone = 'primary', icon = ICONS[tone], title, message, action, children }: NoticeProps): ReactNode => {
  const { color, tint } = tones[tone]
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: useTheme().colors[tint] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        {title ? <Text variant="titleSmall" color={color}>{title}</Text> : null}
        {message ? <Text color={color}>{message}</Text> : null}
        {children}
        {action && <View style={styles.action}><Link color={color} {...action} /></View>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.xs },
  action: { flexDirection: 'row', marginTop: space.xs },
})
