import { MINUTES_BETWEEN_ALERTS } from '@kvadrat/core/alerts';
import { TYPE_LABELS, type PropertyType } from '@kvadrat/core/catalogue';
import { bosnianPlural, formatArea, formatKm, type Language } from '@kvadrat/core/local';
import { shortPlaceName } from '@kvadrat/core/places';
import { searchLink, type SearchFilters } from '@kvadrat/core/search';
import { subDays, subMinutes } from 'date-fns';
import { sql } from 'kysely';

import { scheduled, transaction, type Context } from '#platform';

import { notifyAll, type Notice } from '../notifications';
import { placeTree, type PlaceTree } from '../places';

const BATCH_SIZE = 500;
const DAYS_REMEMBERED = 2;

interface Found {
  id: string;
  type: PropertyType;
  location_id: string;
  area_m2: number;
  price_bam: number;
}

interface DueSearch {
  user_id: string;
  name: string;
  filters: SearchFilters;
  /** Newest first. */
  listings: [Found, ...Found[]];
}

function noticeOf(
  { user_id, name, filters, listings }: DueSearch,
  tree: PlaceTree,
): Notice & { user_id: string } {
  const [newest] = listings;
  const count = listings.length;
  const summary = (language: Language): string =>
    [
      `${TYPE_LABELS[newest.type][language]}, ${formatArea(newest.area_m2, language)}`,
      formatKm(newest.price_bam, language),
      shortPlaceName(tree.get(newest.location_id)),
    ].join(' · ');
  const several = {
    bs: `${count} ${bosnianPlural(count, 'novi oglas', 'nova oglasa', 'novih oglasa')}: ${name}`,
    en: `${count} new listings: ${name}`,
  };
  return {
    user_id,
    kind: 'saved_search',
    title: count > 1 ? several : { bs: `Novi oglas: ${name}`, en: `New listing: ${name}` },
    body: { bs: summary('bs'), en: summary('en') },
    link: count > 1 ? searchLink({ ...filters, sort: undefined }) : `/listing/${newest.id}`,
    listing_ids: listings.map(({ id }) => id),
  };
}

/** Claims searches whose quiet time is over, with their waiting listings. The lock keeps two servers apart. */
async function claimDueSearches(ctx: Context): Promise<DueSearch[]> {
  const now = ctx.now();
  const { rows } = await sql<DueSearch>`
    with due as (
      select id from saved_searches
      where id in (
          select search_id from search_matches join listings on listings.id = listing_id
          where sent_at is null and status = 'active')
        and notify
        and (last_notified_at is null or last_notified_at <= ${subMinutes(now, MINUTES_BETWEEN_ALERTS).toISOString()})
      limit ${sql.lit(BATCH_SIZE)} for no key update skip locked
    ), sent as (
      update search_matches set sent_at = ${now.toISOString()}
      where search_id = any (array(select id from due)) and sent_at is null
      returning search_id, listing_id
    ), grouped as (
      select search_id, jsonb_agg(
        jsonb_build_object('id', id, 'type', type, 'location_id', location_id, 'area_m2', area_m2, 'price_bam', price_bam)
        order by created_at desc) as listings
      from sent join listings on listings.id = listing_id where status = 'active' group by search_id
    )
    update saved_searches set last_notified_at = ${now.toISOString()} from grouped where id = search_id
    returning user_id, name, filters, listings`.execute(ctx.db);
  return rows;
}

export async function sendDueAlerts(ctx: Context): Promise<void> {
  const tree = await placeTree.read(ctx);
  let sent: number;
  do {
    sent = await transaction(ctx, async (ctx) => {
      const due = await claimDueSearches(ctx);
      await notifyAll(
        ctx,
        due.map((search) => noticeOf(search, tree)),
      );
      return due.length;
    });
  } while (sent === BATCH_SIZE);
}

export const sendHeldAlerts = scheduled('send-held-alerts', '* * * * *', sendDueAlerts);

export const forgetSentMatches = scheduled('forget-sent-matches', '20 3 * * *', async (ctx) => {
  await sql`
    delete from search_matches
    where sent_at < ${subDays(ctx.now(), DAYS_REMEMBERED).toISOString()}
      or not exists (select from listings where id = listing_id and status = 'active')`.execute(
    ctx.db,
  );
});
