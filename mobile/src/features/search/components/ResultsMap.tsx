import { formatBounds, type Bounds } from '@kvadrat/core/geo';
import { formatKm, formatNumber } from '@kvadrat/core/local';
import {
  searchListings,
  searchMap,
  searchSoldPrices,
  type MapCluster,
  type SearchFilters,
} from '@kvadrat/core/search';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useRoute } from '@/api';
import { ListingCard } from '@/features/listings';
import { PropertyMap } from '@/features/places';
import { useLanguage } from '@/i18n';
import { Chip, Loaded, showToast } from '@/ui';
import { useDockClearance } from '@/ui/Dock';

import { useMapView, viewAroundUser, viewOf } from '../mapView';
import { useStrings } from '../strings';
import { SoldCard } from './SoldCard';

/** A cluster this tight is one spot, which no zooming would pull apart. */
const ONE_SPOT_METRES = 150;
const ROOM_AROUND_CLUSTER = 2;

function Cards({ query }: { query: SearchFilters }): ReactElement {
  const isSold = query.status === 'sold';
  const listings = useRoute(searchListings, { query }, { enabled: !isSold });
  const sales = useRoute(searchSoldPrices, { query }, { enabled: isSold });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-end gap-3 px-4"
    >
      {isSold ? (
        <Loaded query={sales}>
          {({ items }) =>
            items.map((sale) => (
              <View key={sale.id} className="w-72">
                <SoldCard sale={sale} />
              </View>
            ))
          }
        </Loaded>
      ) : (
        <Loaded query={listings}>
          {({ items }) =>
            items.map((listing) => (
              <View key={listing.id} className="w-72">
                <ListingCard listing={listing} />
              </View>
            ))
          }
        </Loaded>
      )}
    </ScrollView>
  );
}

function withinWorld({ west, south, east, north }: Bounds): Bounds {
  const clamp = (degrees: number): number => Math.min(180, Math.max(-180, degrees));
  return { west: clamp(west), south, east: clamp(east), north };
}

export function ResultsMap({ filters }: { filters: SearchFilters }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const bottom = useDockClearance();
  const [view, moveTo] = useMapView(filters);
  const [bbox, setBbox] = useState<string>();
  const [selected, select] = useState<string>();
  const clusters = useRoute(
    searchMap,
    { query: { ...filters, bbox } },
    { enabled: bbox !== undefined, isPassing: true },
  );
  const counted = filters.status === 'sold' ? 'foundSold' : 'found';

  const markers = useMemo(() => {
    const open = (cluster: MapCluster): void => {
      const { centre, spanMetres } = viewOf(cluster.bbox);
      if (spanMetres < ONE_SPOT_METRES) select(cluster.bbox);
      else moveTo({ centre, spanMetres: spanMetres * ROOM_AROUND_CLUSTER });
    };
    return clusters.data?.items.map((cluster) => {
      const { lat, lng, count } = cluster;
      const price = formatKm(cluster.lowest_price_bam, language);
      return {
        id: cluster.bbox,
        lat,
        lng,
        text: count > 1 ? formatNumber(count, language) : price,
        label: count > 1 ? t(counted, { count }) : price,
        isSelected: cluster.bbox === selected,
        onPress: () => open(cluster),
      };
    });
  }, [clusters.data, counted, language, moveTo, selected, t]);

  const total = clusters.data?.items.reduce((sum, { count }) => sum + count, 0);
  const locate = (): void =>
    void viewAroundUser().then((around) =>
      around ? moveTo(around) : showToast(t('noPosition'), 'error'),
    );
  return (
    <View className="flex-1">
      <PropertyMap
        className="flex-1"
        label={t('map')}
        view={view}
        markers={markers}
        onPress={() => select(undefined)}
        onMoved={(bounds) => setBbox(formatBounds(withinWorld(bounds)))}
      />
      <View className="absolute inset-x-0 gap-2" style={{ bottom, pointerEvents: 'box-none' }}>
        {selected ? (
          <Cards query={{ ...filters, bbox: selected }} />
        ) : (
          <View
            className="flex-row flex-wrap justify-center gap-2 px-4"
            style={{ pointerEvents: 'box-none' }}
          >
            {clusters.isError && (
              <Chip icon="refresh" label={t('retry')} onPress={() => void clusters.refetch()} />
            )}
            {total !== undefined && (
              <Chip
                icon="list-outline"
                label={`${t('listArea')} (${formatNumber(total, language)})`}
                onPress={() => router.setParams({ bbox, view: undefined })}
              />
            )}
            <Chip icon="locate-outline" label={t('myPosition')} onPress={locate} />
          </View>
        )}
      </View>
    </View>
  );
}
