import { TYPE_LABELS } from '@kvadrat/core/catalogue';
import { formatArea, formatDay, type Language } from '@kvadrat/core/local';
import type { SaleFigures } from '@kvadrat/core/register';

/** "Stan · 52,2 m² · 03.01.2026." */
export function describeSale(
  { type, area_m2, sale_date }: SaleFigures,
  language: Language,
): string {
  return [
    TYPE_LABELS[type][language],
    formatArea(area_m2, language),
    formatDay(sale_date, language),
  ].join(' · ');
}
