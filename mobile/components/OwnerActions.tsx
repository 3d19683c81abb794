import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Avatar, Badge } from 'react-native-paper'
import { useAlerts } from '@/hooks/useBooks'
import { useUser } from '@/hooks/useDeviceState'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { brand, fontFamily, radius, useTheme } from '@/theme'
import { initialsOf } from '@/utils/initials'
import { IconButton } from './IconButton'

interface OwnerAvatarProps {
  size: number
}

export const OwnerAvatar = ({ size }: OwnerAvatarProps): ReactNode => {
  const { name, email } = useUser()
  return (
    <Avatar.Text
      aria-hidden
      size={size}
      label={initialsOf(name ?? email.replace(/@.*/, ''))}
      color={brand.blue}
      maxFontSizeMultiplier={1}
      style={styles.avatar}
      labelStyle={{ fontFamily: fontFamily.semiBold, fontSize: size * 0.38, lineHeight: size }}
    />
  )
}

/** The bell and the avatar of the four tabs. */
export const OwnerActions = (): ReactNode => {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const count = useAlerts().data?.unreadCount ?? 0
  return (
    <>
      <IconButton
        icon="bell-outline"
        color="onAppBar"
        label={count > 0 ? t('common.unread', { count }) : t('common.notifications')}
        onPress={() => navigation.navigate('Notifications')}
        style={styles.bell}
      >
        {count > 0 && (
          <Badge aria-hidden size={18} allowFontScaling={false} style={[styles.badge, { backgroundColor: colors.badge, color: colors.onAppBar }]}>
            {count > 99 ? '99+' : count}
          </Badge>
        )}
      </IconButton>
      <IconButton color="onAppBar" label={t('common.settings')} onPress={() => navigation.navigate('Settings')}>
        <OwnerAvatar size={34} />
      </IconButton>
    </>
  )
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: brand.tint },
  bell: { borderRadius: radius.card },
  badge: { position: 'absolute', top: 4, right: 2, fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 18 },
})
