import { splitFacts } from '@kvadrat/core/catalogue';
import { likelyPriceSlip, type PriceSlip } from '@kvadrat/core/listings';
import { valuationInput, type ValuationInput } from '@kvadrat/core/valuation';

import { useEstimate } from '@/features/valuation';

import type { Answers } from './drafts/draft';
import { factsOf } from './drafts/fields';

/** What to value: only a sale, and only once its answers are sound. */
export function subjectOf(answers: Answers): ValuationInput | null {
  const { deal, type, pin, area_m2 } = answers;
  if (deal !== 'sale') return null;
  return (
    valuationInput.safeParse({ type, ...pin, area_m2, ...splitFacts(factsOf(answers)) }).data ??
    null
  );
}

/** A likely slip in the price that the seller has not confirmed. */
export function useUnconfirmedSlip(answers: Answers | null): PriceSlip | null {
  const { data } = useEstimate(answers && subjectOf(answers));
  if (!answers?.area_m2 || !answers.price_bam || answers.price_unusual) return null;
  const { deal, type, area_m2, price_bam } = answers;
  return likelyPriceSlip(
    { deal, type, area_m2, price_bam },
    data?.status === 'ok' ? data.total : undefined,
  );
}
