import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { OperatorError } from '../OperatorError';
import { packageFiles } from '../packageFiles';
import { DRIZZLE_OPTIONS, type Database } from './database';
import { listenOnPostgres } from './listenOnPostgres';

const CONNECT_TIMEOUT_MS = 10_000;

/** Instances that start together take turns. The lock ends with its connection. */
async function migrateAlone(pool: pg.Pool) {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('tea migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: packageFiles.migrations });
  } finally {
    client.release(true);
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool(config);
  // The pool replaces a lost connection, and a query that was on it fails by itself.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await migrateAlone(pool);
  return {
    db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }),
    listen: (channel, listener) => listenOnPostgres(config, channel, listener),
    close: () => pool.end(),
  };
}
