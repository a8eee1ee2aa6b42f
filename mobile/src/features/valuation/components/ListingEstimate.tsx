import type { Listing } from '@kvadrat/core/listings';
import { getListingValuation } from '@kvadrat/core/valuation';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { Button } from '@/ui';

import { useStrings } from '../strings';
import { PriceBlock } from './PriceBlock';

/** The price block of a listing for sale. */
export function ListingEstimate({ listing }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const { id, deal, price_bam, sold_price_bam, area_m2 } = listing;
  const { data, isLoading, isError, refetch } = useRoute(
    getListingValuation,
    { params: { id } },
    { enabled: deal === 'sale' },
  );
  return (
    <PriceBlock
      askingPrice={price_bam}
      soldPrice={sold_price_bam}
      areaM2={area_m2}
      valuation={data}
      isLoading={isLoading}
    >
      {data?.status === 'ok' && (
        <Button
          look="secondary"
          icon="analytics-outline"
          label={t('openResult')}
          onPress={() => router.push(`/valuation/listing/${id}`)}
        />
      )}
      {isError && !data && <Button look="quiet" label={t('estimateFailed')} onPress={refetch} />}
    </PriceBlock>
  );
}
