import type { ReactNode } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useSyncAll } from '@/hooks/useSync'
import { useTheme } from '@/theme'

/** A list's `refreshControl`: syncs the banks, and loads what is shown again. */
export const PullToRefresh = (props: Partial<RefreshControlProps>): ReactNode => {
  const { colors } = useTheme()
  const sync = useSyncAll()
  return (
    <RefreshControl
      refreshing={sync.busy}
      onRefresh={() => void sync.run()}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  )
}
