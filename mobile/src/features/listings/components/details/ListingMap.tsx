import { AREA_RADIUS_M } from '@kvadrat/core/listings';
import { shortPlaceName } from '@kvadrat/core/places';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PropertyMap } from '@/features/places';
import { Text } from '@/ui';

import type { ShownListing } from '../../shown';
import { useStrings } from '../../strings';

/** Shows the owner, too, what the public sees. */
export function ListingMap({
  listing,
  fillsPage,
}: {
  listing: ShownListing;
  fillsPage?: boolean;
}): ReactElement {
  const t = useStrings();
  const centre = listing.own?.public_point ?? { lat: listing.lat, lng: listing.lng };
  const place = listing.place ? shortPlaceName(listing.place) : t('location');
  const spot = listing.exact_location
    ? { markers: [{ id: 'spot', label: place, ...centre }] }
    : { area: { centre, radiusMetres: AREA_RADIUS_M } };
  return (
    <View className={`gap-2 ${fillsPage ? 'flex-1' : ''}`}>
      <PropertyMap
        label={t('mapOf', { place })}
        view={{ centre, spanMetres: AREA_RADIUS_M * (fillsPage ? 10 : 5) }}
        isStill={!fillsPage}
        className={`rounded-xl ${fillsPage ? 'flex-1' : 'h-56'}`}
        {...spot}
      />
      <Text variant="small" colour="ink-soft">
        {t(listing.exact_location ? 'exactSpot' : 'roughSpot')}
      </Text>
    </View>
  );
}
