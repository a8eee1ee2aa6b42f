import type { Point } from '@kvadrat/core/geo';

import type { Ramp } from './curves';
import type { Layout, Row } from './features';
import { hashText } from './maths/hash';

/** What asking prices say of facts. Only differences are kept, never a price level. */
export interface ListingEffects extends Layout {
  fitted: string[];
  ramps: Ramp[];
  typical: Row;
  typicalByCell: Record<string, Row>;
}

/** Owners fall into folds, and each is valued by a fit that never saw their fold. */
export interface ListingModel {
  everyone: ListingEffects | null;
  withoutFold: (ListingEffects | null)[];
}

export const FOLDS = 5;
export const foldOf = (ownerId: string): number => hashText(ownerId) % FOLDS;

/** About 3 km square. */
export const cellOf = ({ lat, lng }: Point): string =>
  `${Math.floor(lat / 0.03)},${Math.floor(lng / 0.04)}`;

export function listingEffectsFor(model: ListingModel, ownerId?: string): ListingEffects | null {
  return ownerId === undefined ? model.everyone : (model.withoutFold[foldOf(ownerId)] ?? null);
}
