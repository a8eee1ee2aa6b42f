import { setImmediate } from 'node:timers/promises';

import type { PropertyType } from '@kvadrat/core/catalogue';
import { sql } from 'kysely';

import { json, transaction, type Context } from '#platform';

import { placeTree } from '../places';
import { usableSaleBatches } from '../register';
import { marketCache } from './reading';
import { combined, firstDayOf, monthNumber, trendOf, type Tallies } from './statistics';
import type { CityStat } from './tables';

const ROWS_PER_WRITE = 500;

interface Market {
  location_id: string;
  type: PropertyType;
  tallies: Tallies;
}

/** Counts each sale in its own place and in every place above it. */
async function tallySales(ctx: Context): Promise<{ markets: Market[]; lastMonth: number }> {
  const tree = await placeTree.read(ctx);
  const markets = new Map<string, Market>();
  const lineages = new Map<string, Market[]>();
  const marketOf = (location_id: string, type: PropertyType): Market => {
    const market = markets.get(type + location_id) ?? { location_id, type, tallies: new Map() };
    markets.set(type + location_id, market);
    return market;
  };

  let lastMonth = 0;
  for await (const batch of usableSaleBatches(ctx)) {
    for (const { location_id, type, sale_date, price_bam, area_m2, is_sample } of batch) {
      const lineage =
        lineages.get(type + location_id) ??
        tree.lineageOf(location_id).map(({ id }) => marketOf(id, type));
      lineages.set(type + location_id, lineage);
      const month = monthNumber(sale_date);
      const sale = { count: 1, sum: price_bam / area_m2, is_sample };
      for (const { tallies } of lineage) tallies.set(month, combined(sale, tallies.get(month)));
      lastMonth = Math.max(lastMonth, month);
    }
  }
  return { markets: [...markets.values()], lastMonth };
}

async function write({ db }: Context, refresh: number, stats: CityStat[]): Promise<void> {
  const rows = json(stats.map((stat) => ({ ...stat, refresh })));
  await sql`insert into city_stats select * from jsonb_populate_recordset(null::city_stats, ${rows})`.execute(
    db,
  );
}

/**
 * Works in short steps, so that other requests are answered in between, and shows the result at
 * once. Of two refreshes that overlap, the one that began later stands.
 */
export async function refreshStats(ctx: Context): Promise<void> {
  const { number } = await ctx.db
    .insertInto('market_refreshes')
    .values({ is_done: false })
    .returning('number')
    .executeTakeFirstOrThrow();
  const { markets, lastMonth } = await tallySales(ctx);

  const unwritten: CityStat[] = [];
  for (const { tallies, ...market } of markets) {
    unwritten.push(...trendOf(tallies, lastMonth).map((stat) => ({ ...stat, ...market })));
    await (unwritten.length < ROWS_PER_WRITE
      ? setImmediate()
      : write(ctx, number, unwritten.splice(0)));
  }
  await write(ctx, number, unwritten);

  await transaction(ctx, async (ctx) => {
    const month = lastMonth ? firstDayOf(lastMonth) : null;
    await ctx.db
      .updateTable('market_refreshes')
      .set({ is_done: true, month })
      .where('number', '=', number)
      .execute();
    await ctx.db.deleteFrom('market_refreshes').where('number', '<', number).execute();
    await ctx.db.deleteFrom('city_stats').where('refresh', '<', number).execute();
    await marketCache.invalidate(ctx);
  });
}
