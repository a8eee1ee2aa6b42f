import { joinFacts, PROPERTY_TYPES } from '@kvadrat/core/catalogue';
import { movedBy } from '@kvadrat/core/geo';
import { daysAfter, sarajevoDay } from '@kvadrat/core/local';

import { seededRandom, type Context } from '#platform';

import { sampleMarkets, sampleProperty } from '../places';
import { storeSales, type NewSale } from './sales';

const YEARLY_GROWTH = 0.09;
const BUSY_SALES = { flat: 30, house: 5, commercial: 3, land: 3 };
const QUIET_SALES = { flat: 7, house: 5, commercial: 0, land: 3 };

export async function addSampleSales(ctx: Context): Promise<void> {
  const random = seededRandom(2);
  const today = sarajevoDay(ctx.now());
  const sales: NewSale[] = [];
  for (const market of await sampleMarkets(ctx)) {
    for (const type of PROPERTY_TYPES) {
      for (let left = (market.isBusy ? BUSY_SALES : QUIET_SALES)[type]; left > 0; left -= 1) {
        const { area_m2, facts, value } = sampleProperty(random, market, type);
        const daysAgo = random.whole(2, 700);
        sales.push({
          source_ref: `PRIMJER-${sales.length + 1}`,
          type,
          ...movedBy(market.place, random.normal() * 220, random.normal() * 220),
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
  await storeSales(ctx, sales);
}
