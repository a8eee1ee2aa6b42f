import { formatDay, formatDecimals, formatNumber, type Day } from '@kvadrat/core/local';
import type { MonthStat, PriceIndex } from '@kvadrat/core/market';
import { formatPerM2 } from '@kvadrat/core/valuation';

import { useLanguage } from '@/i18n';

import { useStrings } from './strings';

type Basis = Pick<MonthStat, 'month' | 'window_months' | 'count'>;

interface Wording {
  month: (day: Day) => string;
  price: (stat: MonthStat) => string;
  change: (pct: number) => string;
  /** The sales and months that a figure rests on. */
  basis: (stat: Basis) => string;
  indexBasis: (index: PriceIndex, month: Day) => string;
  rate: (pct: number) => string;
}

export function useWording(): Wording {
  const t = useStrings();
  const language = useLanguage();
  const month = (day: Day): string => formatDay(day, language).replace(/^\d+[. ]/, '');
  const sales = (count: number): string =>
    t('sales', { count, shown: formatNumber(count, language) });
  const basis = ({ count, window_months, month: last }: Basis): string =>
    `${sales(count)} · ${window_months === 1 ? month(last) : t('window', { count: window_months, month: month(last) })}`;
  return {
    month,
    basis,
    price: ({ avg_per_m2 }) => formatPerM2(avg_per_m2, language),
    change: (pct) => `${pct > 0 ? '+' : ''}${formatDecimals(pct, language, 1)}%`,
    indexBasis: (index, last) =>
      t('indexBasis', {
        basis: basis({ ...index, month: last }),
        earlier: sales(index.base_count),
      }),
    rate: (pct) => `${formatDecimals(pct, language, 2)}%`,
  };
}
