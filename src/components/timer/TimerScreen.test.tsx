import { clearAllListeners } from '@reduxjs/toolkit';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { SAMPLE_POT } from '@tea/core/testing/samples';
import { startSteep } from '@/redux/steepThunks';
import { launchTestStore } from '@/redux/testing/launchTestStore';
import { renderApp, tap } from '../testing/renderApp';

const timeLeft = () => screen.getByTestId('time-left', { includeHiddenElements: true });

function wait(seconds) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function relaunchOnTimer() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { store } = await launchTestStore();
  await store.dispatch(startSteep({ ...SAMPLE_POT, steepSec: 120 }));
  store.dispatch(clearAllListeners());
  await renderApp('/timer');
  await screen.findByTestId('teapot');
}

test('a screen reader hears the minutes while the digits count the seconds, and the end opens Rate', async () => {
  await relaunchOnTimer();
  await wait(25);
  expect(timeLeft()).toHaveTextContent(/^1:3\d$/);
  expect(screen.queryByTestId('time-left')).toBeNull();
  expect(screen.getByTestId('minutes-left')).toHaveTextContent(/دقيقتين/);
  await wait(40);
  expect(screen.getByTestId('minutes-left')).toHaveTextContent(/دقيقة/);

  await wait(60);
  await tap('stop-ring');
  await waitFor(() => expect(screen.queryByTestId('stop-ring')).toBeNull());
  expect(screen.getByTestId('ready-banner')).toBeOnTheScreen();
});
