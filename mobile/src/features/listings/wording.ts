import type { Deal } from '@kvadrat/core/catalogue';
import { formatKm, type Language, type Localized } from '@kvadrat/core/local';

const PERIODS: Record<Deal, Localized> = {
  sale: { bs: '', en: '' },
  rent: { bs: ' / mjesec', en: ' / month' },
  short_stay: { bs: ' / noć', en: ' / night' },
};

export function priceText(
  { price_bam, deal }: { price_bam: number; deal: Deal },
  language: Language,
): string {
  return formatKm(price_bam, language) + PERIODS[deal][language];
}
