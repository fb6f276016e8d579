import type { Db } from '../database/database';

/** Runs in the transaction that deletes an account, before foreign keys remove the rest. */
export const forgetMember: (tx: Db, userId: string) => Promise<void> = async () => undefined;
