import { parseTypedNumber } from '@kvadrat/core/local';
import { useState, type ReactElement } from 'react';

import { useLanguage } from '@/i18n';

import { Field, type FieldProps } from './Field';

interface Props extends Omit<FieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Null when the field is empty, and NaN when it holds no number, which a schema then refuses. */
  onChange: (value: number | null) => void;
}

const read = (typed: string): number | null =>
  typed.trim() ? (parseTypedNumber(typed) ?? NaN) : null;

/** Takes numbers as people type them: "55,5", "150.000", "150 000 KM". */
export function NumberField({ value = null, onChange, ...field }: Props): ReactElement {
  const decimalMark = useLanguage() === 'bs' ? ',' : '.';
  const [typed, setTyped] = useState('');
  // What was typed stays as typed, until the value is changed from outside.
  const written =
    value === null || Number.isNaN(value)
      ? ''
      : String(Number(value.toFixed(2))).replace('.', decimalMark);
  return (
    <Field
      inputMode="decimal"
      value={Object.is(read(typed), value) ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...field}
    />
  );
}
