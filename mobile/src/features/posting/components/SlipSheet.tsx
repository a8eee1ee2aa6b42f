import { PRICE_SLIP_LABELS, type PriceSlip } from '@kvadrat/core/listings';
import type { ReactElement } from 'react';

import { priceText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Button, Notice, Sheet, Text } from '@/ui';

import type { Draft } from '../drafts/draft';
import { answer } from '../drafts/store';
import { useStrings } from '../strings';

interface Props {
  draft: Draft;
  slip: PriceSlip;
  onClose: () => void;
  onKeep: () => void;
  onCorrect?: () => void;
}

export function SlipSheet({
  draft: { id, answers },
  slip,
  onClose,
  onKeep,
  onCorrect,
}: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const written = (price_bam: number): string =>
    priceText({ deal: answers.deal, price_bam }, language);
  const closingAfter = (act?: () => void) => (): void => {
    onClose();
    act?.();
  };
  const { suggested_bam } = slip;
  const keep = (): void => {
    answer(id, { price_unusual: true });
    onKeep();
  };
  return (
    <Sheet title={t('slipTitle')} onClose={onClose}>
      <Text variant="headline">{written(answers.price_bam ?? 0)}</Text>
      <Notice
        tone="caution"
        icon="alert-circle-outline"
        text={`${PRICE_SLIP_LABELS[slip.kind][language]} ${t('slipEffect')}`}
      />
      {suggested_bam && (
        <Button
          label={t('usePrice', { price: written(suggested_bam) })}
          onPress={closingAfter(() => answer(id, { price_bam: suggested_bam }))}
        />
      )}
      <Button
        look={suggested_bam ? 'secondary' : 'primary'}
        label={t('correctPrice')}
        onPress={closingAfter(onCorrect)}
      />
      <Button look="quiet" label={t('keepPrice')} onPress={closingAfter(keep)} />
    </Sheet>
  );
}
