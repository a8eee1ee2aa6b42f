import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

import type { Context } from './context';

export function hashOf(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('base64url');
}

export function sign(ctx: Context, message: string): string {
  return createHmac('sha256', ctx.secret).update(message).digest('base64url');
}

export function matchesSignature(ctx: Context, message: string, signature: string): boolean {
  return timingSafeEqual(Buffer.from(hashOf(sign(ctx, message))), Buffer.from(hashOf(signature)));
}
