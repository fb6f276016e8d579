import { lt } from 'drizzle-orm';

import type { Db } from '../database/database';
import { quotas } from '../quotas/schema';
import { quotaDay } from '../quotas/spendQuota';
import { emailCodes, nonces, sessions } from './schema';
import { REFRESH_IDLE_MS } from './sessions';

export async function sweepExpired(db: Db) {
  const now = new Date();
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await db.delete(nonces).where(lt(nonces.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.refreshedAt, new Date(Date.now() - REFRESH_IDLE_MS)));
  await db.delete(quotas).where(lt(quotas.day, quotaDay()));
}
