import type { EstimatedValuation } from './valuation';

export interface PriceRange {
  low: number;
  high: number;
}

/** The range for the whole property, widened to round figures so that it claims no false precision. */
export function totalRange({ low, high, total, inputs }: EstimatedValuation): PriceRange {
  const step = total < 10_000 ? 10 : 100;
  return {
    low: Math.min(total, Math.floor((low * inputs.area_m2) / step) * step),
    high: Math.max(total, Math.ceil((high * inputs.area_m2) / step) * step),
  };
}

export interface PriceStanding {
  position: 'below' | 'within' | 'above';
  /** From the nearer end of the range; 0 within it. */
  gap_bam: number;
  gap_pct: number;
}

export function standingOf(price: number, { low, high }: PriceRange): PriceStanding {
  const edge = Math.min(Math.max(price, low), high);
  const gap_bam = Math.abs(price - edge);
  if (gap_bam === 0) return { position: 'within', gap_bam, gap_pct: 0 };
  return { position: price < low ? 'below' : 'above', gap_bam, gap_pct: (100 * gap_bam) / edge };
}
