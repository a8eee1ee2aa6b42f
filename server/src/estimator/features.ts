import { attributesFor, type PropertyType } from '@kvadrat/core/catalogue';

import { project, type Subject } from './sale';

/** One number of a property. A choice has one for each option. */
export interface Feature {
  /** `location`, `market`, `area` or a catalogue key. */
  factor: string;
  option?: string;
}

/** A property as numbers, one for each feature. NaN is unknown. */
export type Row = number[];

/** How properties become rows. */
export interface Layout {
  latitude: number;
  /** The four of `FIXED_FEATURES`, then facts. */
  features: Feature[];
}

export const [EAST, NORTH, TIME, SIZE] = [0, 1, 2, 3];
export const FIXED_FEATURES: Feature[] = ['location', 'location', 'market', 'area'].map(
  (factor) => ({ factor }),
);

export function factFeatures(type: PropertyType): Feature[] {
  return attributesFor(type, 'sale')
    .filter(({ factor }) => factor)
    .flatMap((attribute): Feature[] =>
      attribute.kind === 'choice'
        ? [...attribute.options.keys()].map((option) => ({ factor: attribute.key, option }))
        : [{ factor: attribute.key }],
    );
}

/** Areas and distances act by their ratio: 100 m² more matter on a small plot, not on a large one. */
const BY_RATIO = new Set(['area', 'lot_m2', 'balcony_m2', 'basement_m2', 'river_distance_m']);

export const scaled = (factor: string, value: number): number =>
  BY_RATIO.has(factor) ? Math.log1p(value) : value;

export function featureValue({ factor, option }: Feature, { area_m2, facts }: Subject): number {
  const value = factor === 'area' ? area_m2 : facts[factor];
  if (value === undefined) return NaN;
  return option === undefined ? scaled(factor, Number(value)) : Number(value === option);
}

export function rowOf({ latitude, features }: Layout, subject: Subject, year: number): Row {
  const row = [...project(subject, latitude), year];
  for (let i = SIZE; i < features.length; i += 1) row.push(featureValue(features[i]!, subject));
  return row;
}

/** The mean of the values that are known, or else the fallback. */
export function typicalValue(rows: readonly Row[], feature: number, fallback: number): number {
  let [total, count] = [0, 0];
  for (const row of rows) {
    if (Number.isNaN(row[feature])) continue;
    total += row[feature]!;
    count += 1;
  }
  return count > 0 ? total / count : fallback;
}

export const typicalRow = (rows: readonly Row[], fallback: Row): Row =>
  fallback.map((value, feature) => typicalValue(rows, feature, value));

export const filled = (row: Row, typical: Row): Row =>
  row.map((value, feature) => (Number.isNaN(value) ? typical[feature]! : value));
