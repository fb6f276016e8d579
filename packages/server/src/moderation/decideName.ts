import { and, eq } from 'drizzle-orm';

import { users } from '../accounts/schema';
import type { Db } from '../database/database';
import { notifyUser } from '../socket/notices';
import { stillOpen } from './stillOpen';

/** With a reason it rejects the name, and one approved earlier stays. */
export async function decideName(tx: Db, id: string, name: string, reason: string | null) {
  const approved = reason === null;
  await tx
    .update(users)
    .set({
      displayName: approved ? name : undefined,
      pendingDisplayName: null,
      displayNameRejection: reason,
    })
    .where(and(eq(users.id, id), eq(users.pendingDisplayName, name)))
    .returning({ id: users.id })
    .then(stillOpen);
  const status = approved ? 'published' : 'rejected';
  await notifyUser(tx, id, { type: 'moderation', kind: 'name', id, status, reason });
}
