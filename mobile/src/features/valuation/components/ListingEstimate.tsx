import type { Listing } from '@kvadrat/core/listings';
import { getListingValuation } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { Loaded } from '@/ui';

import { ValuationResult } from './ValuationResult';

export function ListingEstimate({ listing }: { listing: Listing }): ReactElement {
  const valuation = useRoute(getListingValuation, { params: { id: listing.id } });
  return <Loaded query={valuation}>{(result) => <ValuationResult valuation={result} />}</Loaded>;
}
