import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';

import { selectMembership } from './accountSlice';
import { signOut } from './accountThunks';
import { selectChosenTea, selectTeas, selectVessels } from './bookSlice';
import { selectIsPremium } from './entitlementSlice';
import { undoLastChange } from './ratingThunks';
import { createDatabase } from './services/database/createDatabase';
import { selectRecords } from './services/database/records';
import { openTestSql } from './services/testing/openTestSql';
import { selectSettings } from './settingsSlice';
import { selectSteep } from './steepSlice';
import { launchTestStore } from './testing/launchTestStore';

const released = (name: string) => readFileSync(`tests/fixtures/release-1/${name}`);

test('a device that ran release 1 opens whole', async () => {
  for (const [key, fields] of Object.entries(JSON.parse(String(released('storage.json')))))
    await AsyncStorage.setItem(key, JSON.stringify(fields));
  const database = await createDatabase(await openTestSql(released('tea.db')));
  const { store } = await launchTestStore({ database, now: () => Date.UTC(2027, 0, 8) });
  const { dispatch, getState } = store;

  const tea = selectChosenTea(getState());
  expect(tea).toMatchObject({
    brand: { name: 'شاي الدار' },
    type: { name: 'چاي كرك' },
    dose: { label: 'الصبح', teaGPerL: 21.38, sugarGPerL: 54, milkMlPerL: 250, note: 'ويا الهيل' },
  });
  expect(await database.read((sql) => selectRecords(sql, 'brews', 'unsynced = 1'))).toMatchObject([
    { waterMl: 750, teaG: 16.9, sugarG: 45, ratings: ['heavy', 'sweet'], very: ['heavy'] },
  ]);
  expect(selectVessels(getState()).at(-1)).toMatchObject({ name: 'دلّة أمي', ml: 1200 });
  expect(selectSteep(getState())).toMatchObject({ phase: 'paused', remainingMs: 350_000 });
  expect(selectSettings(getState())).toMatchObject({
    language: 'gulf',
    address: 'woman',
    digits: 'arabic',
    sugarUnit: 'cubes',
    teaSpoonG: 3,
  });
  expect(selectIsPremium(getState())).toBe(true);
  expect(selectMembership(getState()).account.email).toBe('maryam@example.com');

  await dispatch(undoLastChange(tea.dose.id));
  expect(selectChosenTea(getState()).dose).toMatchObject({ teaGPerL: 22.5, sugarGPerL: 60 });
  await dispatch(signOut());
  expect(selectTeas(getState())).toMatchObject([{ brand: { name: 'Sample Tea' } }]);
});
