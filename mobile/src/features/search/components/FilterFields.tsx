import { GROUP_LABELS, type Attribute, type AttributeGroup } from '@kvadrat/core/catalogue';
import { filterKeysOf } from '@kvadrat/core/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Chip, ChoiceChips, Fold, NumberField } from '@/ui';

import type { Filtering } from '../filters';
import { useStrings } from '../strings';

interface Editing extends Filtering {
  errors: Record<string, string>;
}

interface RangeProps extends Editing {
  name: string;
  label: string;
  unit?: string;
  isSigned?: boolean;
}

export function Range({
  name,
  label,
  unit,
  isSigned,
  filters,
  errors,
  onChange,
}: RangeProps): ReactElement {
  const t = useStrings();
  const ends = [
    { key: `${name}_min`, label: t('from', { label }) },
    { key: `${name}_max`, label: t('to', { label }) },
  ];
  return (
    <View className="flex-row gap-3">
      {ends.map((end) => (
        <NumberField
          key={end.key}
          className="flex-1"
          label={end.label}
          unit={unit}
          inputMode={isSigned ? 'text' : 'decimal'}
          value={filters[end.key] as number | undefined}
          error={errors[end.key]}
          onChange={(value) => onChange({ [end.key]: value ?? undefined })}
        />
      ))}
    </View>
  );
}

const SCALES = ['condition', 'build_quality'];

function AttributeFilter({
  attribute,
  ...editing
}: Editing & { attribute: Attribute }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const label = attribute.label[language];
  if (attribute.kind === 'number' && !SCALES.includes(attribute.key))
    return (
      <Range
        name={attribute.key}
        label={label}
        unit={attribute.unit}
        isSigned={attribute.min < 0}
        {...editing}
      />
    );

  // A scale that people know by its words is asked as "at least this".
  const isScale = attribute.kind === 'number';
  const key = isScale ? `${attribute.key}_min` : attribute.key;
  const options = attribute.kind === 'choice' ? attribute.options : isScale && attribute.words;
  return (
    <ChoiceChips
      label={isScale ? t('from', { label }) : label}
      options={[...(options || [])].map(([value, words]) => ({ value, label: words[language] }))}
      value={editing.filters[key]}
      onChange={(value) => editing.onChange({ [key]: value })}
      onClear={() => editing.onChange({ [key]: undefined })}
    />
  );
}

interface GroupProps extends Editing {
  group: AttributeGroup;
  attributes: Attribute[];
}

export function FilterGroup({ group, attributes, ...editing }: GroupProps): ReactElement {
  const language = useLanguage();
  const { filters, errors, onChange } = editing;
  const keys = attributes.flatMap(filterKeysOf);
  const chosen = keys.filter((key) => filters[key] !== undefined).length;
  const ticks = attributes.filter(({ kind }) => kind === 'boolean');
  return (
    <Fold
      title={GROUP_LABELS[group][language]}
      badge={chosen > 0 ? String(chosen) : undefined}
      hasProblem={keys.some((key) => errors[key])}
    >
      <View className="flex-row flex-wrap gap-2">
        {ticks.map(({ key, label }) => (
          <Chip
            key={key}
            role="checkbox"
            label={label[language]}
            isSelected={filters[key] === true}
            onPress={() => onChange({ [key]: filters[key] ? undefined : true })}
          />
        ))}
      </View>
      {attributes
        .filter((attribute) => !ticks.includes(attribute))
        .map((attribute) => (
          <AttributeFilter key={attribute.key} attribute={attribute} {...editing} />
        ))}
    </Fold>
  );
}
