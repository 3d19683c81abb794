import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { type ReactNode, useEffect } from 'react'
import { Platform } from 'react-native'
import { useDeviceState } from '@/hooks/useDeviceState'
import { language } from '@/lang/i18n'
import { queryClient } from '@/services/queryClient'
import { useTheme } from '@/theme'
import { linkingFrom } from './linking'
import { homeOf, Screens } from './Screens'
import { WhileSignedIn } from './WhileSignedIn'

/** Screens stay mounted behind others, so coming back to one is the moment to look for news. */
const refreshStale = (): void => void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })

export const Navigation = (): ReactNode => {
  const { dark, colors } = useTheme()
  const { user } = useDeviceState()

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language()
    }
  }, [user?.language])

  return (
    <NavigationContainer
      linking={linkingFrom(homeOf(user))}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background } }}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Mietfluss` : 'Mietfluss') }}
      onStateChange={refreshStale}
    >
      <Screens />
      {user && <WhileSignedIn />}
    </NavigationContainer>
  )
}
