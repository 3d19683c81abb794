import type { Property } from '@mietfluss/types'
import { useScrollToTop } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Amount, Button, CardsSkeleton, Loaded, PullToRefresh, Text } from '@/components'
import { useProperties } from '@/hooks/useBooks'
import { useOnline } from '@/hooks/useOnline'
import { useToday } from '@/hooks/useToday'
import type { TransactionPages } from '@/hooks/useTransactions'
import { t } from '@/lang/i18n'
import type { TransactionFilters } from '@/navigation/routes'
import { layout, space, useTheme } from '@/theme'
import { dayHeading, type FeedItem, feedOf } from '@/utils/transactionFeed'
import { TransactionRow } from './TransactionRow'

const NO_PROPERTIES: Property[] = []
/** A sync adds rows at the top, which must show instead of being kept out of sight. */
const STAY_AT_OFFSET = { disabled: true }

const keyOf = ({ key }: FeedItem): string => key
const kindOf = ({ kind }: FeedItem): string => kind

interface DayHeadingProps {
  day: string
  today: string
  sumCents: number | null
}

const DayHeading = ({ day, today, sumCents }: DayHeadingProps): ReactNode => (
  <View style={[layout.spread, styles.day]}>
    <Text role="heading" aria-level={2} variant="labelMedium" muted>{dayHeading(day, today)}</Text>
    {sumCents !== null && <Amount cents={sumCents} signed muted variant="bodySmall" />}
  </View>
)

interface TransactionFeedProps {
  pages: TransactionPages
  /** Must keep its identity until a filter changes. */
  filters: TransactionFilters
  header?: ReactElement
  empty: ReactNode
}

const OlderRows = ({ pages: { isFetchNextPageError, isFetching, fetchNextPage } }: Pick<TransactionFeedProps, 'pages'>): ReactNode => {
  const { colors } = useTheme()
  if (!useOnline()) {
    return <Text muted align="center">{t('transactions.more.offline')}</Text>
  }
  return isFetchNextPageError && !isFetching ? (
    <>
      <Text muted align="center">{t('transactions.more.failed')}</Text>
      <Button compact mode="tonal" label={t('common.retry')} onPress={fetchNextPage} />
    </>
  ) : <ActivityIndicator color={colors.primary} aria-label={t('transactions.more.loading')} />
}

/** Transactions by day, which load on as the list is scrolled. It belongs in a `Layout` that does not scroll. */
export const TransactionFeed = ({ pages, filters, header, empty }: TransactionFeedProps): ReactNode => {
  const today = useToday()
  const { data: properties = NO_PROPERTIES } = useProperties()
  const { data: transactions, hasNextPage } = pages
  const items = useMemo(() => feedOf(transactions ?? [], filters, hasNextPage), [transactions, filters, hasNextPage])
  const list = useRef<FlashListRef<FeedItem>>(null)
  useScrollToTop(list)
  useEffect(() => list.current?.scrollToTop(), [filters])

  const renderItem = useCallback(({ item }: { item: FeedItem }): ReactElement => {
    if (item.kind === 'day') {
      return <DayHeading day={item.day} sumCents={item.sumCents} today={today} />
    }
    return <TransactionRow transaction={item.transaction} first={item.first} last={item.last} filters={filters} properties={properties} />
  }, [filters, properties, today])

  // Asking for a page while the list is being refreshed joins that refresh, so it is asked for again afterwards.
  const loadOlder = async (): Promise<void> => {
    if (pages.isRefetching) {
      await pages.refetch({ cancelRefetch: false })
    }
    await pages.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      ref={list}
      testID="transaction-feed"
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReached={hasNextPage ? () => void loadOlder() : undefined}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      refreshControl={<PullToRefresh />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={(
        <View style={styles.padded}>
          <Loaded queries={[pages]} skeleton={<CardsSkeleton count={6} />}>{() => empty}</Loaded>
        </View>
      )}
      ListFooterComponent={<View style={styles.footer}>{hasNextPage && <OlderRows pages={pages} />}</View>}
    />
  )
}

const styles = StyleSheet.create({
  day: { paddingLeft: space.lg, paddingRight: 2 * space.lg + 1, paddingTop: space.md + 2, paddingBottom: space.sm },
  padded: { paddingHorizontal: space.lg, paddingTop: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
})
