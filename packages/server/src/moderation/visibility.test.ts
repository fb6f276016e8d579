import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { communityRoutes } from '@tea/core/api/community';
import { moderationRoutes } from '@tea/core/api/moderation';
import { placeRoutes } from '@tea/core/api/places';
import { STATUSES, type Status } from '@tea/core/model/review';
import { publishTea, RECIPE, submitTea } from '../community/testing/teas';
import { notifyUser } from '../socket/notices';
import { createTestApp, type TestApp, type TestMember } from '../testing/createTestApp';
import { openSocket } from '../testing/openSocket';

// One author has a brand, a type, a dose and a place in each status, and a name in three. The
// table says which of them each viewer gets from each route. `blocker` has blocked the author,
// and the author has blocked `blocked`.

const VIEWERS = ['guest', 'member', 'blocker', 'blocked', 'author', 'moderator'];
const KINDS = ['brand', 'type', 'dose', 'place'];

const each = (kinds: string[], statuses: readonly Status[]) =>
  kinds.flatMap((kind) => statuses.map((status) => `${status} ${kind}`));

const toPublic = (...kinds: string[]) => {
  const seen = each(kinds, ['published']);
  return { guest: seen, member: seen, blocked: seen, author: seen, moderator: seen };
};

const browsed = (kind: string, ...beside: string[]) => {
  const seen = toPublic(kind, ...beside);
  return { ...seen, author: [...seen.author, `pending ${kind}`] };
};

const queued = (kind: string) => ({ moderator: [`pending ${kind}`, 'published name'] });

const TABLE = {
  '/community/brands': browsed('brand'),
  '/community/brands?q=brand': browsed('brand'),
  '/community/brands/:id': browsed('brand'),
  '/community/brands/:id/types': browsed('type'),
  '/community/brands/:id/types?q=type': browsed('type'),
  '/community/types/:id': browsed('type'),
  '/community/types/:id/doses': browsed('dose', 'name'),
  '/places?country=AE': toPublic('place'),
  '/places/search?q=place': {},
  '/submissions': { author: [...each(KINDS, STATUSES), 'published name', 'pending name'] },
  '/reports': {},
  '/blocks': { blocker: ['published name'] },
  '/moderation/counts': {},
  '/moderation/brands': queued('brand'),
  '/moderation/types': queued('type'),
  '/moderation/doses': queued('dose'),
  '/moderation/places': queued('place'),
  '/moderation/places/:id': { moderator: each(['place'], STATUSES) },
  '/moderation/names': queued('name'),
  '/moderation/reports': { moderator: [...each(KINDS, ['hidden']), 'published name'] },
};

const SOCKET = { author: each(KINDS, ['published', 'hidden', 'rejected']) };

const ROUTES = Object.keys({ ...communityRoutes, ...moderationRoutes, ...placeRoutes });

let server: TestApp;
const people: Record<string, TestMember> = {};
const heard: Record<string, object[]> = { guest: [] };
const planted: { label: string; id?: string }[] = [];
/** Everything that a route's `:id` is tried with. */
const ids: string[] = [];

async function must(member: TestMember, route: string, sent: object) {
  const { status, body } = await member.call(route, sent);
  if (status >= 300) throw new Error(`${route} gave ${JSON.stringify(body)}`);
  return body;
}

async function plantNames() {
  for (const status of ['published', 'rejected', 'pending']) {
    const item = { kind: 'name', id: people.author.id, name: `${status} name`, reason: 'No' };
    await must(people.author, 'PUT /account/name', { displayName: item.name });
    if (status === 'published') await must(people.moderator, 'POST /moderation/approve', item);
    if (status === 'rejected') await must(people.moderator, 'POST /moderation/reject', item);
    planted.push({ label: item.name });
  }
}

