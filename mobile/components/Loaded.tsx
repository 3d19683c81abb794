import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/ApiError'
import { refreshAll } from '@/services/queryClient'
import { space } from '@/theme'
import { EmptyState, ErrorState } from './EmptyState'
import { CardsSkeleton } from './Skeleton'

type Query = Pick<UseQueryResult, 'data' | 'error'>
type DataOf<Queries extends Query[]> = { [Index in keyof Queries]: Exclude<Queries[Index]['data'], undefined> }

interface LoadedProps<Queries extends Query[]> {
  queries: [...Queries]
  skeleton?: ReactNode
  /** Gives the states a gutter, in a `Layout` that does not scroll. */
  padded?: boolean
  children: (...data: DataOf<Queries>) => ReactNode
}

/** Shows its content once every query has data, fresh or cached, and until then the offline, error or loading state. */
export const Loaded = <Queries extends Query[]>({ queries, skeleton = <CardsSkeleton />, padded, children }: LoadedProps<Queries>): ReactNode => {
  const online = useOnline()
  const missing = queries.filter(({ data }) => data === undefined)
  if (missing.length === 0) {
    return children(...queries.map(({ data }) => data) as DataOf<Queries>)
  }
  const error = missing.find((query) => query.error)?.error
  return (
    <View style={padded && styles.padded}>
      {!online && <EmptyState icon="cloud-off-outline" tone="neutral" title={t('common.offline.title')} message={t('common.offline.message')} />}
      {online && (error ? <ErrorState message={messageOf(error)} onRetry={refreshAll} /> : skeleton)}
    </View>
  )
}

const styles = StyleSheet.create({ padded: { padding: space.lg } })
