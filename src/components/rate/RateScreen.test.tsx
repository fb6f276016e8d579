import { act, screen, waitFor } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFile } from '@/redux/services/database/databaseFile';
import { selectRecords } from '@/redux/services/database/records';
import { DATABASE_NAME } from '@/redux/services/database/types';
import { prepareDevice } from '../testing/prepareDevice';
import { fill, renderApp, tap } from '../testing/renderApp';

const expectTeaGrams = (grams) =>
  waitFor(() => expect(screen.getByTestId('tea-grams')).toHaveTextContent(grams));

async function brewAndChooseHeavy() {
  await prepareDevice();
  await renderApp();
  await tap('start-brew', 'finish');
  await screen.findByTestId('save-rating', {}, { timeout: 5000 });
  await tap('chip-heavy');
}

test('acceptance 5: a whole brew rated "heavy" leaves 9.5 g/L and one entry, also after a relaunch', async () => {
  await renderApp();
  await tap('onboarding-next', 'onboarding-next', 'add-first-tea');
  await fill({ brand: 'Sample Tea', type: 'Red', tea: '10', sugar: '40' });
  await tap('save-dose');
  await fill({ water: '1000' });
  await tap('start-brew');
  await screen.findByTestId('pause');

  jest.setSystemTime(Date.now() + 300_000);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await tap('chip-heavy', 'save-rating');
  await expectTeaGrams('9.5');

  screen.unmount();
  await renderApp();
  await expectTeaGrams('9.5');
  const database = await databaseFile.open();
  expect(await database.read((sql) => selectRecords(sql, 'brews', 'TRUE'))).toMatchObject([
    { waterMl: 1000, teaG: 10, sugarG: 40, steepSec: 300, ratings: ['heavy'] },
  ]);
});

test('Save is greyed while it stores, and after a failure works again with the same answers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await brewAndChooseHeavy();
  let fail;
  const slowWrite = new Promise((_, reject) => (fail = reject));
  jest.spyOn(await openDatabaseAsync(DATABASE_NAME), 'runAsync').mockReturnValueOnce(slowWrite);

  await tap('save-rating');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByTestId('save-rating')).toBeDisabled();

  await act(async () => fail(new Error('The disk is full')));
  await screen.findByTestId('notice');
  await tap('save-rating');
  await expectTeaGrams('9.5');
});

test('a brew that was rated meanwhile closes without saying that this rating was saved', async () => {
  await brewAndChooseHeavy();
  const file = await openDatabaseAsync(DATABASE_NAME);
  await file.execAsync(`UPDATE brews SET ratings = '["light"]', awaitsRating = 0`);

  await tap('save-rating');
  await expectTeaGrams('10');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByTestId('notice')).not.toBeOnTheScreen();
});
