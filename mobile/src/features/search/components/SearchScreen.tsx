import type { SearchFilters } from '@kvadrat/core/search';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Field, IconButton, Screen } from '@/ui';
import { Segments } from '@/ui/Segments';

import { useUrlFilters } from '../filters';
import { useStrings } from '../strings';
import { QuickFilters } from './QuickFilters';
import { ListingResults, SoldResults } from './Results';
import { ResultsMap } from './ResultsMap';

interface Props {
  /** Further buttons for the listings that are being searched, such as saving the search. */
  actions: (filters: SearchFilters) => ReactNode;
}

export function SearchScreen({ actions }: Props): ReactElement {
  const t = useStrings();
  const filtering = useUrlFilters();
  const { filters, onChange } = filtering;
  const isMap = useLocalSearchParams().view === 'map';
  const isSold = filters.status === 'sold';
  const Results = isSold ? SoldResults : ListingResults;
  return (
    <Screen>
      <View className="gap-2 py-2">
        <View className="flex-row items-center gap-1 pl-4 pr-2">
          <Field
            key={filters.q}
            label={t('search')}
            placeholder={t('search')}
            hidesLabel
            icon="search"
            className="flex-1"
            enterKeyHint="search"
            maxLength={100}
            defaultValue={filters.q}
            onSubmitEditing={({ nativeEvent }) =>
              onChange({ q: nativeEvent.text.trim() || undefined })
            }
          />
          {!isSold && actions(filters)}
        </View>
        <View className="flex-row items-center gap-1 pl-4 pr-2">
          <Segments
            className="flex-1"
            options={[
              { value: undefined, label: t('listings') },
              { value: 'sold' as const, label: t('sold') },
            ]}
            value={isSold ? ('sold' as const) : undefined}
            onChange={(status) => onChange({ status, ...(status && { deal: undefined }) })}
          />
          <IconButton
            icon={isMap ? 'list-outline' : 'map-outline'}
            label={t(isMap ? 'list' : 'map')}
            onPress={() => router.setParams({ view: isMap ? undefined : 'map' })}
          />
        </View>
        <QuickFilters {...filtering} />
      </View>
      {isMap ? (
        <ResultsMap key={`${filters.location_id} ${filters.bbox}`} filters={filters} />
      ) : (
        <Results key={JSON.stringify(filters)} {...filtering} />
      )}
    </Screen>
  );
}
