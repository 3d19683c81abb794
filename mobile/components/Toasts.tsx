import { type ReactNode, useEffect, useRef } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { type IconName, layout, radius, space, useTheme } from '@/theme'
import { repeatToast, type ToastAction, type ToastKind } from '@/utils/toast'
import { Icon } from './Icon'
import { Link } from './Link'
import { Text } from './Text'

const ICONS: Record<ToastKind, IconName> = { success: 'check-circle', error: 'alert-circle', info: 'information' }
/** The height of the tab bar, or of a footer's button. */
const BOTTOM_BAR_HEIGHT = 76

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

interface ToastsProps {
  /** A modal covers the app's toasts, so it shows them itself, and hands back the one that outlasts it. */
  inModal?: boolean
}

export const Toasts = ({ inModal }: ToastsProps): ReactNode => {
  const { top, bottom } = useSafeAreaInsets()
  // On a small screen, a toast at the bottom would cover a dialog's buttons.
  const position = inModal ? 'top' : 'bottom'
  const isVisibleRef = useRef(false)
  const recordVisibility = (isVisible: boolean): void => {
    isVisibleRef.current = isVisible
  }

  useEffect(() => () => {
    if (inModal && isVisibleRef.current) {
      repeatToast()
    }
  }, [inModal])

  // A toast slides in from below its parent. The parent ends above the bottom bar and clips it, so it cannot intercept a tap there.
  // The library's `avoidKeyboard` works on iOS only, and Android's edge-to-edge window does not shrink for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={BOTTOM_BAR_HEIGHT}
      style={[StyleSheet.absoluteFill, styles.overlay, { bottom: BOTTOM_BAR_HEIGHT + bottom }]}
    >
      <View style={[styles.overlay, styles.clip]}>
        <Toast
          config={config}
          position={position}
          topOffset={top + space.sm}
          bottomOffset={space.sm}
          avoidKeyboard={false}
          onShow={() => recordVisibility(true)}
          onHide={() => recordVisibility(false)}
        />
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  clip: { flex: 1, overflow: 'hidden' },
  gutter: { paddingHorizontal: space.lg },
  toast: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 14, borderRadius: radius.control },
})
