import type { PropertyType } from '@kvadrat/core/catalogue';
import type { PlaceStat, RisingPlace, Trend } from '@kvadrat/core/market';
import { shortPlaceName, type PlaceLevel } from '@kvadrat/core/places';
import type { SelectQueryBuilder } from 'kysely';

import { sharedCache, type Context, type Tables } from '#platform';

import { placeTree } from '../places';
import type { CityStat } from './tables';

const RISING_SHOWN = 5;

function shownStats({ db }: Context): SelectQueryBuilder<Tables, 'city_stats', CityStat> {
  const newest = db
    .selectFrom('market_refreshes')
    .select('number')
    .where('is_done', '=', true)
    .orderBy('number', 'desc')
    .limit(1);
  return db
    .selectFrom('city_stats')
    .select([
      'location_id',
      'type',
      'month',
      'window_months',
      'avg_per_m2',
      'count',
      'change_pct',
      'price_index',
      'is_sample',
    ])
    .where('refresh', '=', newest);
}

/** Every place's figures for the register's newest month. */
export const marketCache = sharedCache('market', (ctx) =>
  shownStats(ctx)
    .where(
      'month',
      '=',
      ctx.db
        .selectFrom('market_refreshes')
        .select('month')
        .where('is_done', '=', true)
        .orderBy('number', 'desc')
        .limit(1),
    )
    .execute(),
);

async function latestAt(
  ctx: Context,
  level: PlaceLevel,
  wanted: PropertyType,
): Promise<PlaceStat[]> {
  const tree = await placeTree.read(ctx);
  return (await marketCache.read(ctx)).flatMap(({ type, ...stat }) => {
    const place = type === wanted ? tree.get(stat.location_id) : null;
    return place?.level === level ? { ...stat, name: shortPlaceName(place) } : [];
  });
}

export async function cityPrices(ctx: Context, type: PropertyType): Promise<PlaceStat[]> {
  const pace = ({ count, window_months }: PlaceStat): number => count / window_months;
  return (await latestAt(ctx, 'city', type)).sort(
    (a, b) => pace(b) - pace(a) || b.avg_per_m2 - a.avg_per_m2,
  );
}

export async function risingPlaces(ctx: Context, type: PropertyType): Promise<RisingPlace[]> {
  return (await latestAt(ctx, 'neighbourhood', type))
    .filter(
      (stat): stat is RisingPlace => stat.price_index !== null && stat.price_index.value > 100,
    )
    .sort((a, b) => b.price_index.value - a.price_index.value)
    .slice(0, RISING_SHOWN);
}

export async function trends(ctx: Context, type: PropertyType, ids: string[]): Promise<Trend[]> {
  const tree = await placeTree.read(ctx);
  const stats = await shownStats(ctx)
    .where('type', '=', type)
    .where('location_id', 'in', ids)
    .orderBy('month')
    .execute();
  return ids.map((location_id) => ({
    location_id,
    name: shortPlaceName(tree.get(location_id)),
    months: stats
      .filter((stat) => stat.location_id === location_id)
      .map(({ location_id, type, ...month }) => month),
  }));
}
