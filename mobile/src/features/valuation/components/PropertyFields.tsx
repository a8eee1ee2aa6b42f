import {
  applicableFacts,
  ATTRIBUTES_BY_KEY,
  PROPERTY_TYPES,
  TYPE_LABELS,
  type FactValue,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { AreaField, FactField, FactGroups } from '@/features/facts';
import { useLanguage } from '@/i18n';
import { Card, ChoiceChips, Section, Text } from '@/ui';

import { MAIN_FACTS, type FormValues } from '../form';
import { useStrings } from '../strings';

export function PropertyFields({ form }: { form: UseFormReturn<FormValues> }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { control, setValue, trigger } = form;
  const [type, facts] = useWatch({ control, name: ['type', 'facts'] });
  const problems = Object.entries(useFormState({ control }).errors.facts ?? {}) as [
    string,
    { message: string },
  ][];
  const errors = Object.fromEntries(problems.map(([key, { message }]) => [key, message]));
  const mainKeys = MAIN_FACTS[type];

  function setFact(key: string, value: FactValue | null, isChecked: boolean): void {
    setValue('facts', { ...facts, [key]: value });
    if (isChecked) void trigger(`facts.${key}`);
  }
  function setType(chosen: PropertyType): void {
    setValue('type', chosen);
    setValue('facts', applicableFacts(facts, chosen, 'sale'), {
      shouldValidate: problems.length > 0,
    });
  }

  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {t('what')}
        </Text>
        <ChoiceChips
          label={t('type')}
          options={PROPERTY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value][language] }))}
          value={type}
          onChange={setType}
        />
        <Controller
          control={control}
          name="area_m2"
          render={({ field, fieldState }) => (
            <AreaField
              type={type}
              value={field.value}
              onChange={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
            />
          )}
        />
        {mainKeys
          .flatMap((key) => ATTRIBUTES_BY_KEY.get(key) ?? [])
          .map((attribute) => (
            <FactField
              key={attribute.key}
              type={type}
              attribute={attribute}
              value={facts[attribute.key]}
              error={errors[attribute.key]}
              onChange={(value) => setFact(attribute.key, value, attribute.key in errors)}
              onBlur={() => void trigger(`facts.${attribute.key}`)}
            />
          ))}
      </Card>
      <Section title={t('moreFacts')}>
        <Text variant="small" colour="ink-soft">
          {t('moreFactsHint')}
        </Text>
        <FactGroups
          type={type}
          deal="sale"
          facts={facts}
          errors={errors}
          offers={({ key, factor }) => factor && !mainKeys.includes(key)}
          onChange={(key, value) => setFact(key, value, key in errors)}
        />
      </Section>
    </>
  );
}
