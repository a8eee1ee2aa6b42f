import type { ValuationInput } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { Text } from '@/ui';

import { useStrings } from '../strings';
import { useEstimate } from '../useEstimate';
import { PriceBlock } from './PriceBlock';

interface Props {
  /** Null until it is typed. */
  askingPrice: number | null;
  subject: ValuationInput | null;
}

/** The price block of a listing that is still being written. */
export function PriceBesideEstimate({ askingPrice, subject }: Props): ReactElement | null {
  const t = useStrings();
  const { data, isLoading } = useEstimate(subject);
  const price = askingPrice && askingPrice > 0 ? askingPrice : null;
  if (!price && !data && !isLoading) return null;
  return (
    <PriceBlock
      askingPrice={price}
      areaM2={subject?.area_m2}
      valuation={data}
      isLoading={isLoading}
    >
      {data?.status === 'not_enough_data' && (
        <Text variant="small" colour="ink-soft">
          {t('noEstimate')}
        </Text>
      )}
    </PriceBlock>
  );
}
