import { getPlace, type Place } from '@kvadrat/core/places';
import type { SearchFilters } from '@kvadrat/core/search';

import { useRoute } from '@/api';

export function useChosenPlace({ location_id }: SearchFilters): Place | undefined {
  return useRoute(
    getPlace,
    { params: { id: location_id ?? '' } },
    { enabled: Boolean(location_id) },
  ).data;
}
