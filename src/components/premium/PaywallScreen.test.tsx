import { screen } from 'expo-router/testing-library';

import { storage } from '@/redux/services/storage';
import { prepareDevice } from '../testing/prepareDevice';
import { renderApp, tap } from '../testing/renderApp';

test('nothing can be bought until the plans have loaded, which a retry does', async () => {
  await prepareDevice();
  await renderApp('/log');
  await screen.findByTestId('unlock-log');
  const read = jest.spyOn(storage, 'read').mockRejectedValue(new Error('No store'));

  await tap('unlock-log');
  await screen.findByTestId('retry');
  expect(screen.getByTestId('purchase')).toBeDisabled();

  read.mockRestore();
  await tap('retry');
  await screen.findByTestId('plan-trial');
  expect(screen.getByTestId('purchase')).toBeEnabled();
});
