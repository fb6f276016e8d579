import { eq } from 'drizzle-orm';

import { forgetMember } from '../community/forgetMember';
import type { Db } from '../database/database';
import { quotas } from '../quotas/schema';
import { closeSockets } from '../socket/notices';
import { emailCodes, moderators, users } from './schema';

/** What is keyed on an address stays only while another account has that address. */
async function forgetAddress(tx: Db, email: string) {
  if ((await tx.$count(users, eq(users.email, email))) > 0) return;
  await tx.delete(moderators).where(eq(moderators.email, email));
  await tx.delete(emailCodes).where(eq(emailCodes.email, email));
  await tx.delete(quotas).where(eq(quotas.holder, email));
}

/** Gives Apple's token, if the account had one, for the caller to revoke. */
export function deleteAccount(db: Db, userId: string) {
  return db.transaction(async (tx) => {
    // First, since it takes the lock that community writes hold while they wait for the user's row.
    await forgetMember(tx, userId);
    const isThisUser = eq(users.id, userId);
    // The lock holds off the user's other requests, which could add rows meanwhile.
    const [user] = await tx.select().from(users).where(isThisUser).for('update');
    if (!user) return null;

    await tx.delete(users).where(isThisUser);
    await tx.delete(quotas).where(eq(quotas.holder, userId));
    if (user.email) await forgetAddress(tx, user.email);
    await closeSockets(tx, userId);
    return user.appleGrant;
  });
}
