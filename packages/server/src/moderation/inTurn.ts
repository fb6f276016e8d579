import { sql } from 'drizzle-orm';

import type { Db } from '../database/database';

/** Held to the end of the transaction. Take it before any row lock. */
export async function waitForTurn(tx: Db) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('community'))`);
}

/**
 * Changes to shared content run one at a time, so that counts and "is it there already?" hold.
 * They are few, and readers never wait.
 */
export const inTurn = <Result>(db: Db, change: (tx: Db) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await waitForTurn(tx);
    return change(tx);
  });
