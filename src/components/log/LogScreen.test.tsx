import { screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '@/redux/services/database/types';
import { prepareDevice } from '../testing/prepareDevice';
import { renderApp, tap } from '../testing/renderApp';

test('a log that cannot be read is not called empty, and is read on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await prepareDevice({ premium: true });
  await renderApp('/book');
  await screen.findByTestId('open-log');
  const file = await openDatabaseAsync(DATABASE_NAME);
  const read = jest.spyOn(file, 'getAllAsync').mockRejectedValue(new Error('Disk error'));

  await tap('open-log');
  await screen.findByTestId('retry');
  expect(screen.queryByTestId('log-empty')).toBeNull();

  read.mockRestore();
  await tap('retry');
  await screen.findByTestId('log-empty');
});
