import { sql } from 'drizzle-orm';
import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { AnyRecord, RecordKind } from '@tea/core/model/recordSet';
import { users } from '../accounts/schema';

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A push holds its user's row to the end, so versions become visible in their order. */
export const syncCounters = pgTable('sync_counters', {
  userId: owner().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

/**
 * Always true, it keeps that index for the queries that name it. A new account looks empty to the
 * planner, which would otherwise scan the account through it for each batch of a push.
 */
export const BY_VERSION_INDEX = sql`version > 0`;

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: owner(),
    id: uuid().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    /** A type's brand, or a dose's type. */
    parentId: uuid(),
    version: bigint({ mode: 'number' }).notNull(),
    record: json().$type<AnyRecord>().notNull(),
    /** The latest stamps that were too far ahead, by which a repeated push is known. */
    restampedFrom: json().$type<number[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.version).where(BY_VERSION_INDEX),
    index()
      .on(table.userId, table.parentId)
      .where(sql`parent_id is not null`),
    index('sync_records_brewed_type_index')
      .on(table.userId, sql`(record ->> 'typeId')`)
      .where(sql`kind = 'brews'`),
  ],
);
