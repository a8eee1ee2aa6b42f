import { listBookings } from '@kvadrat/core/stays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { Loaded, Section, Skeleton, Text } from '@/ui';

import { useLiveBookings } from '../../refreshing';
import { useStrings } from '../../strings';
import { BookingCard } from '../bookings/BookingCard';

export function WaitingRequests({ listingId }: { listingId: string }): ReactElement {
  const t = useStrings();
  const query = useRoute(listBookings, {
    query: { role: 'host', status: 'pending', listing_id: listingId },
  });
  useLiveBookings();
  return (
    <Section
      title={t('role_host')}
      action={{ label: t('seeAll'), onPress: () => router.push('/bookings?role=host') }}
    >
      <Loaded query={query} skeleton={<Skeleton className="h-6" />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((booking) => <BookingCard key={booking.id} booking={booking} />)
          ) : (
            <Text colour="ink-soft">{t('noneWaiting')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
