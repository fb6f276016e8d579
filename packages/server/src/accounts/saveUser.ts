import type { Db } from '../database/database';
import { onlyRow } from '../database/onlyRow';
import { users, type AppleGrant } from './schema';

/** Who has proven to be signing in. `email` is null unless it was proven too. */
export type Identity = {
  issuer: string;
  subject: string;
  email: string | null;
  appleGrant?: AppleGrant;
};

export const emailIdentity = (email: string): Identity => ({
  issuer: 'email',
  subject: email,
  email,
});

/** Finds or makes the account, and gives its id. An equal address never joins two accounts. */
export async function saveUser(db: Db, identity: Identity): Promise<string> {
  const saved = await db
    .insert(users)
    .values(identity)
    .onConflictDoUpdate({
      target: [users.issuer, users.subject],
      set: { email: identity.email, appleGrant: identity.appleGrant },
    })
    .returning({ id: users.id });
  return onlyRow(saved).id;
}
