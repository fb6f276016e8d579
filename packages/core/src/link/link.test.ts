import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cleanLine } from '../input/cleanText';
import { RANGES } from '../model/ranges';
import { SAMPLE_POT, SAMPLE_RECIPE } from '../testing/samples';
import { createTranslator } from '../text/translator';
import { DEFAULT_VOICE } from '../text/voice';
import { readLink } from './readLink';
import { sayInvitation } from './sayInvitation';
import { sayLinkFault } from './sayLinkFault';
import { writeLink } from './writeLink';

fc.configureGlobal({ seed: 8, numRuns: 1000 });

const t = createTranslator(DEFAULT_VOICE);
const fragmentOf = (recipe) => writeLink('', recipe).split('#')[1];
const SAMPLE = fragmentOf(SAMPLE_RECIPE);

const text = (maxLength) =>
  fc
    .string({ unit: 'binary', maxLength, size: 'max' })
    .map((name) => cleanLine(name.slice(0, maxLength)));
const hundredths = ({ min, max }) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const anyRecipe = fc.record({
  brandName: text(60).filter(Boolean),
  typeName: text(60).filter(Boolean),
  doseLabel: text(40),
  teaGPerL: hundredths(RANGES.teaGPerL),
  sugarGPerL: hundredths(RANGES.sugarGPerL),
  steepSec: fc.integer(RANGES.steepSec),
  milkMlPerL: fc.integer(RANGES.milkMlPerL),
  milkLeadSec: fc.integer(RANGES.milkLeadSec),
});

test('any dose comes back from its link, which needs no escaping', () => {
  fc.assert(
    fc.property(anyRecipe, (recipe) => {
      expect(fragmentOf(recipe)).toMatch(/^\d(\.?[\w-]){1,800}$/);
      expect(readLink(fragmentOf(recipe))).toEqual(recipe);
    }),
  );
});

test('a link carries no id and no note', () => {
  expect(fragmentOf({ ...SAMPLE_POT, doseId: 'mine', note: 'private' })).toBe(SAMPLE);
});

test.each(['', '…', '...', '.'])('a link cut off anywhere and followed by "%s" says so', (tail) => {
  const long = fragmentOf({ ...SAMPLE_RECIPE, brandName: 'ش'.repeat(60) });
  for (const fragment of [SAMPLE, long]) {
    for (let length = 2; length < fragment.length; length++) {
      expect(readLink(fragment.slice(0, length) + tail)).toEqual({ fault: 'cutOff' });
    }
  }
});

test('a link that lost any one character is refused', () => {
  for (let at = 0; at < SAMPLE.length; at++) {
    expect(readLink(SAMPLE.slice(0, at) + SAMPLE.slice(at + 1))).toHaveProperty('fault');
  }
});

test.each(['.', '،', '!؟', ')', '»', '*', '_', '%', '\u200F', '\u2069.', ' جرّبيها', '?utm=1', '/'])(
  'a link still opens with %j after it',
  (tail) => expect(readLink(SAMPLE + tail)).toEqual(SAMPLE_RECIPE),
);

test('invisible marks inside a link are ignored', () => {
  expect(readLink(`\u200E${SAMPLE.replaceAll('.', '.\u200B')}`)).toEqual(SAMPLE_RECIPE);
});

test.each([
  ['', 'cutOff'],
  ['1', 'cutOff'],
  ['top', 'damaged'],
  [SAMPLE.replace('1000', '-100'), 'damaged'],
  [SAMPLE.replace('U2Ft', '____'), 'damaged'],
  [`2${SAMPLE.slice(1)}`, 'newer'],
  [SAMPLE.padEnd(2049), 'tooLong'],
])('fault %#', (fragment, fault) => expect(readLink(fragment)).toEqual({ fault }));

test('a value out of range is refused, and named with its range', () => {
  const fault = readLink(fragmentOf({ ...SAMPLE_RECIPE, teaGPerL: 60.01 }));
  expect(fault).toEqual({ fault: 'badValue', field: 'teaGPerL', problem: 'outOfRange:2:60' });
  expect(sayLinkFault(t, fault)).toMatch(/الچاي.*2.*60/);
});

test('fuzzing: the reader gives a sayable fault or a clean dose within range', () => {
  const field = fc.oneof(fc.nat(30_000).map(String), fc.bigInt().map(String), fc.base64String());
  // The length is put right after the change, so that the checks behind it are reached.
  const resealed = fc.tuple(fc.nat(6), field).map(([at, value]) => {
    const body = SAMPLE.split('.').slice(0, -1).with(at, value).join('.');
    return `${body}.${body.length}`;
  });
  const dirtyName = fc
    .string({ unit: fc.constantFrom(...'ش \n\0\u202E\uD800a'), maxLength: 90, size: 'max' })
    .map((typeName) => fragmentOf({ ...SAMPLE_RECIPE, typeName }));
  const outcomes = new Set();

  fc.assert(
    fc.property(fc.oneof(resealed, dirtyName, fc.string({ unit: 'binary' })), (fragment) => {
      const read = readLink(fragment);
      outcomes.add(read.fault ?? 'read');
      if (read.fault) return void expect(sayLinkFault(t, read)).not.toMatch(/[a-z{]/);
      const { brandName, typeName, doseLabel, ...numbers } = read;
      for (const name of [brandName, typeName])
        expect(name).toMatch(/^[^\p{Cc}\p{Cs}\u202E]{1,60}$/u);
      for (const [key, value] of Object.entries(numbers)) {
        expect(value).toBeGreaterThanOrEqual(RANGES[key].min);
        expect(value).toBeLessThanOrEqual(RANGES[key].max);
      }
    }),
    { numRuns: 5000 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'badValue', 'damaged']));
});

test('the message is a whole recipe, with the link alone on its last line', () => {
  expect(sayInvitation(t, SAMPLE_RECIPE, 'LINK').replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'وزنتي حق Sample Tea · Red:',
    'الچاي 10 غ/لتر، الشكر 40 غ/لتر، 5 دقايق',
    'ومن هني نحسبها حق أي كمية ماي:',
    'LINK',
  ]);
});
