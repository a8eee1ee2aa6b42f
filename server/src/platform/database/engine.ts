import type { PostgresPool } from 'kysely';
import pg from 'pg';

/** PostgreSQL or the embedded database, behind what Kysely and the job queue need. */
export interface Engine {
  pool: PostgresPool;
  /** Runs one statement with values, or a script without. */
  executeSql: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;
}

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Both engines return these types as the API sends them: numbers, days and ISO moments. */
export const PARSERS: Record<number, (value: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (day) => day,
  [TIMESTAMPTZ]: (moment) => new Date(moment).toISOString(),
};
