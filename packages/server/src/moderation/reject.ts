import { eq, inArray, type SQL } from 'drizzle-orm';

import type { Submitted } from '@tea/core/api/moderation';
import type { ContentKind, Status, Target } from '@tea/core/model/review';
import { users } from '../accounts/schema';
import { sharedDoses, teaTypes } from '../community/schema';
import type { Db } from '../database/database';
import { notifyUser } from '../socket/notices';
import { closeReports } from './closeReports';
import { contentTables } from './contentTables';
import { decideName } from './decideName';
import { moveContent } from './moveContent';
import { stillOpen } from './stillOpen';

/** Nobody could reach what is under a rejected brand or type, so it is rejected too. */
async function rejectContent(
  tx: Db,
  kind: ContentKind,
  where: SQL,
  reason: string,
  from: Status[] = ['pending', 'published', 'hidden'],
) {
  const ids = await moveContent(tx, kind, where, { from, to: 'rejected', reason });
  await closeReports(tx, kind, ids, 'actioned', reason);
  if (kind === 'brand') await rejectContent(tx, 'type', inArray(teaTypes.brandId, ids), reason);
  if (kind === 'type') await rejectContent(tx, 'dose', inArray(sharedDoses.typeId, ids), reason);
  return ids;
}

export async function reject(tx: Db, item: Submitted, reason: string) {
  if (item.kind === 'name') return decideName(tx, item.id, item.name, reason);
  const isThis = eq(contentTables[item.kind].id, item.id);
  stillOpen(await rejectContent(tx, item.kind, isThis, reason, ['pending']));
}

/** Takes down what was reported. For a user, that is the display name and the shared doses. */
export async function takeDown(tx: Db, { targetType, targetId: id }: Target, reason: string) {
  if (targetType !== 'user') {
    await rejectContent(tx, targetType, eq(contentTables[targetType].id, id), reason);
    return;
  }
  await rejectContent(tx, 'dose', eq(sharedDoses.authorId, id), reason);
  await tx
    .update(users)
    .set({ displayName: null, displayNameRejection: reason })
    .where(eq(users.id, id));
  await notifyUser(tx, id, { type: 'moderation', kind: 'name', id, status: 'rejected', reason });
}
