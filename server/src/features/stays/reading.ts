import type { Page, ValidInput } from '@kvadrat/core/api';
import type { Booking, BookingStatus, listBookings } from '@kvadrat/core/stays';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { notFound, pageFrom, type Context, type Tables } from '#platform';

import { exactPoint, PAGE_SIZE, pastCursor } from '../listings';

const MISSING = { bs: 'Ova rezervacija ne postoji.', en: 'There is no such booking.' };

type NamedRow = Omit<Booking, 'destination'>;

/** A request is expired from its deadline on, whether or not the job has recorded that yet. */
export function statusNow(ctx: Context): RawBuilder<BookingStatus> {
  return sql`case when status = 'pending' and expires_at <= ${ctx.now().toISOString()}
    then 'expired' else status end`;
}

const nameOf = (column: 'guest_id' | 'host_id'): RawBuilder<string> =>
  sql`(select display_name from users where users.id = ${sql.ref(column)})`;

function namedRows(ctx: Context): SelectQueryBuilder<Tables, 'bookings', NamedRow> {
  return ctx.db
    .selectFrom('bookings')
    .select(['id', 'listing_id', 'title', 'guest_id', 'host_id', 'check_in', 'check_out'])
    .select(['guests', 'quote', 'total_bam', 'created_at', 'expires_at'])
    .select([
      statusNow(ctx).as('status'),
      nameOf('guest_id').as('guest_name'),
      nameOf('host_id').as('host_name'),
    ]);
}

async function toBooking(ctx: Context, row: NamedRow): Promise<Booking> {
  const isConfirmed = row.status === 'confirmed';
  return { ...row, destination: isConfirmed ? await exactPoint(ctx, row.listing_id) : null };
}

/** Only its guest and its host can find a booking. */
export async function findBooking(ctx: Context, viewerId: string, id: string): Promise<Booking> {
  const row = await namedRows(ctx).where('id', '=', id).executeTakeFirst();
  if (!row || ![row.guest_id, row.host_id].includes(viewerId)) throw notFound(MISSING);
  return toBooking(ctx, row);
}

export async function bookingsOf(
  ctx: Context,
  viewerId: string,
  { role, listing_id, status, cursor }: ValidInput<typeof listBookings>['query'],
): Promise<Page<Booking>> {
  let query = namedRows(ctx).where(`${role}_id`, '=', viewerId);
  if (listing_id) query = query.where('listing_id', '=', listing_id);
  if (status) query = query.where(statusNow(ctx), '=', status);
  const rows = await query
    .where(pastCursor(cursor, 'created_at'))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = pageFrom(rows, PAGE_SIZE, (last) => [last.created_at, last.id]);
  const items: Booking[] = [];
  for (const row of page.items) items.push(await toBooking(ctx, row));
  return { ...page, items };
}
