import { eq } from 'drizzle-orm';
import { createHmac } from 'node:crypto';

import type { Db } from '../database/database';
import { closeSockets } from '../socket/notices';
import { sessions } from './schema';
import { hashOf, randomSecret } from './secrets';

export const ACCESS_LIFE_MS = 15 * 60_000;
export const REFRESH_IDLE_MS = 60 * 24 * 3_600_000;
const RETRY_WINDOW_MS = 60_000;

// A refresh token is `family.secret`. The family stays the same through rotations, so an old
// token still leads to its session, and its reuse can end it.
const familyOf = (refreshToken: string) => refreshToken.replace(/\..*/s, '');
const sessionIdOf = (refreshToken: string) => hashOf(familyOf(refreshToken));

/** Derived, so that a retry can be given the same pair although only hashes are stored. */
function successorOf(refreshToken: string, salt: string) {
  const derive = (purpose: string) =>
    createHmac('sha256', salt).update(`${purpose} ${refreshToken}`).digest('base64url');
  return {
    accessToken: derive('access'),
    refreshToken: `${familyOf(refreshToken)}.${derive('refresh')}`,
  };
}

function rotate(refreshToken: string) {
  const salt = randomSecret();
  const tokens = successorOf(refreshToken, salt);
  const stored = {
    salt,
    accessHash: hashOf(tokens.accessToken),
    refreshHash: hashOf(tokens.refreshToken),
    refreshedAt: new Date(),
  };
  return { tokens, stored };
}

export async function startSession(db: Db, userId: string) {
  const seed = `${randomSecret()}.${randomSecret()}`;
  const { tokens, stored } = rotate(seed);
  await db.insert(sessions).values({ id: sessionIdOf(seed), userId, ...stored });
  return tokens;
}

export async function endSession(db: Db, refreshToken: string) {
  const [ended] = await db
    .delete(sessions)
    .where(eq(sessions.id, sessionIdOf(refreshToken)))
    .returning();
  if (ended) await closeSockets(db, ended.userId, ended.id);
}

/** Gives null for a token that is unknown, idle too long or reused; its session is then over. */
export function refreshSession(db: Db, refreshToken: string) {
  const isThisSession = eq(sessions.id, sessionIdOf(refreshToken));
  return db.transaction(async (tx) => {
    const [session] = await tx.select().from(sessions).where(isThisSession).for('update');
    if (!session) return null;
    const age = Date.now() - session.refreshedAt.getTime();

    if (hashOf(refreshToken) === session.refreshHash && age <= REFRESH_IDLE_MS) {
      const { tokens, stored } = rotate(refreshToken);
      await tx.update(sessions).set(stored).where(isThisSession);
      return tokens;
    }
    const retried = successorOf(refreshToken, session.salt);
    if (hashOf(retried.refreshToken) === session.refreshHash && age <= RETRY_WINDOW_MS) {
      return retried;
    }
    await endSession(tx, refreshToken);
    return null;
  });
}
