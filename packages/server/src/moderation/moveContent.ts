import { and, inArray, type SQL } from 'drizzle-orm';

import type { ContentKind, Status } from '@tea/core/model/review';
import type { Db } from '../database/database';
import { notifyUser } from '../socket/notices';
import { contentTables } from './contentTables';

type Move = { from: Status[]; to: Exclude<Status, 'pending'>; reason?: string | null };

/** The one way in which a status changes. It tells the authors, and gives the ids that moved. */
export async function moveContent(
  tx: Db,
  kind: ContentKind,
  where: SQL,
  { from, to: status, reason = null }: Move,
) {
  const table = contentTables[kind];
  const moved = await tx
    .update(table)
    .set({ status, rejectionReason: reason })
    .where(and(where, inArray(table.status, from)))
    .returning({ id: table.id, authorId: table.authorId });
  for (const { id, authorId } of moved) {
    if (authorId) await notifyUser(tx, authorId, { type: 'moderation', kind, id, status, reason });
  }
  return moved.map(({ id }) => id);
}
