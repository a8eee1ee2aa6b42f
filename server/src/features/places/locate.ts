import { isInCountry, OUTSIDE_COUNTRY, type Point } from '@kvadrat/core/geo';
import type { Place } from '@kvadrat/core/places';

import { invalidField, type Context } from '#platform';

import { placeTree } from './tree';

/** The place of a pin, or the one that its owner chose instead. A pin abroad is refused. */
export async function locatePin(ctx: Context, pin: Point, chosenId?: string): Promise<Place> {
  if (!isInCountry(pin)) throw invalidField('lat', OUTSIDE_COUNTRY, 'outside_country');
  const tree = await placeTree.read(ctx);
  if (!chosenId) return tree.at(pin);
  if (!tree.has(chosenId)) {
    throw invalidField('location_id', {
      bs: 'To mjesto ne postoji.',
      en: 'There is no such place.',
    });
  }
  return tree.get(chosenId);
}
