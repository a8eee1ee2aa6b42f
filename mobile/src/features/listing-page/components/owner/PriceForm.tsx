import { price } from '@kvadrat/core/catalogue';
import {
  getListing,
  likelyPriceSlip,
  markSold,
  PRICE_SLIP_LABELS,
  updateListing,
  type Listing,
} from '@kvadrat/core/listings';
import { formatEuros, formatKm } from '@kvadrat/core/local';
import { getListingValuation } from '@kvadrat/core/valuation';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { call, failureMessage, RequestFailure, useRoute } from '@/api';
import { priceText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { useZodForm } from '@/lib';
import { Button, Notice, NumberField, Text } from '@/ui';

import { useStrings } from '../../strings';
import { useListingChange } from '../../useListingChange';

const typedPrice = z.object({ amount: price });
const isStale = (error: unknown): boolean =>
  error instanceof RequestFailure && error.code === 'stale_version';

interface Props {
  listing: Listing;
  /** The price that it sold for, in place of a new asking price. */
  isAchieved: boolean;
  onDone: () => void;
}

export function PriceForm({ listing, isAchieved, onDone }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const params = { id: listing.id };
  // The version that the owner has seen; it moves on only once they are told of a conflict.
  const [seen, setSeen] = useState(listing);
  const [doubted, setDoubted] = useState<number>();
  const { control, handleSubmit } = useZodForm(typedPrice, {});
  const { field, fieldState } = useController({ control, name: 'amount' });
  const { data: estimate } = useRoute(
    getListingValuation,
    { params },
    { enabled: seen.deal === 'sale' },
  );
  const change = useListingChange(onDone);
  const amount = field.value;
  const slip = likelyPriceSlip(
    { ...seen, price_bam: amount },
    estimate?.status === 'ok' ? estimate.total : undefined,
  );
  const question = doubted !== undefined && doubted === amount ? slip : null;

  async function send(): Promise<unknown> {
    if (isAchieved) return call(markSold, { params, body: { sold_price_bam: amount } });
    const body = { price_bam: amount, price_unusual: slip !== null, version: seen.version };
    try {
      return await call(updateListing, { params, body });
    } catch (error) {
      if (isStale(error)) setSeen(await call(getListing, { params }));
      throw error;
    }
  }
  const save = (): void =>
    change.mutate({ send, done: t(isAchieved ? 'markedSold' : 'priceSaved') });
  const submit = handleSubmit(() => (slip ? setDoubted(amount) : save()));

  return (
    <>
      <Text colour="ink-soft">{t('currentPrice', { price: priceText(seen, language) })}</Text>
      <NumberField
        label={t(isAchieved ? 'achieved' : 'newPrice')}
        unit="KM"
        value={amount}
        onChange={field.onChange}
        onSubmitEditing={() => void submit()}
        error={fieldState.error?.message}
        hint={
          amount > 0
            ? `${formatKm(amount, language)} ≈ ${formatEuros(amount, language)}`
            : undefined
        }
      />
      {isAchieved && <Notice text={t('achievedIsPublic')} />}
      {change.error && (
        <Notice
          tone="brand"
          text={isStale(change.error) ? t('conflict') : failureMessage(change.error)}
        />
      )}
      {question && <Notice tone="brand" text={PRICE_SLIP_LABELS[question.kind][language]} />}
      {question?.suggested_bam ? (
        <Button
          label={t('useInstead', { price: formatKm(question.suggested_bam, language) })}
          onPress={() => field.onChange(question.suggested_bam)}
        />
      ) : null}
      {question ? (
        <Button
          key="keep"
          look="secondary"
          label={t('keep', { price: formatKm(amount, language) })}
          isBusy={change.isPending}
          onPress={save}
        />
      ) : (
        <Button key="save" label={t('save')} isBusy={change.isPending} onPress={submit} />
      )}
    </>
  );
}
