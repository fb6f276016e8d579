import { expect, test } from 'vitest';

import { cleanLine, cleanParagraph } from './cleanText';

test('a name loses control and direction characters, and keeps its emoji', () => {
  expect(cleanLine(' \u202Eشاي\u0000\n\tالدار\u2069 \uD83D 🫖 ')).toBe('شاي الدار 🫖');
});

test('a note keeps its lines', () => {
  expect(cleanParagraph('هيل\r\nزعفران\u0007\n')).toBe('هيل\nزعفران');
});
