import { searchListings, searchSoldPrices, SORTS } from '@kvadrat/core/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedRoute } from '@/api';
import { ListingCard, ListingCardSkeleton } from '@/features/listings';
import { Button, ChoiceChips, EmptyState, PagedList, Sheet, Text } from '@/ui';

import { without, type Filtering } from '../filters';
import { useStrings } from '../strings';
import { SoldCard } from './SoldCard';

function Tools({ count, filters, onChange }: Filtering & { count: string }): ReactElement {
  const t = useStrings();
  const [isSorting, setSorting] = useState(false);
  const { sort = 'newest' } = filters;
  return (
    <View className="flex-row items-center justify-between">
      <Text variant="label" colour="ink-soft">
        {count}
      </Text>
      <Button
        look="quiet"
        className="-mr-4 shrink"
        icon="swap-vertical"
        label={t(sort)}
        onPress={() => setSorting(true)}
      />
      {isSorting && (
        <Sheet title={t('sort')} onClose={() => setSorting(false)}>
          <ChoiceChips
            label={t('sort')}
            options={SORTS.map((value) => ({ value, label: t(value) }))}
            value={sort}
            onChange={(chosen) => {
              setSorting(false);
              onChange({ sort: chosen });
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

function NoResults({ title, filters, onChange }: Filtering & { title: string }): ReactElement {
  const t = useStrings();
  const keys = Object.keys(filters).filter((key) => key !== 'status');
  return (
    <EmptyState
      icon="search-outline"
      title={title}
      hint={t('noneHint')}
      action={
        keys.length > 0 ? { label: t('clear'), onPress: () => onChange(without(keys)) } : undefined
      }
    />
  );
}

export function ListingResults(filtering: Filtering): ReactElement {
  const t = useStrings();
  const results = usePagedRoute(searchListings, { query: filtering.filters });
  const count = results.data?.pages[0]?.total;
  return (
    <PagedList
      query={results}
      header={count ? <Tools count={t('found', { count })} {...filtering} /> : undefined}
      renderItem={(listing) => <ListingCard listing={listing} />}
      skeleton={<ListingCardSkeleton />}
      empty={<NoResults title={t('none')} {...filtering} />}
    />
  );
}

export function SoldResults(filtering: Filtering): ReactElement {
  const t = useStrings();
  const results = usePagedRoute(searchSoldPrices, { query: filtering.filters });
  const count = results.data?.pages[0]?.total;
  return (
    <PagedList
      query={results}
      header={count ? <Tools count={t('foundSold', { count })} {...filtering} /> : undefined}
      renderItem={(sale) => <SoldCard sale={sale} />}
      empty={<NoResults title={t('noneSold')} {...filtering} />}
    />
  );
}
