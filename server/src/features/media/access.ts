import { matchesSignature, sign, type Context } from '#platform';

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
