import { getListingValuation } from '@kvadrat/core/valuation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { Header, Loaded, Screen, ScrollBody } from '@/ui';

import { useStrings } from '../strings';
import { ResultSkeleton, ValuationResult } from './ValuationResult';

export function ListingValuationScreen(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(getListingValuation, { params: { id } });
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollBody>
        <Loaded query={query} skeleton={<ResultSkeleton />}>
          {(valuation) => <ValuationResult valuation={valuation} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
