import { daysAfter, sarajevoDay } from '@kvadrat/core/local';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Card, IconButton, Section, Text } from '@/ui';

import { useStrings } from '../../strings';
import { FigureField, SeasonDayField, type PriceListControl } from './FormFields';

interface RuleProps {
  name: string;
  onRemove: () => void;
  children: ReactNode;
}

function RuleCard({ name, onRemove, children }: RuleProps): ReactElement {
  const t = useStrings();
  return (
    <Card role="group" aria-label={name} className="gap-3 p-4 pt-1">
      <View className="-mb-2 -mr-3 flex-row items-center justify-between">
        <Text variant="strong">{name}</Text>
        <IconButton
          icon="trash-outline"
          colour="ink-soft"
          label={t('remove', { name })}
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}

export function Seasons({ control }: { control: PriceListControl }): ReactElement {
  const t = useStrings();
  const { fields, append, remove } = useFieldArray({ control, name: 'seasons' });
  const [night, seasons = []] = useWatch({ control, name: ['base_night', 'seasons'] });
  function addAfterTheLast(): void {
    const ends = seasons.map(({ to }) => to);
    const latest = ends.reduce((a, b) => (a > b ? a : b), sarajevoDay(new Date()));
    append({ from: daysAfter(latest, 1), to: daysAfter(latest, 30), night });
  }
  return (
    <Section title={t('seasons')}>
      {fields.map(({ id }, index) => (
        <RuleCard key={id} name={t('season', { number: index + 1 })} onRemove={() => remove(index)}>
          <View className="flex-row gap-2">
            <SeasonDayField
              control={control}
              name={`seasons.${index}.from`}
              label={t('firstNight')}
            />
            <SeasonDayField control={control} name={`seasons.${index}.to`} label={t('lastNight')} />
          </View>
          <FigureField
            control={control}
            name={`seasons.${index}.night`}
            label={t('seasonNight')}
            unit="KM"
          />
        </RuleCard>
      ))}
      <Button look="secondary" icon="add" label={t('addSeason')} onPress={addAfterTheLast} />
    </Section>
  );
}

export function Discounts({ control }: { control: PriceListControl }): ReactElement {
  const t = useStrings();
  const { fields, append, remove } = useFieldArray({ control, name: 'discounts' });
  return (
    <Section title={t('discounts')}>
      {fields.map(({ id }, index) => (
        <RuleCard
          key={id}
          name={t('discount', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <View className="flex-row gap-2">
            <FigureField
              control={control}
              name={`discounts.${index}.min_nights`}
              label={t('fromNights')}
              className="flex-1"
            />
            <FigureField
              control={control}
              name={`discounts.${index}.pct`}
              label={t('percentOff')}
              unit="%"
              className="flex-1"
            />
          </View>
        </RuleCard>
      ))}
      <Button
        look="secondary"
        icon="add"
        label={t('addDiscount')}
        onPress={() => append({ min_nights: 7, pct: 10 })}
      />
    </Section>
  );
}
