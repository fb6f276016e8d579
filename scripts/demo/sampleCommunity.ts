import { eq } from 'drizzle-orm';

import { users } from '@tea/server/accounts/schema';
import { recomputeAverages } from '@tea/server/community/ratings';
import { typeRatings } from '@tea/server/community/schema';
import { submit } from '@tea/server/community/submit';
import type { Db } from '@tea/server/database/database';
import { onlyRow } from '@tea/server/database/onlyRow';
import { approve } from '@tea/server/moderation/approve';
import { inTurn } from '@tea/server/moderation/inTurn';
import { fileReport } from '@tea/server/moderation/reports';

/** No provider has this name, so nobody can sign in as a sample member. */
const ISSUER = 'sample';

const asSample = (name: string) => `${name} (عيّنة)`;

const recipe = (teaGPerL: number, sugarGPerL: number, minutes: number, milkMlPerL = 0) => ({
  teaGPerL,
  sugarGPerL,
  steepSec: minutes * 60,
  milkMlPerL,
  milkLeadSec: milkMlPerL > 0 ? 120 : 0,
});

async function addSamples(tx: Db) {
  async function member(
    name: string,
    column: 'displayName' | 'pendingDisplayName' = 'displayName',
  ) {
    const user = { issuer: ISSUER, subject: name, [column]: asSample(name) };
    return onlyRow(await tx.insert(users).values(user).returning()).id;
  }
  const maryam = await member('مريم');
  const rashid = await member('بو راشد');
  const hessa = await member('حصة');
  const newcomer = await member('سالم', 'pendingDisplayName');

  const send = (author: string, brand: string, type: string, dose: ReturnType<typeof recipe>) =>
    submit(tx, author, { brandName: asSample(brand), typeName: asSample(type), recipe: dose });

  const published = [
    { stars: [5, 4, 5], ...(await send(maryam, 'الغافة', 'أحمر', recipe(10, 40, 12))) },
    { stars: [], ...(await send(rashid, 'الغافة', 'أحمر', recipe(12.5, 55, 15))) },
    { stars: [4, 4], ...(await send(hessa, 'الغافة', 'كرك', recipe(18, 60, 8, 250))) },
    { stars: [], ...(await send(rashid, 'البرجيل', 'سليماني', recipe(7, 30, 5))) },
    { stars: [3], ...(await send(hessa, 'السنبوك', 'أخضر بالنعناع', recipe(8, 0, 3))) },
  ];
  for (const { doseId, typeId, stars } of published) {
    if (!doseId || !typeId) continue;
    await approve(tx, { kind: 'dose', id: doseId });
    for (const userId of [maryam, rashid, hessa]) {
      const given = stars.pop();
      if (given) await tx.insert(typeRatings).values({ typeId, userId, stars: given });
    }
    await recomputeAverages(tx, [typeId]);
  }

  // Work for the moderator.
  await send(newcomer, 'الفلج', 'بالزعفران', recipe(9, 35, 10));
  const reported = { targetType: 'user', targetId: rashid } as const;
  await fileReport(tx, hessa, reported, asSample('مقاديره غير دقيقة'));
}

/** Invented members, brands and doses, each named as a sample. They are added once. */
export const addSampleCommunity = (db: Db) =>
  inTurn(db, async (tx) => {
    if ((await tx.$count(users, eq(users.issuer, ISSUER))) === 0) await addSamples(tx);
  });
