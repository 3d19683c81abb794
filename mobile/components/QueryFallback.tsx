import type { ReactNode } from 'react'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/ApiError'
import { refreshAll } from '@/services/queryClient'
import { EmptyState, ErrorState } from './EmptyState'
import { CardsSkeleton } from './Skeleton'

interface QueryFallbackProps {
  error?: Error | null
  skeleton?: ReactNode
}

/** Renders the state of a query without usable data: offline, error or loading, in that order of precedence. */
export const QueryFallback = ({ error, skeleton = <CardsSkeleton /> }: QueryFallbackProps): ReactNode => {
  const isOnline = useOnline()
  if (!isOnline) {
    return <EmptyState icon="cloud-off-outline" tone="neutral" title={t('common.offline.title')} message={t('common.offline.message')} />
  }
  if (error) {
    return <ErrorState message={messageOf(error)} onRetry={refreshAll} />
  }
  return skeleton
}
