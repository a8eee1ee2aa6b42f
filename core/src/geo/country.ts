import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Localized } from '../local';
import border from './border.json';
import { movedBy, type Point } from './points';

/** The border as a ring of [lng, lat], from Natural Earth (public domain). */
export const BORDER: number[][] = border;
export const COUNTRY_CENTRE: Point = { lat: 44, lng: 17.75 };

export const OUTSIDE_COUNTRY: Localized = {
  bs: 'Lokacija mora biti u Bosni i Hercegovini.',
  en: 'The location must be in Bosnia and Herzegovina.',
};

// The outline is coarse enough to cut through border towns, so a point this near it counts as inside.
const BORDER_MARGIN_M = 3000;
const NUDGES = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * Math.PI) / 4);
const OUTLINE = { type: 'Polygon' as const, coordinates: [BORDER] };

const withinOutline = ({ lat, lng }: Point): boolean => booleanPointInPolygon([lng, lat], OUTLINE);

export function isInCountry(spot: Point): boolean {
  return (
    withinOutline(spot) ||
    NUDGES.some((angle) =>
      withinOutline(
        movedBy(spot, Math.sin(angle) * BORDER_MARGIN_M, Math.cos(angle) * BORDER_MARGIN_M),
      ),
    )
  );
}
