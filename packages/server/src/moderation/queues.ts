import { and, count, countDistinct, eq, inArray, min, ne, sql, type SQL } from 'drizzle-orm';

import type { SubmissionKind, Target } from '@tea/core/model/review';
import { users } from '../accounts/schema';
import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import {
  newestFirst,
  oldestFirst,
  PAGE_LIMIT,
  pageByTime,
  type TimeOrder,
} from '../database/paging';
import { reviewItems as items } from './reviewItems';
import { reports } from './schema';

const { kind, id, status, names, recipe, rejectionReason, createdAt, authorId } = items;
const itemFields = {
  kind,
  id,
  status,
  names,
  recipe,
  rejectionReason,
  createdAt,
  authorName: users.displayName,
};

const isAuthor = eq(users.id, authorId);
const isPending = eq(status, 'pending');
const isOpen = eq(reports.status, 'open');

const listItems = (db: Db, where: SQL | undefined, time: TimeOrder, cursor?: string) =>
  db
    .select({ ...itemFields, kind: sql<SubmissionKind>`${kind}` })
    .from(items)
    .leftJoin(users, isAuthor)
    .where(and(where, ne(kind, 'user'), time.isAfterCursor(items)))
    .orderBy(...time.order(items))
    .limit(PAGE_LIMIT)
    .execute(time.at(cursor))
    .then(pageByTime);

export const listSubmittedBy = (db: Db, userId: string, cursor?: string) =>
  listItems(db, eq(authorId, userId), newestFirst, cursor);

export const listPending = (db: Db, wanted: SubmissionKind, cursor?: string) =>
  listItems(db, and(eq(kind, wanted), isPending), oldestFirst, cursor);

/** A hidden item still takes reports: it may be on a screen that was opened before. */
export const findReportable = (db: Db, { targetType, targetId }: Target) =>
  db
    .select({ authorId })
    .from(items)
    .where(and(eq(kind, targetType), eq(id, targetId), inArray(status, ['published', 'hidden'])));

/** Each reported item once, dated by its first open report. */
export async function listReported(db: Db, cursor?: string) {
  const firstReport = {
    id: reports.targetId,
    createdAt: min(reports.createdAt).mapWith(reports.createdAt),
  };
  const { items: targets, next } = await db
    .select({
      ...firstReport,
      kind: reports.targetType,
      reasons: sql<string[]>`array_agg(${reports.reason} order by ${reports.createdAt})`,
    })
    .from(reports)
    .where(isOpen)
    .groupBy(reports.targetType, reports.targetId)
    .having(oldestFirst.isAfterCursor(firstReport))
    .orderBy(...oldestFirst.order(firstReport))
    .limit(PAGE_LIMIT)
    .execute(oldestFirst.at(cursor))
    .then(pageByTime);

  const targetIds = targets.map((target) => target.id);
  const found = await db
    .select(itemFields)
    .from(items)
    .leftJoin(users, isAuthor)
    .where(inArray(id, targetIds));
  const described = targets.flatMap((target) => {
    const item = found.find((each) => each.id === target.id && each.kind === target.kind);
    return item ? { ...item, ...target } : [];
  });
  return { items: described, next };
}

export async function countQueues(db: Db) {
  const pending = await db
    .select({ kind, length: count() })
    .from(items)
    .where(isPending)
    .groupBy(kind);
  const reported = await db
    .select({ length: countDistinct(reports.targetId) })
    .from(reports)
    .where(isOpen);
  const queues = [...pending, { kind: 'report', ...onlyRow(reported) }].filter(
    ({ length }) => length > 0,
  );
  return Object.fromEntries(queues.map((queue) => [`${queue.kind}s`, queue.length]));
}
