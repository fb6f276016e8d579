import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import {
  brandEntry,
  brewEntry,
  changed,
  doseEntry,
  familyEntries,
  vesselEntry,
} from '@tea/core/sync/testing/syncRecords';
import { createTestApp, type TestApp, type TestMember } from '../testing/createTestApp';
import { passTime } from '../testing/passTime';
import { hasBrewed } from './hasBrewed';

let server: TestApp;
let me: TestMember;
beforeAll(async () => void (server = await createTestApp()));
beforeEach(async () => void (me = await server.signIn()));
afterAll(() => server.close());

const push = async (records: unknown[], member = me) =>
  (await member.call('POST /sync/push', { records })).body.receipts;
const pull = async (since = '', member = me) =>
  (await member.call(`GET /sync/pull?since=${since}`)).body;
const liveIds = async () =>
  (await pull()).records.flatMap(({ record }) => (record.deleted ? [] : record.id)).sort();
const brews = (length: number) => Array.from({ length }, () => brewEntry());

test('every kind of record comes back as it was pushed, and only once', async () => {
  const records = [...Object.values(familyEntries()), brewEntry(), vesselEntry()];
  expect(await push(records)).toEqual(records.map(() => ({ outcome: 'stored' })));
  const page = await pull();
  expect(page.records).toEqual(records);

  await push(records);
  expect(await pull(page.cursor)).toEqual({ records: [], cursor: page.cursor, hasMore: false });
});

test('an old edit that arrives late is answered with the newer one', async () => {
  const newer = brandEntry({ updatedAt: 9 });
  await push([newer]);
  expect(await push([changed(newer, { name: 'قديم', updatedAt: 5 })])).toEqual([
    { outcome: 'replaced', by: newer },
  ]);
});

test('a bad record is refused alone', async () => {
  const good = brandEntry();
  const sameIdOtherKind = vesselEntry({ id: good.record.id, updatedAt: 2 });
  const receipts = await push([vesselEntry({ ml: 1 }), 'text', good, sameIdOtherKind]);
  expect(receipts.map(({ outcome }) => outcome)).toEqual([
    'refused',
    'refused',
    'stored',
    'refused',
  ]);
  expect((await pull()).records).toEqual([good]);
});

test("one user can neither read nor overwrite another's rows, nor set a status", async () => {
  const other = await server.signIn();
  const mine = brandEntry();
  await push([mine]);
  expect((await pull('', other)).records).toEqual([]);

  const theirs = changed(mine, { deleted: true, updatedAt: 9 });
  await push([changed(theirs, { userId: me.id, status: 'published' })], other);
  expect((await pull()).records).toEqual([mine]);
  expect((await pull('', other)).records).toEqual([theirs]);
  expect((await server.guest.call('GET /sync/pull')).status).toBe(401);
});

test('deleting a parent takes its children, even one that arrives later', async () => {
  const { brand, type, dose } = familyEntries();
  const brew = brewEntry({ doseId: dose.record.id, typeId: type.record.id });
  await push([brand, type, dose, brew]);
  await push([changed(brand, { deleted: true, updatedAt: 10 })]);
  await push([doseEntry({ typeId: type.record.id, updatedAt: 5 })]);
  expect(await liveIds()).toEqual([brew.record.id]);
});

test.each([
  ['after', [0, 1]],
  ['before', [1, 0]],
])('a newer edit of a child keeps its parents, arriving %s the delete', async (_, order) => {
  const { brand, type, dose } = familyEntries();
  await push([brand, type, dose, doseEntry({ typeId: type.record.id })]);
  const edits = [
    changed(brand, { deleted: true, updatedAt: 10 }),
    changed(dose, { updatedAt: 20 }),
  ];
  for (const index of order) await push([edits[index]]);
  expect(await liveIds()).toEqual([brand, type, dose].map(({ record }) => record.id));
});

test('a stamp far ahead is restamped, and its repeat does not undo a later edit', async () => {
  const fromFastClock = brandEntry({ updatedAt: Date.now() + 3_600_000 });
  const [{ by }] = await push([fromFastClock]);
  expect(by.record.name).toBe(fromFastClock.record.name);
  expect(by.record.updatedAt).toBeLessThanOrEqual(Date.now());

  passTime(1000);
  const later = changed(fromFastClock, { name: 'أحدث', updatedAt: Date.now() });
  await push([later]);
  expect(await push([fromFastClock])).toEqual([{ outcome: 'replaced', by: later }]);
});

test('pulls that run between parallel pushes miss nothing, and pages join up', async () => {
  let isPushing = true;
  const pushes = Promise.all(Array.from({ length: 12 }, () => push(brews(100))));
  void pushes.then(() => (isPushing = false));
  const seen = new Set();
  for (let cursor = '', isLast = false; !isLast;) {
    // PGlite never yields to the event loop, which the pushes need.
    await setImmediate();
    const wasPushing = isPushing;
    const page = await pull(cursor);
    for (const { record } of page.records) seen.add(record.id);
    cursor = page.cursor;
    isLast = !wasPushing && !page.hasMore;
  }
  expect(seen.size).toBe(1200);
  expect(await pull()).toMatchObject({ hasMore: true, records: { length: 1000 } });
});

test('requests past a limit are refused', async () => {
  const statusOf = async (route: string, body?: object) => (await me.call(route, body)).status;
  expect(await statusOf('POST /sync/push', { records: brews(201) })).toBe(422);
  expect(await statusOf('POST /sync/push', { records: ['x'.repeat(2 ** 20)] })).toBe(413);
  expect(await statusOf('GET /sync/pull?since=yesterday')).toBe(422);
  expect((await pull()).records).toEqual([]);
});

test('a community type counts as brewed once a brew of its local type is synced', async () => {
  const communityTypeId = randomUUID();
  const { brand, type } = familyEntries();
  await push([brand, changed(type, { communityTypeId }), brewEntry()]);
  expect(await hasBrewed(server.db, me.id, communityTypeId)).toBe(false);
  await push([brewEntry({ typeId: type.record.id })]);
  expect(await hasBrewed(server.db, me.id, communityTypeId)).toBe(true);
});
