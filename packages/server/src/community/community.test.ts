import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { PAGE_SIZE } from '../database/paging';
import { places } from '../places/schema';
import { createTestApp, type TestApp, type TestMember } from '../testing/createTestApp';
import { brandColumns } from './nameColumns';
import { brands, sharedDoses } from './schema';
import { listAll, publishTea, RECIPE, submitTea, uniqueName } from './testing/teas';

let server: TestApp;
let moderator: TestMember;
let aisha: TestMember;
let omar: TestMember;

beforeAll(async () => {
  server = await createTestApp();
  moderator = await server.signIn({ moderator: true });
});
beforeEach(async () => {
  aisha = await server.signIn();
  omar = await server.signIn();
});
afterAll(() => server.close());

const search = (q: string, caller = server.guest) =>
  listAll(caller, `/community/brands?q=${encodeURIComponent(q)}`);

const readType = (id: string, caller = server.guest) => caller.call(`GET /community/types/${id}`);

const rate = (member: TestMember, typeId: string, stars: number) =>
  member.call('POST /ratings', { typeId, stars });

async function syncType(member: TestMember, communityTypeId: string, { brewed = true } = {}) {
  const stamps = () => ({ id: randomUUID(), createdAt: 1, updatedAt: 1, deleted: false });
  const brand = { ...stamps(), name: 'Brand', country: '' };
  const type = { ...stamps(), brandId: brand.id, name: 'Type', communityTypeId };
  const brew = {
    ...{ ...stamps(), ...RECIPE, typeId: type.id, doseId: null, brewedAt: 1 },
    ...{ brandName: brand.name, typeName: type.name, doseLabel: '' },
    ...{ waterMl: 1000, teaG: 10, sugarG: 40, milkMl: 0, plannedSteepSec: 300 },
    ...{ ratings: [], very: [], forGuests: false, awaitsRating: false },
  };
  const records = [
    { kind: 'brands', record: brand },
    { kind: 'types', record: type },
    ...(brewed ? [{ kind: 'brews', record: brew }] : []),
  ];
  await member.call('POST /sync/push', { records });
}

describe('submissions', () => {
  test('sending the same again adds nothing', async () => {
    const first = await submitTea(aisha);
    expect(await submitTea(aisha, first)).toEqual(first);
    expect(await listAll(aisha, '/submissions')).toHaveLength(3);
  });

  test('a note, a label or a status that is sent along is dropped', async () => {
    await submitTea(aisha, {
      status: 'published',
      recipe: { ...RECIPE, note: 'private', label: 'private' },
    });
    const stored = await server.db.select().from(sharedDoses);
    const { status, recipe } = stored.find(({ authorId }) => authorId === aisha.id);
    expect({ status, recipe }).toEqual({ status: 'pending', recipe: RECIPE });
  });

  test.each([
    [{ brandName: ' \u200F' }, { brandName: 'required' }],
    [{ brandName: 'ـ-ـ' }, { brandName: 'required' }],
    [{ brandName: 'x'.repeat(61) }, { brandName: 'tooLong:60' }],
    [{ brandName: 'x', recipe: RECIPE }, { typeName: 'required' }],
    [
      { brandName: 'x', typeName: 'y', recipe: { ...RECIPE, teaGPerL: 61 } },
      { 'recipe.teaGPerL': 'outOfRange:2:60' },
    ],
  ])('%j is refused with its cause', async (sent, fields) => {
    const reply = await aisha.call('POST /submissions', sent);
    expect(reply).toMatchObject({ status: 422, body: { fields } });
  });

  test('the twenty-first of a day is refused, and leaves nothing', async () => {
    for (let sent = 0; sent < 20; sent += 1) await submitTea(aisha);
    await expect(submitTea(aisha)).rejects.toThrow('dailyLimit');
    expect(await listAll(aisha, '/submissions')).toHaveLength(60);
  });

  test('a published brand and type are joined, however they are spelt', async () => {
    const tea = await publishTea(aisha, moderator, { brandName: 'الأصالة', typeName: 'Earl Grey' });
    const joined = await submitTea(omar, { brandName: 'الاصاله', typeName: 'earl-grey' });
    expect(joined).toMatchObject({ brandId: tea.brandId, typeId: tea.typeId, status: 'pending' });
  });

  test('two people who submit the same tea get one brand and one type, with both doses', async () => {
    const hers = await submitTea(aisha, { brandName: 'قافلة', typeName: 'أحمر' });
    const his = await submitTea(omar, { brandName: 'قافله', typeName: 'احمر' });
    await syncType(aisha, hers.typeId);
    await syncType(omar, his.typeId);
    await Promise.all(
      [hers, his].map(({ doseId: id }) =>
        moderator.call('POST /moderation/approve', { kind: 'dose', id }),
      ),
    );

    for (const member of [aisha, omar]) {
      const found = await search('قافلة', member);
      expect(found).toMatchObject([{ status: 'published' }]);
      const types = await listAll(member, `/community/brands/${found[0].id}/types`);
      expect(types).toMatchObject([{ status: 'published' }]);
      expect(await listAll(member, `/community/types/${types[0].id}/doses`)).toHaveLength(2);
      expect((await rate(member, types[0].id, 5)).status).toBe(204);
      await vi.waitFor(() =>
        expect(member.events()).toContainEqual(
          expect.objectContaining({ kind: 'brand', id: found[0].id, status: 'published' }),
        ),
      );
    }
  });

  test('only its author can withdraw a dose', async () => {
    const { doseId, typeId } = await publishTea(aisha, moderator);
    expect((await omar.call(`DELETE /community/doses/${doseId}`)).status).toBe(404);
    expect((await aisha.call(`DELETE /community/doses/${doseId}`)).status).toBe(204);
    expect(await listAll(omar, `/community/types/${typeId}/doses`)).toEqual([]);
  });
});

