import { formatKm, type Day } from '@kvadrat/core/local';
import {
  availabilityRefusal,
  formatStayDates,
  getStayCalendar,
  isUnavailable,
  minimumStayText,
  nightlyPrice,
  type StayCalendar,
} from '@kvadrat/core/stays';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { asMember } from '@/auth';
import { useLanguage } from '@/i18n';
import { Button, Loaded, Notice, Skeleton, Text } from '@/ui';

import { useStrings } from '../../strings';
import { useChoice } from '../../useChoice';
import { MonthCalendar, type DayView } from '../MonthCalendar';
import { QuoteSheet } from './QuoteSheet';

function DateChooser({ calendar }: { calendar: StayCalendar }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const { price_list } = calendar;
  const [{ check_in, check_out, guests, isQuoting }, change] = useChoice(price_list.listing_id);
  const setQuoting = (isQuoting: boolean): void => change({ isQuoting });
  const startFrom = (day?: Day): void => change({ check_in: day, check_out: undefined });
  const stay = check_in && check_out ? { check_in, check_out, guests } : null;

  /** A day whose own night is taken can still be the day of leaving. */
  const canEndOn = (day: Day): boolean =>
    check_in !== undefined &&
    !check_out &&
    day > check_in &&
    !availabilityRefusal(calendar, { check_in, check_out: day });

  function choose(day: Day): void {
    if (canEndOn(day)) change({ check_out: day, isQuoting: true });
    else startFrom(day === check_in && !check_out ? undefined : day);
  }

  function viewOf(day: Day): DayView {
    const onPress = (): void => choose(day);
    if (isUnavailable(calendar, day)) {
      if (canEndOn(day)) return { look: 'open', spoken: t('checkOutOnly'), onPress };
      return { look: day === check_out ? 'chosen' : 'shut', spoken: t('unavailable') };
    }
    const price = nightlyPrice(price_list, day);
    const spoken = formatKm(price, language);
    if (day === check_in || day === check_out)
      return { look: 'chosen', price, spoken: `${spoken}, ${t('chosen')}`, onPress };
    const isWithin = stay && stay.check_in < day && day < stay.check_out;
    return { look: isWithin ? 'within' : 'open', price, spoken, onPress };
  }

  // The sheet would cover the sign-in screen, so it steps aside until that is done.
  function signInFirst(): void {
    setQuoting(false);
    asMember(() => setQuoting(true));
  }

  return (
    <View className="gap-3">
      <Text aria-live="polite" variant="small" colour="ink-soft">
        {stay ? formatStayDates(stay, language) : t(check_in ? 'pickCheckOut' : 'pickCheckIn')}
      </Text>
      <MonthCalendar opensAt={check_in} viewOf={viewOf} />
      {price_list.min_nights > 1 && (
        <Notice icon="moon-outline" text={minimumStayText(price_list.min_nights)[language]} />
      )}
      {stay && <Button label={t('seeQuote')} onPress={() => setQuoting(true)} />}
      {stay && isQuoting && isFocused && (
        <QuoteSheet
          calendar={calendar}
          stay={stay}
          onGuests={(guests) => change({ guests })}
          onSignIn={signInFirst}
          onSent={() => startFrom()}
          onClose={() => setQuoting(false)}
        />
      )}
    </View>
  );
}

/** A short stay's nightly prices, from which a guest chooses dates and sends a request. */
export function GuestCalendar({ listingId }: { listingId: string }): ReactElement {
  const query = useRoute(getStayCalendar, { params: { id: listingId } });
  return (
    <Loaded query={query} skeleton={<Skeleton className="h-80" />}>
      {(calendar) => <DateChooser calendar={calendar} />}
    </Loaded>
  );
}
