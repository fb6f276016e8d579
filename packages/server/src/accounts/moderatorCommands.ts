import { eq } from 'drizzle-orm';

import { emailAddress } from '@tea/core/input/emailAddress';
import type { AdminCommand } from '../admin/adminCommand';
import type { Db } from '../database/database';
import { OperatorError } from '../OperatorError';
import { moderators } from './schema';

export async function grantModerator(db: Db, email: string) {
  await db.insert(moderators).values({ email }).onConflictDoNothing();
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
      say(`${email} is no longer a moderator.`);
    },
  },
];
