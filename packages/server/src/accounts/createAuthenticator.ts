import { eq, sql } from 'drizzle-orm';

import type { Db } from '../database/database';
import { moderators, sessions, users } from './schema';
import { hashOf } from './secrets';
import { ACCESS_LIFE_MS } from './sessions';

export type User = { id: string; isModerator: boolean; sessionId: string; tokenExpiresAt: number };

export type Authenticator = (accessToken: string) => Promise<User | null>;

/** Reads the database each time, so a sign-out or a change of role holds on every instance. */
export function createAuthenticator(db: Db): Authenticator {
  const findSession = db
    .select({
      id: sessions.userId,
      isModerator: sql<boolean>`${moderators.email} is not null`,
      sessionId: sessions.id,
      refreshedAt: sessions.refreshedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(moderators, eq(moderators.email, users.email))
    .where(eq(sessions.accessHash, sql.placeholder('accessHash')))
    .prepare('find_session');

  return async (accessToken) => {
    const [found] = await findSession.execute({ accessHash: hashOf(accessToken) });
    if (!found) return null;
    const { refreshedAt, ...user } = found;
    const tokenExpiresAt = refreshedAt.getTime() + ACCESS_LIFE_MS;
    return tokenExpiresAt > Date.now() ? { ...user, tokenExpiresAt } : null;
  };
}
