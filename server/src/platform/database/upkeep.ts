import { sql } from 'kysely';

import { scheduled } from '../jobs';

/** The embedded database has no background workers to checkpoint or vacuum it. */
export const embeddedUpkeep = [
  scheduled('checkpoint', '*/5 * * * *', async ({ db }) => {
    await sql`checkpoint`.execute(db);
  }),
  scheduled('vacuum', '40 3 * * *', async ({ db }) => {
    // A table at a time, so that requests are answered in between.
    const { rows } = await sql<{ schemaname: string; tablename: string }>`
      select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`.execute(
      db,
    );
    for (const { schemaname, tablename } of rows) {
      await sql`vacuum analyze ${sql.id(schemaname, tablename)}`.execute(db);
    }
  }),
];
