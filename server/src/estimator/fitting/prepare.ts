import type { PropertyType } from '@kvadrat/core/catalogue';

import { factFeatures, FIXED_FEATURES, typicalValue, type Layout, type Row } from '../features';
import { middleLatitude, type Subject } from '../sale';

/**
 * The layout for these properties, and the factors that they can teach: those in which at least
 * `least` of them differ from the commonest value.
 */
export function layoutFor(
  type: PropertyType,
  subjects: readonly Subject[],
  least: number,
): Layout & { fitted: string[] } {
  const tallies = new Map<string, Map<unknown, number>>();
  const count = (factor: string, value: unknown): void => {
    let tally = tallies.get(factor);
    if (!tally) tallies.set(factor, (tally = new Map()));
    tally.set(value, (tally.get(value) ?? 0) + 1);
  };
  for (const { area_m2, facts } of subjects) {
    count('area', area_m2);
    for (const key in facts) count(key, facts[key]);
  }
  const fitted = [...tallies].flatMap(([factor, tally]) => {
    const counts = [...tally.values()];
    const differing = counts.reduce((a, b) => a + b) - counts.reduce((a, b) => Math.max(a, b));
    return differing >= least ? [factor] : [];
  });
  return {
    latitude: middleLatitude(subjects),
    features: [
      ...FIXED_FEATURES,
      ...factFeatures(type).filter(({ factor }) => fitted.includes(factor)),
    ],
    fitted: fitted.sort(),
  };
}

/** An unknown fact is taken to be what is typical among the row's neighbours. */
export function filledFromNeighbours(
  rows: readonly Row[],
  neighbours: readonly number[][],
  typical: Row,
): Row[] {
  return rows.map((row, i) => {
    if (!row.some(Number.isNaN)) return row;
    const around = neighbours[i]!.map((j) => rows[j]!);
    return row.map((value, feature) =>
      Number.isNaN(value) ? typicalValue(around, feature, typical[feature]!) : value,
    );
  });
}
