import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Appbar } from 'react-native-paper'
import { t } from '@/lang/i18n'
import { useNavigation } from '@/navigation/routes'
import { type IconName, layout, radius, size, space } from '@/theme'
import { IconButton } from './IconButton'
import { Logo } from './Logo'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** As in the system's own bars, text grows less here than on the page. */
const MAX_TEXT_SCALE = 1.3

export interface HeaderProps {
  title: string
  subtitle?: string
  leading?: 'back' | 'close' | 'logo'
  /** `HeaderAction`s, or `OwnerActions` on a tab. */
  actions?: ReactNode
}

export const Header = ({ title, subtitle, leading = 'back', actions }: HeaderProps): ReactNode => {
  const navigation = useNavigation()
  return (
    <Appbar style={[layout.column, styles.bar]}>
      {leading === 'logo'
        ? <View style={styles.logo}><Logo size={30} inverted /></View>
        : <IconButton icon={leading === 'back' ? 'arrow-left' : 'close'} color="onAppBar" label={t(`common.${leading}`)} onPress={navigation.goBack} />}
      <View style={styles.titles}>
        <Text role="heading" variant="titleLarge" color="onAppBar" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>{title}</Text>
        {subtitle ? <Text variant="bodySmall" color="onAppBarMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>{subtitle}</Text> : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </Appbar>
  )
}

interface HeaderActionProps {
  label: string
  /** Shown in place of the label. */
  icon?: IconName
  disabled?: boolean
  onPress: () => unknown
}

export const HeaderAction = ({ label, icon, ...props }: HeaderActionProps): ReactNode => (icon
  ? <IconButton icon={icon} label={label} color="onAppBar" {...props} />
  : (
      <Touchable ink="onAppBar" style={styles.action} {...props}>
        <Text variant="titleSmall" color="onAppBar" maxFontSizeMultiplier={MAX_TEXT_SCALE}>{label}</Text>
      </Touchable>
    ))

const styles = StyleSheet.create({
  bar: { height: size.appBar, backgroundColor: 'transparent', paddingLeft: space.xs, paddingRight: space.sm },
  logo: { paddingLeft: space.md, paddingRight: space.sm },
  titles: { flex: 1, paddingHorizontal: space.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
})
