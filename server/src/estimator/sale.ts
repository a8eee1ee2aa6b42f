import { PROPERTY_TYPES, type Facts, type PropertyType } from '@kvadrat/core/catalogue';
import { METRES_PER_DEGREE, type Point } from '@kvadrat/core/geo';
import type { Day } from '@kvadrat/core/local';

import { stir } from './maths/hash';
import { median } from './maths/statistics';

/** A property to value. It has no price, so an asking price cannot reach its own estimate. */
export interface Subject {
  type: PropertyType;
  lat: number;
  lng: number;
  area_m2: number;
  facts: Facts;
  /** Placed by the name of its neighbourhood or street, not by coordinates. */
  is_approximate?: boolean;
}

export interface Sale extends Subject {
  id: string;
  sale_date: Day;
  price_bam: number;
  is_approximate: boolean;
  is_sample: boolean;
}

/** A listing for sale. It teaches what facts are worth, and is never a comparable. */
export interface Offer extends Subject {
  owner_id: string;
  price_bam: number;
}

type Priced = Sale | Offer;

export const logPricePerM2 = ({ price_bam, area_m2 }: Priced): number =>
  Math.log(price_bam / area_m2);

// A register repeats a few thousand days over and over.
const dayNumbers = new Map<Day, number>();

export function dayNumber(day: Day): number {
  let days = dayNumbers.get(day);
  if (days === undefined) dayNumbers.set(day, (days = Date.parse(day) / 86_400_000));
  return days;
}

export const dayOfNumber = (days: number): Day =>
  new Date(days * 86_400_000).toISOString().slice(0, 10);
export const yearOfNumber = (days: number): number => 1970 + days / 365.25;
export const yearOf = (day: Day): number => yearOfNumber(dayNumber(day));

/** Kilometres east and north on a flat map that is true to scale at the given latitude. */
export function project({ lat, lng }: Point, latitude: number): [east: number, north: number] {
  const kmPerDegree = METRES_PER_DEGREE / 1000;
  return [lng * kmPerDegree * Math.cos((latitude * Math.PI) / 180), lat * kmPerDegree];
}

/** A whole degree, so that one more sale does not move the map. */
export const middleLatitude = (points: readonly Point[]): number =>
  Math.round(median(points.map(({ lat }) => lat))) || 0;

export function fingerprint({ lat, lng, area_m2, price_bam }: Priced): number {
  return stir(stir(stir(stir(1, lat * 1e6), lng * 1e6), area_m2 * 100), price_bam);
}

const nameOf = (item: Priced): string =>
  'id' in item ? item.sale_date + item.id : item.owner_id + JSON.stringify(item.facts);

/**
 * An order that looks random but follows from the content, so the order of rows never matters.
 * With `about`, a sample of about that many.
 */
export function shuffled<T extends Priced>(items: readonly T[], about = items.length): T[] {
  const keyed: { item: T; key: number }[] = [];
  for (const item of items) {
    const key = fingerprint(item) >>> 2;
    if (key / 2 ** 30 < about / items.length) keyed.push({ item, key });
  }
  return keyed
    .sort((a, b) => a.key - b.key || (nameOf(a.item) < nameOf(b.item) ? -1 : 1))
    .map(({ item }) => item);
}

export function byType<T extends Subject, Result>(
  items: readonly T[],
  make: (items: T[], type: PropertyType) => Result,
): Record<PropertyType, Result> {
  return Object.fromEntries(
    PROPERTY_TYPES.map((type) => [
      type,
      make(
        items.filter((item) => item.type === type),
        type,
      ),
    ]),
  ) as Record<PropertyType, Result>;
}
