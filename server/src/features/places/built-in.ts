import { fold } from '@kvadrat/core/local';
import type { PlaceLevel } from '@kvadrat/core/places';
import { v5 as uuidFromName } from 'uuid';

import { transaction, type Context } from '#platform';

import { LARGE_CITIES, MUNICIPALITIES } from './gazetteer';
import type { LocationRow } from './tables';
import { placeTree } from './tree';

const ID_NAMESPACE = '0d6b1c0e-7a0c-4a55-9d0e-6b7661647261';

const BY_SIZE = [
  'Sarajevo',
  'Banja Luka',
  'Tuzla',
  'Zenica',
  'Mostar',
  'Bijeljina',
  'Prijedor',
  'Brčko',
  'Doboj',
  'Bihać',
  'Istočno Sarajevo',
  'Travnik',
  'Trebinje',
  'Livno',
  'Goražde',
];
const LEVEL_RANKS: Record<PlaceLevel, number> = {
  city: 100,
  municipality: 200,
  neighbourhood: 300,
  street: 500,
  cadastral: 600,
};

/** A place's id follows from its name and parent, so it is the same on every server. */
export function locationRow(
  level: PlaceLevel,
  parent_id: string | null,
  [name, lat, lng]: readonly [string, number, number],
  aliases: string[] = [],
): LocationRow {
  const id = uuidFromName([level, parent_id, fold(name)].join('/'), ID_NAMESPACE);
  const rank =
    level === 'city' && BY_SIZE.includes(name) ? BY_SIZE.indexOf(name) : LEVEL_RANKS[level];
  return { id, level, parent_id, name, aliases, lat, lng, rank, boundary: null };
}

export function builtInRows(): LocationRow[] {
  const largeCities = LARGE_CITIES.map((spot) => locationRow('city', null, spot));
  const rest = MUNICIPALITIES.flatMap(({ seat, city, aliases, neighbourhoods = [] }) => {
    const parent =
      largeCities.find(({ name }) => name === city) ?? locationRow('city', null, seat, aliases);
    const municipality = locationRow('municipality', parent.id, seat, aliases);
    return [
      ...(city ? [] : [parent]),
      municipality,
      ...neighbourhoods.map((spot) => locationRow('neighbourhood', municipality.id, spot)),
    ];
  });
  return [...largeCities, ...rest];
}

/** Adds what the database lacks, and leaves alone what an operator has imported. */
export function addBuiltInPlaces(ctx: Context): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const added = await ctx.db
      .insertInto('locations')
      .values(builtInRows())
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .execute();
    if (added.length > 0) await placeTree.invalidate(ctx);
  });
}
