import { daysAfter, formatDay, monthsAfter, sarajevoDay, type Day } from '@kvadrat/core/local';
import { MONTHS_AHEAD, nightsOf, weekdayOf } from '@kvadrat/core/stays';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Card, IconButton, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';

const LOOKS = {
  open: { box: '', ink: 'ink', number: '' },
  shut: { box: 'bg-well', ink: 'ink-faint', number: 'line-through' },
  within: { box: 'bg-action-tint', ink: 'action-ink', number: '' },
  chosen: { box: 'bg-action', ink: 'on-fill', number: '' },
  past: { box: '', ink: 'ink-faint', number: '' },
} as const;

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export interface DayView {
  look: keyof typeof LOOKS;
  /** Under the day's number. */
  price?: number;
  /** What a screen reader says after the date. */
  spoken?: string;
  onPress?: () => void;
}

function DayCell({ day, view }: { day: Day; view: DayView }): ReactElement {
  const { box, ink, number } = LOOKS[view.look];
  return (
    <Touchable
      aria-label={[formatDay(day, useLanguage()), view.spoken].filter(Boolean).join(', ')}
      disabled={!view.onPress}
      onPress={view.onPress}
      className={`min-h-12 items-center justify-center rounded-md ${box}`}
    >
      <Text variant="label" colour={ink} className={number} maxFontSizeMultiplier={1.5}>
        {Number(day.slice(8))}
      </Text>
      <Text
        variant="caption"
        colour={ink === 'ink' ? 'ink-soft' : ink}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {view.price ?? ' '}
      </Text>
    </Touchable>
  );
}

interface Props {
  viewOf: (day: Day) => DayView;
  /** A day of the month to show first. */
  opensAt?: Day;
}

/** One month at a time, from this one to the last that can be booked. Weeks begin on Monday. */
export function MonthCalendar({ viewOf, opensAt }: Props): ReactElement {
  const t = useStrings();
  const today = sarajevoDay(new Date());
  const [first, setFirst] = useState(firstOfMonth(opensAt ?? today));
  const shown = nightsOf({
    check_in: daysAfter(first, 1 - weekdayOf(first)),
    check_out: monthsAfter(first, 1),
  });
  return (
    <Card className="p-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          disabled={first <= today}
          onPress={() => setFirst(monthsAfter(first, -1))}
        />
        <Text aria-live="polite" variant="strong" className="flex-1 text-center">
          {t('months').split(' ')[Number(first.slice(5, 7)) - 1]} {first.slice(0, 4)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          disabled={first >= firstOfMonth(monthsAfter(today, MONTHS_AHEAD))}
          onPress={() => setFirst(monthsAfter(first, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {t('weekdays')
          .split(' ')
          .map((name) => (
            <Text key={name} variant="caption" colour="ink-faint" className="flex-1 text-center">
              {name}
            </Text>
          ))}
      </View>
      <View className="flex-row flex-wrap">
        {shown.map((day) => (
          <View key={day} className="w-[14.28%] p-px">
            {day >= first && (
              <DayCell day={day} view={day < today ? { look: 'past' } : viewOf(day)} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
