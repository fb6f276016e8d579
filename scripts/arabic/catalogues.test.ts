import Papa from 'papaparse';
import { expect, test } from 'vitest';

import '@tea/core/testing/asOnHermes';
import { withoutDirectionMarks } from '@tea/core/input/cleanText';
import { createTranslator } from '@tea/core/text/translator';
import { ADDRESSES, LANGUAGES } from '@tea/core/text/voice';
import { allMessages } from './allMessages';
import { coverage, reviewSheet } from './reviewSheet';

const messages = await allMessages();
const ONE_COUNT_A_CATEGORY = [0, 1, 2, 3, 11, 100, 7.5];

// Words that make Emirati sound Egyptian, Levantine, Saudi, Kuwaiti or translated.
const FOREIGN = new Set(
  'عايز دلوقتي أوي إزاي فين كده مفيش كويس بدي هلق كتير هيك منيح عم وش إيش موية شاهي جوال براد زي شنو شلون ماكو واجد سوف لم الذي التي هل'.split(
    ' ',
  ),
);
const BREWING_PATH = /^(tabs|tea|units|vessels|brew|guide|timer|alerts|ratings?|rate|taste)\./;

const placeholdersIn = (line) =>
  [...new Set(JSON.stringify(line).match(/(?<=\{)\w+(?=\})/g))].sort();

function* renderings(language, digits = 'latin') {
  for (const address of ADDRESSES) {
    const t = createTranslator({ language, address, digits });
    for (const message of messages) {
      const names = placeholdersIn(message.entry.en);
      for (const count of names.includes('count') ? ONE_COUNT_A_CATEGORY : [5]) {
        yield {
          key: message.key,
          text: t(message, Object.fromEntries(names.map((name) => [name, count]))),
        };
      }
    }
  }
}

const keysWhere = (items, isWrong) => [
  ...new Set([...items].filter(isWrong).map(({ key }) => key)),
];

test('there are messages, each with a key of its own', () => {
  expect(messages.length).toBeGreaterThan(150);
  expect(new Set(messages.map(({ key }) => key)).size).toBe(messages.length);
});

test.each(LANGUAGES)('every message renders whole in %s', (language) => {
  const isBroken = ({ key, text }) =>
    typeof text !== 'string' ||
    !text.trim() ||
    text.includes(key) ||
    /[{}]|missing|undefined/.test(text);
  expect(keysWhere(renderings(language), isBroken)).toEqual([]);
  expect(keysWhere(renderings(language, 'arabic'), ({ text }) => /\d/.test(text))).toEqual([]);
});

test('no voice drops a parameter, and every count has its six forms', () => {
  const besidesCount = (line) =>
    placeholdersIn(line)
      .filter((name) => name !== 'count')
      .join();
  const isWrong = ({ entry }) =>
    LANGUAGES.flatMap((language) => entry[language] ?? []).some(
      (line) =>
        besidesCount(line) !== besidesCount(entry.en) ||
        entry.en.includes('{count}') !== JSON.stringify(line).includes('"few"'),
    );
  expect(keysWhere(messages, isWrong)).toEqual([]);
});

test('Emirati has no word that belongs to another dialect', () => {
  const soundsForeign = ({ text }) =>
    withoutDirectionMarks(text)
      .replace(/\p{M}/gu, '')
      .split(/\P{L}+/u)
      .some((word) => FOREIGN.has(word) || FOREIGN.has(word.replace(/^و?(هال|بال|لل|ال)?/, '')));
  const formal = new Set(keysWhere(messages, ({ entry }) => entry.formal));
  expect(
    keysWhere(renderings('ae'), (line) => !formal.has(line.key) && soundsForeign(line)),
  ).toEqual([]);
  expect(keysWhere(renderings('gulf'), soundsForeign)).toContain('tea.tea');
});

test('Emirati is complete, and Gulf has the whole brewing path', () => {
  const { own, total } = coverage(messages, 'ae');
  expect(own).toBe(total);
  expect(
    keysWhere(messages, ({ key, entry }) => BREWING_PATH.test(key) && !entry.formal && !entry.gulf),
  ).toEqual([]);
});

test('the review sheet has every message, a row for each of its forms', () => {
  const { data } = Papa.parse(reviewSheet(messages), { header: true });
  expect(new Set(data.map(({ key }) => key)).size).toBe(messages.length);
  expect(data).toContainEqual({
    key: 'units.minutes',
    form: 'two',
    'English meaning': '{count} minutes',
    ae: 'دقيقتين',
    msa: 'دقيقتان',
    gulf: 'دقيقتين',
    correction: '',
  });
});
