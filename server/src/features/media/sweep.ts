import { subDays } from 'date-fns';

import { defineJob, enqueue, scheduled, transaction, type Context } from '#platform';

import { removeCopies } from './storing';

const KEPT_UNUSED_DAYS = 30;
const BATCH_SIZE = 200;

export const removeSweptFiles = defineJob<{ files: string[] }>({
  name: 'remove-swept-files',
  async run(ctx, { files }) {
    for (const file of files) await removeCopies(ctx, file);
  },
});

/** The bytes go only after the rows have, so nothing can take up a file that is half removed. */
async function sweepBatch(ctx: Context): Promise<number> {
  const unused = ctx.db
    .selectFrom('media')
    .select('file')
    .where('idle_since', '<', subDays(ctx.now(), KEPT_UNUSED_DAYS).toISOString())
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('media_uses').whereRef('media_uses.file', '=', 'media.file'))),
    )
    .limit(BATCH_SIZE);
  const swept = await ctx.db
    .deleteFrom('media')
    .where('file', 'in', unused)
    .returning('file')
    .execute();
  if (swept.length > 0)
    await enqueue(ctx, removeSweptFiles, { files: swept.map(({ file }) => file) });
  return swept.length;
}

export const sweepUnusedMedia = scheduled('sweep-unused-media', '40 3 * * *', async (ctx) => {
  let swept = BATCH_SIZE;
  while (swept === BATCH_SIZE) swept = await transaction(ctx, sweepBatch);
});
