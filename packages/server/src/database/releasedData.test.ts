import { PGlite } from '@electric-sql/pglite';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

import { entriesOf } from '@tea/core/sync/syncRecord';
import { listAll } from '../community/testing/teas';
import { createTestApp } from '../testing/createTestApp';
import { openTestDatabase } from '../testing/openTestDatabase';

const released = (name: string) => readFileSync(`tests/fixtures/release-1/${name}`, 'utf8');

test("a server's data from release 1 opens whole", async () => {
  const server = await createTestApp({ database: await openTestDatabase(released('server.sql')) });
  onTestFinished(server.close);
  const { guest } = server;
  const maryam = await server.signIn({ email: 'maryam@example.com' });
  const rashid = await server.signIn({ email: 'rashid@example.com' });
  const moderator = await server.signIn({ email: 'moderator@example.com' });

  const [brand, ...others] = await listAll(guest, '/community/brands');
  expect([brand.name, others]).toEqual(['Sample Tea', []]);
  const [type] = await listAll(guest, `/community/brands/${brand.id}/types`);
  expect(type).toMatchObject({ name: 'Red', avgRating: 4, ratingCount: 1 });
  expect(await listAll(guest, `/community/types/${type.id}/doses`)).toMatchObject([
    { authorName: 'مريم', recipe: { teaGPerL: 9.03, sugarGPerL: 36, milkMlPerL: 250 } },
  ]);
  expect(await listAll(guest, '/places?country=AE')).toMatchObject([
    { name: 'كرك العينة', phone: '+97140000000' },
  ]);
  expect(await listAll(guest, '/places/search?q=quarter')).toMatchObject([{ lat: 25.2 }]);

  expect(await listAll(rashid, '/blocks')).toMatchObject([{ id: maryam.id }]);
  expect(await listAll(rashid, '/reports')).toMatchObject([{ reason: 'سكر وايد', status: 'open' }]);
  expect(await listAll(moderator, '/moderation/brands')).toHaveLength(1);

  const book = JSON.parse(released('backup.json'));
  book.types[0].communityTypeId = type.id;
  const { records } = (await maryam.call('GET /sync/pull')).body;
  expect(new Set(records)).toEqual(new Set(entriesOf(book)));
  expect((await maryam.call('GET /sync/pull?since=6')).body.records).toEqual([]);
});

// PostgreSQL opens no data folder of another major version, so such an upgrade needs a migration.
test('the embedded database has the major version of release 1', async () => {
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  const { rows } = await client.query(
    `select current_setting('server_version_num')::int / 10000`,
    [],
    {
      rowMode: 'array',
    },
  );
  expect(rows).toEqual([[19]]);
});
