import { useEffect, useRef } from 'react'
import { api } from '@/services/api'
import { refreshAll } from '@/services/queryClient'
import { useConnections } from './useBooks'
import { useWrite, type Write } from './useWrite'

/** Starts a sync of every connection that can have one. One that declines, say in its cool-down, does not stop the refresh. */
export const useSyncAll = (): Write<void, unknown> => {
  const { data: connections = [] } = useConnections()
  return useWrite(() => Promise.allSettled(
    connections.filter(({ status }) => status !== 'expired').map(({ id }) => api.syncConnection({ params: { id } })),
  ))
}

/** Refreshes the screens whenever a sync has ended, whoever started it. */
export const useRefreshAfterSync = (): void => {
  const { data: connections } = useConnections()
  const before = useRef(connections)

  useEffect(() => {
    const ended = connections?.some(({ id, syncing, lastSyncAt }) => {
      const earlier = before.current?.find((connection) => connection.id === id)
      return !syncing && earlier && (earlier.syncing || earlier.lastSyncAt !== lastSyncAt)
    })
    before.current = connections
    if (ended) {
      void refreshAll()
    }
  }, [connections])
}
