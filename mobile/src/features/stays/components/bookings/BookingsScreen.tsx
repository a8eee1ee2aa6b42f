import { listBookings } from '@kvadrat/core/stays';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedRoute } from '@/api';
import { Chip, EmptyState, Header, MembersOnly, PagedList, Screen } from '@/ui';

import { useLiveBookings } from '../../refreshing';
import { useStrings } from '../../strings';
import { BookingCard } from './BookingCard';

const ROLES = ['guest', 'host'] as const;

function Bookings(): ReactElement {
  const t = useStrings();
  const role = useLocalSearchParams<{ role?: string }>().role === 'host' ? 'host' : 'guest';
  const query = usePagedRoute(listBookings, { query: { role } });
  const findStay = {
    label: t('findStay'),
    onPress: () => router.navigate('/search?deal=short_stay'),
  };
  useLiveBookings();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('bookings')}
        className="flex-row flex-wrap gap-2 px-4 pb-3"
      >
        {ROLES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`role_${each}`)}
            isSelected={each === role}
            onPress={() => router.setParams({ role: each })}
          />
        ))}
      </View>
      <PagedList
        key={role}
        query={query}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`none_${role}`)}
            hint={t(`noneHint_${role}`)}
            action={role === 'guest' ? findStay : undefined}
          />
        }
      />
    </>
  );
}

export function BookingsScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('bookings')} />
      <MembersOnly icon="calendar-outline">
        <Bookings />
      </MembersOnly>
    </Screen>
  );
}
