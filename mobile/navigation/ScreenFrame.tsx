import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { useDeviceState } from '@/hooks/useDeviceState'
import { layout } from '@/theme'
import { useNavigation } from './routes'

/** Keeps a screen's crash to itself, and draws the screen anew in another language. */
export const ScreenFrame = ({ children }: PropsWithChildren): ReactNode => {
  const navigation = useNavigation()
  const { user } = useDeviceState()
  // A browser's Tab key would still reach a screen that only lies behind another.
  const hidden = !useIsFocused() && Platform.OS === 'web'
  return (
    <View style={hidden ? styles.hidden : layout.fill}>
      <ErrorBoundary key={user?.language} onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
    </View>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
