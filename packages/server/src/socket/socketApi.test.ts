import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { SOCKET_UNAUTHORIZED } from '@tea/core/api/events';
import { brandEntry } from '@tea/core/sync/testing/syncRecords';
import { openPostgres } from '../database/openPostgres';
import { createTestApp, type TestApp, type TestMember } from '../testing/createTestApp';
import { mailedCode } from '../testing/mailedCode';
import { openSocket } from '../testing/openSocket';
import { createPostgresDatabase, TEST_DATABASE_URL } from '../testing/openTestDatabase';
import { passTime } from '../testing/passTime';

const PATIENTLY = { timeout: 20_000 };
const TOLD_OF_A_PUSH = [{ type: 'ready' }, { type: 'sync' }];

const listen = ({ app }: TestApp) => app.listen({ host: '127.0.0.1', port: 0 });
const push = ({ call }: Pick<TestMember, 'call'>) =>
  call('POST /sync/push', { records: [brandEntry()] });

let server: TestApp;
let url: string;
beforeAll(async () => {
  server = await createTestApp();
  url = await listen(server);
});
afterAll(() => server.close());

test('a push is announced to its own user alone', async () => {
  const [me, other] = [await server.signIn(), await server.signIn()];
  const mine = await openSocket(url, me.accessToken);
  const theirs = await openSocket(url, other.accessToken);
  await push(me);
  await expect.poll(() => mine.events, PATIENTLY).toEqual(TOLD_OF_A_PUSH);
  await other.call('DELETE /account');
  expect(await theirs.closeCode).toBe(SOCKET_UNAUTHORIZED);
  expect(theirs.events).toEqual([{ type: 'ready' }]);
});

test.each(['wrong', 7, undefined])('a socket that greets with %j is turned away', async (token) => {
  const { events, closeCode } = await openSocket(url, token);
  expect([await closeCode, events]).toEqual([SOCKET_UNAUTHORIZED, []]);
});

test("signing out closes that session's socket and no other", async () => {
  const phone = await server.signIn();
  const laptop = await server.signIn({ email: phone.email });
  const onPhone = await openSocket(url, phone.accessToken);
  const onLaptop = await openSocket(url, laptop.accessToken);
  await phone.call('POST /auth/sign-out', { refreshToken: phone.refreshToken });
  expect(await onPhone.closeCode).toBe(SOCKET_UNAUTHORIZED);
  await push(laptop);
  await expect.poll(() => onLaptop.events, PATIENTLY).toEqual(TOLD_OF_A_PUSH);
});

test('a socket closes when its token expires', async () => {
  passTime(0);
  const { accessToken } = await server.signIn();
  passTime(15 * 60_000 - 20);
  const { events, closeCode } = await openSocket(url, accessToken);
  expect([await closeCode, events]).toEqual([SOCKET_UNAUTHORIZED, [{ type: 'ready' }]]);
});

test.runIf(TEST_DATABASE_URL)(
  'two instances share codes, sessions, quotas and events',
  async () => {
    const shared = await createPostgresDatabase(TEST_DATABASE_URL);
    const start = async () => createTestApp({ database: await openPostgres(shared.url) });
    const [one, other] = await Promise.all([start(), start()]);
    onTestFinished(() => Promise.all([one.close(), other.close()]).then(shared.drop));
    const otherUrl = await listen(other);

    const email = 'mariam@example.com';
    await one.guest.call('POST /auth/email', { email });
    const proof = { provider: 'email', email, code: mailedCode(one.dataDir, email) };
    const { accessToken } = (await other.guest.call('POST /auth/session', proof)).body;
    const onOne = { call: one.callWith(accessToken) };

    const asked = Array.from({ length: 10 }, (_, n) =>
      (n % 2 ? one : other).guest.call('POST /auth/email', { email }),
    );
    expect((await Promise.all(asked)).filter(({ status }) => status === 429)).toHaveLength(1);

    const before = await openSocket(otherUrl, accessToken);
    await push(onOne);
    await expect.poll(() => before.events, PATIENTLY).toEqual(TOLD_OF_A_PUSH);

    // Once listening is back after a break, sockets are dropped so that their clients catch up.
    await one.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen%'`);
    await before.closeCode;
    const after = await openSocket(otherUrl, accessToken);
    await push(onOne);
    await expect.poll(() => after.events, PATIENTLY).toEqual(TOLD_OF_A_PUSH);
  },
);
