import {
  deleteLoanRate,
  listLoanRates,
  rateInput,
  saveLoanRate,
  type LoanRate,
} from '@kvadrat/core/market';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { call, failureMessage, refresh, useOnline } from '@/api';
import { useZodForm } from '@/lib';
import { Button, Field, Notice, NumberField, Sheet } from '@/ui';

import { useStrings } from '../strings';

const FIGURES = ['nominal_pct', 'effective_pct', 'max_years'] as const;

/** Edits `rate`, or adds a bank. */
export function RateSheet({
  rate,
  onClose,
}: {
  rate?: LoanRate;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const [isRemoving, setRemoving] = useState(false);
  const { control, handleSubmit } = useZodForm(rateInput, rate ?? { bank: '' });
  const change = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    onSuccess: () => refresh(listLoanRates).then(onClose),
  });
  const save = (): void =>
    void handleSubmit((body) => change.mutate(() => call(saveLoanRate, { body })))();
  return (
    <Sheet isTall title={rate?.bank ?? t('addBank')} onClose={onClose}>
      {!rate && (
        <Controller
          control={control}
          name="bank"
          render={({ field, fieldState }) => (
            <Field
              label={t('bank')}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      {FIGURES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <NumberField
              label={t(name)}
              unit={name === 'max_years' ? t('yearsUnit') : '%'}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      {change.error && <Notice tone="brand" text={failureMessage(change.error)} />}
      <Button label={t('save')} isBusy={change.isPending} disabled={!isOnline} onPress={save} />
      {rate && (
        <Button
          look={isRemoving ? 'brand' : 'quiet'}
          label={t(isRemoving ? 'confirmRemove' : 'remove')}
          disabled={!isOnline || change.isPending}
          onPress={() =>
            isRemoving
              ? change.mutate(() => call(deleteLoanRate, { params: { id: rate.id } }))
              : setRemoving(true)
          }
        />
      )}
    </Sheet>
  );
}
