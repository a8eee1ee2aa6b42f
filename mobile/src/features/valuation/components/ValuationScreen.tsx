import { PROPERTY_TYPES, TYPE_LABELS } from '@kvadrat/core/catalogue';
import { point } from '@kvadrat/core/geo';
import { createValuation, valuationInput, type ValuationInput } from '@kvadrat/core/valuation';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { call } from '@/api';
import { PinPicker } from '@/features/places';
import { useLanguage } from '@/i18n';
import { useZodForm } from '@/lib';
import {
  ActionBar,
  Button,
  Card,
  ChoiceChips,
  Header,
  NumberField,
  Screen,
  ScrollBody,
  showFailure,
} from '@/ui';

import { useStrings } from '../strings';
import { ValuationResult } from './ValuationResult';

const schema = valuationInput.pick({ type: true, area_m2: true }).extend({ pin: point });

export function ValuationScreen(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { control, handleSubmit } = useZodForm(schema, { type: 'flat' });
  const valuing = useMutation({
    mutationFn: (body: ValuationInput) => call(createValuation, { body }),
    onError: showFailure,
  });
  const types = PROPERTY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value][language] }));
  if (valuing.data) {
    return (
      <Screen>
        <Header title={t('title')} onBack={valuing.reset} />
        <ScrollBody>
          <ValuationResult valuation={valuing.data} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollBody>
        <Card>
          <Controller
            control={control}
            name="pin"
            render={({ field, fieldState }) => (
              <PinPicker
                pin={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="type"
            render={({ field }) => (
              <ChoiceChips
                label={t('type')}
                options={types}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="area_m2"
            render={({ field, fieldState }) => (
              <NumberField
                label={t('area')}
                unit="m²"
                {...field}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      </ScrollBody>
      <ActionBar>
        <Button
          className="flex-1"
          label={t('submit')}
          isBusy={valuing.isPending}
          onPress={handleSubmit(({ pin, ...rest }) => valuing.mutate({ ...pin, ...rest }))}
        />
      </ActionBar>
    </Screen>
  );
}
