import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { SAMPLE_RECIPE } from '../testing/samples';
import { addDose } from './addDose';
import { editDose } from './editDose';
import { removeFromBook } from './removeFromBook';
import { searchShelf, shelfOf, teasOn } from './shelf';

const stamps = { now: 1000, newId: randomUUID };
const draft = (path) => ({
  ...SAMPLE_RECIPE,
  brandName: path.split('/')[0],
  typeName: path.split('/')[1],
});
const teasIn = (book) => teasOn(shelfOf(book));
const pathsIn = (book) => teasIn(book).map(({ brand, type }) => `${brand.name}/${type.name}`);

function stored(book, records) {
  const merged = (kind) =>
    [...new Map([...book[kind], ...records[kind]].map((row) => [row.id, row])).values()].filter(
      (row) => !row.deleted,
    );
  return { brands: merged('brands'), types: merged('types'), doses: merged('doses') };
}

const bookOf = (...paths) =>
  paths.reduce((book, path) => stored(book, addDose(book, draft(path), true, stamps).records), {
    brands: [],
    types: [],
    doses: [],
  });

const limitOn = (book, path) => addDose(book, draft(path), false, stamps).limit;

test('another spelling of a brand or type joins the one in the book', () => {
  const book = bookOf('أحمد/أحمر', 'احمد/احـمر');
  expect([book.brands.length, book.types.length, book.doses.length]).toEqual([1, 1, 2]);
});

test('a free book takes four types with two doses each', () => {
  const book = bookOf('A/1', 'A/1', 'A/2', 'B/3', 'B/4');
  expect(['C/5', 'A/1', 'A/2'].map((path) => limitOn(book, path))).toEqual([
    'types',
    'doses',
    undefined,
  ]);
});

test('a book left over the limits takes nothing new, but can be edited', () => {
  expect(limitOn(bookOf('A/1', 'A/1', 'A/1'), 'A/2')).toBe('doses');
  const book = bookOf('A/1', 'A/2', 'A/3', 'A/4', 'A/5');
  expect(limitOn(book, 'A/1')).toBe('types');
  expect(editDose(book, teasIn(book)[0], { ...draft('A/1'), teaGPerL: 12 }, stamps)).toMatchObject({
    brands: [],
    types: [],
    doses: [{ teaGPerL: 12, updatedAt: 1001 }],
  });
});

test.each([
  [['A/1'], 'B/1', ['B/1'], 1],
  [['A/1', 'A/2'], 'B/1', ['A/2', 'B/1'], 2],
  [['A/1', 'A/2'], 'a/1', ['a/1', 'a/2'], 1],
  [['A/1', 'B/2'], 'b/3', ['B/2', 'B/3'], 2],
])('in %j, editing the first to %s gives %j', (paths, next, expected, brands) => {
  const book = bookOf(...paths);
  const after = stored(book, editDose(book, teasIn(book)[0], draft(next), stamps));
  expect([pathsIn(after), after.brands.length]).toEqual([expected, brands]);
});

test('a type cannot take the name of another', () => {
  const book = bookOf('A/1', 'B/2');
  expect(editDose(book, teasIn(book)[0], draft('B/2'), stamps)).toBeNull();
});

test('deleting reaches down, and a last dose frees its type', () => {
  const book = bookOf('A/1', 'A/1', 'A/2', 'B/3');
  const left = ({ id }) =>
    Object.values(stored(book, removeFromBook(book, id, 5))).map((rows) => rows.length);
  expect(left(book.brands[0])).toEqual([1, 1, 1]);
  expect(left(book.doses[0])).toEqual([2, 3, 3]);
  expect(left(book.doses[2])).toEqual([2, 2, 3]);
});

test('a search keeps the matching types under their brand', () => {
  const found = searchShelf(shelfOf(bookOf('ربيع/أحمر', 'ربيع/أخضر', 'Lipton/Red')), 'ربيع اخضر');
  expect(teasOn(found).map(({ type }) => type.name)).toEqual(['أخضر']);
});
