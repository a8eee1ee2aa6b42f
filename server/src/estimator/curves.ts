import type { Row } from './features';
import { clamp } from './maths/statistics';

/** Between `from` and `to` of a feature, the log price rises by `slope` for each unit. */
export interface Ramp {
  feature: number;
  from: number;
  to: number;
  slope: number;
}

export const climbed = ({ feature, from, to }: Ramp, row: Row): number =>
  clamp(row[feature]!, from, to) - from;

/** What each feature of the row adds to its log price. */
export function curveEffects(ramps: readonly Ramp[], row: Row): number[] {
  const effects = row.map(() => 0);
  for (const ramp of ramps) effects[ramp.feature]! += ramp.slope * climbed(ramp, row);
  return effects;
}
