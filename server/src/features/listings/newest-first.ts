import { id, moment } from '@kvadrat/core/api';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';

import { decodeCursor } from '#platform';

export const PAGE_SIZE = 20;

const sortKey = z.tuple([moment, id]);

/** A condition: the row comes after `cursor` in a list that descends by a moment and then an id. */
export function pastCursor(
  cursor: string | undefined,
  momentColumn: string,
  idColumn = 'id',
): RawBuilder<boolean> {
  const last = decodeCursor(cursor, sortKey);
  return last
    ? sql`(${sql.ref(momentColumn)}, ${sql.ref(idColumn)}) < (${last[0]}, ${last[1]})`
    : sql`true`;
}
