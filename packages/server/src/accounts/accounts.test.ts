import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { brandEntry } from '@tea/core/sync/testing/syncRecords';
import { inDigits } from '@tea/core/text/digits';
import { createTestApp, type TestApp } from '../testing/createTestApp';
import { dumpTables } from '../testing/dumpTables';
import { mailedCode } from '../testing/mailedCode';
import { passTime } from '../testing/passTime';
import { grantModerator } from './moderatorCommands';
import { sweepExpired } from './sweepExpired';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server: TestApp;
beforeAll(async () => void (server = await createTestApp()));
afterAll(() => server.close());

const newAddress = () => `${randomUUID()}@example.com`;
const askCode = (email: string) => server.guest.call('POST /auth/email', { email });
const redeem = (email: string, code: string) =>
  server.guest.call('POST /auth/session', { provider: 'email', email, code });
const refresh = ({ refreshToken }) => server.guest.call('POST /auth/refresh', { refreshToken });
const isAccepted = async ({ accessToken }) =>
  (await server.callWith(accessToken)('GET /account')).status === 200;

async function mailCode(email = newAddress()) {
  await askCode(email);
  const code = mailedCode(server.dataDir, email);
  return { email, code, wrong: code === '00000000' ? '11111111' : '00000000' };
}

describe('an emailed code', () => {
  test('signs in once, however the address and digits are typed', async () => {
    const { email, code } = await mailCode();
    const { body } = await redeem(`\u200F ${email.toUpperCase()} `, ` ${inDigits(code, 'arabic')}`);
    expect(body.account).toMatchObject({ email, isModerator: false });
    expect(await isAccepted(body)).toBe(true);
    expect((await redeem(email, code)).status).toBe(401);
  });

  test('works only for its own address', async () => {
    const [mine, theirs] = [await mailCode(), await mailCode()];
    expect((await redeem(theirs.email, mine.code)).body.code).toBe('wrongCode');
  });

  test('allows five tries, even in parallel', async () => {
    const { email, code, wrong } = await mailCode();
    const guesses = await Promise.all(Array.from({ length: 9 }, () => redeem(email, wrong)));
    expect(guesses.filter(({ body }) => body.code === 'wrongCode')).toHaveLength(5);
    expect((await redeem(email, code)).body.code).toBe('codeExpired');
  });

  test('lasts ten minutes', async () => {
    const { email, code } = await mailCode();
    passTime(10 * MINUTE);
    expect((await redeem(email, code)).body.code).toBe('codeExpired');
  });

  test('goes to an address ten times a day', async () => {
    const email = newAddress();
    passTime(0);
    const replies = await Promise.all(Array.from({ length: 12 }, () => askCode(email)));
    expect(replies.filter(({ body }) => body.code === 'dailyLimit')).toHaveLength(2);
    passTime(DAY);
    expect((await askCode(email)).status).toBe(200);
  });

  test('is in no reply or table, and only the owner can read the outbox', async () => {
    const email = newAddress();
    const reply = await askCode(email);
    const visible = JSON.stringify(reply) + (await dumpTables(server.db));
    expect(visible).not.toContain(mailedCode(server.dataDir, email));
    const outbox = join(server.dataDir, 'outbox');
    expect(statSync(outbox).mode & 0o777).toBe(0o700);
    expect(statSync(join(outbox, readdirSync(outbox)[0])).mode & 0o777).toBe(0o600);
  });

  test.each(['', 'nobody', 'a@example.com\nBcc: b@example.com'])(
    'is not sent to %j',
    async (email) => {
      expect(await askCode(email)).toMatchObject({
        status: 422,
        body: { code: 'invalid', fields: { email: expect.any(String) } },
      });
    },
  );
});

describe('a session', () => {
  test('is refreshed after its access token has expired, and stores neither token', async () => {
    const first = await server.signIn();
    passTime(15 * MINUTE);
    expect(await isAccepted(first)).toBe(false);
    const { body: second } = await refresh(first);
    expect(await isAccepted(second)).toBe(true);
    const stored = await dumpTables(server.db);
    for (const part of [second.accessToken, ...second.refreshToken.split('.')]) {
      expect(stored).not.toContain(part);
    }
  });

  test('gives a retry the same pair', async () => {
    const first = await server.signIn();
    const [one, other] = await Promise.all([refresh(first), refresh(first)]);
    expect(other).toEqual(one);
    expect((await refresh(one.body)).status).toBe(200);
  });

  test('ends when a token is reused after a minute', async () => {
    const first = await server.signIn();
    const { body: second } = await refresh(first);
    passTime(MINUTE + 1);
    expect((await refresh(first)).status).toBe(401);
    expect(await isAccepted(second)).toBe(false);
  });

  test('ends when a token is reused after its successor', async () => {
    const first = await server.signIn();
    const { body: third } = await refresh((await refresh(first)).body);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
  });

  test('ends after sixty idle days', async () => {
    const [used, idle] = [await server.signIn(), await server.signIn()];
    passTime(59 * DAY);
    const { body: renewed } = await refresh(used);
    passTime(2 * DAY);
    expect((await refresh(idle)).status).toBe(401);
    expect((await refresh(renewed)).status).toBe(200);
  });

  test('ends at sign-out, and leaves the other devices signed in', async () => {
    const phone = await server.signIn();
    const laptop = await server.signIn({ email: phone.email });
    await server.guest.call('POST /auth/sign-out', { refreshToken: phone.refreshToken });
    expect([await isAccepted(phone), await isAccepted(laptop)]).toEqual([false, true]);
  });
});

describe('an account', () => {
  test('becomes a moderator at once when granted after its sign-in', async () => {
    const member = await server.signIn();
    await grantModerator(server.db, member.email);
    expect((await member.call('GET /account')).body.isModerator).toBe(true);
  });

  test('has its display name cleaned and held for review', async () => {
    const member = await server.signIn();
    const { body } = await member.call('PUT /account/name', { displayName: ' أم\u202E خالد ' });
    expect(body).toMatchObject({ displayName: null, pendingDisplayName: 'أم خالد' });
    const tooLong = await member.call('PUT /account/name', { displayName: 'م'.repeat(41) });
    expect(tooLong.body.fields).toEqual({ displayName: 'tooLong:40' });
  });

  test('leaves no trace in any table when deleted', async () => {
    const [member, other] = [await server.signIn({ moderator: true }), await server.signIn()];
    await askCode(member.email);
    await member.call('PUT /account/name', { displayName: 'Departing' });
    await member.call('POST /sync/push', { records: [brandEntry({ name: 'Heirloom' })] });
    const traces = [member.id, member.email, 'Departing', 'Heirloom', other.id];
    const tracesIn = (dump: string) => traces.filter((trace) => dump.includes(trace));
    expect(tracesIn(await dumpTables(server.db))).toEqual(traces);

    expect((await member.call('DELETE /account')).status).toBe(204);
    expect(tracesIn(await dumpTables(server.db))).toEqual([other.id]);
    expect(await isAccepted(member)).toBe(false);
  });
});

test('the sweep forgets an address that never signed in, and keeps live sessions', async () => {
  const { email } = await mailCode();
  const member = await server.signIn();
  passTime(DAY);
  await sweepExpired(server.db);
  expect(await dumpTables(server.db)).not.toContain(email);
  expect((await refresh(member)).status).toBe(200);
});
