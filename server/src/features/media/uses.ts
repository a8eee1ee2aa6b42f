import { invalidField, type Context } from '#platform';

import { PHOTO } from './storing';

const NOT_YOURS = {
  bs: 'Možete koristiti samo datoteke koje ste sami poslali.',
  en: 'Only files that you uploaded can be used.',
};

export interface OwnFile {
  file: string;
  blurhash: string;
}

/** The files behind addresses in a request, in order. One that the member did not upload is refused. */
export async function ownFiles(
  ctx: Context,
  ownerId: string,
  urls: string[],
  field: string,
  { kind } = PHOTO,
): Promise<OwnFile[]> {
  if (urls.length === 0) return [];
  const names = urls.map((url) => /\/api\/media\/([^/?]+)/.exec(url)?.[1] ?? '');
  const owned = await ctx.db
    .selectFrom('media')
    .select(['file', 'blurhash'])
    .where('owner_id', '=', ownerId)
    .where('kind', '=', kind)
    .where('file', 'in', names)
    .execute();
  return names.map((name) => {
    const found = owned.find(({ file }) => file === name);
    if (!found) throw invalidField(field, NOT_YOURS, 'not_your_file');
    return found;
  });
}

/** Replaces the list of files that `holder` uses. A file is public while any holder shows it. */
export async function recordUses(
  ctx: Context,
  holder: string,
  files: string[],
  visibility: 'public' | 'private',
): Promise<void> {
  const before = await ctx.db
    .deleteFrom('media_uses')
    .where('holder', '=', holder)
    .returning('file')
    .execute();
  const released = before.map(({ file }) => file).filter((file) => !files.includes(file));
  if (released.length > 0) {
    await ctx.db
      .updateTable('media')
      .set({ idle_since: ctx.now().toISOString() })
      .where('file', 'in', released)
      .execute();
  }
  const is_public = visibility === 'public';
  const uses = [...new Set(files)].map((file) => ({ holder, file, is_public }));
  if (uses.length > 0) await ctx.db.insertInto('media_uses').values(uses).execute();
}
