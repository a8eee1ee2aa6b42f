// What the app and the PDF both say of a valuation.
import { ATTRIBUTES_BY_KEY, formatFact, formatFloor, formatRooms, TYPE_LABELS } from '../catalogue';
import {
  bosnianPlural,
  formatArea,
  formatDay,
  formatDecimals,
  formatKm,
  formatNumber,
  NO_BREAK,
  type Language,
  type Localized,
} from '../local';
import { totalRange } from './asking-price';
import type { Adjustment, Confidence, EffectSource, Estimate, GeneralFactor } from './estimate';
import {
  isOldData,
  type EstimatedValuation,
  type MunicipalityMedian,
  type Valuation,
  type ValuedProperty,
} from './valuation';

export const VALUATION_TEXTS = {
  title: { bs: 'Procjena vrijednosti', en: 'Valuation' },
  estimatedValue: { bs: 'Procijenjena vrijednost', en: 'Estimated value' },
  range: { bs: 'Raspon', en: 'Range' },
  explanation: { bs: 'Kako smo došli do procjene', en: 'How we got there' },
  median: { bs: 'Medijan prodaja u blizini', en: 'Median of sales nearby' },
  estimatePerM2: { bs: 'Procjena po m²', en: 'Estimate per m²' },
  comparables: { bs: 'Uporedive prodaje', en: 'Comparable sales' },
  adjustedMeans: {
    bs: 'Prilagođena cijena kaže koliko bi kvadrat iz te prodaje vrijedio danas, na ovom mjestu i s ovim osobinama.',
    en: 'The adjusted price is what a square metre of that sale would fetch today, at this spot and with these facts.',
  },
  notEnough: { bs: 'Nema dovoljno podataka', en: 'Not enough data' },
  nearest: { bs: 'Najbliže prodaje', en: 'The nearest sales' },
  contextOnly: {
    bs: 'Samo za orijentaciju, nije procjena.',
    en: 'For context only; this is not an estimate.',
  },
  sample: {
    bs: 'Zasnovano na primjeru podataka, a ne na stvarnim prodajama.',
    en: 'Based on sample data, not on real sales.',
  },
  disclaimer: {
    bs: 'Ovo je automatska procjena iz registrovanih prodaja. Ne zamjenjuje nalaz ovlaštenog procjenitelja ili sudskog vještaka.',
    en: 'This is an automatic estimate from registered sales, not an appraisal by a licensed valuer.',
  },
} satisfies Record<string, Localized>;

export const CONFIDENCE_LABELS: Record<Confidence, Localized> = {
  high: { bs: 'Visoka pouzdanost', en: 'High confidence' },
  medium: { bs: 'Srednja pouzdanost', en: 'Medium confidence' },
  low: { bs: 'Niska pouzdanost', en: 'Low confidence' },
};

export const SOURCE_LABELS: Record<EffectSource, Localized> = {
  register: { bs: 'Iz registra', en: 'From the register' },
  listings: { bs: 'Iz oglasa', en: 'From listings' },
  assumed: { bs: 'Pretpostavka', en: 'Assumed' },
};

const FACTOR_LABELS: Record<string, Localized> = {
  market: { bs: 'Kretanje tržišta', en: 'Market movement' },
  location: { bs: 'Tačna lokacija', en: 'Exact location' },
  area: { bs: 'Kvadratura', en: 'Size' },
  similar_sales: { bs: 'Najsličnije prodaje', en: 'The most similar sales' },
  other: { bs: 'Ostali manji uticaji', en: 'Other small effects' },
} satisfies Record<GeneralFactor, Localized>;

/** Farmland costs a few KM a square metre, where the fenings matter. */
export function formatPerM2(perM2: number, language: Language): string {
  return `${formatDecimals(perM2, language, perM2 < 100 ? 2 : 0)}${NO_BREAK}KM/m²`;
}

export function formatPercent(pct: number, language: Language, mostDecimals = 1): string {
  return `${formatNumber(pct, language, mostDecimals)}%`;
}

export function formatRange(valuation: EstimatedValuation, language: Language): string {
  const { low, high } = totalRange(valuation);
  return `${formatNumber(low, language)} – ${formatKm(high, language)}`;
}

export function formatSaleCount(count: number, language: Language): string {
  const noun = {
    bs: bosnianPlural(count, 'prodaja', 'prodaje', 'prodaja'),
    en: count === 1 ? 'sale' : 'sales',
  };
  return `${formatNumber(count, language)}${NO_BREAK}${noun[language]}`;
}

