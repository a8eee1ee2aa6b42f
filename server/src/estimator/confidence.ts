import type { Estimate } from '@kvadrat/core/valuation';

export function confidenceOf(
  count: number,
  { low, high, per_m2 }: Pick<Estimate, 'low' | 'high' | 'per_m2'>,
): Pick<Estimate, 'confidence' | 'confidence_reason'> {
  if (count < 5) return { confidence: 'low', confidence_reason: 'few_sales' };
  if (count < 10) return { confidence: 'medium', confidence_reason: 'several_sales' };
  return (high - low) / per_m2 <= 0.2 + 1e-9
    ? { confidence: 'high', confidence_reason: 'many_sales_agree' }
    : { confidence: 'low', confidence_reason: 'sales_disagree' };
}
