import type { PropertyType } from '@kvadrat/core/catalogue';

import { scaled, type Feature } from './features';

/** A starting value: the price changes by `pct` as the fact goes from `from` to `to`. */
type Span = readonly [pct: number, from: number, to: number, typical: number];

/** A yes against a no, and the share of properties that are taken to have it. */
const yes = (pct: number, share: number): Span => [pct, 0, 1, share];

const AREA: Record<PropertyType, Span> = {
  flat: [-15, 20, 200, 55],
  house: [-40, 40, 500, 150],
  commercial: [-30, 15, 1000, 60],
  land: [-50, 200, 20_000, 1000],
};

// prettier-ignore
const FACTS: Record<string, Span> = {
  floor: [12, -1, 1, 0.8], year_built: [14, 1960, 2025, 1985], year_renovated: [3, 2000, 2025, 2015],
  condition: [16, 1, 5, 3], build_quality: [16, 1, 5, 3], lot_m2: [16, 100, 3000, 500],
  bathrooms: [2, 1, 2, 1.2], balcony_m2: [2, 2, 20, 5], parking_spaces: [2, 0, 2, 0.7],

  lift: yes(3, 0.5), parking: yes(2, 0.5), balcony: yes(2, 0.7), garage: yes(4, 0.2), garage_space: yes(3, 0.1),
  new_build: yes(6, 0.2), under_construction: yes(-6, 0.05), renovated: yes(4, 0.3), furnished: yes(2, 0.4),
  attic: yes(-3, 0.1), basement: yes(1, 0.5), terrace: yes(2, 0.2), penthouse: yes(5, 0.02), in_house: yes(-5, 0.05),
  insulated_facade: yes(2, 0.4), air_conditioning: yes(1, 0.4), garden: yes(2, 0.3), pool: yes(5, 0.03),
  view: yes(3, 0.2), waterfront: yes(6, 0.03), shop_window: yes(5, 0.5), corner_unit: yes(2, 0.15),
  electricity: yes(5, 0.9), water: yes(5, 0.9), sewer: yes(3, 0.8), utility_connection: yes(5, 0.5),
  registered_title: yes(6, 0.85), sole_ownership: yes(4, 0.9), building_permit: yes(6, 0.6),
  planning_permit: yes(5, 0.3), occupancy_permit: yes(3, 0.8),

  'heating=district': yes(3, 0.4), 'heating=central_gas': yes(3, 0.15), 'heating=heat_pump': yes(3, 0.03),
  'heating=electric': yes(-2, 0.2), 'heating=wood': yes(-4, 0.1),
  'orientation=s': yes(1, 0.2), 'orientation=n': yes(-1, 0.1),
  'energy_class=a': yes(3, 0.05), 'energy_class=g': yes(-3, 0.05),
  'house_type=terraced': yes(-4, 0.05), 'house_type=semi_detached': yes(-3, 0.1),
  'access_road=gravel': yes(-4, 0.2), 'access_road=none': yes(-10, 0.05),
  'premises_use=retail': yes(5, 0.3), 'premises_use=warehouse': yes(-10, 0.1), 'premises_use=production': yes(-10, 0.05),
  'land_use=agricultural': yes(-15, 0.4), 'land_use=forest': yes(-20, 0.1),
};

export interface Assumption {
  from: number;
  to: number;
  /** In log price for each unit of the feature. */
  slope: number;
  typical: number;
}

export function assumptionFor(
  { factor, option }: Feature,
  type: PropertyType,
): Assumption | undefined {
  const span = factor === 'area' ? AREA[type] : FACTS[option ? `${factor}=${option}` : factor];
  if (!span) return undefined;
  const [from, to, typical] = [
    scaled(factor, span[1]),
    scaled(factor, span[2]),
    scaled(factor, span[3]),
  ];
  return { from, to, typical, slope: Math.log1p(span[0] / 100) / (to - from) };
}
