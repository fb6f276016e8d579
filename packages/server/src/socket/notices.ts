import { sql } from 'drizzle-orm';

import type { SocketEvent } from '@tea/core/api/events';
import type { Db } from '../database/database';

// Notices go through the database, so they reach a user's sockets on every instance. One sent in
// a transaction leaves only if that commits. PostgreSQL takes at most 8,000 bytes.

export const NOTICE_CHANNEL = 'tea_notices';

export type Notice = { userId: string } & ({ event: SocketEvent } | { endedSessionId?: string });

async function publish(db: Db, notice: Notice) {
  await db.execute(sql`select pg_notify(${NOTICE_CHANNEL}, ${JSON.stringify(notice)})`);
}

export const notifyUser = (db: Db, userId: string, event: SocketEvent) =>
  publish(db, { userId, event });

/** Closes the sockets of one session, or of all the user's sessions. */
export const closeSockets = (db: Db, userId: string, endedSessionId?: string) =>
  publish(db, { userId, endedSessionId });
