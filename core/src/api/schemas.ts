import { z } from 'zod';

import { saying } from './issues';

export const id = z.uuid();
export const idParams = z.object({ id });
export const day = z.iso.date().refine((iso) => iso >= '1000');
// PostgreSQL has no year 0.
export const moment = z.iso.datetime().refine((iso) => iso >= '1970' && iso < '9999');
export const done = z.object({ ok: z.literal(true) });

// NUL and half a surrogate pair cannot be stored as text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed: trimmed, and no longer than `most` characters. */
export function text(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most)
    .refine(
      (value) => !UNSTORABLE.test(value),
      saying({ bs: 'Tekst sadrži neispravan znak.', en: 'The text has an invalid character.' }),
    );
}

/** A number in a query string, where an empty value must not count as 0. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1)])
    .pipe(z.coerce.number<number | string>())
    .pipe(schema);
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const pageQuery = z.object({ cursor: text(200).optional() });

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
