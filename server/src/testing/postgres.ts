import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

/** With TEST_DATABASE_URL set, the server's tests run on that PostgreSQL instead of the embedded one. */
export const ON_POSTGRES = Boolean(TEST_DATABASE_URL);

export function databaseUrl(name) {
  return TEST_DATABASE_URL && Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
}

export async function administer(statement) {
  if (!ON_POSTGRES) return [];
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}
