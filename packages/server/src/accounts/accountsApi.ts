import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { accountRoutes } from '@tea/core/api/accounts';
import type { Db } from '../database/database';
import { routesOf } from '../http/routesOf';
import { spendQuota } from '../quotas/spendQuota';
import { createAppleGrants } from './createAppleGrants';
import { deleteAccount } from './deleteAccount';
import type { ProviderAddresses } from './providerAddresses';
import { providerCallback } from './providerCallback';
import { readAccount } from './readAccount';
import { users } from './schema';
import { signInApi } from './signInApi';
import { sweepExpired } from './sweepExpired';

const SWEEP_EVERY_MS = 3_600_000;

/** Asking for the approved name again withdraws a pending one. */
async function submitDisplayName(tx: Db, userId: string, name: string) {
  const { displayName, pendingDisplayName } = await readAccount(tx, userId);
  if (name === pendingDisplayName) return;
  const isNew = name !== displayName;
  if (isNew) await spendQuota(tx, userId, 'submissions');
  await tx
    .update(users)
    .set({
      pendingDisplayName: isNew ? name : null,
      displayNameSubmittedAt: new Date(),
      displayNameRejection: null,
    })
    .where(eq(users.id, userId));
}

export async function accountsApi(
  app: FastifyInstance,
  { providers }: { providers: ProviderAddresses },
) {
  const { db } = app;
  const route = routesOf(app, accountRoutes);
  const appleGrants = createAppleGrants(app, providers.apple);

  await app.register(signInApi, { providers, appleGrants });
  await app.register(providerCallback);

  route('GET /account', ({ user }) => readAccount(db, user.id));

  route('PUT /account/name', async ({ user, body }) => {
    await db.transaction((tx) => submitDisplayName(tx, user.id, body.displayName));
    return readAccount(db, user.id);
  });

  route('DELETE /account', async ({ user }) => {
    const appleGrant = await deleteAccount(db, user.id);
    if (appleGrant) await appleGrants.revoke(appleGrant);
  });

  const sweeper = setInterval(() => {
    sweepExpired(db).catch((err: unknown) => app.log.warn({ err }, 'expired rows were not swept'));
  }, SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
}
