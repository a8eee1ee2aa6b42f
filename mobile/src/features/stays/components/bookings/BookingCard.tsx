import { formatKm } from '@kvadrat/core/local';
import {
  confirmBooking,
  declineBooking,
  formatStayDates,
  type Booking,
  type BookingStatus,
} from '@kvadrat/core/stays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/api';
import { useUser } from '@/auth';
import { useLanguage } from '@/i18n';
import { Badge, Button, Card, Text, Touchable, type Tone } from '@/ui';

import { useStrings } from '../../strings';
import { useAnswer } from '../../useAnswer';

const TONES: Record<BookingStatus, Tone> = {
  pending: 'caution',
  confirmed: 'good',
  declined: 'brand',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function StatusBadge({ status }: { status: BookingStatus }): ReactElement {
  const t = useStrings();
  return <Badge label={t(status)} tone={TONES[status]} />;
}

export function HostAnswers({ id }: { id: string }): ReactElement {
  const t = useStrings();
  const { mutate, isPending, variables } = useAnswer(id);
  const disabled = !useOnline() || isPending;
  return (
    <>
      <Button
        className="flex-1"
        look="secondary"
        label={t('decline')}
        disabled={disabled}
        isBusy={isPending && variables === declineBooking}
        onPress={() => mutate(declineBooking)}
      />
      <Button
        className="flex-1"
        label={t('accept')}
        disabled={disabled}
        isBusy={isPending && variables === confirmBooking}
        onPress={() => mutate(confirmBooking)}
      />
    </>
  );
}

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isHost = useUser()?.id === booking.host_id;
  const details = [
    isHost && booking.guest_name,
    t('nights', { count: booking.quote.nights }),
    t('guests', { count: booking.guests }),
  ];
  return (
    <Card className="gap-3 p-4">
      <Touchable
        role="link"
        className="gap-1"
        onPress={() => router.push(`/bookings/${booking.id}`)}
      >
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="heading">{formatKm(booking.total_bam, language)}</Text>
          <StatusBadge status={booking.status} />
        </View>
        <Text numberOfLines={2}>{booking.title}</Text>
        <Text variant="label">{formatStayDates(booking, language)}</Text>
        <Text variant="small" colour="ink-soft">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      {isHost && booking.status === 'pending' && (
        <View className="flex-row gap-2">
          <HostAnswers key={booking.id} id={booking.id} />
        </View>
      )}
    </Card>
  );
}
