import { metresBetween, type Point } from '@kvadrat/core/geo';
import { formatArea, formatDay, formatDistance, formatKm } from '@kvadrat/core/local';
import { formatPerM2, type Comparable, type NearbySale } from '@kvadrat/core/valuation';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapView } from '@/device/map';
import { PropertyMap } from '@/features/places';
import { useLanguage } from '@/i18n';
import { RowGroup, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';

type ShownSale = NearbySale | Comparable;

const LEAST_SPAN_M = 300;

function viewAround(points: Point[]): MapView {
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middle(points.map(({ lat }) => lat)),
    lng: middle(points.map(({ lng }) => lng)),
  };
  const reach = Math.max(...points.map((point) => metresBetween(centre, point)));
  return { centre, spanMetres: Math.max(LEAST_SPAN_M, 2.5 * reach) };
}

function SaleRow({
  sale,
  number,
  isSelected,
  onPress,
}: {
  sale: ShownSale;
  number: number;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const distance = formatDistance(sale.distance_m, language);
  return (
    <Touchable
      onPress={onPress}
      className={`flex-row items-center gap-3 px-4 py-3 ${isSelected ? 'bg-well' : ''}`}
    >
      <View
        className={`min-h-7 min-w-7 items-center justify-center rounded-full ${isSelected ? 'bg-action' : 'bg-action-tint'}`}
      >
        <Text variant="micro" colour={isSelected ? 'on-fill' : 'action-ink'}>
          {number}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="label">{`${formatKm(sale.price_bam, language)} · ${formatArea(sale.area_m2, language)}`}</Text>
        <Text variant="caption" colour="ink-soft">
          {[
            sale.is_approximate ? `≈ ${distance} (${t('approximate')})` : distance,
            formatDay(sale.sale_date, language),
          ].join(' · ')}
        </Text>
        <Text variant="caption" colour="ink-soft">
          {formatPerM2(sale.per_m2, language)}
        </Text>
      </View>
      {'adjusted_per_m2' in sale && (
        <View className="items-end">
          <Text variant="caption" colour="ink-faint">
            {t('adjusted')}
          </Text>
          <Text variant="label" colour="action-ink">
            {formatPerM2(sale.adjusted_per_m2, language)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Sales on a map and in a list, under the same numbers; choosing one in either marks it in both. */
export function NearbySales({
  centre: { lat, lng },
  sales,
}: {
  centre: Point;
  sales: ShownSale[];
}): ReactElement {
  const t = useStrings();
  const [selectedId, select] = useState<string>();
  const markers = sales.map((sale, index) => ({
    id: sale.id,
    lat: sale.lat,
    lng: sale.lng,
    text: String(index + 1),
    label: t('saleNumber', { number: index + 1 }),
    isSelected: sale.id === selectedId,
    onPress: () => select(sale.id),
  }));
  return (
    <>
      <PropertyMap
        isStill
        className="h-64 rounded-xl"
        label={t('salesMap')}
        view={viewAround([{ lat, lng }, ...sales])}
        markers={[...markers, { id: 'property', label: t('thisProperty'), lat, lng }]}
      />
      <RowGroup>
        {sales.map((sale, index) => (
          <SaleRow
            key={sale.id}
            sale={sale}
            number={index + 1}
            isSelected={sale.id === selectedId}
            onPress={() => select(sale.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
