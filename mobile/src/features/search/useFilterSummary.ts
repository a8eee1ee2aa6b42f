import { DEAL_LABELS, formatFact, TYPE_LABELS, type FactValue } from '@kvadrat/core/catalogue';
import { formatNumber } from '@kvadrat/core/local';
import { FILTER_ATTRIBUTES, type SearchFilters } from '@kvadrat/core/search';

import { useLanguage } from '@/i18n';

import { RANGES } from './filters';
import { useStrings } from './strings';
import { useChosenPlace } from './useChosenPlace';

/** "Sarajevo · Flat · Price up to 160,000 KM". */
export function useFilterSummary(filters: SearchFilters): string {
  const t = useStrings();
  const language = useLanguage();
  const place = useChosenPlace(filters);
  const range = (key: string, label: string, format: (value: FactValue) => string): string[] =>
    (['from', 'to'] as const).flatMap((end) => {
      const value = filters[`${key}_${end === 'from' ? 'min' : 'max'}`];
      return value === undefined ? [] : [`${t(end, { label })} ${format(value)}`];
    });
  const parts = [
    filters.q,
    place?.name,
    filters.bbox && t('mapArea'),
    filters.type && TYPE_LABELS[filters.type][language],
    filters.deal && DEAL_LABELS[filters.deal][language],
    ...RANGES.flatMap(({ key, unit }) =>
      range(key, t(key), (value) => `${formatNumber(Number(value), language)} ${unit}`),
    ),
    ...FILTER_ATTRIBUTES.flatMap((attribute) => {
      const [label, value] = [attribute.label[language], filters[attribute.key]];
      const format = (each: FactValue): string => formatFact(attribute, each, language);
      if (value === undefined) return range(attribute.key, label, format);
      return value === true ? label : `${label}: ${format(value)}`;
    }),
  ];
  return parts.filter(Boolean).join(' · ') || t('everywhere');
}
