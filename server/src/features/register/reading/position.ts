import type { Point } from '@kvadrat/core/geo';
import proj4 from 'proj4';

import { isBlank, numberReader, type Cell, type Table } from '../../../tables';
import { faultIn, type Fault } from './fault';

const MGI_DATUM = '+ellps=bessel +towgs84=489.88,183.912,533.711,5.76545,4.69994,-12.58211,1.00646';
const ZONES = new Map(
  [5, 6, 7].map((zone) => [
    zone,
    proj4(
      `+proj=tmerc +lat_0=0 +lon_0=${zone * 3} +k=0.9999 +x_0=${zone}500000 +y_0=0 ${MGI_DATUM} +units=m`,
      'WGS84',
    ),
  ]),
);

const isDegrees = (value: number): boolean => Math.abs(value) <= 180;
const isSurveyed = (value: number): boolean => value > 4_000_000 && value < 8_000_000;
const rounded = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

/** Offices disagree on which axis is X, but in this country the easting is always the larger. */
function fromGaussKrueger(a: number, b: number): Point | undefined {
  const easting = Math.max(a, b);
  const [lng, lat] =
    ZONES.get(Math.floor(easting / 1_000_000))?.forward([easting, Math.min(a, b)]) ?? [];
  return lat && lng ? { lat, lng } : undefined;
}

type PositionReader = (cells: Cell[]) => Point | Fault | undefined;

/** A reader for each pair of coordinate columns; it gives undefined where the cells are empty. */
export function positionReaders(table: Table): PositionReader[] {
  return [
    ['lat', 'lng'],
    ['gk_y', 'gk_x'],
  ].flatMap((fields): PositionReader[] => {
    const [first, second] = fields.map(table.columnOf);
    if (!first || !second) return [];
    const expectation = { isPlausible: (value: number) => isDegrees(value) || isSurveyed(value) };
    const [readFirst, readSecond] = [
      numberReader(first, table.rows, expectation),
      numberReader(second, table.rows, expectation),
    ];
    return [
      (cells) => {
        const [a, b] = [readFirst(cells[first.index]), readSecond(cells[second.index])];
        if ((a === 0 && b === 0) || (isBlank(cells[first.index]) && isBlank(cells[second.index])))
          return undefined;
        if (a === null || b === null) return faultIn(a === null ? first : second, cells);
        const spot = isSurveyed(a) && isSurveyed(b) ? fromGaussKrueger(a, b) : { lat: a, lng: b };
        return spot && Math.abs(spot.lat) <= 90 && isDegrees(spot.lng)
          ? { lat: rounded(spot.lat), lng: rounded(spot.lng) }
          : faultIn(first, cells);
      },
    ];
  });
}
