import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { type IconName, layout, radius, space, useTheme } from '@/theme'
import type { ToastAction, ToastKind } from '@/utils/toast'
import { Icon } from './Icon'
import { Link } from './Link'
import { Text } from './Text'

const ICONS: Record<ToastKind, IconName> = { success: 'check-circle', error: 'alert-circle', info: 'information' }
/** Clears the tab bar, or a footer's button. */
const BOTTOM_OFFSET = 84

interface MessageProps {
  icon: IconName
  text?: string
  action?: ToastAction
}

const Message = ({ icon, text, action }: MessageProps): ReactNode => {
  const act = (): void => {
    Toast.hide()
    action?.onPress()
  }
  return (
    <View style={[layout.column, styles.gutter]}>
      <View role="alert" style={[styles.toast, { backgroundColor: useTheme().colors.inverseSurface }]}>
        <Icon name={icon} color="inverseOnSurface" />
        <View style={[layout.fill, layout.spread]}>
          <Text color="inverseOnSurface" style={layout.shrink}>{text}</Text>
          {action && <Link label={action.label} color="inversePrimary" onPress={act} />}
        </View>
      </View>
    </View>
  )
}

const config: ToastConfig = Object.fromEntries(Object.entries(ICONS).map(([kind, icon]) => [
  kind,
  ({ isVisible, text1, props }: ToastConfigParams<{ action?: ToastAction }>) => isVisible && <Message icon={icon} text={text1} action={props.action} />,
]))

export const Toasts = (): ReactNode => <Toast config={config} position="bottom" bottomOffset={BOTTOM_OFFSET + useSafeAreaInsets().bottom} />

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg },
  toast: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 14, borderRadius: radius.control },
})
