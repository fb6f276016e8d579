import { and, eq, gt } from 'drizzle-orm';

import type { Db } from '../database/database';
import { nonces } from './schema';
import { hashOf, randomSecret } from './secrets';

const NONCE_LIFE_MS = 30 * 60_000;

/** Only the nonce goes through the browser, so an ID token caught on its way back is of no use. */
export async function issueNonce(db: Db) {
  const verifier = randomSecret();
  const nonce = hashOf(verifier);
  await db.insert(nonces).values({ hash: nonce, expiresAt: new Date(Date.now() + NONCE_LIFE_MS) });
  return { nonce, verifier };
}

export async function redeemNonce(db: Db, nonce: unknown, verifier: string) {
  const hash = hashOf(verifier);
  if (nonce !== hash) return false;
  const redeemed = await db
    .delete(nonces)
    .where(and(eq(nonces.hash, hash), gt(nonces.expiresAt, new Date())))
    .returning();
  return redeemed.length > 0;
}
