import { applicableFacts, joinFacts } from '@kvadrat/core/catalogue';
import { sarajevoDay } from '@kvadrat/core/local';
import { shortPlaceName, type Place } from '@kvadrat/core/places';
import {
  LEAST_TESTED,
  type Accuracy,
  type ListingValuation,
  type Valuation,
  type ValuationInput,
} from '@kvadrat/core/valuation';

import { conflict, type Context } from '#platform';

import { findListing } from '../listings';
import { locatePin, placeTree } from '../places';
import { municipalityOf } from './fitting';
import { currentModel } from './models';
import { marketKey } from './survey';

interface Setting {
  place: Place;
  /** Nothing that this member has listed reaches the result. */
  ownerId?: string;
  isApproximate?: boolean;
}

async function valueAt(
  ctx: Context,
  input: ValuationInput,
  { place, ownerId, isApproximate }: Setting,
): Promise<Valuation> {
  const { type, lat, lng, area_m2 } = input;
  const inputs = {
    type,
    lat,
    lng,
    area_m2,
    facts: applicableFacts(joinFacts(input), type, 'sale'),
  };
  const { valuer, version, survey } = await currentModel(ctx);
  const today = sarajevoDay(ctx.now());
  const result = valuer.value({ ...inputs, is_approximate: isApproximate }, today, { ownerId });
  const circumstances = {
    inputs,
    place_name: shortPlaceName(place),
    valued_on: today,
    model_version: version,
    register_date: survey.newestDate,
  };
  if (result.status === 'ok') return { ...result, ...circumstances };

  const { id, name } = municipalityOf(await placeTree.read(ctx), place.id);
  const median = survey.medians.get(marketKey(id, type, inputs.facts.land_use));
  return {
    ...result,
    ...circumstances,
    municipality: median ? { name, ...median } : null,
    uses_sample_data: result.uses_sample_data || (median !== undefined && survey.hasSamples),
  };
}

export async function valueProperty(
  ctx: Context,
  input: ValuationInput,
  ownerId?: string,
): Promise<Valuation> {
  return valueAt(ctx, input, { place: await locatePin(ctx, input), ownerId });
}

/** Values the public point even for the seller: distances to sales would give a hidden pin away. */
export async function valueListing(
  ctx: Context,
  id: string,
  viewerId?: string,
): Promise<ListingValuation> {
  const listing = await findListing(ctx, id, viewerId);
  if (listing.deal !== 'sale') {
    throw conflict('not_for_sale', {
      bs: 'Procjena postoji samo za nekretnine na prodaju.',
      en: 'Only a listing for sale has an estimate.',
    });
  }
  const setting = {
    place: listing.place,
    ownerId: listing.owner_id,
    isApproximate: !listing.exact_location,
  };
  return {
    ...(await valueAt(ctx, listing, setting)),
    asking_price_bam: listing.price_bam,
    sold_price_bam: listing.sold_price_bam,
  };
}

export async function measuredAccuracy(ctx: Context): Promise<Accuracy> {
  const { version, model, survey } = await currentModel(ctx);
  return {
    model_version: version,
    fitted_on: model.today,
    sale_count: survey.saleCount,
    register_date: survey.newestDate,
    uses_sample_data: survey.hasSamples,
    report: model.accuracy.valued >= LEAST_TESTED ? model.accuracy : null,
  };
}
