import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useDeviceState } from '@/hooks/useDeviceState'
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
