import type { Deal, PropertyType } from '../catalogue';
import type { Localized } from '../local';

export interface AskingPrice {
  deal: Deal;
  type: PropertyType;
  area_m2: number;
  price_bam: number;
}

export const PRICE_SLIP_LABELS = {
  per_m2_as_total: {
    bs: 'Ovo liči na cijenu po kvadratu, a ne na ukupnu cijenu.',
    en: 'This looks like the price per m², not the total.',
  },
  extra_zero: { bs: 'Možda ste upisali nulu viška.', en: 'There may be a zero too many.' },
  missing_zero: { bs: 'Možda nedostaje jedna nula.', en: 'A zero may be missing.' },
  too_low: {
    bs: 'Cijena je neobično niska za ovakvu nekretninu.',
    en: 'The price is unusually low for such a property.',
  },
  too_high: {
    bs: 'Cijena je neobično visoka za ovakvu nekretninu.',
    en: 'The price is unusually high for such a property.',
  },
} satisfies Record<string, Localized>;

export interface PriceSlip {
  kind: keyof typeof PRICE_SLIP_LABELS;
  /** What the seller probably meant, where that can be told. */
  suggested_bam: number | null;
}

type Range = readonly [least: number, most: number];

// Wide enough for a village ruin and for the dearest street in Sarajevo.
const KM_PER_M2: Record<'sale' | 'rent', Record<PropertyType, Range>> = {
  sale: { flat: [350, 14_000], house: [60, 10_000], commercial: [100, 25_000], land: [0.2, 5000] },
  rent: { flat: [1.5, 60], house: [0.5, 50], commercial: [0.5, 200], land: [0.002, 30] },
};
const LEAST_TOTAL = { sale: 500, rent: 30 };
const KM_PER_NIGHT: Record<PropertyType, Range> = {
  flat: [15, 700],
  house: [15, 3000],
  commercial: [10, 5000],
  land: [5, 2000],
};
const TIMES_OFF_ESTIMATE = 4;

function usualRange({ deal, type, area_m2 }: AskingPrice, estimatedTotal?: number): Range {
  if (deal === 'short_stay') return KM_PER_NIGHT[type];
  if (deal === 'sale' && estimatedTotal)
    return [estimatedTotal / TIMES_OFF_ESTIMATE, estimatedTotal * TIMES_OFF_ESTIMATE];
  const [least, most] = KM_PER_M2[deal][type];
  return [Math.max(least * area_m2, LEAST_TOTAL[deal]), most * area_m2];
}

/** Says whether a price looks mistyped. For a sale, an estimate of the total sets what is usual. */
export function likelyPriceSlip(asking: AskingPrice, estimatedTotal?: number): PriceSlip | null {
  const { deal, area_m2, price_bam } = asking;
  const [least, most] = usualRange(asking, estimatedTotal);
  const isUsual = (price: number): boolean => price >= least && price <= most;
  if (isUsual(price_bam)) return null;

  const readings: [PriceSlip['kind'], number][] = [
    ['extra_zero', price_bam / 10],
    ['missing_zero', price_bam * 10],
  ];
  // 1 KM stands for "ask me", not for a price per m².
  if (deal !== 'short_stay' && price_bam > 1)
    readings.unshift(['per_m2_as_total', Math.round(price_bam * area_m2)]);
  const meant = readings.find(([, price]) => Number.isInteger(price) && isUsual(price));
  return meant
    ? { kind: meant[0], suggested_bam: meant[1] }
    : { kind: price_bam < least ? 'too_low' : 'too_high', suggested_bam: null };
}
