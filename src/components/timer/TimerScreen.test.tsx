import { clearAllListeners } from '@reduxjs/toolkit';
import { requireNativeModule } from 'expo';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { SAMPLE_POT } from '@tea/core/testing/samples';
import { startSteep } from '@/redux/steepThunks';
import { launchTestStore } from '@/redux/testing/launchTestStore';
import { renderApp, tap } from '../testing/renderApp';

const timeLeft = () => screen.getByTestId('time-left', { includeHiddenElements: true });
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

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

test('the screen is kept awake only while the steep runs', async () => {
  const locks = new Set();
  Object.assign(requireNativeModule('ExpoKeepAwake'), {
    activate: async (tag) => locks.add(tag),
    deactivate: async (tag) => locks.delete(tag),
  });
  await relaunchOnTimer();
  expect(locks.size).toBe(1);
  await tap('pause');
  await waitFor(() => expect(locks.size).toBe(0));
  await tap('resume');
  await waitFor(() => expect(locks.size).toBe(1));
  await tap('finish');
  await waitFor(() => expect(locks.size).toBe(0));
});
