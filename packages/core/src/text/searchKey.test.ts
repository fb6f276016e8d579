import { expect, test } from 'vitest';

import '../testing/asOnHermes';
import { searchFor, searchKey } from './searchKey';
import { sortByName } from './sortByName';

test.each([
  ['أحمد', 'احمد'],
  ['إبريق', 'ابريق'],
  ['آسام', 'اسام'],
  ['لؤلؤة', 'لولوه'],
  ['حمراء', 'حمرا'],
  ['ليلى', 'ليلي'],
  ['رَبِيعٌ', 'ربيع'],
  ['ربـــيع', 'ربيع'],
  ['کرک چای', 'كرك جاي'],
  ['شاي ١٠٠', 'شاي ۱00'],
  ['LIPTON  Thé', 'liptonthe'],
  ['أبو ظبي', '\u200Fابوظبي'],
  ['ﻻ', 'لا'],
])('%s and %s are one name', (first, second) => {
  expect(searchKey(first)).toBe(searchKey(second));
});

test.each([
  ['أحمر', 'أحمد'],
  ['شاي 1', 'شاي 2'],
  ['1.5', '15'],
  ['🫖', '☕'],
])('%s and %s are two', (first, second) => {
  expect(searchKey(first)).not.toBe(searchKey(second));
});

test('a search takes its words in any order, with or without ال, and any word for tea', () => {
  const names = ['چاي ربيع', 'ليبتون', 'شاي الكبوس'];
  expect(names.filter(searchFor('الربيع شاهي'))).toEqual(['چاي ربيع']);
  expect(names.filter(searchFor(' '))).toEqual(names);
});

test('names sort in Arabic order, and numbers by value', () => {
  const sorted = ['أحمد', 'الوزة', 'ربيع 2', 'ربيع 10', 'ليبتون', 'Dilmah'].map((name) => ({
    name,
  }));
  expect(sortByName([...sorted].reverse())).toEqual(sorted);
});
