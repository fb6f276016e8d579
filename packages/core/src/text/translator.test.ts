import { expect, test } from 'vitest';

import '../testing/asOnHermes';
import { sayMeasure } from '../dosing/sayMeasure';
import { withoutDirectionMarks as plain } from '../input/cleanText';
import { sayDateTime } from './dates';
import { defineMessages } from './defineMessages';
import { sayDuration } from './sayDuration';
import { createTranslator } from './translator';
import { DEFAULT_VOICE } from './voice';

const voice = (language, rest = {}) => createTranslator({ ...DEFAULT_VOICE, language, ...rest });

const sample = defineMessages('sample', {
  pour: { en: 'Pour', msa: { neutral: 'نسكب', woman: 'اسكبي', man: 'اسكب' }, ae: 'صبّة' },
  pair: { en: '{name}: {amount}', msa: '{name} ثم {amount}', formal: true },
});

test('Gulf falls back to Standard, in the same form of address, and never to Emirati', () => {
  expect(voice('gulf', { address: 'woman' })(sample.pour)).toBe('اسكبي');
  expect(voice('ae', { address: 'woman' })(sample.pour)).toBe('صبّة');
});

test('a user’s text stays as typed, and is isolated', () => {
  expect(
    voice('ae', { digits: 'arabic' })(sample.pair, { name: '{amount} $& 100', amount: 7.5 }),
  ).toBe('\u2068{amount} $& 100\u2069 ثم ٧٫٥');
});

test.each([
  ['msa', 120, 'alone', 'دقيقتان'],
  ['msa', 120, 'governed', 'دقيقتين'],
  ['ae', 120, 'alone', 'دقيقتين'],
  ['ae', 90, 'alone', 'دقيقة ونص'],
  ['msa', 315, 'alone', '5 دقائق وربع'],
  ['gulf', 680, 'alone', '11 دقيقة و20 ثانية'],
  ['ae', 5, 'alone', '5 ثواني'],
  ['ae', 9010, 'alone', 'ساعتين ونص'],
])('in %s, %d s %s is said as %s', (language, seconds, form, said) => {
  expect(plain(sayDuration(voice(language), seconds, form))).toBe(said);
});

test.each([
  ['gulf', 3.8, 'teaspoons', 'ملعقة ونص'],
  ['ae', 5, 'teaspoons', 'قفشتين'],
  ['msa', 1.2, 'teaspoons', 'نصف ملعقة صغيرة'],
  ['ae', 0.5, 'teaspoons', 'أقل من نص قفشة'],
  ['msa', 7.5, 'bags', '3 أكياس'],
  ['msa', 30, 'cubes', '12 مكعبًا'],
])('in %s, %d g in %s of 2.5 g is %s', (language, grams, unit, said) => {
  expect(plain(sayMeasure(voice(language), grams, unit, 2.5))).toBe(said);
});

test('numbers, clocks and dates all follow the chosen digits', () => {
  const said = (t) => [
    t.number(7.5),
    t.clock(65),
    sayDateTime(t, new Date(2027, 0, 7, 16, 5).getTime()),
  ];
  expect(said(voice('ae'))).toEqual(['7.5', '1:05', '7 يناير 2027، 4:05 م']);
  expect(said(voice('ae', { digits: 'arabic' }))).toEqual(['٧٫٥', '١:٠٥', '٧ يناير ٢٠٢٧، ٤:٠٥ م']);
});
