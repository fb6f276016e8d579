import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Db } from '../database/database';
import { syncRecords } from './schema';

const type = alias(syncRecords, 'type');
const brew = alias(syncRecords, 'brew');

/** Whether the user has synced a brew of a type that came from, or became, this community type. */
export async function hasBrewed(db: Db, userId: string, communityTypeId: string) {
  const found = await db
    .select({ id: brew.id })
    .from(type)
    .innerJoin(
      brew,
      and(
        eq(brew.userId, type.userId),
        sql`${brew.kind} = 'brews' and ${brew.record} ->> 'typeId' = ${type.id}::text`,
      ),
    )
    .where(
      and(
        eq(type.userId, userId),
        isNotNull(type.parentId),
        sql`${type.record} ->> 'communityTypeId' = ${communityTypeId}`,
      ),
    )
    .limit(1);
  return found.length > 0;
}
