import { lt, sql } from 'drizzle-orm';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import type { Db } from '../database/database';
import { Refusal } from '../http/Refusal';
import { quotas } from './schema';

export const DAILY_LIMITS = { submissions: 20, reports: 20, emailCodes: 10 } as const;

const GULF_OFFSET_MS = 4 * 3_600_000;

/** Quotas start again at midnight in the UAE. */
export const quotaDay = () => new Date(Date.now() + GULF_OFFSET_MS).toISOString().slice(0, 10);

/** Refuses with 429 once today's limit is spent. In a transaction, a rollback gives it back. */
export async function spendQuota(db: Db, holder: string, name: keyof typeof DAILY_LIMITS) {
  const spent = await db
    .insert(quotas)
    .values({ holder, name, day: quotaDay(), used: 1 })
    .onConflictDoUpdate({
      target: [quotas.holder, quotas.name, quotas.day],
      set: { used: sql`${quotas.used} + 1` },
      setWhere: lt(quotas.used, DAILY_LIMITS[name]),
    })
    .returning({ used: quotas.used });
  if (spent.length === 0) throw new Refusal(429, apiErrorText.dailyLimit);
}
