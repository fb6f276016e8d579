import { and, eq, or } from 'drizzle-orm';

import type { ReportOutcome, Target } from '@tea/core/model/review';
import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import type { Db } from '../database/database';
import { newestFirst, PAGE_LIMIT, pageByTime } from '../database/paging';
import { foundRow } from '../http/foundRow';
import { Refusal } from '../http/Refusal';
import { spendQuota } from '../quotas/spendQuota';
import { closeReports } from './closeReports';
import { contentTables } from './contentTables';
import { moveContent } from './moveContent';
import { findReportable } from './queues';
import { takeDown } from './reject';
import { reports } from './schema';
import { stillOpen } from './stillOpen';

const REPORTS_TO_HIDE = 3;

/** Users are never hidden. */
async function setHidden(tx: Db, { targetType, targetId }: Target, hidden: boolean) {
  if (targetType === 'user') return;
  await moveContent(
    tx,
    targetType,
    eq(contentTables[targetType].id, targetId),
    hidden ? { from: ['published'], to: 'hidden' } : { from: ['hidden'], to: 'published' },
  );
}

async function reportersOf(tx: Db, targetId: string, status: 'open' | 'dismissed') {
  const found = await tx
    .select({ id: reports.reporterId })
    .from(reports)
    .where(and(eq(reports.targetId, targetId), eq(reports.status, status)));
  return new Set(found.map(({ id }) => id));
}

/** An account has one open report on an item. One that was dismissed there counts no more. */
export async function fileReport(tx: Db, reporterId: string, target: Target, reason: string) {
  const { authorId } = foundRow(await findReportable(tx, target));
  if (authorId === reporterId) throw new Refusal(422, communityErrorText.ownTarget);
  const reporters = await reportersOf(tx, target.targetId, 'open');
  if (reporters.has(reporterId)) return;

  await spendQuota(tx, reporterId, 'reports');
  await tx.insert(reports).values({ reporterId, ...target, reason });
  const overruled = await reportersOf(tx, target.targetId, 'dismissed');
  const counted = [...reporters, reporterId].filter((id) => !overruled.has(id));
  if (counted.length >= REPORTS_TO_HIDE) await setHidden(tx, target, true);
}

export async function resolveReports(
  tx: Db,
  target: Target,
  outcome: ReportOutcome,
  reason: string,
) {
  stillOpen(await closeReports(tx, target.targetType, [target.targetId], outcome, reason));
  await (outcome === 'actioned' ? takeDown(tx, target, reason) : setHidden(tx, target, false));
}

/** An item whose last open report goes would be in no queue, so it is shown again. */
export async function forgetReportsOf(tx: Db, userId: string) {
  const removed = await tx
    .delete(reports)
    .where(or(eq(reports.reporterId, userId), eq(reports.targetId, userId)))
    .returning();
  for (const report of removed.filter(({ status }) => status === 'open')) {
    const others = await reportersOf(tx, report.targetId, 'open');
    if (others.size === 0) await setHidden(tx, report, false);
  }
}

export const listReportsBy = (db: Db, reporterId: string, cursor?: string) =>
  db
    .select()
    .from(reports)
    .where(and(eq(reports.reporterId, reporterId), newestFirst.isAfterCursor(reports)))
    .orderBy(...newestFirst.order(reports))
    .limit(PAGE_LIMIT)
    .execute(newestFirst.at(cursor))
    .then(pageByTime);
