import { formatKm, type Day } from '@kvadrat/core/local';
import { isBooked, nightlyPrice, priceListFields, type StayCalendar } from '@kvadrat/core/stays';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useLanguage } from '@/i18n';
import { Section, Text } from '@/ui';

import { useStrings } from '../../strings';
import { MonthCalendar, type DayView } from '../MonthCalendar';
import type { PriceListControl } from './FormFields';

interface Props {
  control: PriceListControl;
  calendar: StayCalendar;
}

/** The calendar as guests will see it, with the prices that are being typed. */
export function ClosedDates({ control, calendar }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { field } = useController({ control, name: 'closed_dates' });
  const prices = priceListFields.safeParse(useWatch({ control })).data ?? calendar.price_list;
  const closed = field.value ?? [];

  function viewOf(day: Day): DayView {
    if (isBooked(calendar, day)) return { look: 'within', spoken: t('booked') };
    if (closed.includes(day)) {
      const open = (): void => field.onChange(closed.filter((each) => each !== day));
      return { look: 'shut', spoken: t('closed'), onPress: open };
    }
    const price = nightlyPrice(prices, day);
    const close = (): void => field.onChange([...closed, day]);
    return { look: 'open', price, spoken: formatKm(price, language), onPress: close };
  }

  return (
    <Section title={t('closedDates')}>
      <Text variant="small" colour="ink-soft">
        {t('closedHint')}
      </Text>
      <MonthCalendar viewOf={viewOf} />
    </Section>
  );
}