async function plantContent(reporters: TestMember[]) {
  const { author, moderator } = people;
  const host = await publishTea(reporters[0], moderator);
  ids.push(host.brandId, host.typeId);
  const send = (submission: object) => must(author, 'POST /submissions', submission);

  for (const [index, label] of each(KINDS, STATUSES).entries()) {
    const [status, kind] = label.split(' ');
    const place = { name: label, category: 'shop', address: 'Dubai', lat: 25.2, lon: 55.3 };
    const recipe = { ...RECIPE, sugarGPerL: index };
    const id = await {
      brand: async () => (await send({ brandName: label })).brandId,
      type: async () => (await send({ brandName: host.brandName, typeName: label })).typeId,
      dose: async () => (await submitTea(author, { ...host, recipe })).doseId,
      place: async () => (await must(author, 'POST /suggestions', place)).id,
    }[kind]();
    planted.push({ label, id });
    ids.push(id);

    if (status === 'rejected')
      await must(moderator, 'POST /moderation/reject', { kind, id, reason: 'No' });
    if (status === 'pending' || status === 'rejected') continue;
    if (kind === 'place') await must(moderator, `PUT /moderation/places/${id}`, place);
    else await must(moderator, 'POST /moderation/approve', { kind, id });
    for (const reporter of status === 'hidden' ? reporters : []) {
      await must(reporter, 'POST /reports', { targetType: kind, targetId: id, reason: 'Wrong' });
    }
  }
  return host;
}

/** Published entries of someone else that only a hidden brand or type keeps out of sight. */
async function plantUnderHidden(member: TestMember, hostBrandName: string) {
  const underBrand = await publishTea(member, people.moderator, { brandName: 'hidden brand' });
  const underType = await publishTea(member, people.moderator, {
    brandName: hostBrandName,
    typeName: 'hidden type',
  });
  for (const id of [underBrand.typeId, underBrand.doseId, underType.doseId]) {
    planted.push({ label: 'under something hidden', id });
    ids.push(id);
  }
}

beforeAll(async () => {
  server = await createTestApp();
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  for (const viewer of VIEWERS.filter((name) => name !== 'guest')) {
    people[viewer] = await server.signIn({ moderator: viewer === 'moderator' });
    heard[viewer] = (await openSocket(url, people[viewer].accessToken)).events;
  }
  await must(people.blocker, 'POST /blocks', { blockedUserId: people.author.id });
  await must(people.author, 'POST /blocks', { blockedUserId: people.blocked.id });

  const reporters = [await server.signIn(), await server.signIn(), await server.signIn()];
  await plantNames();
  const host = await plantContent(reporters);
  await plantUnderHidden(reporters[0], host.brandName);

  // Events keep their order, so once this one has arrived all the others have.
  const last = { type: 'sync', cursor: 'last' } as const;
  for (const [viewer, { id }] of Object.entries(people)) {
    await notifyUser(server.db, id, last);
    await vi.waitUntil(() => heard[viewer].at(-1).cursor === last.cursor, { timeout: 30_000 });
  }
});
afterAll(() => server.close());

const callAs = (viewer: string, route: string) => (people[viewer] ?? server.guest).call(route);

function plantedIn(replies: unknown) {
  const text = JSON.stringify(replies);
  const found = planted.filter(
    ({ label, id = label }) => text.includes(label) || text.includes(id),
  );
  return found.map(({ label }) => label).sort();
}

test('the table has every route that reads content', () => {
  const paths = new Set(Object.keys(TABLE).map((path) => `GET ${path.split('?')[0]}`));
  expect(paths).toEqual(new Set(ROUTES.filter((route) => route.startsWith('GET'))));
});

describe.each(VIEWERS)('%s', (viewer) => {
  test.each(Object.entries(TABLE))('GET %s', async (path, seen) => {
    const paths = new Set(ids.map((id) => path.replace(':id', id)));
    const replies = await Promise.all([...paths].map((filled) => callAs(viewer, `GET ${filled}`)));
    expect(plantedIn(replies)).toEqual((seen[viewer] ?? []).toSorted());
    expect(replies.filter(({ status }) => status > 404)).toEqual([]);
  });

  test('the socket', () => {
    expect(plantedIn(heard[viewer])).toEqual((SOCKET[viewer] ?? []).toSorted());
  });
});

test.each(ROUTES.filter((route) => !/^GET \/(community|places)/.test(route)))(
  '%s is closed to a guest, and to a member if it is for moderators',
  async (route) => {
    const filled = route.replace(':id', ids[0]);
    expect((await callAs('guest', filled)).status).toBe(401);
    expect((await callAs('member', filled)).status === 403).toBe(route.includes('/moderation'));
  },
);
