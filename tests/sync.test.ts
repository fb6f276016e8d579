import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { recordSetOf } from '@tea/core/sync/syncRecord';
import {
  brandEntry,
  brewEntry,
  changed,
  familyEntries,
  vesselEntry,
} from '@tea/core/sync/testing/syncRecords';
import { createTestApp, type TestApp, type TestMember } from '@tea/server/testing/createTestApp';
import { passTime } from '@tea/server/testing/passTime';
import { GUEST } from '@/redux/services/database/state';
import { ApiError } from '@/redux/services/network/ApiError';
import { createSender, type Send } from '@/redux/services/network/createSender';
import { hasGuestBook, moveBook, openBookOf } from '@/redux/services/sync/owners';
import { createDevice } from '../bench/sync/createDevice';
import { findLosses } from '../bench/sync/findLosses';
import { runSchedule } from '../bench/sync/runSchedule';

let server: TestApp;
let send: Send;
let member: TestMember;
beforeAll(async () => {
  server = await createTestApp();
  send = createSender(await server.app.listen({ host: '127.0.0.1', port: 0 }));
});
beforeEach(async () => void (member = await server.signIn()));
afterAll(() => server.close());

const storedFor = async ({ call }: TestMember) => (await call('GET /sync/pull')).body.records;

describe('sync', () => {
  test('three devices converge and lose no acknowledged write', async () => {
    for (let seed = 0; seed < 40; seed += 1) {
      expect(await runSchedule(seed, send, await server.signIn())).toEqual([]);
    }
  });

  test("the schedules' judge notices an older write that won", () => {
    const older = brandEntry({ name: 'older' });
    const newer = changed(older, { name: 'newer', updatedAt: 2 });
    expect(findLosses([older], [older, newer], [newer])).toHaveLength(1);
  });

  test('a refused row waits on the device, and the rest go through', async () => {
    const device = await createDevice(send, member);
    const [bad, good] = [vesselEntry({ ml: 1 }), vesselEntry()];
    await device.save(recordSetOf([bad, good]));
    expect(await device.sync()).toBe('failed');
    expect([await device.unsynced(), await storedFor(member)]).toEqual([[bad], [good]]);
  });

  test('a log longer than a batch and a page reaches another device', async () => {
    const [one, other] = [await createDevice(send, member), await createDevice(send, member)];
    await one.save(recordSetOf(Array.from({ length: 1200 }, () => brewEntry())));
    expect([await one.sync(), await other.sync()]).toEqual(['synced', 'synced']);
    expect(await other.entries()).toEqual(await one.entries());
  });

  test('a tea added on two devices ends as one brand and type, with both doses', async () => {
    const [one, other] = [await createDevice(send, member), await createDevice(send, member)];
    const first = familyEntries();
    const { brand, type, dose } = familyEntries();
    const communityTypeId = randomUUID();
    await one.save(recordSetOf(Object.values(first)));
    const respelt = changed(type, { name: 'احمر', communityTypeId });
    await other.save(recordSetOf([brand, respelt, dose, brewEntry({ typeId: type.record.id })]));
    for (const device of [one, other, one]) await device.sync();

    const typeId = first.type.record.id;
    expect(await one.book()).toMatchObject({
      brands: [first.brand.record],
      types: [{ id: typeId, communityTypeId }],
      doses: [{ typeId }, { typeId }],
    });
    expect(recordSetOf(await one.entries()).brews).toMatchObject([{ typeId }]);
    expect(await other.entries()).toEqual(await one.entries());
  });

  test('a sync that outlives its account leaves the next account alone', async () => {
    const next = await server.signIn();
    await member.call('POST /sync/push', { records: [brandEntry()] });
    const device = await createDevice(async (...request) => {
      const reply = await send(...request);
      await device.http.startSession({ ...next, accountId: next.id });
      await device.database.write((sql) => openBookOf(sql, next.id));
      return reply;
    }, member);
    await device.save(recordSetOf([brandEntry({ name: 'unsent' })]));

    await expect(device.sync()).rejects.toThrow('unauthorized');
    await expect(device.http.clientOf(member.id)('GET /account', {})).rejects.toThrow(
      'unauthorized',
    );
    expect([await device.entries(), await storedFor(next)]).toEqual([[], []]);
  });

  test("the guest's book moves into an account without deleting from it", async () => {
    const device = await createDevice(send, member);
    const [kept, back] = [brandEntry({ name: 'kept' }), brandEntry({ name: 'back' })];
    const deleted = (entry) => changed(entry, { deleted: true, updatedAt: 9 });
    await device.save(recordSetOf([kept, deleted(back)]));
    await device.sync();
    await device.database.write((sql) => openBookOf(sql, GUEST));
    await device.save(recordSetOf([deleted(kept), back]));

    await device.database.write((sql) => moveBook(sql, GUEST, member.id));
    await device.sync();
    expect((await device.book()).brands.map(({ name }) => name)).toEqual(['kept', 'back']);
    expect(await device.database.read(hasGuestBook)).toBe(false);
  });
});

describe('after the access token has expired', () => {
  async function expiredDevice(sender: Send) {
    const { http } = await createDevice(sender, member);
    const onLapse = vi.fn();
    http.onLapse(onLapse);
    passTime(16 * 60_000);
    return { onLapse, readAccount: () => http.clientOf(member.id)('GET /account', {}) };
  }

  test('parallel calls share one refresh', async () => {
    const spied = vi.fn(send);
    const { readAccount } = await expiredDevice(spied);
    const accounts = await Promise.all(Array.from({ length: 6 }, readAccount));
    expect(accounts.map(({ id }) => id)).toEqual(Array(6).fill(member.id));
    expect(spied.mock.calls.filter(([route]) => route === 'POST /auth/refresh')).toHaveLength(1);
  });

  test.each(['timedOut', 'serverError'])(
    'a refresh that ends in %s signs no one out',
    async (code) => {
      const failures = [new ApiError({ code })];
      const { readAccount, onLapse } = await expiredDevice(async (route, ...rest) => {
        const reply = await send(route, ...rest);
        if (route === 'POST /auth/refresh' && failures.length > 0) throw failures.pop();
        return reply;
      });
      await expect(readAccount()).rejects.toThrow(code);
      expect(await readAccount()).toMatchObject({ id: member.id });
      expect(onLapse).not.toHaveBeenCalled();
    },
  );

  test('a refused refresh ends the session', async () => {
    await member.call('POST /auth/sign-out', { refreshToken: member.refreshToken });
    const { readAccount, onLapse } = await expiredDevice(send);
    await expect(readAccount()).rejects.toThrow('unauthorized');
    expect(onLapse).toHaveBeenCalledWith(member.id);
  });
});
