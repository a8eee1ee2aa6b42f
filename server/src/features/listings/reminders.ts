import { CONFIRM_AFTER_DAYS } from '@kvadrat/core/listings';
import { bosnianPlural } from '@kvadrat/core/local';
import { sql } from 'kysely';

import { scheduled, transaction, type Context } from '#platform';

import { notifyAll, type Notice } from '../notifications';
import { confirmationCutoff } from './owners-view';

const OWNERS_AT_ONCE = 200;

function question(listing_ids: string[]): Notice {
  const { length } = listing_ids;
  const counted = `${length} ${bosnianPlural(length, 'oglas', 'oglasa', 'oglasa')}`;
  return {
    kind: 'still_available',
    title:
      length === 1
        ? { bs: 'Je li vaš oglas još aktuelan?', en: 'Is your listing still available?' }
        : { bs: 'Jesu li vaši oglasi još aktuelni?', en: 'Are your listings still available?' },
    body: {
      bs: `Već ${CONFIRM_AFTER_DAYS} dana niste potvrdili ${length === 1 ? 'oglas' : counted}. Kupci vide datum posljednje potvrde.`,
      en: `You have not confirmed ${length === 1 ? 'it' : `${length} of them`} for ${CONFIRM_AFTER_DAYS} days. Buyers see the date of the last confirmation.`,
    },
    link: '/my-listings',
    listing_ids,
  };
}

/** Sends each owner one notice for all their listings, and returns how many owners that was. */
async function askSomeOwners(ctx: Context): Promise<number> {
  const isDue = sql`status = 'active' and not is_sample
    and greatest(confirmed_at, reminded_at) < ${confirmationCutoff(ctx)}`;
  const { rows } = await sql<{ owner_id: string; ids: string[] }>`
    with asked as (
      update listings set reminded_at = ${ctx.now().toISOString()}
      where ${isDue} and owner_id in (
        select distinct owner_id from listings where ${isDue} limit ${OWNERS_AT_ONCE}
      )
      returning owner_id, id
    )
    select owner_id, array_agg(id::text) as ids from asked group by owner_id`.execute(ctx.db);
  await notifyAll(
    ctx,
    rows.map(({ owner_id, ids }) => ({ ...question(ids), user_id: owner_id })),
  );
  return rows.length;
}

export const askIfStillAvailable = scheduled(
  'ask-if-still-available',
  '0 10 * * *',
  async (ctx) => {
    let asked = OWNERS_AT_ONCE;
    while (asked === OWNERS_AT_ONCE) asked = await transaction(ctx, askSomeOwners);
  },
);
