import {
  formatFact,
  type Attribute,
  type FactValue,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { ChoiceChips } from '@/ui';

import { DayField } from './DayField';
import { NumberWithWords, TypedNumber, WordsOrNumber } from './NumberFact';

interface Props {
  attribute: Attribute;
  value: FactValue | null | undefined;
  /** Null means unknown. */
  onChange: (value: FactValue | null) => void;
  onBlur?: () => void;
  error?: string;
  /** Only a flat is "dvosoban": the rooms of anything else are a plain number. */
  type?: PropertyType;
}

/** The input for any fact of the catalogue. */
export function FactField({ attribute, value, type = 'flat', ...handling }: Props): ReactElement {
  const language = useLanguage();
  const field = { ...handling, label: attribute.label[language] };

  if (attribute.kind === 'date') return <DayField {...field} value={String(value ?? '')} />;
  if (attribute.kind === 'number') {
    const number = { ...field, attribute, value: typeof value === 'number' ? value : null };
    if (!attribute.words || (attribute.key === 'rooms' && type !== 'flat'))
      return <TypedNumber {...number} />;
    return attribute.words.has(attribute.min) ? (
      <WordsOrNumber {...number} />
    ) : (
      <NumberWithWords {...number} />
    );
  }

  const choices = attribute.kind === 'choice' ? [...attribute.options.keys()] : [true, false];
  return (
    <ChoiceChips<FactValue>
      {...field}
      options={choices.map((choice) => ({
        value: choice,
        label: formatFact(attribute, choice, language),
      }))}
      value={value}
      onClear={() => field.onChange(null)}
    />
  );
}
