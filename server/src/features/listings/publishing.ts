import { applicableFacts, joinFacts, splitFacts } from '@kvadrat/core/catalogue';
import type { NewListing } from '@kvadrat/core/listings';
import { fold } from '@kvadrat/core/local';
import { fullPlaceName } from '@kvadrat/core/places';

import type { Context } from '#platform';

import { ownFiles, recordUses } from '../media';
import { locatePin } from '../places';

/** Call in a transaction. Returns the new listing's id. */
export async function publishListing(
  ctx: Context,
  ownerId: string,
  input: NewListing,
): Promise<string> {
  const place = await locatePin(ctx, input, input.location_id);
  const photos = await ownFiles(ctx, ownerId, input.photos, 'photos');
  const now = ctx.now().toISOString();
  const { id } = await ctx.db
    .insertInto('listings')
    .values({
      title: '',
      description: '',
      status: 'active',
      ...input,
      ...splitFacts(applicableFacts(joinFacts(input), input.type, input.deal)),
      owner_id: ownerId,
      location_id: place.id,
      photos,
      search_text: fold([input.title, input.description, fullPlaceName(place)].join(' ')),
      created_at: now,
      updated_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordUses(ctx, `listing:${id}`, photos, 'public');
  return id;
}
