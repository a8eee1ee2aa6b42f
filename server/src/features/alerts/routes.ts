import {
  deleteSavedSearch,
  listSavedSearches,
  MOST_SAVED_SEARCHES,
  savedSearch,
  saveSearch,
  updateSavedSearch,
} from '@kvadrat/core/alerts';
import { sql } from 'kysely';

import {
  conflict,
  invalidField,
  json,
  notFound,
  transaction,
  wholeList,
  type Api,
} from '#platform';

import { placeTree } from '../places';

const COLUMNS = savedSearch.keyof().options;

const NO_SUCH_PLACE = { bs: 'To mjesto ne postoji.', en: 'There is no such place.' };
const TOO_MANY = {
  bs: `Možete sačuvati najviše ${MOST_SAVED_SEARCHES} pretraga. Prvo obrišite neku.`,
  en: `You can save at most ${MOST_SAVED_SEARCHES} searches. Delete one first.`,
};

export function routes(api: Api): void {
  api.handle(saveSearch, async ({ ctx, viewer, body: { name, notify, filters }, commit }) => {
    if (filters.location_id && !(await placeTree.read(ctx)).has(filters.location_id))
      throw invalidField('filters.location_id', NO_SUCH_PLACE);
    return commit(async (ctx) => {
      const held = await ctx.db
        .selectFrom('saved_searches')
        .select('id')
        .where('user_id', '=', viewer.id)
        .execute();
      if (held.length >= MOST_SAVED_SEARCHES) throw conflict('too_many', TOO_MANY);
      return ctx.db
        .insertInto('saved_searches')
        .values({
          user_id: viewer.id,
          name,
          notify,
          filters: json(filters),
          created_at: ctx.now().toISOString(),
        })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow();
    });
  });

  api.handle(listSavedSearches, async ({ ctx, viewer }) =>
    wholeList(
      await ctx.db
        .selectFrom('saved_searches')
        .select(COLUMNS)
        .where('user_id', '=', viewer.id)
        .orderBy('created_at', 'desc')
        .execute(),
    ),
  );

  api.handle(updateSavedSearch, ({ ctx, viewer, params, body }) =>
    transaction(ctx, async (ctx) => {
      const saved = await ctx.db
        .updateTable('saved_searches')
        .set({ name: body.name ?? sql<string>`name`, notify: body.notify })
        .where('id', '=', params.id)
        .where('user_id', '=', viewer.id)
        .returning(COLUMNS)
        .executeTakeFirst();
      if (!saved) throw notFound();
      if (!saved.notify)
        await ctx.db.deleteFrom('search_matches').where('search_id', '=', saved.id).execute();
      return saved;
    }),
  );

  api.handle(deleteSavedSearch, async ({ ctx, viewer, params }) => {
    const deleted = await ctx.db
      .deleteFrom('saved_searches')
      .where('id', '=', params.id)
      .where('user_id', '=', viewer.id)
      .returning('id')
      .executeTakeFirst();
    if (!deleted) throw notFound();
    return { ok: true };
  });
}
