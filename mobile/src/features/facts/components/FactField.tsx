import { formatFact, type Attribute, type FactValue } from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { ChoiceChips, Field, NumberField } from '@/ui';

interface Props {
  attribute: Attribute;
  value: FactValue | null | undefined;
  /** Null means unknown. */
  onChange: (value: FactValue | null) => void;
  onBlur?: () => void;
  error?: string;
}

/** The values to offer as chips, or null when the fact is typed. */
function choicesOf(attribute: Attribute): FactValue[] | null {
  if (attribute.kind === 'boolean') return [true, false];
  if (attribute.kind === 'choice') return [...attribute.options.keys()];
  if (attribute.kind === 'number' && attribute.words?.has(attribute.max))
    return [...attribute.words.keys()];
  return null;
}

/** The input for any fact of the catalogue. */
export function FactField({ attribute, value, onChange, onBlur, error }: Props): ReactElement {
  const language = useLanguage();
  const common = { label: attribute.label[language], error };
  const choices = choicesOf(attribute);
  if (choices) {
    const options = choices.map((choice) => ({
      value: choice,
      label: formatFact(attribute, choice, language),
    }));
    return (
      <ChoiceChips
        {...common}
        options={options}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    );
  }
  if (attribute.kind === 'number') {
    return (
      <NumberField
        {...common}
        unit={attribute.unit}
        value={typeof value === 'number' ? value : null}
        onChange={onChange}
        onBlur={onBlur}
      />
    );
  }
  return (
    <Field
      {...common}
      value={String(value ?? '')}
      onChangeText={(typed) => onChange(typed || null)}
      onBlur={onBlur}
    />
  );
}
