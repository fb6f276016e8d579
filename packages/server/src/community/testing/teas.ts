import { randomUUID } from 'node:crypto';

import type { TestApp, TestMember } from '../../testing/createTestApp';

export const RECIPE = {
  teaGPerL: 10,
  sugarGPerL: 40,
  steepSec: 300,
  milkMlPerL: 0,
  milkLeadSec: 0,
};

export const uniqueName = () => randomUUID().replaceAll('-', '');

/** Submits a brand, a type and a dose, and gives their names and ids. */
export async function submitTea(author: TestMember, given: object = {}) {
  const tea = { brandName: uniqueName(), typeName: uniqueName(), recipe: RECIPE, ...given };
  const { status, body } = await author.call('POST /submissions', tea);
  if (status !== 200) throw new Error(`The submission was refused: ${body.code}`);
  return { ...tea, ...body };
}

export async function publishTea(author: TestMember, moderator: TestMember, given: object = {}) {
  const tea = await submitTea(author, given);
  await moderator.call('POST /moderation/approve', { kind: 'dose', id: tea.doseId });
  return tea;
}

/** Every page of a list. */
export async function listAll(caller: TestApp['guest'], path: string) {
  const items = [];
  let query = '';
  do {
    const { body } = await caller.call(`GET ${path}${query}`);
    items.push(...body.items);
    query = body.next && `${path.includes('?') ? '&' : '?'}cursor=${body.next}`;
  } while (query);
  return items;
}
