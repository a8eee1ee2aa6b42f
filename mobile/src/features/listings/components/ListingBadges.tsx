import { DEAL_LABELS } from '@kvadrat/core/catalogue';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, type Tone } from '@/ui';

import type { ShownListing } from '../shown';
import { useStrings } from '../strings';

export function ListingBadges({
  listing,
  dealTone,
}: {
  listing: ShownListing;
  dealTone: Tone;
}): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { deal, status, price_bam, previous_price_bam } = listing;
  const isReduced = status === 'active' && (previous_price_bam ?? 0) > price_bam;
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {status === 'sold' ? (
        <Badge tone="brand" label={t('sold')} />
      ) : (
        <Badge tone={dealTone} label={DEAL_LABELS[deal][language]} />
      )}
      {status === 'archived' && <Badge tone="caution" label={t('archived')} />}
      {isReduced && <Badge tone="good" icon="arrow-down" label={t('reduced')} />}
      {listing.is_sample && <Badge tone="caution" label={t('sample')} />}
    </View>
  );
}
