import { getListing } from '@kvadrat/core/listings';
import {
  getStayCalendar,
  priceListFields,
  savePriceList,
  type PriceListFields,
  type StayCalendar,
} from '@kvadrat/core/stays';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { call, useOnline, useRoute } from '@/api';
import { refreshListings } from '@/features/listings';
import { askToNotify } from '@/features/notifications';
import { useZodForm } from '@/lib';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  Header,
  Loaded,
  MembersOnly,
  Screen,
  ScrollBody,
  Section,
  showFailure,
  showToast,
  Skeleton,
} from '@/ui';

import { refreshStays } from '../../refreshing';
import { useStrings } from '../../strings';
import { ClosedDates } from './ClosedDates';
import { FigureField } from './FormFields';
import { LeaveGuard } from './LeaveGuard';
import { Discounts, Seasons } from './PriceRules';
import { WaitingRequests } from './WaitingRequests';

function PriceListForm({ calendar }: { calendar: StayCalendar }): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const { price_list: saved } = calendar;
  const { control, handleSubmit, reset, formState } = useZodForm(priceListFields, saved);
  const { isDirty } = formState;

  // The form may open on a cached list: a newer one replaces it, but never what was typed.
  const takeUp = useEffectEvent(() => isDirty || reset(saved));
  useEffect(() => void takeUp(), [saved]);

  const save = useMutation({
    mutationFn: (body: PriceListFields) =>
      call(savePriceList, { params: { id: saved.listing_id }, body }),
    onSuccess(stored) {
      reset(stored);
      showToast(t('saved'));
      void Promise.all([refreshStays(), refreshListings(), askToNotify()]);
    },
    onError: showFailure,
  });
  const submit = handleSubmit(
    (fields) => save.mutate(fields),
    () => showToast(t('checkFields'), 'error'),
  );

  return (
    <>
      <ScrollBody>
        <WaitingRequests listingId={saved.listing_id} />
        <Section title={t('prices')}>
          <Card>
            <FigureField
              control={control}
              name="base_night"
              label={t('baseNight')}
              hint={t('baseNightHint')}
              unit="KM"
            />
            <FigureField control={control} name="weekend_pct" label={t('weekend')} unit="%" />
            <FigureField control={control} name="cleaning_fee" label={t('cleaning')} unit="KM" />
            <FigureField control={control} name="min_nights" label={t('minNights')} />
          </Card>
        </Section>
        <Seasons control={control} />
        <Discounts control={control} />
        <ClosedDates control={control} calendar={calendar} />
      </ScrollBody>
      <ActionBar>
        <Button
          className="flex-1"
          label={t('save')}
          disabled={!isOnline}
          isBusy={save.isPending}
          onPress={submit}
        />
      </ActionBar>
      <LeaveGuard isDirty={isDirty} />
    </>
  );
}

function RoutedCalendar(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(getStayCalendar, { params: { id } });
  const { data: listing } = useRoute(getListing, { params: { id } });
  if (listing?.own === null) return <EmptyState icon="lock-closed-outline" title={t('notYours')} />;
  return (
    <Loaded query={query} skeleton={<Skeleton className="mx-4 h-96" />}>
      {(calendar) => <PriceListForm key={id} calendar={calendar} />}
    </Loaded>
  );
}

export function HostCalendarScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('hostCalendar')} />
      <MembersOnly icon="calendar-outline">
        <RoutedCalendar />
      </MembersOnly>
    </Screen>
  );
}
