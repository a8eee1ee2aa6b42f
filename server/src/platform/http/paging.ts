import type { Page } from '@kvadrat/core/api';
import type { z } from 'zod';

import { invalidField } from '../errors';

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

/** Makes a page of rows that were fetched with a limit of `size + 1`. */
export function pageFrom<Row>(
  rows: Row[],
  size: number,
  sortKeyOf: (row: Row) => unknown[],
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next_cursor: last ? Buffer.from(JSON.stringify(sortKeyOf(last))).toString('base64url') : null,
  };
}

/** The sort key of the last row that the caller has seen. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  sortKey: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', {
      bs: 'Ova stranica ne postoji.',
      en: 'This is not a cursor of this list.',
    });
  }
}
