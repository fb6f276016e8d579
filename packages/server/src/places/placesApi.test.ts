import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createTestApp } from '../testing/createTestApp';
import { PLACES_A_PAGE } from './listPlaces';
import { places } from './schema';

const PLACE = { name: 'Sample', category: 'karak', address: 'Deira', lat: 25.27, lon: 55.3 };

let server, member, moderator;

beforeAll(async () => {
  server = await createTestApp();
  member = await server.signIn();
  moderator = await server.signIn({ moderator: true });
});
afterEach(async () => {
  vi.useRealTimers();
  await server.db.delete(places);
});
afterAll(() => server.close());

const listed = async () => (await server.guest.call('GET /places?country=AE')).body.items;
const suggest = async (place) => (await member.call('POST /suggestions', place)).body.id;
const review = (id, changes = {}) =>
  moderator.call(`PUT /moderation/places/${id}`, { ...PLACE, ...changes });
const publish = (rows) =>
  server.db.insert(places).values(rows.map((row) => ({ ...PLACE, status: 'published', ...row })));

test('a suggestion is listed once a moderator has corrected and approved it', async () => {
  const id = await suggest({ ...PLACE, lat: undefined, lon: undefined, note: 'By the souk' });
  expect(await listed()).toEqual([]);
  const { body } = await moderator.call(`GET /moderation/places/${id}`);
  expect(body).toMatchObject({ status: 'pending', lat: null, note: 'By the souk' });

  await review(id, { lat: '25.1', hours: '9–5', phone: '04 000 0000', consented: true });
  const [place] = await listed();
  expect(place).toMatchObject({ id, lat: 25.1, hours: '9–5', phone: '+97140000000' });
  expect(place).not.toHaveProperty('note');
  await vi.waitFor(() => expect(member.events()).toMatchObject([{ type: 'moderation' }]));
});

test('only members suggest, and only moderators review', async () => {
  const id = await suggest(PLACE);
  expect((await server.guest.call('POST /suggestions', PLACE)).status).toBe(401);
  expect((await member.call(`GET /moderation/places/${id}`)).status).toBe(403);
  expect((await member.call(`PUT /moderation/places/${id}`, PLACE)).status).toBe(403);
});

test('a suggestion cannot set its own consent, contacts or status', async () => {
  await suggest({ ...PLACE, consented: true, phone: '040000000', status: 'published' });
  expect(await server.db.select().from(places)).toMatchObject([
    { consented: false, phone: null, status: 'pending' },
  ]);
});

test('an account suggests at most 20 places a day', async () => {
  const eager = await server.signIn();
  for (let sent = 0; sent < 20; sent += 1) await eager.call('POST /suggestions', PLACE);
  expect((await eager.call('POST /suggestions', PLACE)).body.code).toBe('dailyLimit');
  expect(await server.db.$count(places)).toBe(20);
});

test('a home business is published only while it consents', async () => {
  const home = { ...PLACE, category: 'home-business' };
  const id = await suggest(home);
  expect((await review(id, home)).body.code).toBe('needsConsent');
  expect(await listed()).toEqual([]);
  await review(id, { ...home, consented: true });
  expect(await listed()).toHaveLength(1);
  await review(id, home);
  expect(await listed()).toEqual([]);
  await expect(publish([home])).rejects.toThrow();
});

test('correcting a hidden place does not bring it back', async () => {
  const [{ id }] = await publish([{ status: 'hidden' }]).returning();
  expect((await review(id, { hours: '9–5' })).status).toBe(204);
  expect(await listed()).toEqual([]);
});

test('a planted phone number without consent is in no public reply', async () => {
  const contacts = { phone: '+971500000777', instagram: 'planted.handle' };
  const id = await suggest(PLACE);
  await review(id, contacts);
  const reporter = await server.signIn();
  await reporter.call('POST /reports', { targetType: 'place', targetId: id, reason: 'Closed' });

  async function everyReply() {
    const { paths } = (await server.guest.call('GET /openapi.json')).body;
    const routes = Object.keys(paths)
      .filter((path) => paths[path].get && path.startsWith('/api/'))
      .map((path) => `GET ${path.slice(4).replace(/{\w+}/g, id)}?country=AE&q=Sample&since=0`);
    const callers = [server.guest, member, reporter];
    return JSON.stringify(
      await Promise.all(callers.flatMap(({ call }) => routes.map((route) => call(route)))),
    );
  }

  const withoutConsent = await everyReply();
  expect(withoutConsent).toContain(id);
  expect(withoutConsent).not.toMatch(/500000777|planted/);
  await server.db.update(places).set({ consented: true }).where(eq(places.id, id));
  expect(await everyReply()).toMatch(/500000777.*planted/);
});

test("events drop out when they end, on the UAE's clock", async () => {
  vi.setSystemTime(new Date('2027-03-02T01:00+04:00'));
  await publish(
    [
      { name: 'ended yesterday', endsAt: '2027-03-01' },
      { name: 'ended just now', endsAt: '2027-03-02T00:30' },
      { name: 'was yesterday', startsAt: '2027-03-01T18:00' },
      { name: 'ends today', endsAt: '2027-03-02' },
      { name: 'began today', startsAt: '2027-03-02T00:15' },
      { name: 'has no dates' },
      { name: 'open since May', category: 'pop-up', startsAt: '2026-05-01' },
    ].map((event) => ({ category: 'event', ...event })),
  );
  expect((await listed()).map(({ name }) => name).sort()).toEqual([
    'began today',
    'ends today',
    'has no dates',
    'open since May',
  ]);
});

test('pages hold every place once, and other countries have none', async () => {
  await publish(Array.from({ length: PLACES_A_PAGE + 1 }, () => ({})));
  const first = (await server.guest.call('GET /places?country=AE')).body;
  const second = (await server.guest.call(`GET /places?country=AE&cursor=${first.next}`)).body;
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(second).toMatchObject({ items: [{}], next: null });
  expect(new Set(ids).size).toBe(PLACES_A_PAGE + 1);
  expect((await server.guest.call('GET /places?country=OM')).body.items).toEqual([]);
});

test.each([
  ['ابو ظبي', 'أبوظبي'],
  ['شارقه', 'الشارقة'],
  ['راس الخ', 'رأس الخيمة'],
  ['أم ال', 'أم القيوين'],
  ['خور فكان', 'خورفكان'],
  ['ديرة، شارع 12', 'ديرة'],
  ['DUB', 'Dubai'],
  ['alain', 'Al Ain'],
  ['ras al-khai', 'Ras Al Khaimah'],
  ['quwain', 'Umm Al Quwain'],
  ['%', undefined],
  ['', undefined],
])('with nothing imported, searching %j finds %j first', async (query, name) => {
  const { body } = await server.guest.call(`GET /places/search?q=${encodeURIComponent(query)}`);
  expect(body.items[0]?.name).toBe(name);
});

test('a search over 80 characters is refused', async () => {
  expect((await server.guest.call(`GET /places/search?q=${'a'.repeat(81)}`)).status).toBe(422);
});
