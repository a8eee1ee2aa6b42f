import { formatFact, type NumberAttribute } from '@kvadrat/core/catalogue';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Chip, ChoiceChips, NumberField } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  attribute: NumberAttribute;
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
  onBlur?: () => void;
  error?: string;
}

export function TypedNumber({ attribute, ...field }: Props): ReactElement {
  const language = useLanguage();
  const { value } = field;
  const hint = attribute.unit && value ? `= ${formatFact(attribute, value, language)}` : undefined;
  return <NumberField {...field} unit={attribute.unit} hint={hint} />;
}

/** A number that is typed, with its few words one tap away: a phone's number pad has no minus. */
export function NumberWithWords(props: Props): ReactElement {
  const language = useLanguage();
  const { attribute, value, onChange } = props;
  return (
    <View className="gap-2">
      <TypedNumber {...props} />
      <View className="flex-row flex-wrap gap-2">
        {[...(attribute.words ?? [])].map(([figure, word]) => (
          <Chip
            key={figure}
            role="checkbox"
            label={word[language]}
            isSelected={figure === value}
            onPress={() => onChange(figure === value ? null : figure)}
          />
        ))}
      </View>
    </View>
  );
}

/** A number that people say as a word, and type only when no word fits. */
export function WordsOrNumber(props: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { attribute, label, value, onChange, error } = props;
  const [wantsToType, setWantsToType] = useState(false);
  const words = [...(attribute.words ?? [])];
  if (wantsToType || (value !== null && !attribute.words?.has(value))) {
    const keepTyping = (typed: number | null): void => {
      setWantsToType(true);
      onChange(typed);
    };
    return <TypedNumber {...props} onChange={keepTyping} />;
  }
  const options = words.map(([figure, word]) => ({ value: figure, label: word[language] }));
  const more = attribute.words?.has(attribute.max) ? [] : [{ value: Infinity, label: t('more') }];
  return (
    <ChoiceChips
      label={label}
      options={[...options, ...more]}
      value={value}
      error={error}
      onChange={(chosen) => (chosen === Infinity ? setWantsToType(true) : onChange(chosen))}
      onClear={() => onChange(null)}
    />
  );
}
