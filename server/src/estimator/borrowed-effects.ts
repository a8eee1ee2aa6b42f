import type { EffectSource } from '@kvadrat/core/valuation';

import { assumptionFor } from './assumed';
import type { Comparison } from './comparison';
import { curveEffects } from './curves';
import { factFeatures, featureValue, filled, rowOf } from './features';
import { cellOf, type ListingEffects } from './listing-model';
import { clamp, dot, sum } from './maths/statistics';
import type { Subject } from './sale';

/** A change in log price. */
export interface Effect {
  factor: string;
  source: EffectSource;
  change: number;
}

/** The most that all effects of a source may add or take; a little under, as lines are rounded. */
const MOST_ASSUMED = Math.log(1.097);
const MOST_FROM_LISTINGS = Math.log(1.25);

function limited(effects: Effect[], most: number): Effect[] {
  const share = Math.min(1, most / Math.abs(sum(effects.map(({ change }) => change))));
  return effects.map((effect) => ({ ...effect, change: effect.change * share }));
}

type Comparables = Pick<Comparison, 'sales' | 'weights'>;

/** The weighted mean among the comparables, if those that state the fact hold most of the weight. */
function statedMean(
  { sales, weights }: Comparables,
  valueOf: (sale: Subject) => number,
): number | undefined {
  const values = sales.map(valueOf);
  const stating = sum(weights.filter((_, i) => !Number.isNaN(values[i])));
  return stating > 0.5
    ? dot(
        weights,
        values.map((value) => value || 0),
      ) / stating
    : undefined;
}

function fromListings(
  listings: ListingEffects,
  subject: Subject,
  comparables: Comparables,
): Effect[] {
  const nearby = listings.typicalByCell[cellOf(subject)] ?? listings.typical;
  const typical = listings.features.map(
    (feature, i) => statedMean(comparables, (sale) => featureValue(feature, sale)) ?? nearby[i]!,
  );
  const own = curveEffects(listings.ramps, filled(rowOf(listings, subject, 0), typical));
  const usual = curveEffects(listings.ramps, typical);
  return listings.features.map(({ factor }, i) => ({
    factor,
    source: 'listings',
    change: own[i]! - usual[i]!,
  }));
}

function fromAssumptions(subject: Subject, comparables: Comparables): Effect[] {
  return [{ factor: 'area' }, ...factFeatures(subject.type)].flatMap((feature): Effect[] => {
    const assumed = assumptionFor(feature, subject.type);
    if (!assumed || Number.isNaN(featureValue(feature, subject))) return [];
    const valueOf = (each: Subject): number =>
      clamp(featureValue(feature, each), assumed.from, assumed.to);
    const typical = statedMean(comparables, valueOf) ?? assumed.typical;
    return [
      {
        factor: feature.factor,
        source: 'assumed',
        change: assumed.slope * (valueOf(subject) - typical),
      },
    ];
  });
}

/** The effects of facts that the register cannot teach: from listings, or else assumed. */
export function borrowedEffects(
  subject: Subject,
  comparables: Comparables,
  fromRegister: readonly string[],
  listings: ListingEffects | null,
): Effect[] {
  const learned = [...fromRegister, ...(listings?.fitted ?? [])];
  const listed = listings ? fromListings(listings, subject, comparables) : [];
  return [
    ...limited(
      listed.filter(({ factor }) => !fromRegister.includes(factor)),
      MOST_FROM_LISTINGS,
    ),
    ...limited(
      fromAssumptions(subject, comparables).filter(({ factor }) => !learned.includes(factor)),
      MOST_ASSUMED,
    ),
  ];
}
