import { listFavourites } from '@kvadrat/core/listings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedRoute } from '@/api';
import { EmptyState, PagedList } from '@/ui';

import { useStrings } from '../strings';
import { ListingCard, ListingCardSkeleton } from './ListingCard';

/** For members only. */
export function FavouritesList(): ReactElement {
  const t = useStrings();
  return (
    <PagedList
      query={usePagedRoute(listFavourites, { query: {} })}
      renderItem={(listing) => <ListingCard listing={listing} />}
      skeleton={<ListingCardSkeleton />}
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('noFavourites')}
          hint={t('noFavouritesHint')}
          action={{ label: t('browse'), onPress: () => router.navigate('/search') }}
        />
      }
    />
  );
}
