import type { PropertyType } from '@kvadrat/core/catalogue';
import { monthsAfter, type Day } from '@kvadrat/core/local';

import { median } from '../../estimator/maths/statistics';
import type { LocatedSale } from '../register';

/** What the register holds as a whole. */
export interface Survey {
  saleCount: number;
  newestDate: Day | null;
  hasSamples: boolean;
  /** Of the last 24 months, by `marketKey`. */
  medians: Map<string, { per_m2: number; count: number }>;
}

const LEAST_FOR_MEDIAN = 3;

/** Plots of one known use are a market of their own. */
export function marketKey(municipalityId: string, type: PropertyType, landUse?: unknown): string {
  return [municipalityId, type, landUse ?? ''].join(':');
}

export function surveyOf(
  sales: readonly LocatedSale[],
  municipalities: ReadonlyMap<string, string>,
  today: Day,
): Survey {
  const since = monthsAfter(today, -24);
  const prices = new Map<string, number[]>();
  const add = (key: string, price: number): void => {
    if (!prices.get(key)?.push(price)) prices.set(key, [price]);
  };
  let newestDate: Day | null = null;
  for (const { sale_date, location_id, type, facts, price_bam, area_m2 } of sales) {
    if (sale_date > today) continue;
    if (!newestDate || sale_date > newestDate) newestDate = sale_date;
    const municipality = municipalities.get(location_id);
    if (!municipality || sale_date < since) continue;
    add(marketKey(municipality, type), price_bam / area_m2);
    if (type === 'land' && facts.land_use)
      add(marketKey(municipality, type, facts.land_use), price_bam / area_m2);
  }
  return {
    saleCount: sales.length,
    newestDate,
    hasSamples: sales.some((sale) => sale.is_sample),
    medians: new Map(
      [...prices]
        .filter(([, each]) => each.length >= LEAST_FOR_MEDIAN)
        .map(([key, each]) => [
          key,
          { per_m2: Number(median(each).toFixed(2)), count: each.length },
        ]),
    ),
  };
}
