import { getMedia, uploadMedia } from '@kvadrat/core/media';

import { notFound, type Api } from '#platform';

import { isPublic, isSigned, signedUrl } from './access';
import { recordPhoto, storageKey, writePhoto } from './photos';

export function routes(api: Api): void {
  api.handle(uploadMedia, async ({ ctx, viewer, upload, commit }) => {
    const file = await writePhoto(ctx, upload.bytes);
    return commit(async (ctx) => {
      await recordPhoto(ctx, viewer.id, file);
      return { url: signedUrl(ctx, file), width: 0, height: 0, blurhash: '', fingerprint: file };
    });
  });

  api.handle(getMedia, async ({ ctx, params: { file }, query }) => {
    if (!isSigned(ctx, file, query) && !(await isPublic(ctx, file))) throw notFound();
    return {
      bytes: await ctx.files.get(storageKey(file, query.size)),
      type: 'image/jpeg',
      cache: 'private, max-age=86400',
    };
  });
}
