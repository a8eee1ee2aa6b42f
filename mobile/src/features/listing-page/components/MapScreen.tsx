import { fullPlaceName } from '@kvadrat/core/places';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingMap } from '@/features/listings';
import { Header, Screen } from '@/ui';

import { useStrings } from '../strings';
import { RoutedListing } from './RoutedListing';

export function MapScreen(): ReactElement {
  const t = useStrings();
  return (
    <RoutedListing>
      {(listing) => (
        <Screen>
          <Header title={t('location')} subtitle={fullPlaceName(listing.place)} />
          <View className="flex-1 px-4 pb-10">
            <ListingMap listing={listing} fillsPage />
          </View>
        </Screen>
      )}
    </RoutedListing>
  );
}
