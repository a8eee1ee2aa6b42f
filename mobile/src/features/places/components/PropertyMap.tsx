import { formatBounds, type Bounds } from '@kvadrat/core/geo';
import { listPlacesInView } from '@kvadrat/core/places';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useRoute, useServiceInfo } from '@/api';
import { DeviceMap, type PropertyMapProps } from '@/device/map';

type Props = Omit<PropertyMapProps, 'tiles' | 'names'> & { className?: string };

/** Satellite on phones; on the web the operator's tiles, or the country drawn with our place names. */
export function PropertyMap({
  className = 'h-64 rounded-lg',
  onMoved,
  ...map
}: Props): ReactElement {
  const tiles = useServiceInfo()?.map_tiles;
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const isDrawn = Platform.OS === 'web' && !tiles;
  const { data } = useRoute(
    listPlacesInView,
    { query: { bbox: bounds ? formatBounds(bounds) : '' } },
    { enabled: isDrawn && bounds !== null, isPassing: true },
  );
  const names = useMemo(
    () => data?.items.map((place) => ({ ...place, isMajor: place.level === 'city' })),
    [data],
  );
  return (
    <View className={`overflow-hidden bg-map-abroad ${className}`}>
      <DeviceMap
        {...map}
        tiles={tiles}
        names={isDrawn ? names : undefined}
        onMoved={(moved) => {
          setBounds(moved);
          onMoved?.(moved);
        }}
      />
    </View>
  );
}
