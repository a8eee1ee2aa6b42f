import { sql } from 'kysely';

import { InputError } from '../errors';
import { platformMigrations, type Database, type Migration } from './schema';

const MIGRATION_LOCK = 4_711;

/**
 * Applies what is missing, all or nothing. Each feature counts its own migrations, and features
 * come in import order, so a table exists before another feature's refers to it.
 */
export async function migrate(
  db: Database,
  features: { name: string; migrations?: Migration[] }[],
): Promise<void> {
  const wanted = new Map(
    [{ name: 'platform', migrations: platformMigrations }, ...features].flatMap(
      ({ name, migrations = [] }) =>
        migrations.map((migration, index): [string, Migration] => [
          `${name}/${index + 1}`,
          migration,
        ]),
    ),
  );
  await db.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const { rows: applied } = await sql<{ name: string }>`select name from migrations`.execute(db);
    for (const { name } of applied) {
      if (!wanted.delete(name)) {
        throw new InputError(
          `This data was written by a newer Kvadrat (it has migration ${name}). Upgrade to open it.`,
        );
      }
    }
    for (const [name, migration] of wanted) {
      await migration(db);
      await sql`insert into migrations values (${name})`.execute(db);
    }
  });
}
