import { formatKm } from '@kvadrat/core/local';
import { formatRange, type Valuation } from '@kvadrat/core/valuation';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { Controller, useWatch, type Control, type FieldErrors } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';

import { useOnline } from '@/api';
import { PinPicker } from '@/features/places';
import { useLanguage } from '@/i18n';
import { useZodForm } from '@/lib';
import {
  ActionBar,
  Button,
  Card,
  Header,
  IconButton,
  Screen,
  ScrollBody,
  showFailure,
  showToast,
  Text,
} from '@/ui';

import { inputOfForm, startingValues, valuationForm, type FormValues } from '../form';
import { makeValuation } from '../records';
import { useStrings } from '../strings';
import { useEstimate } from '../useEstimate';
import { PropertyFields } from './PropertyFields';

function RunningFigure({ valuation }: { valuation: Valuation }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  if (valuation.status !== 'ok')
    return (
      <Text variant="small" colour="ink-soft">
        {t('noEstimate')}
      </Text>
    );
  return (
    <>
      <Text variant="title">{formatKm(valuation.total, language)}</Text>
      <Text variant="caption" colour="ink-soft">
        {valuation.uses_sample_data ? t('sampleBadge') : formatRange(valuation, language)}
      </Text>
    </>
  );
}

/** Shows the estimate as the form changes; only the button keeps one. */
function SubmitBar({
  control,
  isBusy,
  onSubmit,
}: {
  control: Control<FormValues>;
  isBusy: boolean;
  onSubmit: () => void;
}): ReactElement {
  const t = useStrings();
  const isOnline = useOnline();
  const values = valuationForm.safeParse(useWatch({ control })).data;
  const { data, isPlaceholderData } = useEstimate(values ? inputOfForm(values) : null);
  return (
    <ActionBar>
      {data && (
        <View
          accessible
          role="status"
          aria-live="polite"
          className={`flex-1 ${isPlaceholderData ? 'opacity-60' : ''}`}
        >
          <RunningFigure valuation={data} />
        </View>
      )}
      <Button
        className={data ? 'max-w-[50%]' : 'flex-1'}
        label={t(data ? 'seeDetails' : 'submit')}
        disabled={!isOnline}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}

export function ValuationScreen(): ReactElement {
  const t = useStrings();
  const { prefill } = useLocalSearchParams<{ prefill?: string }>();
  const form = useZodForm<FormValues, FormValues>(valuationForm, startingValues(prefill));
  const body = useRef<ScrollView>(null);
  const placeHeight = useRef(0);
  const valuing = useMutation({
    mutationFn: (values: FormValues) => makeValuation(inputOfForm(values)),
    onSuccess: ({ id }) => router.push(`/valuation/${id}?from=form`),
    onError: showFailure,
  });

  function showProblems({ pin }: FieldErrors<FormValues>): void {
    showToast(t('checkFields'), 'error');
    body.current?.scrollTo({ y: pin ? 0 : placeHeight.current });
  }

  return (
    <Screen>
      <Header title={t('title')} subtitle={t('subtitle')}>
        <IconButton
          icon="time-outline"
          label={t('mine')}
          onPress={() => router.push('/valuation/mine')}
        />
      </Header>
      <ScrollBody ref={body}>
        <Card onLayout={({ nativeEvent }) => (placeHeight.current = nativeEvent.layout.height)}>
          <Text role="heading" variant="heading">
            {t('where')}
          </Text>
          <Controller
            control={form.control}
            name="pin"
            render={({ field, fieldState }) => (
              <PinPicker
                pin={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
        <PropertyFields form={form} />
      </ScrollBody>
      <SubmitBar
        control={form.control}
        isBusy={valuing.isPending}
        onSubmit={() => void form.handleSubmit((values) => valuing.mutate(values), showProblems)()}
      />
    </Screen>
  );
}
