import { resolve } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const FILE = resolve('packages/core/src/text/probe.ts');
const PRELUDE = `import { defineMessages } from './defineMessages'; import { unitText } from './messages/units'; declare const t: import('./translator').Translator;`;

const RIGHT = [
  `t(unitText.grams, { amount: 1 });`,
  `defineMessages('a', { b: { en: '{n}', msa: '{n}', ae: '{n}' } });`,
];
const WRONG = [
  `t(unitText.noSuchKey);`,
  `t(unitText.grams);`,
  `t(unitText.grams, { grams: 1 });`,
  `t(unitText.minutes, { count: '2' });`,
  `defineMessages('a', { b: { en: 'No Emirati', msa: 'نص' } });`,
  `defineMessages('a', { b: { en: '{n}', msa: '{n}', ae: '{m}' } });`,
  `defineMessages('a', { b: { en: '{count}', msa: { one: 'x', other: 'y' }, formal: true } });`,
];

test('a missing key, voice or plural form, or a wrong parameter, fails the type check', () => {
  const lines = [PRELUDE, ...RIGHT, ...WRONG];
  const options = { strict: true, skipLibCheck: true, types: [], module: ts.ModuleKind.Preserve };
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => (resolve(file) === FILE ? lines.join('\n') : ts.sys.readFile(file));
  const program = ts.createProgram([FILE], options, host);
  const source = program.getSourceFile(FILE);

  const refused = program
    .getSemanticDiagnostics(source)
    .map(({ start }) => lines[source.getLineAndCharacterOfPosition(start).line]);
  expect([...new Set(refused)]).toEqual(WRONG);
});
