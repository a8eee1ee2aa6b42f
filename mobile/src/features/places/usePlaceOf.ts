import { COUNTRY_CENTRE, isInCountry, type Point } from '@kvadrat/core/geo';
import { getPlace, getPlaceAt, type Place } from '@kvadrat/core/places';

import { useRoute } from '@/api';

/** The place that was chosen by name, or else the one that the pin stands in. */
export function usePlaceOf(
  pin: Point | null | undefined,
  chosenId?: string | null,
): Place | undefined {
  const asksByPin = !chosenId && Boolean(pin && isInCountry(pin));
  const atPin = useRoute(getPlaceAt, { query: pin ?? COUNTRY_CENTRE }, { enabled: asksByPin });
  const chosen = useRoute(
    getPlace,
    { params: { id: chosenId ?? '' } },
    { enabled: Boolean(chosenId) },
  );
  return asksByPin ? atPin.data : chosen.data;
}
