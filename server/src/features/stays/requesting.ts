import type { ValidInput } from '@kvadrat/core/api';
import { shortPlaceName } from '@kvadrat/core/places';
import { HOURS_TO_ANSWER, type Booking, type requestBooking } from '@kvadrat/core/stays';
import { addHours } from 'date-fns';

import { conflict, invalidField, type Context } from '#platform';

import { findPlace, lockPlace, quoteFor } from './calendar';
import { findBooking } from './reading';
import { tellOthers } from './telling';

const OWN_PLACE = {
  bs: 'Ne možete rezervisati vlastiti smještaj.',
  en: 'You cannot book your own place.',
};
const PRICE_CHANGED = {
  bs: 'Domaćin je upravo promijenio cijenu. Provjerite je prije slanja.',
  en: 'The host has just changed the price. Check it before you send.',
};

/** Call in a transaction. */
export async function requestStay(
  ctx: Context,
  guestId: string,
  { expected_total_bam, ...stay }: ValidInput<typeof requestBooking>['body'],
): Promise<Booking> {
  await lockPlace(ctx, stay.listing_id);
  const place = await findPlace(ctx, stay.listing_id);
  if (place.owner_id === guestId) throw invalidField('listing_id', OWN_PLACE, 'own_place');
  const quote = await quoteFor(ctx, place, stay);
  if (expected_total_bam !== undefined && expected_total_bam !== quote.total_bam)
    throw conflict('price_changed', PRICE_CHANGED);

  const now = ctx.now();
  const row = await ctx.db
    .insertInto('bookings')
    .values({
      ...stay,
      title: place.title || shortPlaceName(place.place),
      guest_id: guestId,
      host_id: place.owner_id,
      quote,
      total_bam: quote.total_bam,
      status: 'pending',
      created_at: now.toISOString(),
      expires_at: addHours(now, HOURS_TO_ANSWER).toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOthers(ctx, [row], guestId);
  return findBooking(ctx, guestId, row.id);
}
