import { formatDay } from '@kvadrat/core/local';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';

import { useLanguage } from '@/i18n';

import type { DatePickerProps } from './types';

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const language = useLanguage();
  // The pickers work in the phone's own zone, where noon is clear of any clock change.
  const picker = {
    mode: 'date',
    value: parseISO(`${value}T12:00`),
    onValueChange: (_: unknown, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  } as const;

  if (Platform.OS === 'ios')
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  // Android's picker is a dialog, with no field of its own.
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatDay(value, language)}`}
      className="min-h-12 justify-center rounded-lg border-[1.5px] border-line bg-well px-3 active:opacity-80"
      onPress={() => DateTimePickerAndroid.open({ ...picker, firstDayOfWeek: 1 })}
    >
      <Text className="font-regular text-body text-ink">{formatDay(value, language)}</Text>
    </Pressable>
  );
}
