import type { Localized } from '@kvadrat/core/local';
import { formatStayDates, type BookingStatus } from '@kvadrat/core/stays';

import type { Context } from '#platform';

import { notifyAll } from '../notifications';
import type { BookingRow } from './tables';

const HEADLINES: Record<BookingStatus, Localized> = {
  pending: { bs: 'Novi upit za smještaj', en: 'New stay request' },
  confirmed: { bs: 'Rezervacija je potvrđena', en: 'Your stay is confirmed' },
  declined: { bs: 'Upit za smještaj je odbijen', en: 'Your stay request was declined' },
  cancelled: { bs: 'Rezervacija je otkazana', en: 'A booking was cancelled' },
  expired: { bs: 'Upit za smještaj je istekao', en: 'A stay request has expired' },
};

/** Tells both sides of each booking its new status, except whoever brought it about. */
export function tellOthers(ctx: Context, rows: BookingRow[], actorId?: string): Promise<void> {
  const notices = rows.flatMap((row) =>
    [row.guest_id, row.host_id]
      .filter((userId) => userId !== actorId)
      .map((user_id) => ({
        user_id,
        kind: `booking_${row.status}`,
        title: HEADLINES[row.status],
        body: {
          bs: `${row.title}, ${formatStayDates(row, 'bs')}`,
          en: `${row.title}, ${formatStayDates(row, 'en')}`,
        },
        link: `/bookings/${row.id}`,
        listing_ids: [row.listing_id],
      })),
  );
  return notifyAll(ctx, notices);
}
