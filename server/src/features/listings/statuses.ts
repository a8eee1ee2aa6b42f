import { conflict, type Context } from '#platform';

import { updateRow } from './saving';
import type { ListingRow } from './tables';

export const ARCHIVED = { status: 'archived' } as const;
export const RELISTED = { status: 'active', sold_price_bam: null, sold_at: null } as const;

const NOT_FOR_SALE = {
  bs: 'Samo oglas za prodaju može biti prodan. Ovaj možete arhivirati.',
  en: 'Only a listing for sale can be sold. This one can be archived.',
};

export function sell(ctx: Context, row: ListingRow, achievedPrice: number): Promise<ListingRow> {
  if (row.deal !== 'sale') throw conflict('not_for_sale', NOT_FOR_SALE);
  return updateRow(ctx, row, {
    status: 'sold',
    sold_price_bam: achievedPrice,
    sold_at: row.sold_at ?? ctx.now().toISOString(),
  });
}

/** Erases the seller's words and lets the photos go. */
export async function erase(ctx: Context, row: ListingRow): Promise<void> {
  await updateRow(ctx, row, {
    ...ARCHIVED,
    deleted_at: ctx.now().toISOString(),
    title: '',
    description: '',
    search_text: '',
    photos: [],
    photo_rooms: [],
    photo_blurhashes: [],
  });
  await ctx.db.deleteFrom('favourites').where('listing_id', '=', row.id).execute();
}
