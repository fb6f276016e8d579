import { expect, test } from 'vitest';

import { sayDateTime } from './dates';
import { createTranslator } from './translator';
import { DEFAULT_VOICE } from './voice';

test.each([
  [0, '12:05 ص'],
  [11, '11:05 ص'],
  [12, '12:05 م'],
  [16, '4:05 م'],
])('hour %i is said as %s', (hour, said) => {
  const at = new Date(2026, 0, 9, hour, 5).getTime();
  expect(sayDateTime(createTranslator(DEFAULT_VOICE), at)).toBe(`9 يناير 2026، ${said}`);
});
