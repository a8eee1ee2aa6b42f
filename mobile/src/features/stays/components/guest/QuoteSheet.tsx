import { sarajevoDay } from '@kvadrat/core/local';
import {
  formatStayDates,
  quoteStay,
  requestBooking,
  stayRefusal,
  type Stay,
  type StayCalendar,
} from '@kvadrat/core/stays';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { call, failureMessage, useOnline } from '@/api';
import { useUser } from '@/auth';
import { askToNotify } from '@/features/notifications';
import { useLanguage } from '@/i18n';
import { Button, Card, IconButton, Notice, Sheet, Text } from '@/ui';

import { refreshStays } from '../../refreshing';
import { useStrings } from '../../strings';
import { QuoteLines } from '../QuoteLines';

interface Props {
  calendar: StayCalendar;
  stay: Stay;
  onGuests: (guests: number) => void;
  onSignIn: () => void;
  onSent: () => void;
  onClose: () => void;
}

export function QuoteSheet({
  calendar,
  stay,
  onGuests,
  onSignIn,
  onSent,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const user = useUser();
  const isOnline = useOnline();
  const [attempt] = useState(() => randomUUID());
  const { guests } = stay;
  const refusal = stayRefusal(calendar, stay, sarajevoDay(new Date()));
  const quote = quoteStay(calendar.price_list, stay);
  const { listing_id } = calendar.price_list;

  const request = useMutation({
    mutationFn: () =>
      call(
        requestBooking,
        { body: { ...stay, listing_id, expected_total_bam: quote.total_bam } },
        { idempotencyKey: `${attempt}-${guests}-${quote.total_bam}` },
      ),
    onSuccess({ id }) {
      onClose();
      onSent();
      router.push(`/bookings/${id}`);
      void askToNotify();
    },
    onSettled: () => void refreshStays(),
  });
  const problem = refusal?.text[language] ?? (request.error && failureMessage(request.error));

  return (
    <Sheet title={t('quote')} onClose={onClose}>
      <Card className="py-2 pl-4 pr-1">
        <Text variant="strong" className="py-1">
          {formatStayDates(stay, language)}
        </Text>
        <View className="flex-row items-center">
          <Text aria-live="polite" className="flex-1">
            {t('guests', { count: guests })}
          </Text>
          <IconButton
            icon="remove-circle-outline"
            label={t('fewerGuests')}
            disabled={guests <= 1}
            onPress={() => onGuests(guests - 1)}
          />
          <IconButton
            icon="add-circle-outline"
            label={t('moreGuests')}
            disabled={guests >= calendar.max_guests}
            onPress={() => onGuests(guests + 1)}
          />
        </View>
      </Card>
      {!refusal && <QuoteLines quote={quote} />}
      {problem ? <Notice tone="brand" text={problem} /> : null}
      {!isOnline && <Notice tone="caution" icon="cloud-offline-outline" text={t('sendOffline')} />}
      <Button
        label={t('send')}
        disabled={refusal !== null || !isOnline}
        isBusy={request.isPending}
        onPress={user ? request.mutate : onSignIn}
      />
    </Sheet>
  );
}
