import { readFile, stat } from 'node:fs/promises';

import { text } from '@kvadrat/core/api';
import { isInCountry } from '@kvadrat/core/geo';
import { fold } from '@kvadrat/core/local';
import type { Place, PlaceLevel } from '@kvadrat/core/places';

import { defineTask, InputError, json, transaction, type Context } from '#platform';

import { TableError } from '../../tables';
import { locationRow } from './built-in';
import { readBoundaries, readPoints, type PlaceRecord } from './place-files';
import type { LocationRow } from './tables';
import { placeTree, type PlaceTree } from './tree';

const MOST_MEGABYTES = 100;
const BATCH_SIZE = 500;

const KINDS: [PlaceLevel, string][] = [
  [
    'neighbourhood',
    'neighbourhood|neighborhood|suburb|city|town|village|hamlet|naselje|grad|selo|zaselak|',
  ],
  ['street', 'street|ulica'],
  ['cadastral', 'cadastral|cadastral municipality|katastarska opcina|katastarska opstina|ko'],
];

export interface PlacesReport {
  imported: number;
  excluded: { row: number; name: string; reason: string }[];
}

/** The one municipality of this name; its own name counts before another's alias. */
function municipalityNamed(tree: PlaceTree, name: string): Place | undefined {
  const found = tree.named(name).filter(({ level }) => level === 'municipality');
  return found.length === 1 ? found[0] : found.find((place) => fold(place.name) === fold(name));
}

/** The row to store, or the reason why there is none. */
function boundaryRow(tree: PlaceTree, record: PlaceRecord): LocationRow | string {
  const parent = municipalityNamed(tree, record.municipality);
  const place = record.municipality
    ? tree
        .named(record.name)
        .find(({ level, parent_id }) => level === 'neighbourhood' && parent_id === parent?.id)
    : municipalityNamed(tree, record.name);
  if (!place) return 'no single place has this name';
  return {
    ...locationRow(place.level, place.parent_id, [place.name, place.lat, place.lng]),
    boundary: record.boundary ?? null,
  };
}

function pointRow(
  tree: PlaceTree,
  { name, kind, municipality, lat, lng }: PlaceRecord,
): LocationRow | string {
  const level = KINDS.find(([, words]) => words.split('|').includes(fold(kind)))?.[0];
  if (!level) return `"${kind}" is not a kind of place`;
  if (!fold(name) || !text(200).safeParse(name).success) return 'the name is missing or too long';
  if (lat === null || lng === null) return 'the coordinates are missing';
  if (!isInCountry({ lat, lng })) return 'it is outside the country';

  const parent = municipality
    ? municipalityNamed(tree, municipality)
    : tree.lineageOf(tree.at({ lat, lng }).id).find((place) => place.level === 'municipality');
  if (!parent) return `no single municipality is named "${municipality}"`;
  if (level === 'neighbourhood' && fold(name) === fold(parent.name))
    return 'it is the municipality itself';
  return locationRow(level, parent.id, [name, lat, lng]);
}

function store(ctx: Context, rows: LocationRow[]): Promise<void> {
  return transaction(ctx, async (ctx) => {
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
      await ctx.db
        .insertInto('locations')
        .values(
          rows
            .slice(start, start + BATCH_SIZE)
            .map((row) => ({ ...row, boundary: row.boundary && json(row.boundary) })),
        )
        .onConflict((clash) =>
          clash.column('id').doUpdateSet(({ ref, fn }) => ({
            lat: ref('excluded.lat'),
            lng: ref('excluded.lng'),
            boundary: fn.coalesce('excluded.boundary', 'locations.boundary'),
          })),
        )
        .execute();
    }
    await placeTree.invalidate(ctx);
  });
}

export const importPlacesFile = defineTask(
  'import-places',
  async (ctx, path: string): Promise<PlacesReport> => {
    if ((await stat(path)).size > MOST_MEGABYTES * 2 ** 20)
      throw new InputError(`A file of places can be at most ${MOST_MEGABYTES} MB.`);
    const bytes = await readFile(path);
    const records = /json$/i.test(path)
      ? readBoundaries(bytes)
      : await readPoints(bytes).catch((error: unknown) => {
          throw error instanceof TableError ? new InputError(error.message) : error;
        });

    const tree = await placeTree.read(ctx);
    const rows = new Map<string, LocationRow>();
    const excluded: PlacesReport['excluded'] = [];
    for (const record of records) {
      const row = record.boundary ? boundaryRow(tree, record) : pointRow(tree, record);
      if (typeof row !== 'string' && !rows.has(row.id)) {
        rows.set(row.id, row);
      } else {
        const reason =
          typeof row === 'string' ? row : 'an earlier row has this name in this municipality';
        excluded.push({ row: record.row, name: record.name, reason });
      }
    }
    await store(ctx, [...rows.values()]);
    return { imported: rows.size, excluded };
  },
);
