import { getListing, type ListingDetail } from '@kvadrat/core/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequestFailure, useRoute } from '@/api';
import { ListingCardSkeleton } from '@/features/listings';
import { EmptyState, Header, Loaded, Screen, ScrollBody } from '@/ui';

import { useStrings } from '../strings';

/** Loads the listing that the address names. One that is gone says so, even if a copy is cached. */
export function RoutedListing({
  children,
}: {
  children: (listing: ListingDetail) => ReactElement;
}): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(getListing, { params: { id } });
  const isGone = query.error instanceof RequestFailure && [400, 404].includes(query.error.status);
  if (query.data && !isGone) return children(query.data);
  return (
    <Screen>
      <Header title={t('listing')} />
      <ScrollBody>
        {isGone ? (
          <EmptyState
            icon="home-outline"
            title={t('gone')}
            hint={t('goneHint')}
            action={{ label: t('browse'), onPress: () => router.navigate('/search') }}
          />
        ) : (
          <Loaded query={query} skeleton={<ListingCardSkeleton />}>
            {() => null}
          </Loaded>
        )}
      </ScrollBody>
    </Screen>
  );
}
