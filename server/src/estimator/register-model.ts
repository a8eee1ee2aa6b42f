import { curveEffects, type Ramp } from './curves';
import { EAST, NORTH, SIZE, TIME, type Layout, type Row } from './features';
import type { Likeness, Traits } from './likeness';
import { clamp, sum } from './maths/statistics';
import { addForestEffects, type Forest } from './trees';

/** What the register's sales of one type teach. */
export interface RegisterModel extends Layout {
  /** The factors that enough sales vary in. */
  fitted: string[];
  typical: Row;
  ramps: Ramp[];
  forest: Forest;
  /** The year of the newest sale, and the yearly change in log price up to it. */
  trend: { until: number; slope: number };
  likeness: Likeness;
  /** The log price that one standard deviation of `likeness` stands for. */
  scale: number;
  /** Standard deviations that hold six in ten sales when each is valued from the others. */
  reach: number;
}

/** Past the newest sale the trend fades out, adding at most this many years' worth, and 5%. */
const CARRIED_YEARS = 1 / 3;
const MOST_CARRIED = Math.log(1.05);

/** What each feature of the row adds to its log price. */
export function effectsOf({ ramps, forest, trend }: RegisterModel, row: Row): number[] {
  const effects = curveEffects(ramps, row);
  addForestEffects(forest, row, effects);
  const carried = CARRIED_YEARS * Math.tanh(Math.max(0, row[TIME]! - trend.until) / CARRIED_YEARS);
  effects[TIME]! += clamp(trend.slope * carried, -MOST_CARRIED, MOST_CARRIED);
  return effects;
}

export function traitsReader({
  features,
  ramps,
}: Pick<RegisterModel, 'features' | 'ramps'>): (row: Row, isApproximate?: boolean) => Traits {
  const built = features.findIndex(({ factor }) => factor === 'year_built');
  const factRamps = ramps.filter(({ feature }) => feature > SIZE);
  return (row, isApproximate = false) => ({
    east: row[EAST]!,
    north: row[NORTH]!,
    year: row[TIME]!,
    size: row[SIZE]!,
    built: built < 0 ? 0 : row[built]!,
    quality: sum(curveEffects(factRamps, row)),
    isApproximate,
  });
}
