import { type ReactNode, useEffect } from 'react'
import { useRead } from '@/hooks/useRead'
import { useRefreshAfterSync } from '@/hooks/useSync'
import { rememberUser } from '@/services/session'

/** What goes on behind every screen of a signed-in owner. */
export const WhileSignedIn = (): ReactNode => {
  const { data: user, isFetchedAfterMount } = useRead('getUser')
  useRead('serverInfo')
  useRefreshAfterSync()

  useEffect(() => {
    if (user && isFetchedAfterMount) {
      void rememberUser(user)
    }
  }, [user, isFetchedAfterMount])

  return null
}
