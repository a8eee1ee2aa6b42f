import pg from 'pg';
import type { Logger } from 'pino';

import { PARSERS, type Engine } from './engine';

export function connectPostgres(connectionString: string, log: Logger): Engine {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(type), parse);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on('error', (err) => log.warn({ err }, 'lost a database connection'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { pool, executeSql: (text, values) => pool.query(text, values) };
}
