import { endpoints } from '@mietfluss/types'
import { onlineManager } from '@tanstack/react-query'

const backendAnswers = (): Promise<boolean> => fetch(endpoints.health.path, { cache: 'no-store' }).then(({ ok }) => ok, () => false)

/** A computer without a network still reaches a backend that runs on it, so the browser's "offline" is checked. */
export const watchConnectivity = (): void => {
  onlineManager.setEventListener((setOnline) => {
    const check = async (): Promise<void> => {
      setOnline(navigator.onLine)
      if (!navigator.onLine && await backendAnswers()) {
        setOnline(true)
      }
    }
    const listening = new AbortController()
    window.addEventListener('online', check, { signal: listening.signal })
    window.addEventListener('offline', check, { signal: listening.signal })
    void check()
    return () => listening.abort()
  })
}
