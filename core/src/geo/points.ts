import { z } from 'zod';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `west,south,east,north` in a query string. */
export const boundsQuery = z
  .string()
  .transform((value) => value.split(',').map((part) => Number(part.trim() || NaN)))
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west <= east && south <= north);

export function formatBounds({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].map((edge) => edge.toFixed(5)).join(',');
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function movedBy(from: Point, northMetres: number, eastMetres: number): Point {
  return {
    lat: from.lat + northMetres / METRES_PER_DEGREE,
    lng: from.lng + eastMetres / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS)),
  };
}
