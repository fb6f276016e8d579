import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { withoutDirectionMarks } from '../input/cleanText';
import { RANGES } from '../model/ranges';
import { createTranslator } from '../text/translator';
import { DEFAULT_VOICE } from '../text/voice';
import { readBackup } from './readBackup';
import { sayBackupFault } from './sayBackupFault';
import { fileOf, sampleBackup } from './testing/sampleBackup';

const t = createTranslator(DEFAULT_VOICE);
const BACKUP = sampleBackup();
const FILE = fileOf(BACKUP);

function changed(change) {
  const json = JSON.parse(FILE);
  change(json);
  return JSON.stringify(json);
}

test.each([
  ['as written', FILE],
  ['with a byte order mark and Windows line ends', `\uFEFF${FILE.replaceAll('\n', '\r\n')}`],
  ['indented', JSON.stringify(JSON.parse(FILE), null, '\t')],
  ['with fields that this version does not know', changed((json) => (json.doses[0].colour = 1))],
])('a backup is read %s', async (_, text) => expect(await readBackup(text)).toEqual(BACKUP));

test('a dose whose type has not arrived yet is left out, so the file can still be read', async () => {
  const stray = { ...BACKUP.doses[0], id: crypto.randomUUID(), typeId: crypto.randomUUID() };
  expect(await readBackup(fileOf({ ...BACKUP, doses: [...BACKUP.doses, stray] }))).toEqual(BACKUP);
});

test('a file cut off anywhere says so', async () => {
  for (let length = 1; length < FILE.trim().length; length++) {
    expect(await readBackup(FILE.slice(0, length))).toEqual({ fault: 'cutOff' });
  }
});

test.each([
  ['empty', ' \n'],
  ['foreign', 'name,ml\nدلّة,1000'],
  ['foreign', '{"beans": [], "version": 1}'],
  ['foreign', 'null'],
  ['malformed', FILE.replace('"version":1,', '"version":1,,')],
  ['malformed', FILE.replace(/\}\n$/, ',}')],
  ['newer', changed((json) => (json.version = 2))],
  ['badField', changed((json) => delete json.brews)],
  ['badField', changed((json) => (json.settings.teaSpoonG = 0))],
  ['repeated', changed((json) => (json.vessels[0].id = json.brews[0].id))],
  ['orphan', changed((json) => (json.types = []))],
  ['orphan', changed((json) => (json.brands[0].deleted = true))],
])('fault %#: %s', async (fault, text) => expect(await readBackup(text)).toMatchObject({ fault }));

test('a bad value is named with its entry, field and range', async () => {
  const fault = await readBackup(changed((json) => (json.brews[1].waterMl = 9000)));
  expect(withoutDirectionMarks(sayBackupFault(t, fault)).split('\n')).toEqual([
    'الملف فيه غلط: التحضيرات، رقم 2.',
    'خانة waterMl: لازم يكون من 50 لين 5000.',
    'ما تغيّر شي.',
  ]);
});

test('a long log is checked in batches, with a pause after each', async () => {
  const onProgress = vi.fn();
  await readBackup(fileOf(sampleBackup(996)), onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('fuzzing: the reader gives a sayable fault, or only values that may be stored', async () => {
  const pathsIn = (value) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map((path) => [key, ...path]),
    ]);
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.integer({ min: -10, max: 7000 }),
    fc.string({ unit: fc.constantFrom(...'ش \0\u202E\uD800') }),
    fc.constant(undefined),
  );
  const withValue = fc
    .tuple(fc.constantFrom(...pathsIn(JSON.parse(FILE))), anyValue)
    .map(([path, value]) =>
      changed(
        (json) => (path.slice(0, -1).reduce((at, key) => at[key], json)[path.at(-1)] = value),
      ),
    );
  const spliced = fc
    .tuple(fc.nat(FILE.length), fc.nat(8), fc.string({ maxLength: 3 }))
    .map(([at, cut, text]) => FILE.slice(0, at) + text + FILE.slice(at + cut));
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.oneof(withValue, withValue, spliced, fc.json()), async (text) => {
      const read = await readBackup(text);
      outcomes.add(read.fault ?? 'read');
      if (read.fault) return void expect(sayBackupFault(t, read)).not.toMatch(/missing|\{/);
      expect(await readBackup(fileOf(read))).toEqual(read);
      expect(JSON.stringify(read)).not.toMatch(/\\u0000|\\ud800|\u202E/);
      for (const row of [...read.doses, ...read.brews]) {
        for (const key of ['teaGPerL', 'sugarGPerL']) {
          expect(row[key]).toBeGreaterThanOrEqual(RANGES[key].min);
          expect(row[key]).toBeLessThanOrEqual(RANGES[key].max);
        }
      }
    }),
    { seed: 8, numRuns: 4000 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['read', 'badField', 'malformed', 'foreign']),
  );
});
