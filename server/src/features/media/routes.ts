import { getMedia, uploadMedia } from '@kvadrat/core/media';

import { notFound, type Api } from '#platform';

import { isSigned, signedUrl } from './access';
import { storePhoto } from './photos';
import { PHOTO, readFile } from './storing';

export function routes(api: Api): void {
  api.handle(uploadMedia, async ({ ctx, viewer, upload, commit }) => {
    const { file, ...photo } = await storePhoto(ctx, viewer.id, upload.bytes);
    return commit(() => Promise.resolve({ ...photo, url: signedUrl(ctx, file) }));
  });

  api.handle(getMedia, async ({ ctx, params: { file }, query }) => {
    const stored = await ctx.db
      .selectFrom('media')
      .select(({ exists, selectFrom }) => [
        'kind',
        'content_type',
        exists(selectFrom('media_uses').where('file', '=', file).where('is_public', '=', true)).as(
          'is_public',
        ),
      ])
      .where('file', '=', file)
      .executeTakeFirst();
    if (!stored || !(stored.is_public || isSigned(ctx, file, query))) throw notFound();
    return {
      bytes: await readFile(ctx, file, stored.kind === PHOTO.kind ? query.size : 'full'),
      type: stored.content_type,
      cache: 'private, max-age=86400',
    };
  });
}
