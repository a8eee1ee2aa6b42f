import { joinFacts } from '@kvadrat/core/catalogue';
import { sarajevoDay } from '@kvadrat/core/local';
import {
  createValuation,
  getListingValuation,
  type Valuation,
  type ValuationInput,
} from '@kvadrat/core/valuation';

import { conflict, type Api, type Context } from '#platform';

import { estimate } from '../../estimator';
import { findListing } from '../listings';
import { usableSales } from '../register';

async function value(ctx: Context, input: ValuationInput): Promise<Valuation> {
  const { type, lat, lng, area_m2 } = input;
  return estimate(
    await usableSales.read(ctx),
    { type, lat, lng, area_m2, facts: joinFacts(input) },
    sarajevoDay(ctx.now()),
  );
}

export function routes(api: Api): void {
  api.handle(createValuation, ({ ctx, body }) => value(ctx, body));

  api.handle(getListingValuation, async ({ ctx, params }) => {
    const listing = await findListing(ctx, params.id);
    if (listing.deal !== 'sale') {
      throw conflict('not_for_sale', {
        bs: 'Procjena postoji samo za nekretnine na prodaju.',
        en: 'Only a listing for sale has an estimate.',
      });
    }
    return { ...(await value(ctx, listing)), asking_price_bam: listing.price_bam };
  });
}
