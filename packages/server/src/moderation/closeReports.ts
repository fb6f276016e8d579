import { and, eq, inArray } from 'drizzle-orm';

import type { ReportOutcome, TargetType } from '@tea/core/model/review';
import type { Db } from '../database/database';
import { notifyUser } from '../socket/notices';
import { reports } from './schema';

/** Closes the open reports on some items, and tells those who made them. */
export async function closeReports(
  tx: Db,
  targetType: TargetType,
  targetIds: string[],
  status: ReportOutcome,
  answer: string,
) {
  const closed = await tx
    .update(reports)
    .set({ status, answer })
    .where(
      and(
        eq(reports.targetType, targetType),
        inArray(reports.targetId, targetIds),
        eq(reports.status, 'open'),
      ),
    )
    .returning();
  for (const { reporterId, targetId } of closed) {
    await notifyUser(tx, reporterId, { type: 'report', targetType, targetId, status });
  }
  return closed;
}
