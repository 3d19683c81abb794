import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { QueryFallback } from './QueryFallback'

type Query = Pick<UseQueryResult, 'data' | 'error'>
type DataOf<Queries extends Query[]> = { [Index in keyof Queries]: Exclude<Queries[Index]['data'], undefined> }

interface LoadedProps<Queries extends Query[]> {
  queries: [...Queries]
  skeleton?: ReactNode
  /** Gives the states a gutter, in a `Layout` that does not scroll. */
  padded?: boolean
  children: (...data: DataOf<Queries>) => ReactNode
}

/** Renders `children` once every query has data, fresh or cached, and `QueryFallback` until then. */
export const Loaded = <Queries extends Query[]>({ queries, skeleton, padded, children }: LoadedProps<Queries>): ReactNode => {
  const missing = queries.filter(({ data }) => data === undefined)
  if (missing.length === 0) {
    return children(...queries.map(({ data }) => data) as DataOf<Queries>)
  }
  const error = missing.find((query) => query.error)?.error
  return (
    <View style={padded && styles.padded}>
      <QueryFallback error={error} skeleton={skeleton} />
    </View>
  )
}

const styles = StyleSheet.create({ padded: { padding: space.lg } })
