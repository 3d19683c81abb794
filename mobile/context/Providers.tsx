import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorBoundary } from '@/components/ErrorBoundary'
import { Icon } from '@/components/Icon'
import { Toasts } from '@/components/Toasts'
import { persistOptions, queryClient, refreshAll } from '@/services/queryClient'
import { darkTheme, type IconName, lightTheme } from '@/theme'
import { ConfirmProvider } from './ConfirmContext'

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} tint={color} size={size} />,
}

export const Providers = ({ children }: PropsWithChildren): ReactNode => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions} onSuccess={() => void refreshAll()}>
        <PaperProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme} settings={paperSettings}>
          <ErrorBoundary>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ErrorBoundary>
          <Toasts />
        </PaperProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
)
