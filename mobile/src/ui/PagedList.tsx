import type { Page } from '@kvadrat/core/api';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { PAGE_MARGIN } from '@/theme';

import { useDockClearance } from './Dock';
import { Loaded } from './Loaded';
import { ErrorState } from './States';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactElement;
}

/** A long list that loads as it scrolls, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
}: Props<Item>): ReactElement {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const [isPulled, setPulled] = useState(false);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="pb-4">{renderItem(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: useDockClearance() }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? <ErrorState error={query.error} onRetry={loadMore} /> : null
      }
    />
  );
}
