import { expect, onTestFinished, test } from 'vitest';

import { listAll } from '@tea/server/community/testing/teas';
import { createTestApp } from '@tea/server/testing/createTestApp';
import { addSampleCommunity } from './sampleCommunity';

test('the samples are added once, are marked, and leave work for the moderator', async () => {
  const server = await createTestApp();
  onTestFinished(server.close);
  await addSampleCommunity(server.db);
  await addSampleCommunity(server.db);

  expect(await listAll(server.guest, '/community/brands')).toMatchObject(
    Array(3).fill({ name: expect.stringContaining('(عيّنة)') }),
  );
  const moderator = await server.signIn({ moderator: true });
  const { body } = await moderator.call('GET /moderation/counts');
  expect(body).toEqual({ brands: 1, types: 1, doses: 1, names: 1, reports: 1 });
});
