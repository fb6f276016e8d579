import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { sampleBackup } from '../backup/testing/sampleBackup';
import { createTranslator } from '../text/translator';
import { DEFAULT_VOICE } from '../text/voice';
import { writeCsvBatch, writeLogCsv } from './logCsv';

const t = createTranslator({ ...DEFAULT_VOICE, digits: 'arabic' });
const [BREW] = sampleBackup().brews;

const csvOf = (...changes) =>
  writeLogCsv(
    t,
    changes.map((change) => writeCsvBatch(t, [{ ...BREW, ...change }])),
  );
const rowsOf = (csv) => Papa.parse(csv, { skipEmptyLines: true }).data;

test('the table is marked as UTF-8, with Arabic words and Latin numbers', () => {
  const csv = csvOf({
    brewedAt: new Date(2026, 0, 2, 17, 5).getTime(),
    brandName: 'شاي "الدار", فاخر',
    ratings: ['heavy', 'sweet'],
    very: ['heavy'],
  });
  const [header, row] = rowsOf(csv);
  expect(csv.startsWith('\uFEFFالتاريخ,')).toBe(true);
  expect(header).toHaveLength(row.length);
  expect(row.join('|')).toBe(
    '2026-01-02 17:05|شاي "الدار", فاخر|Red||750|7.5|30|0|300|ثجيل وايد، شكره زايد|',
  );
});

test('a name that looks like a formula stays text', () => {
  const names = ['=1+1', '+971', '-كرك', '@tea'];
  const [, ...rows] = rowsOf(csvOf(...names.map((typeName) => ({ typeName }))));
  expect(rows.map((row) => row[2])).toEqual(names.map((name) => `'${name}`));
});
