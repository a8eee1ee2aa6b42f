import { id } from '@kvadrat/core/api';
import { DEAL_LABELS, TYPE_LABELS } from '@kvadrat/core/catalogue';
import type { Listing } from '@kvadrat/core/listings';
import { formatArea, formatKm } from '@kvadrat/core/local';
import { atSize } from '@kvadrat/core/media';
import { shortPlaceName } from '@kvadrat/core/places';

import type { Api } from '#platform';

import { placeTree } from '../places';
import { toListing } from './reading';
import { findRow } from './rows';

const PERIODS = { sale: '', rent: ' mjesečno', short_stay: ' po noći' };

function priceOf({ deal, price_bam, sold_price_bam }: Listing): string {
  return sold_price_bam
    ? `Prodano za ${formatKm(sold_price_bam, 'bs')}`
    : `${formatKm(price_bam, 'bs')}${PERIODS[deal]}`;
}

/** In Bosnian, since the apps that unfurl a link do not say who will read it. */
export const previewListing: Parameters<Api['previewLink']>[1] = async (ctx, params) => {
  const asked = id.safeParse(params.id);
  const row = asked.success ? await findRow(ctx, asked.data) : undefined;
  if (!row || row.status === 'archived') return null;

  const listing = toListing(row, await placeTree.read(ctx));
  const [cover] = listing.photos;
  const property = `${TYPE_LABELS[listing.type].bs}, ${formatArea(listing.area_m2, 'bs')}`;
  return {
    title: `${listing.title || property} · ${priceOf(listing)}`,
    description: [DEAL_LABELS[listing.deal].bs, property, shortPlaceName(listing.place)].join(
      ' · ',
    ),
    image: cover && atSize(cover, 'medium'),
  };
};
