import {
  applicableFacts,
  attributesFor,
  flatFacts,
  PROPERTY_TYPES,
  splitFacts,
  TYPE_LABELS,
} from '@kvadrat/core/catalogue';
import { point } from '@kvadrat/core/geo';
import { createListing, MOST_PHOTOS, newListing } from '@kvadrat/core/listings';
import { uploadMedia } from '@kvadrat/core/media';
import { searchListings } from '@kvadrat/core/search';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { call, refresh } from '@/api';
import { pickPhotos } from '@/device/photos';
import { FactField } from '@/features/facts';
import { PinPicker } from '@/features/places';
import { useLanguage } from '@/i18n';
import { useZodForm } from '@/lib';
import {
  ActionBar,
  Button,
  Card,
  ChoiceChips,
  FieldError,
  Header,
  NumberField,
  Photo,
  Screen,
  ScrollBody,
  showFailure,
} from '@/ui';

import { useStrings } from '../strings';

const schema = newListing
  .pick({ type: true, area_m2: true, photos: true, price_bam: true })
  .extend({ pin: point, facts: flatFacts });
const STEPS = [['type'], ['pin'], ['area_m2', 'facts'], ['photos'], ['price_bam']] as const;

async function publish({ pin, facts, photos, ...rest }: z.infer<typeof schema>): Promise<void> {
  const uploads = await Promise.all(
    photos.map((uri) =>
      call(uploadMedia, {}, { file: { uri, name: 'photo.jpg', type: 'image/jpeg' } }),
    ),
  );
  const known = splitFacts(applicableFacts(facts, rest.type, 'sale'));
  const { id } = await call(createListing, {
    body: { deal: 'sale', ...pin, ...known, ...rest, photos: uploads.map(({ url }) => url) },
  });
  void refresh(searchListings);
  router.replace(`/listing/${id}`);
}

export function PostScreen(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [step, setStep] = useState(0);
  const { control, trigger, handleSubmit } = useZodForm(schema, {
    type: 'flat',
    photos: [],
    facts: {},
  });
  const type = useWatch({ control, name: 'type' });
  const publishing = useMutation({ mutationFn: publish, onError: showFailure });
  const types = PROPERTY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value][language] }));
  const essentials = attributesFor(type, 'sale').filter(({ group }) => group === 'essentials');
  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={t('step', { step: step + 1, steps: STEPS.length })}
        onBack={step > 0 ? () => setStep(step - 1) : undefined}
      />
      <ScrollBody>
        <Card key={step}>
          {step === 0 && (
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
          )}
          {step === 1 && (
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
          )}
          {step === 2 && (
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
          )}
          {step === 2 &&
            essentials.map((attribute) => (
              <Controller
                key={attribute.key}
                control={control}
                name={`facts.${attribute.key}`}
                render={({ field, fieldState }) => (
                  <FactField
                    attribute={attribute}
                    value={field.value}
                    onChange={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
            ))}
          {step === 3 && (
            <Controller
              control={control}
              name="photos"
              render={({ field, fieldState }) => (
                <>
                  {field.value.map((uri) => (
                    <Photo key={uri} url={uri} alt="" className="aspect-[3/2] rounded-lg" />
                  ))}
                  <Button
                    look="secondary"
                    label={t('addPhotos')}
                    onPress={() => void pickPhotos(MOST_PHOTOS).then(field.onChange, showFailure)}
                  />
                  <FieldError label={t('addPhotos')} error={fieldState.error?.message} />
                </>
              )}
            />
          )}
          {step === 4 && (
            <Controller
              control={control}
              name="price_bam"
              render={({ field, fieldState }) => (
                <NumberField
                  label={t('price')}
                  unit="KM"
                  {...field}
                  error={fieldState.error?.message}
                />
              )}
            />
          )}
        </Card>
      </ScrollBody>
      <ActionBar>
        {step < STEPS.length - 1 ? (
          <Button
            className="flex-1"
            label={t('next')}
            onPress={() =>
              void trigger(STEPS[step]).then((isValid) => isValid && setStep(step + 1))
            }
          />
        ) : (
          <Button
            className="flex-1"
            label={t('publish')}
            isBusy={publishing.isPending}
            onPress={handleSubmit((values) => publishing.mutate(values))}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
