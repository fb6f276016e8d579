import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { listAll, publishTea, RECIPE, submitTea } from '../community/testing/teas';
import { PAGE_SIZE } from '../database/paging';
import { createTestApp, type TestApp, type TestMember } from '../testing/createTestApp';

let server: TestApp;
let moderator: TestMember;
let author: TestMember;
let readers: TestMember[];

const signInMany = (length: number) => Promise.all(Array.from({ length }, () => server.signIn()));

beforeAll(async () => {
  server = await createTestApp();
  moderator = await server.signIn({ moderator: true });
});
beforeEach(async () => {
  [author, ...readers] = await signInMany(4);
});
afterAll(() => server.close());

const approve = (item: object) => moderator.call('POST /moderation/approve', item);
const reject = (item: object) =>
  moderator.call('POST /moderation/reject', { reason: 'Unclear', ...item });
const report = (reporter: TestMember, target: object) =>
  reporter.call('POST /reports', { ...target, reason: 'Wrong' });
const reportTogether = (reporters: TestMember[], target: object) =>
  Promise.all(reporters.map((reporter) => report(reporter, target)));
const resolve = (target: object, status: string) =>
  moderator.call('POST /moderation/reports', { ...target, status, reason: 'Looked at' });

const dosesOf = (typeId: string, caller = server.guest) =>
  listAll(caller, `/community/types/${typeId}/doses`);
const inQueue = async (queue: string, id: string) =>
  (await listAll(moderator, `/moderation/${queue}`)).find((item) => item.id === id);
const expectEvent = (member: TestMember, event: object) =>
  vi.waitFor(() => expect(member.events()).toContainEqual(expect.objectContaining(event)));

async function submitName(name: string) {
  await author.call('PUT /account/name', { displayName: name });
  return { kind: 'name', id: author.id, name };
}

async function publishDose() {
  const tea = await publishTea(author, moderator);
  return { ...tea, target: { targetType: 'dose', targetId: tea.doseId } };
}