/** "Stan · 55 m² · 2 sobe · 3. sprat". */
export function describeProperty(
  { type, area_m2, facts }: ValuedProperty,
  language: Language,
): string {
  return [
    TYPE_LABELS[type][language],
    formatArea(area_m2, language),
    ...(typeof facts.rooms === 'number' ? [formatRooms(facts.rooms, language)] : []),
    ...(typeof facts.floor === 'number' ? [formatFloor(facts.floor, language)] : []),
  ].join(' · ');
}

export function describePool(
  { comparable_count, radius_km }: Estimate,
  language: Language,
): string {
  const sales = formatSaleCount(comparable_count, language);
  const radius = `${formatNumber(radius_km, language)}${NO_BREAK}km`;
  return {
    bs: `${sales} u krugu od ${radius} u posljednja 24 mjeseca`,
    en: `${sales} within ${radius} in the last 24 months`,
  }[language];
}

export function explainConfidence(estimate: Estimate, language: Language): string {
  const spread = formatPercent(estimate.spread_pct, language);
  const reason = {
    many_sales_agree: { bs: 'Cijene im se dobro slažu.', en: 'Their prices agree closely.' },
    several_sales: {
      bs: 'Za visoku pouzdanost treba ih najmanje 10.',
      en: 'High confidence takes at least 10.',
    },
    few_sales: {
      bs: 'To je premalo za pouzdaniju procjenu.',
      en: 'That is too few for a firmer estimate.',
    },
    sales_disagree: {
      bs: `Cijene im se razlikuju: širina raspona je ${spread} procjene, a za visoku pouzdanost smije biti najviše 20%.`,
      en: `Their prices differ: the range spans ${spread} of the estimate, and high confidence allows 20%.`,
    },
  }[estimate.confidence_reason];
  return `${describePool(estimate, language)}. ${reason[language]}`;
}

export function describeMeasured({ measured }: Estimate, language: Language): string | null {
  if (!measured) return null;
  const error = formatPercent(measured.typical_error_pct, language);
  const hit = formatPercent(measured.range_hit_pct, language, 0);
  const tested = formatSaleCount(measured.tested, language);
  return {
    bs: `Ovakve procjene obično odstupaju ${error} od postignute cijene, a raspon je obuhvati u ${hit} slučajeva (uzorak: ${tested}).`,
    en: `Estimates like this are typically ${error} off the price achieved, and the range holds it ${hit} of the time (measured on ${tested}).`,
  }[language];
}

export function explainShortage(found: number, language: Language): string {
  return {
    bs: `Za procjenu trebaju najmanje 3 prodaje iste vrste u krugu od 3 km u posljednja 24 mjeseca. Pronađeno: ${found}.`,
    en: `An estimate takes at least 3 sales of the same type within 3 km in the last 24 months. We found ${found}.`,
  }[language];
}

export function describeMunicipality(
  { name, count }: MunicipalityMedian,
  language: Language,
): string {
  const sales = formatSaleCount(count, language);
  return { bs: `Medijan općine ${name} (${sales})`, en: `Median in ${name} (${sales})` }[language];
}

export function describeDataAge(
  { register_date, valued_on }: Valuation,
  language: Language,
): { text: string; isOld: boolean } | null {
  if (!register_date) return null;
  const date = formatDay(register_date, language);
  const isOld = isOldData(register_date, valued_on);
  const text = isOld
    ? {
        bs: `Najnoviji podaci iz registra su od ${date} Cijene su se od tada mogle promijeniti.`,
        en: `The newest register data is from ${date}. Prices may have moved since.`,
      }
    : { bs: `Podaci iz registra do ${date}`, en: `Register data up to ${date}.` };
  return { text: text[language], isOld };
}

export interface ExplanationStep extends Adjustment {
  label: string;
  /** "+3,2%". */
  change: string;
  /** It rests on what someone said of the property, and not on the place or the market. */
  isStated: boolean;
}

export function explanationSteps(
  { adjustments, inputs }: EstimatedValuation,
  language: Language,
): ExplanationStep[] {
  return adjustments.map((adjustment) => {
    const { factor, pct } = adjustment;
    const attribute = ATTRIBUTES_BY_KEY.get(factor);
    const fact = inputs.facts[factor];
    const name = (attribute?.label ?? FACTOR_LABELS[factor])?.[language] ?? factor;
    return {
      ...adjustment,
      label:
        attribute && fact !== undefined
          ? `${name}: ${formatFact(attribute, fact, language)}`
          : name,
      change: `${pct >= 0.05 ? '+' : ''}${formatDecimals(pct, language, 1)}%`,
      isStated: attribute !== undefined || factor === 'area',
    };
  });
}
