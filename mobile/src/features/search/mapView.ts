import { boundsQuery, isInCountry, metresBetween, type Point } from '@kvadrat/core/geo';
import type { SearchFilters } from '@kvadrat/core/search';
import { useEffect, useState } from 'react';

import { currentPosition } from '@/device/location';
import type { PropertyMapProps } from '@/device/map';

import { useChosenPlace } from './useChosenPlace';

type MapView = PropertyMapProps['view'];

const SARAJEVO = { lat: 43.852, lng: 18.385 };
const CITY_METRES = 14_000;
const NEARBY_METRES = 3000;

export function viewOf(bbox: string): MapView {
  const { west, south, east, north } = boundsQuery.parse(bbox);
  return {
    centre: { lat: (south + north) / 2, lng: (west + east) / 2 },
    spanMetres: metresBetween({ lat: south, lng: west }, { lat: north, lng: east }),
  };
}

export async function viewAroundUser(): Promise<MapView | null> {
  const position: Point | string = await currentPosition();
  return typeof position === 'object' && isInCountry(position)
    ? { centre: position, spanMetres: NEARBY_METRES }
    : null;
}

/** Opens on the searched area or place; without one, on the user, or else on Sarajevo. */
export function useMapView(filters: SearchFilters): [MapView, (view: MapView) => void] {
  const place = useChosenPlace(filters);
  const [moved, moveTo] = useState<MapView | null>(null);
  const isPlaced = Boolean(filters.bbox ?? filters.location_id);
  useEffect(() => {
    if (!isPlaced) void viewAroundUser().then((view) => moveTo((held) => held ?? view));
  }, [isPlaced]);
  const spanMetres = place?.level === 'neighbourhood' ? NEARBY_METRES : CITY_METRES;
  const opening = filters.bbox ? viewOf(filters.bbox) : { centre: place ?? SARAJEVO, spanMetres };
  return [moved ?? opening, moveTo];
}
