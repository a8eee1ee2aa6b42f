import { randomUUID } from 'node:crypto';

import { joinFacts, PROPERTY_TYPES } from '@kvadrat/core/catalogue';
import { movedBy } from '@kvadrat/core/geo';
import { daysAfter, sarajevoDay } from '@kvadrat/core/local';

import { emit, seededRandom, type Context } from '#platform';

import { placeTree, sampleMarkets, sampleProperty } from '../places';
import { registerChanged } from './changes';
import { stage } from './sales';
import type { SaleRow } from './tables';

const YEARLY_GROWTH = 0.09;
const BUSY_SALES = { flat: 30, house: 5, commercial: 3, land: 3 };
const QUIET_SALES = { flat: 7, house: 5, commercial: 0, land: 3 };

export async function addSampleSales(ctx: Context): Promise<void> {
  const random = seededRandom(2);
  const today = sarajevoDay(ctx.now());
  const tree = await placeTree.read(ctx);
  const sales: SaleRow[] = [];
  for (const market of await sampleMarkets(ctx)) {
    for (const type of PROPERTY_TYPES) {
      for (let left = (market.isBusy ? BUSY_SALES : QUIET_SALES)[type]; left > 0; left -= 1) {
        const { area_m2, facts, value } = sampleProperty(random, market, type);
        const daysAgo = random.whole(2, 700);
        const source_ref = `PRIMJER-${sales.length + 1}`;
        const spot = movedBy(market.place, random.normal() * 220, random.normal() * 220);
        sales.push({
          id: randomUUID(),
          source_ref,
          identity: source_ref,
          part: 0,
          content: source_ref,
          exclusion: null,
          is_overruled: false,
          location_id: tree.at(spot).id,
          type,
          ...spot,
          area_m2,
          facts: joinFacts(facts),
          sale_date: daysAfter(today, -daysAgo),
          price_bam: Math.round(value / (1 + YEARLY_GROWTH) ** (daysAgo / 365) / 100) * 100,
          is_approximate: false,
          is_sample: true,
        });
      }
    }
  }
  const counts = {
    imported: sales.length,
    corrected: 0,
    unchanged: 0,
    excluded_count: 0,
    unread: [],
  };
  const { number } = await ctx.db
    .insertInto('registry_imports')
    .values({ file_name: 'Primjer (sample)', status: 'done', is_applied: true, counts })
    .returning('number')
    .executeTakeFirstOrThrow();
  await stage(ctx, number, { table: 'registry_sales', json: JSON.stringify(sales) });
  await emit(ctx, registerChanged, {});
}
