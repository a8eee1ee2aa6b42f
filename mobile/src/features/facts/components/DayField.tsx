import { formatDay } from '@kvadrat/core/local';
import { parseTypedDay } from '@kvadrat/core/posting';
import { useState, type ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Field } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  label: string;
  value: string;
  /** Text that is no day is passed on as typed, for a schema to refuse. */
  onChange: (value: string | null) => void;
  onBlur?: () => void;
  error?: string;
}

export function DayField({ value, onChange, ...field }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const day = parseTypedDay(value);
  const [typed, setTyped] = useState(day ? formatDay(day, 'bs') : value);
  return (
    <Field
      {...field}
      icon="calendar-outline"
      placeholder={t('dayFormat')}
      hint={day ? `= ${formatDay(day, language)}` : undefined}
      keyboardType="numbers-and-punctuation"
      maxLength={14}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parseTypedDay(text) ?? (text.trim() || null));
      }}
    />
  );
}
