import { invalidField, matchesSignature, sign, type Context } from '#platform';

const DAY_SECONDS = 86_400;

export const publicUrl = (file: string): string => `/api/media/${file}`;

/** Works for one to two days without a token, and stays the same all day so that it can be cached. */
export function signedUrl(ctx: Context, file: string): string {
  const expires = (Math.floor(ctx.now().getTime() / 1000 / DAY_SECONDS) + 2) * DAY_SECONDS;
  return `${publicUrl(file)}?expires=${expires}&signature=${sign(ctx, `${file} ${expires}`)}`;
}

export function isSigned(ctx: Context, file: string, { expires = 0, signature = '' }): boolean {
  return (
    expires * 1000 > ctx.now().getTime() && matchesSignature(ctx, `${file} ${expires}`, signature)
  );
}

export async function isPublic(ctx: Context, file: string): Promise<boolean> {
  const use = await ctx.db
    .selectFrom('media_uses')
    .select('file')
    .where('file', '=', file)
    .where('is_public', '=', true)
    .limit(1)
    .executeTakeFirst();
  return use !== undefined;
}

/** Turns addresses from a request into file names, refusing any that this member did not upload. */
export async function ownFiles(
  ctx: Context,
  ownerId: string,
  urls: string[],
  field: string,
): Promise<string[]> {
  const files = urls.map((url) => /\/api\/media\/([^/?]+)/.exec(url)?.[1] ?? '');
  if (files.length === 0) return files;
  const owned = await ctx.db
    .selectFrom('media')
    .select('file')
    .where('owner_id', '=', ownerId)
    .where('file', 'in', files)
    .execute();
  if (owned.length < new Set(files).size) {
    throw invalidField(field, {
      bs: 'Možete koristiti samo fotografije koje ste sami poslali.',
      en: 'Only files that you uploaded can be used.',
    });
  }
  return files;
}

/** Replaces the list of files that `holder` uses. */
export async function recordUses(
  ctx: Context,
  holder: string,
  files: string[],
  visibility: 'public' | 'private',
): Promise<void> {
  await ctx.db.deleteFrom('media_uses').where('holder', '=', holder).execute();
  const uses = [...new Set(files)].map((file) => ({
    holder,
    file,
    is_public: visibility === 'public',
  }));
  if (uses.length > 0) await ctx.db.insertInto('media_uses').values(uses).execute();
}
