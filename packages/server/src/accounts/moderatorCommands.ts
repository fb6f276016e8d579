import { eq } from 'drizzle-orm';

import { emailAddress } from '@tea/core/input/emailAddress';
import type { AdminCommand } from '../admin/adminCommand';
import type { Db } from '../database/database';
import { OperatorError } from '../OperatorError';
import { notifyUser } from '../socket/notices';
import { moderators, users } from './schema';

export async function grantModerator(db: Db, email: string) {
  await db.insert(moderators).values({ email }).onConflictDoNothing();
}

/** So that an open app shows or hides Moderation at once. */
async function announceRole(db: Db, email: string) {
  const holders = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  for (const { id } of holders) await notifyUser(db, id, { type: 'role' });
}

function readEmail(typed: string) {
  const { data } = emailAddress.safeParse(typed);
  if (!data) throw new OperatorError(`${JSON.stringify(typed)} is not an email address.`);
  return data;
}

const argument = { name: 'email', description: 'the address that the person signs in with' };

export const moderatorCommands: AdminCommand[] = [
  {
    name: 'grant-moderator',
    description: 'make someone a moderator, before or after their first sign-in',
    argument,
    async run(db, typed, say) {
      const email = readEmail(typed);
      await grantModerator(db, email);
      await announceRole(db, email);
      say(`${email} is a moderator.`);
    },
  },
  {
    name: 'revoke-moderator',
    description: "take the moderator's role back",
    argument,
    async run(db, typed, say) {
      const email = readEmail(typed);
      const removed = await db.delete(moderators).where(eq(moderators.email, email)).returning();
      if (removed.length === 0) throw new OperatorError(`${email} is not a moderator.`);
      await announceRole(db, email);
      say(`${email} is no longer a moderator.`);
    },
  },
];
