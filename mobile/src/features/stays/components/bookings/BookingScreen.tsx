import { formatDay, sarajevoDay } from '@kvadrat/core/local';
import { cancelBooking, directionsUrl, getBooking, type Booking } from '@kvadrat/core/stays';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOnline, useRoute } from '@/api';
import { useUser } from '@/auth';
import { useLanguage } from '@/i18n';
import {
  ActionBar,
  Button,
  Header,
  Loaded,
  MembersOnly,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Sheet,
  showFailure,
  Skeleton,
  Text,
} from '@/ui';

import { useLiveBookings } from '../../refreshing';
import { useStrings } from '../../strings';
import { useAnswer } from '../../useAnswer';
import { QuoteLines } from '../QuoteLines';
import { HostAnswers, StatusBadge } from './BookingCard';

function CancelButton({ id }: { id: string }): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const answer = useAnswer(id);
  function cancel(): void {
    setAsking(false);
    answer.mutate(cancelBooking);
  }
  return (
    <>
      <Button
        look="secondary"
        label={t('cancel')}
        disabled={!isOnline}
        isBusy={answer.isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('cancelQuestion')} onClose={() => setAsking(false)}>
          <Text colour="ink-soft">{t('cancelHint')}</Text>
          <Button look="brand" label={t('cancelForGood')} onPress={cancel} />
        </Sheet>
      )}
    </>
  );
}

function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { id, status, destination } = booking;
  const isHost = useUser()?.id === booking.host_id;
  const otherName = isHost ? booking.guest_name : booking.host_name;
  const canCancel =
    status === 'confirmed'
      ? booking.check_out > sarajevoDay(new Date())
      : status === 'pending' && !isHost;
  return (
    <>
      <ScrollBody>
        <View className="gap-2">
          <StatusBadge status={status} />
          <Text variant="heading">{booking.title}</Text>
        </View>
        {status === 'pending' && <Notice icon="time-outline" text={t('pendingHint')} />}
        <RowGroup>
          <Row label={t('checkIn')} value={formatDay(booking.check_in, language)} />
          <Row label={t('checkOut')} value={formatDay(booking.check_out, language)} />
          <Row label={t('guestCount')} value={String(booking.guests)} />
          {otherName ? <Row label={t(isHost ? 'guest' : 'host')} value={otherName} /> : null}
          <Row
            label={t('openListing')}
            onPress={() => router.push(`/listing/${booking.listing_id}`)}
          />
        </RowGroup>
        <QuoteLines quote={booking.quote} />
        {canCancel && <CancelButton id={id} />}
      </ScrollBody>
      {isHost && status === 'pending' && (
        <ActionBar>
          <HostAnswers id={id} />
        </ActionBar>
      )}
      {!isHost && destination && (
        <ActionBar>
          <Button
            className="flex-1"
            icon="navigate"
            label={t('directions')}
            onPress={() => void openURL(directionsUrl(destination)).catch(showFailure)}
          />
        </ActionBar>
      )}
    </>
  );
}

function RoutedBooking(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(getBooking, { params: { id } });
  useLiveBookings();
  return (
    <Loaded query={query} skeleton={<Skeleton className="mx-4 h-64" />}>
      {(booking) => <BookingDetails booking={booking} />}
    </Loaded>
  );
}

export function BookingScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('booking')} />
      <MembersOnly icon="calendar-outline">
        <RoutedBooking />
      </MembersOnly>
    </Screen>
  );
}
