import type { Language } from './language';

export const KM_PER_EURO = 1.95583;
const SEPARATORS = { bs: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };

/** Keeps a figure and its unit on one line. */
export const NO_BREAK = '\u00a0';

// Browsers and Hermes may lack Bosnian Intl data, so the separators are placed here.
export function formatDecimals(value: number, language: Language, decimals: number): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = Math.abs(value).toFixed(decimals);
  const [whole = '', fraction] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? decimal + fraction : '');
}

/** Shows only the decimals that the value needs: 55,5 and 55. */
export function formatNumber(value: number, language: Language, mostDecimals = 2): string {
  const rounded = Number(value.toFixed(mostDecimals));
  return formatDecimals(rounded, language, String(rounded).split('.')[1]?.length ?? 0);
}

const wholeWithUnit =
  (unit: string) =>
  (value: number, language: Language): string =>
    `${formatDecimals(value, language, 0)}${NO_BREAK}${unit}`;

export const formatKm = wholeWithUnit('KM');
export const formatKmPerM2 = wholeWithUnit('KM/m²');

export function formatEuros(km: number, language: Language): string {
  return wholeWithUnit('€')(km / KM_PER_EURO, language);
}

export function formatArea(m2: number, language: Language): string {
  return `${formatNumber(m2, language)}${NO_BREAK}m²`;
}

export function formatDistance(metres: number, language: Language): string {
  return metres < 995
    ? wholeWithUnit('m')(Math.round(metres / 10) * 10, language)
    : `${formatNumber(metres / 1000, language, 1)}${NO_BREAK}km`;
}

const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(\d+)(?:[.,](\d*))?$/;

/**
 * Reads a number as a person typed it: "55,5", "55.5", "150.000", "150 000 KM", "1.234,56".
 * A separator before exactly three digits groups thousands. Anything else gives null.
 */
export function parseTypedNumber(typed: string): number | null {
  const bare = typed
    .replace(/\s+/g, ' ')
    .replace(/(km|bam|m2|m²|%)\.? ?$/i, '')
    .trim();
  const unsigned = bare.replace(/^[-−]/, '');
  const grouped = GROUPED.exec(unsigned);
  const [, whole, fraction] = grouped
    ? [null, grouped[1]?.replace(/\D/g, ''), grouped[3]]
    : (UNGROUPED.exec(unsigned) ?? []);
  if (!whole) return null;
  return Number(`${unsigned === bare ? '' : '-'}${whole}.${fraction ?? ''}`);
}
