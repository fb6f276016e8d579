import { eq } from 'drizzle-orm';

import type { Account } from '@tea/core/api/accounts';
import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import { moderators, users } from './schema';

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const { id, email, displayName, pendingDisplayName, displayNameRejection } = users;
  const found = await db
    .select({
      account: { id, email, displayName, pendingDisplayName, displayNameRejection },
      grant: moderators.email,
    })
    .from(users)
    .leftJoin(moderators, eq(moderators.email, email))
    .where(eq(id, userId));
  const { account, grant } = onlyRow(found);
  return { ...account, isModerator: grant !== null };
}
