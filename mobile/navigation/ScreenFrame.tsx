import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { useDeviceState } from '@/hooks/useDeviceState'
import { layout } from '@/theme'
import { useNavigation } from './routes'

interface ScreenFrameProps extends PropsWithChildren {
  /** A nested navigator is not remounted, because that resets its state. Its screens have their own frames. */
  isNavigator?: boolean
}

/** Wraps a screen in an error boundary, and remounts it when the language changes. */
export const ScreenFrame = ({ isNavigator, children }: ScreenFrameProps): ReactNode => {
  const navigation = useNavigation()
  const { user } = useDeviceState()
  // A browser's Tab key would still reach a screen that only lies behind another.
  const hidden = !useIsFocused() && Platform.OS === 'web'
  const remountKey = isNavigator ? undefined : user?.language
  return (
    <View style={hidden ? styles.hidden : layout.fill}>
      <ErrorBoundary key={remountKey} onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
    </View>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
