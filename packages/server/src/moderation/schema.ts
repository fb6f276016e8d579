import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { ReportStatus, TargetType } from '@tea/core/model/review';
import { users } from '../accounts/schema';
import { moment } from '../database/columns';

export const memberId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: memberId(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    /** The moderator's reason. */
    answer: text(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.targetId, table.reporterId),
    index().on(table.reporterId),
    index()
      .on(table.createdAt)
      .where(sql`status = 'open'`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    userId: memberId(),
    blockedUserId: memberId(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);
