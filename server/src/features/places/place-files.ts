import { latitude, longitude } from '@kvadrat/core/geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';

import { InputError } from '#platform';

import { numberReader, readTable, textOf, type Cell } from '../../tables';

/** One row of a table, or one feature of a GeoJSON file, not yet checked against the tree. */
export interface PlaceRecord {
  row: number;
  name: string;
  kind: string;
  municipality: string;
  lat: number | null;
  lng: number | null;
  boundary?: Polygon | MultiPolygon;
}

const FIELDS = {
  name: ['Naziv', 'Ime', 'Mjesto'],
  kind: ['Vrsta', 'Tip', 'Type', 'Level'],
  municipality: ['Općina', 'Opština'],
  lat: ['Latitude', 'Geografska širina'],
  lng: ['Lon', 'Longitude', 'Geografska dužina'],
};

export async function readPoints(bytes: Uint8Array): Promise<PlaceRecord[]> {
  const { rows, columnOf } = await readTable(bytes, { fields: FIELDS });
  const [name, lat, lng] = [columnOf('name'), columnOf('lat'), columnOf('lng')];
  if (!name || !lat || !lng)
    throw new InputError('A table of places needs the columns name, lat and lng.');

  const isPlausible = (degrees: number): boolean => Math.abs(degrees) <= 180;
  const [readLat, readLng] = [
    numberReader(lat, rows, { isPlausible }),
    numberReader(lng, rows, { isPlausible }),
  ];
  const textIn = (cells: Cell[], field: string): string =>
    textOf(cells[columnOf(field)?.index ?? -1]);
  return rows.map(({ number, cells }) => ({
    row: number,
    name: textIn(cells, 'name'),
    kind: textIn(cells, 'kind'),
    municipality: textIn(cells, 'municipality'),
    lat: readLat(cells[lat.index]),
    lng: readLng(cells[lng.index]),
  }));
}

const ring = z
  .array(z.tuple([longitude, latitude], z.number()))
  .min(4)
  .refine(
    (corners) => String(corners[0]) === String(corners.at(-1)),
    'a ring must end where it starts',
  );
const polygon = z.array(ring).min(1);

const boundaryFile = z.object({
  features: z.array(
    z.object({
      properties: z.object({ name: z.string(), municipality: z.string().nullish() }),
      geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Polygon'), coordinates: polygon }),
        z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
      ]),
    }),
  ),
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new InputError(`The file is not JSON: ${(error as Error).message}`);
  }
}

export function readBoundaries(bytes: Uint8Array): PlaceRecord[] {
  const { data, error } = boundaryFile.safeParse(parseJson(bytes));
  if (!data) {
    const [issue] = error.issues;
    throw new InputError(
      `Boundaries must be named polygons in degrees (WGS 84). At ${issue?.path.join('.')}: ${issue?.message}`,
    );
  }
  return data.features.map(({ properties, geometry }, index) => ({
    row: index + 1,
    name: properties.name.trim(),
    kind: '',
    municipality: properties.municipality ?? '',
    lat: null,
    lng: null,
    boundary: geometry,
  }));
}
