import { sarajevoDay, type Localized } from '@kvadrat/core/local';
import {
  availabilityRefusal,
  type Booking,
  type BookingStatus,
  type StayDates,
} from '@kvadrat/core/stays';

import { conflict, forbidden, transaction, type Context } from '#platform';

import { calendarOf, findPlace, lockPlace, toError } from './calendar';
import { findBooking, statusNow } from './reading';
import { tellOthers } from './telling';

type Answer = 'confirmed' | 'declined' | 'cancelled';

const HOST_ONLY = {
  bs: 'Na upit može odgovoriti samo domaćin.',
  en: 'Only the host can answer a request.',
};
const ENDED = { bs: 'Ovaj boravak je već završen.', en: 'This stay has already ended.' };
const ALREADY: Record<Exclude<BookingStatus, 'pending'>, Localized> = {
  confirmed: { bs: 'Ovaj upit je već potvrđen.', en: 'This request is already confirmed.' },
  declined: { bs: 'Ovaj upit je već odbijen.', en: 'This request has already been declined.' },
  cancelled: { bs: 'Ova rezervacija je otkazana.', en: 'This booking has been cancelled.' },
  expired: { bs: 'Ovaj upit je istekao.', en: 'This request has expired.' },
};

/** Declines a locked place's pending requests: all of them, or those that overlap `dates`. */
export async function declinePending(
  ctx: Context,
  listingId: string,
  hostId: string,
  dates?: StayDates,
): Promise<void> {
  let update = ctx.db
    .updateTable('bookings')
    .set({ status: 'declined' })
    .where('listing_id', '=', listingId)
    .where(statusNow(ctx), '=', 'pending');
  if (dates)
    update = update.where('check_in', '<', dates.check_out).where('check_out', '>', dates.check_in);
  await tellOthers(ctx, await update.returningAll().execute(), hostId);
}

/** Locks the place for the other answers to wait on, and the row against the expiry job. */
async function lockBooking(ctx: Context, viewerId: string, id: string): Promise<Booking> {
  await lockPlace(ctx, (await findBooking(ctx, viewerId, id)).listing_id);
  await ctx.db.selectFrom('bookings').select('id').where('id', '=', id).forUpdate().execute();
  return findBooking(ctx, viewerId, id);
}

async function refuseUnlessPossible(ctx: Context, booking: Booking, answer: Answer): Promise<void> {
  const { status } = booking;
  if (status === 'pending') {
    if (answer !== 'confirmed') return;
    const calendar = await calendarOf(ctx, await findPlace(ctx, booking.listing_id));
    const refusal = availabilityRefusal(calendar, booking);
    if (refusal) throw toError(refusal);
  } else if (status !== 'confirmed' || answer !== 'cancelled') {
    throw conflict(`already_${status}`, ALREADY[status]);
  } else if (booking.check_out <= sarajevoDay(ctx.now())) {
    throw conflict('ended', ENDED);
  }
}

/** Moves a booking on. Repeating an answer changes nothing, so a lost reply can be retried. */
export function answerBooking(
  ctx: Context,
  viewerId: string,
  id: string,
  answer: Answer,
): Promise<Booking> {
  return transaction(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, viewerId, id);
    if (answer !== 'cancelled' && viewerId !== booking.host_id) throw forbidden(HOST_ONLY);
    if (booking.status === answer) return booking;
    await refuseUnlessPossible(ctx, booking, answer);

    await ctx.db.updateTable('bookings').set({ status: answer }).where('id', '=', id).execute();
    await tellOthers(ctx, [{ ...booking, status: answer }], viewerId);
    if (answer === 'confirmed') await declinePending(ctx, booking.listing_id, viewerId, booking);
    return findBooking(ctx, viewerId, id);
  });
}
