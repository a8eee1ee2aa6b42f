import { randomInt } from 'node:crypto';

import { metresBetween, movedBy, type Point } from '@kvadrat/core/geo';
import { AREA_RADIUS_M } from '@kvadrat/core/listings';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '#platform';

import type { ListingRow } from './tables';

const LEAST_SHIFT_M = 100;
const MOST_SHIFT_M = 250;
const SAME_SPOT_M = 30;

export const pinOf = (row: ListingRow): Point => ({ lat: row.pin_lat, lng: row.pin_lng });

/** A condition: the listing's pin is in the square that reaches `metres` from this one. */
export function pinIsNear(pin: Point, metres: number): RawBuilder<boolean> {
  const from = movedBy(pin, -metres, -metres);
  const to = movedBy(pin, metres, metres);
  return sql`(pin_lat between ${from.lat} and ${to.lat} and pin_lng between ${from.lng} and ${to.lng})`;
}

function displaced(pin: Point): Point {
  // The square root spreads the points evenly over the ring.
  const metres = Math.sqrt(randomInt(LEAST_SHIFT_M ** 2, MOST_SHIFT_M ** 2));
  const angle = (randomInt(36_000) / 36_000) * 2 * Math.PI;
  const { lat, lng } = movedBy(pin, metres * Math.cos(angle), metres * Math.sin(angle));
  // Unrounded, the digits could be searched for the pin that they were worked out from.
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

function hides(centre: Point, pin: Point): boolean {
  const metres = metresBetween(centre, pin);
  return metres >= LEAST_SHIFT_M / 2 && metres <= AREA_RADIUS_M;
}

/**
 * The centre of the area that the public sees. Several points for one home would average out to
 * its door, so a listing keeps its point while that fits, and an owner's listings at one spot share one.
 */
export async function areaCentre(
  ctx: Context,
  ownerId: string,
  pin: Point,
  before?: ListingRow,
): Promise<Point> {
  const current = before && { lat: before.area_lat, lng: before.area_lng };
  if (current && hides(current, pin)) return current;
  const shared = await ctx.db
    .selectFrom('listings')
    .select(['area_lat as lat', 'area_lng as lng'])
    .where('owner_id', '=', ownerId)
    .where(pinIsNear(pin, SAME_SPOT_M))
    .limit(1)
    .executeTakeFirst();
  return shared && hides(shared, pin) ? shared : displaced(pin);
}