describe('lists', () => {
  const addBrands = (names: string[]) =>
    server.db
      .insert(brands)
      .values(names.map((name) => ({ ...brandColumns(name), status: 'published' })));

  test('search ignores spelling, and takes % and _ as letters', async () => {
    await addBrands(['چاي الضيافة', '100% Assam']);
    expect(await search('ضيافه شاهي')).toMatchObject([{ name: 'چاي الضيافة' }]);
    for (const query of ['%', '0%', 'ssa', '١٠٠ ASSAM']) {
      expect(await search(query)).toMatchObject([{ name: '100% Assam' }]);
    }
    for (const query of ['_', '\\', '"{,\0']) expect(await search(query)).toEqual([]);
  });

  test('pages of brands hold each once, in order', async () => {
    const names = Array.from({ length: PAGE_SIZE * 2 }, (_, index) => `صفحة ${100 + index}`);
    await addBrands(names.toReversed());
    expect((await search('صفحة')).map(({ name }) => name)).toEqual(names);
  });

  test('pages of doses from one instant hold each once', async () => {
    const { typeId } = await publishTea(aisha, moderator);
    const dose = { typeId, recipe: RECIPE, status: 'published' };
    await server.db.insert(sharedDoses).values(Array(PAGE_SIZE + 5).fill(dose));
    const ids = (await listAll(omar, `/community/types/${typeId}/doses`)).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([PAGE_SIZE + 6, PAGE_SIZE + 6]);
  });

  test.each(['/community/brands?cursor=%00', '/submissions?cursor=1_2', '/community/types/1'])(
    '%s is refused',
    async (path) => expect((await aisha.call(`GET ${path}`)).status).toBe(422),
  );
});

describe('ratings', () => {
  test('stars need a synced brew of that very type', async () => {
    const { typeId } = await publishTea(aisha, moderator);
    await syncType(aisha, typeId);
    await syncType(omar, randomUUID());
    await syncType(omar, typeId, { brewed: false });
    expect(await rate(omar, typeId, 4)).toMatchObject({ status: 422, body: { code: 'notBrewed' } });
    await syncType(omar, typeId);
    expect((await rate(omar, typeId, 4)).status).toBe(204);
    for (const stars of [0, 6, 2.5]) expect((await rate(omar, typeId, stars)).status).toBe(422);
  });

  test('a pending type takes no stars', async () => {
    const { typeId } = await submitTea(aisha);
    await syncType(aisha, typeId);
    expect((await rate(aisha, typeId, 5)).status).toBe(404);
  });

  test("the average counts each member's last rating", async () => {
    const { typeId } = await publishTea(aisha, moderator);
    await Promise.all([syncType(aisha, typeId), syncType(omar, typeId)]);
    await rate(aisha, typeId, 1);
    await Promise.all([rate(aisha, typeId, 5), rate(omar, typeId, 2)]);
    const { body } = await readType(typeId, omar);
    expect(body).toMatchObject({ avgRating: 3.5, ratingCount: 2, myStars: 2 });
  });
});

describe('deleting an account', () => {
  test('removes its ratings and doses, and leaves what others use without an owner', async () => {
    const { typeId, brandName } = await publishTea(aisha, moderator);
    await Promise.all([syncType(aisha, typeId), syncType(omar, typeId)]);
    await Promise.all([rate(aisha, typeId, 5), rate(omar, typeId, 2)]);
    await aisha.call('DELETE /account');

    expect(await search(brandName)).toMatchObject([{ authorId: null }]);
    const { body } = await readType(typeId);
    expect(body).toMatchObject({ authorId: null, avgRating: 2, ratingCount: 1 });
    expect(await listAll(omar, `/community/types/${typeId}/doses`)).toEqual([]);

    await omar.call('DELETE /account');
    expect((await readType(typeId)).body).toMatchObject({ avgRating: null, ratingCount: 0 });
  });

  test.each([
    ['has it in a synced book', (tea) => syncType(omar, tea.typeId, { brewed: false })],
    ['has submitted a dose of it', (tea) => submitTea(omar, tea)],
  ])('keeps a type when someone else %s', async (_how, takeUp) => {
    const tea = await publishTea(aisha, moderator);
    await takeUp(tea);
    await aisha.call('DELETE /account');
    expect((await readType(tea.typeId)).body).toMatchObject({ authorId: null });
  });

  test('keeps a published place, without its owner or their note', async () => {
    const place = { name: 'Shop', category: 'shop', lat: 25, lon: 55, status: 'published' };
    await server.db
      .insert(places)
      .values({ ...place, authorId: aisha.id, note: 'Next to my home' });
    await aisha.call('DELETE /account');
    expect(await server.db.select().from(places)).toMatchObject([
      { ...place, authorId: null, note: '' },
    ]);
  });

  test('removes what is pending, rejected or used by nobody else', async () => {
    const teas = [
      await submitTea(aisha),
      await submitTea(aisha),
      await publishTea(aisha, moderator),
    ];
    await syncType(aisha, teas[2].typeId);
    await moderator.call('POST /moderation/reject', {
      kind: 'brand',
      id: teas[0].brandId,
      reason: 'No',
    });
    const place = { name: uniqueName(), category: 'shop', authorId: aisha.id };
    await server.db.insert(places).values(place);

    expect((await aisha.call('DELETE /account')).status).toBe(204);
    const left = (await server.db.select().from(brands)).map(({ id }) => id);
    expect(teas.filter(({ brandId }) => left.includes(brandId))).toEqual([]);
    expect(await listAll(moderator, '/moderation/places')).toEqual([]);
  });
});
