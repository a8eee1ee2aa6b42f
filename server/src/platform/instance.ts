import type { Database } from './database/schema';

// Named values that belong to the database as a whole: its mode, its secret, cache revisions.

export async function readValue(db: Database, name: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('instance')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeValue(db: Database, name: string, value: string): Promise<void> {
  await db
    .insertInto('instance')
    .values({ name, value })
    .onConflict((clash) => clash.column('name').doUpdateSet({ value }))
    .execute();
}

/** Stores `value` unless one is there already, and returns whichever now stands. */
export async function keepFirstValue(db: Database, name: string, value: string): Promise<string> {
  await db
    .insertInto('instance')
    .values({ name, value })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (await readValue(db, name)) ?? value;
}
