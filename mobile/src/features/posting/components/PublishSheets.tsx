import type { Listing } from '@kvadrat/core/listings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { failureMessage } from '@/api';
import { priceText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Button, Card, Notice, Sheet, Text } from '@/ui';

import type { Draft } from '../drafts/draft';
import { catchUp } from '../drafts/editing';
import { useStrings } from '../strings';
import { Summary } from './Summary';

interface SimilarProps {
  listing: Listing;
  onPublish: () => void;
  onClose: () => void;
}

export function SimilarSheet({ listing, onPublish, onClose }: SimilarProps): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const open = (): void => {
    onClose();
    router.push(`/listing/${listing.id}`);
  };
  return (
    <Sheet title={t('duplicateTitle')} onClose={onClose}>
      <Text colour="ink-soft">{t('duplicateHint')}</Text>
      <Card className="p-3">
        <Summary
          cover={listing.photos[0]}
          title={listing.title || listing.place.name}
          detail={priceText(listing, language)}
        />
      </Card>
      <Button label={t('openSimilar')} onPress={open} />
      <Button look="secondary" label={t('publishAnyway')} onPress={onPublish} />
    </Sheet>
  );
}

export function StaleSheet({
  draft,
  onClose,
}: {
  draft: Draft;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (keepsChanges: boolean) => catchUp(draft, keepsChanges),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('staleTitle')} onClose={onClose}>
      <Text colour="ink-soft">{t('staleHint')}</Text>
      {error && <Notice tone="brand" text={failureMessage(error)} />}
      <Button label={t('carryOver')} isBusy={isPending} onPress={() => mutate(true)} />
      <Button
        look="secondary"
        label={t('dropChanges')}
        disabled={isPending}
        onPress={() => mutate(false)}
      />
    </Sheet>
  );
}
