import { daysAfter, sarajevoDay } from '@kvadrat/core/local';
import { nightsOf } from '@kvadrat/core/stays';

import { seededRandom, type Context } from '#platform';

const HIGH_SEASON_FACTOR = 1.3;

export async function addSamplePriceLists(ctx: Context): Promise<void> {
  const random = seededRandom(7);
  const today = sarajevoDay(ctx.now());
  const thisYear = Number(today.slice(0, 4));
  const places = await ctx.db
    .selectFrom('listings')
    .select(['id', 'price_bam'])
    .where('deal', '=', 'short_stay')
    .where('is_sample', '=', true)
    .orderBy('created_at')
    .execute();

  for (const { id, price_bam } of places) {
    const closedFrom = daysAfter(today, random.pick([5, 9, 16]));
    const terms = {
      weekend_pct: random.pick([10, 15, 20]),
      min_nights: random.pick([1, 2, 3]),
      cleaning_fee: random.pick([0, 20, 30]),
      seasons: [thisYear, thisYear + 1].map((year) => ({
        from: `${year}-07-01`,
        to: `${year}-08-31`,
        night: Math.round(price_bam * HIGH_SEASON_FACTOR),
      })),
      discounts: [
        { min_nights: 7, pct: 10 },
        { min_nights: 28, pct: 25 },
      ],
      closed_dates: nightsOf({ check_in: closedFrom, check_out: daysAfter(closedFrom, 3) }),
    };
    await ctx.db.insertInto('price_lists').values({ listing_id: id, terms }).execute();
  }
}
