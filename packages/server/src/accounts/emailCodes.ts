import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { EMAIL_CODE_DIGITS } from '@tea/core/api/accounts';
import { accountErrorText } from '@tea/core/text/messages/accountErrors';
import { codeMailText } from '@tea/core/text/messages/codeMail';
import { createTranslator } from '@tea/core/text/translator';
import { DEFAULT_VOICE } from '@tea/core/text/voice';
import type { Db } from '../database/database';
import { Refusal } from '../http/Refusal';
import { spendQuota } from '../quotas/spendQuota';
import { emailIdentity } from './saveUser';
import { emailCodes } from './schema';
import { hashOf } from './secrets';

const CODE_LIFE_MS = 10 * 60_000;
const MAX_TRIES = 5;

const t = createTranslator(DEFAULT_VOICE);

/** Replaces the address's code, and gives the mail that carries the new one. */
export async function issueEmailCode(db: Db, email: string) {
  await spendQuota(db, email, 'emailCodes');
  const code = String(randomInt(10 ** EMAIL_CODE_DIGITS)).padStart(EMAIL_CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashOf(code),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_LIFE_MS),
  };
  await db
    .insert(emailCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: emailCodes.email, set: fresh });
  return {
    to: email,
    subject: t(codeMailText.subject),
    text: `${code}\n\n${t(codeMailText.advice)}`,
  };
}

export async function redeemEmailCode(db: Db, email: string, code: string) {
  const isThisAddress = eq(emailCodes.email, email);
  // The try is counted before it is judged, so parallel guesses cannot pass the limit.
  const counted = await db
    .update(emailCodes)
    .set({ tries: sql`${emailCodes.tries} + 1` })
    .where(
      and(isThisAddress, lt(emailCodes.tries, MAX_TRIES), gt(emailCodes.expiresAt, new Date())),
    )
    .returning();
  if (counted.length === 0) throw new Refusal(401, accountErrorText.codeExpired);

  const redeemed = await db
    .delete(emailCodes)
    .where(and(isThisAddress, eq(emailCodes.codeHash, hashOf(code))))
    .returning();
  if (redeemed.length === 0) throw new Refusal(401, accountErrorText.wrongCode);
  return emailIdentity(email);
}