describe('queues', () => {
  test('a dose waits with the names that approving it would publish', async () => {
    const { brandName, typeName, doseId } = await submitTea(author);
    expect(await inQueue('doses', doseId)).toMatchObject({
      names: [brandName, typeName],
      recipe: RECIPE,
    });
  });

  test('approving a brand leaves its type pending', async () => {
    const { brandId, typeId } = await submitTea(author);
    await approve({ kind: 'brand', id: brandId });
    expect(await inQueue('brands', brandId)).toBeUndefined();
    expect(await inQueue('types', typeId)).toBeDefined();
  });

  test('rejecting a brand rejects what is under it, and the author may try again', async () => {
    const tea = await submitTea(author);
    await reject({ kind: 'brand', id: tea.brandId });
    expect(await listAll(author, '/submissions')).toMatchObject(
      Array(3).fill({ status: 'rejected', rejectionReason: 'Unclear' }),
    );
    await expectEvent(author, { id: tea.brandId, status: 'rejected', reason: 'Unclear' });
    expect(await inQueue('brands', (await submitTea(author, tea)).brandId)).toBeDefined();
  });

  test('a rejection needs a reason', async () => {
    const { brandId } = await submitTea(author);
    const { body } = await reject({ kind: 'brand', id: brandId, reason: ' ' });
    expect(body.fields).toEqual({ reason: 'required' });
  });

  test('of two decisions at once, one holds and the other is told', async () => {
    const item = { kind: 'type', id: (await submitTea(author)).typeId };
    const replies = await Promise.all([approve(item), reject(item)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('the counts are the lengths of the queues, past one page too', async () => {
    for (const [index, { id }] of (await signInMany(PAGE_SIZE + 1)).entries()) {
      await report(readers[index % 3], { targetType: 'user', targetId: id });
    }
    await submitTea(author);
    await submitName('Salem');
    const { body: counts } = await moderator.call('GET /moderation/counts');
    for (const queue of ['brands', 'types', 'doses', 'names', 'reports']) {
      expect(await listAll(moderator, `/moderation/${queue}`)).toHaveLength(counts[queue]);
    }
  });
});

describe('display names', () => {
  test('a name shows once approved, and outlasts the rejection of the next', async () => {
    const { typeId } = await publishDose();
    const first = await submitName('Maryam');
    expect(await dosesOf(typeId)).toMatchObject([{ authorName: null }]);
    await approve(first);
    await reject(await submitName('Rude'));
    expect(await dosesOf(typeId)).toMatchObject([{ authorName: 'Maryam' }]);
    expect((await author.call('GET /account')).body.displayNameRejection).toBe('Unclear');
  });

  test('a name that was changed after the moderator read it is not approved', async () => {
    const read = await submitName('Maryam');
    await submitName('Rude');
    expect((await approve(read)).status).toBe(409);
    expect((await author.call('GET /account')).body.displayName).toBeNull();
  });
});

describe('reports', () => {
  test('three at once by three accounts hide an item', async () => {
    const { typeId, doseId, target } = await publishDose();
    await reportTogether(readers, target);
    expect(await dosesOf(typeId)).toEqual([]);
    expect(await inQueue('reports', doseId)).toMatchObject({
      status: 'hidden',
      reasons: ['Wrong', 'Wrong', 'Wrong'],
    });
    await expectEvent(author, { id: doseId, status: 'hidden' });
  });

  test('three from one account count as one, and two accounts are not enough', async () => {
    const { typeId, doseId, target } = await publishDose();
    await reportTogether([readers[0], readers[0], readers[0], readers[1]], target);
    expect(await dosesOf(typeId)).toHaveLength(1);
    expect((await inQueue('reports', doseId)).reasons).toHaveLength(2);
  });

  test('dismissing restores the item, and only other reporters can hide it again', async () => {
    const { typeId, target } = await publishDose();
    await reportTogether(readers, target);
    await resolve(target, 'dismissed');
    await expectEvent(readers[0], { type: 'report', ...target, status: 'dismissed' });
    expect(await listAll(readers[0], '/reports')).toMatchObject([
      { status: 'dismissed', answer: 'Looked at' },
    ]);

    const [last, ...newcomers] = await signInMany(3);
    await reportTogether([...readers, ...newcomers], target);
    expect(await dosesOf(typeId)).toHaveLength(1);
    await report(last, target);
    expect(await dosesOf(typeId)).toEqual([]);
  });

  test('acting on a brand takes down what is under it, and closes the reports there', async () => {
    const { brandId, doseId, target } = await publishDose();
    const brand = { targetType: 'brand', targetId: brandId };
    await Promise.all([report(readers[0], brand), report(readers[1], target)]);
    await resolve(brand, 'actioned');
    await expectEvent(author, { id: doseId, status: 'rejected', reason: 'Looked at' });
    await expectEvent(readers[1], { type: 'report', status: 'actioned' });
    expect((await resolve(target, 'dismissed')).status).toBe(409);
  });

  test('a hidden brand cannot be published again under a new submission', async () => {
    const tea = await publishDose();
    await reportTogether(readers, { targetType: 'brand', targetId: tea.brandId });
    await publishTea(readers[0], moderator, tea);
    expect(await listAll(author, `/community/brands?q=${tea.brandName}`)).toEqual([]);
  });

  test('a user is never hidden by reports, only by a moderator', async () => {
    const { typeId } = await publishDose();
    await approve(await submitName('Rude'));
    const target = { targetType: 'user', targetId: author.id };
    await reportTogether(readers, target);
    expect(await dosesOf(typeId)).toMatchObject([{ authorName: 'Rude' }]);
    expect(await inQueue('reports', author.id)).toMatchObject({ kind: 'user', names: ['Rude'] });

    await resolve(target, 'actioned');
    expect(await dosesOf(typeId)).toEqual([]);
    expect((await author.call('GET /account')).body.displayName).toBeNull();
  });

  test("what is pending, missing or one's own cannot be reported", async () => {
    const pending = await submitTea(author);
    for (const targetId of [pending.doseId, randomUUID()]) {
      expect((await report(readers[0], { targetType: 'dose', targetId })).status).toBe(404);
    }
    expect((await report(author, (await publishDose()).target)).body.code).toBe('ownTarget');
  });

  test('the twenty-first report of a day is refused', async () => {
    const statuses = [];
    for (const { id } of await signInMany(21)) {
      statuses.push((await report(readers[0], { targetType: 'user', targetId: id })).status);
    }
    expect(statuses).toEqual([...Array(20).fill(204), 429]);
  });

  test('an item comes back when all its reporters have deleted their accounts', async () => {
    const { typeId, target } = await publishDose();
    await reportTogether(readers, target);
    await readers[0].call('DELETE /account');
    expect(await dosesOf(typeId)).toEqual([]);
    await Promise.all(readers.slice(1).map((reader) => reader.call('DELETE /account')));
    expect(await dosesOf(typeId)).toHaveLength(1);
  });

  test('reports go with the account that they are about', async () => {
    await report(readers[0], (await publishDose()).target);
    await report(readers[0], { targetType: 'user', targetId: author.id });
    expect(await listAll(readers[0], '/reports')).toHaveLength(2);
    await author.call('DELETE /account');
    expect(await listAll(readers[0], '/reports')).toEqual([]);
  });
});

describe('blocks', () => {
  const block = (blockedUserId: string) => readers[0].call('POST /blocks', { blockedUserId });

  test('a block is listed once, and can be undone', async () => {
    const { typeId } = await publishDose();
    await Promise.all([block(author.id), block(author.id)]);
    expect(await listAll(readers[0], '/blocks')).toMatchObject([{ id: author.id, name: null }]);
    expect(await dosesOf(typeId, readers[0])).toEqual([]);
    await readers[0].call(`DELETE /blocks/${author.id}`);
    expect(await dosesOf(typeId, readers[0])).toHaveLength(1);
  });

  test("a blocked member's brand stays while it holds someone else's dose", async () => {
    const tea = await publishDose();
    const other = await publishTea(readers[1], moderator, tea);
    await block(author.id);
    expect(await listAll(readers[0], `/community/brands?q=${tea.brandName}`)).toHaveLength(1);
    expect(await dosesOf(tea.typeId, readers[0])).toMatchObject([{ id: other.doseId }]);
  });

  test('neither oneself nor nobody can be blocked', async () => {
    expect((await block(readers[0].id)).body.code).toBe('ownTarget');
    expect((await block(randomUUID())).status).toBe(404);
  });
});
