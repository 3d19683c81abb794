import { useFonts } from 'expo-font'
import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { Providers } from '@/context/Providers'
import { Navigation } from '@/navigation/Navigation'
import { restoreSession } from '@/services/session'
import { fontFiles } from '@/theme/typography'

export const App = (): ReactNode => {
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  const [restored, setRestored] = useState(false)
  const ready = restored && (fontsLoaded || fontError !== null)

  useEffect(() => {
    void restoreSession().finally(() => setRestored(true))
  }, [])

  useEffect(() => {
    if (ready) {
      void hideAsync()
    }
  }, [ready])

  return ready && (
    <Providers>
      <StatusBar style="light" />
      <Navigation />
    </Providers>
  )
}
