import { and, eq } from 'drizzle-orm';

import { communityErrorText } from '@tea/core/text/messages/communityErrors';
import { users } from '../accounts/schema';
import type { Db } from '../database/database';
import { newestFirst, PAGE_LIMIT, pageByTime } from '../database/paging';
import { foundRow } from '../http/foundRow';
import { Refusal } from '../http/Refusal';
import { blocks } from './schema';

export async function block(tx: Db, userId: string, blockedUserId: string) {
  if (blockedUserId === userId) throw new Refusal(422, communityErrorText.ownTarget);
  foundRow(await tx.select({ id: users.id }).from(users).where(eq(users.id, blockedUserId)));
  await tx.insert(blocks).values({ userId, blockedUserId }).onConflictDoNothing();
}

export async function unblock(db: Db, userId: string, blockedUserId: string) {
  await db
    .delete(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
}

export function listBlocks(db: Db, userId: string, cursor?: string) {
  const row = { id: blocks.blockedUserId, createdAt: blocks.createdAt, name: users.displayName };
  return db
    .select(row)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(and(eq(blocks.userId, userId), newestFirst.isAfterCursor(row)))
    .orderBy(...newestFirst.order(row))
    .limit(PAGE_LIMIT)
    .execute(newestFirst.at(cursor))
    .then(pageByTime);
}
