import { sql, type Generated, type Kysely, type RawBuilder } from 'kysely';

/** Every table. Each feature adds its own by declaration merging. */
export interface Tables {
  instance: { name: string; value: string };
  idempotent_replies: {
    viewer_id: string;
    key: string;
    request_hash: string;
    reply: unknown;
    created_at: Generated<string>;
  };
}

export type Database = Kysely<Tables>;

export type Migration = (db: Database) => Promise<void>;

/** A migration made of SQL statements, run in order. */
export function statements(...steps: string[]): Migration {
  return async (db) => {
    for (const step of steps) await sql.raw(step).execute(db);
  };
}

/** A value for a jsonb column; without this the driver would send an array as an SQL array. */
export function json<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::text::jsonb`;
}

export const platformMigrations = [
  statements(
    'create table instance (name text primary key, value text not null)',
    // Socket.IO's PostgreSQL adapter relays large events between processes through this table.
    `create unlogged table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    )`,
    `create table idempotent_replies (
      viewer_id text not null,
      key text not null,
      request_hash text not null,
      reply jsonb,
      created_at timestamptz not null default now(),
      primary key (viewer_id, key)
    )`,
  ),
];
