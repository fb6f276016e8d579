import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { readBackup } from '@tea/core/backup/readBackup';
import { readLink } from '@tea/core/link/readLink';

// People keep backups and links for years. These files are never written again.
const released = (name: string) => readFileSync(`tests/fixtures/release-1/${name}`, 'utf8');

test('a link from release 1 still opens', () => {
  expect(readLink(new URL(released('link.txt')).hash.slice(1))).toEqual({
    brandName: 'شاي الدار',
    typeName: 'چاي كرك',
    doseLabel: 'الصبح',
    teaGPerL: 21.38,
    sugarGPerL: 54,
    steepSec: 450,
    milkMlPerL: 250,
    milkLeadSec: 120,
  });
});

test('a backup from release 1 still opens', async () => {
  expect(await readBackup(released('backup.json'))).toMatchObject({
    exportedAt: Date.UTC(2026, 0, 2),
    settings: { sugarUnit: 'cubes', teaSpoonG: 3 },
    brands: [{ name: 'Sample Tea' }],
    types: [{ name: 'Red' }],
    doses: [{ teaGPerL: 9.5, sugarGPerL: 36, steepSec: 300, note: 'ويا الهيل' }],
    vessels: [{ name: 'دلّة أمي', ml: 1200 }],
    brews: [
      { waterMl: 750, teaG: 7.5, sugarG: 30, ratings: ['heavy', 'sweet'], very: ['heavy'] },
      { ratings: [], awaitsRating: true },
    ],
  });
});
