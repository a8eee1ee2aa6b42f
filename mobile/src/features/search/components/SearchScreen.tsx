import { DEAL_LABELS, DEALS, PROPERTY_TYPES, TYPE_LABELS } from '@kvadrat/core/catalogue';
import { searchFilters, searchListings } from '@kvadrat/core/search';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { usePagedRoute } from '@/api';
import { ListingCard, ListingCardSkeleton } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Chip, EmptyState, Field, PagedList, Screen, Text } from '@/ui';

import { useStrings } from '../strings';

const QUICK_FILTERS = [
  ...DEALS.map((value) => ({ key: 'deal' as const, value, label: DEAL_LABELS[value] })),
  ...PROPERTY_TYPES.map((value) => ({ key: 'type' as const, value, label: TYPE_LABELS[value] })),
];

const filtersInUrl = searchFilters.strip().catch({});

export function SearchScreen(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const filters = filtersInUrl.parse(useLocalSearchParams());
  const results = usePagedRoute(searchListings, { query: filters });
  const total = results.data?.pages[0]?.total;
  return (
    <Screen>
      <View className="gap-3 py-3">
        <Field
          key={filters.q}
          label={t('search')}
          placeholder={t('search')}
          hidesLabel
          icon="search"
          className="px-4"
          enterKeyHint="search"
          maxLength={100}
          defaultValue={filters.q}
          onSubmitEditing={({ nativeEvent }) =>
            router.setParams({ q: nativeEvent.text || undefined })
          }
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {QUICK_FILTERS.map(({ key, value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label[language]}
              isSelected={filters[key] === value}
              onPress={() =>
                router.setParams({ [key]: filters[key] === value ? undefined : value })
              }
            />
          ))}
        </ScrollView>
      </View>
      <PagedList
        query={results}
        header={
          total ? (
            <Text variant="label" colour="ink-soft" className="pb-3">
              {t('found', { count: total })}
            </Text>
          ) : undefined
        }
        renderItem={(listing) => <ListingCard listing={listing} />}
        skeleton={<ListingCardSkeleton />}
        empty={<EmptyState icon="search-outline" title={t('none')} hint={t('noneHint')} />}
      />
    </Screen>
  );
}
