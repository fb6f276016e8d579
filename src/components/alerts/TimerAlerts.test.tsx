import { act, screen, waitFor } from 'expo-router/testing-library';

import { firedAlerts, phone } from '@/redux/services/testing/phone/phone';
import { openSystemAlert } from '@/redux/testing/onThePhone';
import { prepareDevice } from '../testing/prepareDevice';
import { renderApp, tap } from '../testing/renderApp';

const option = () => screen.getByTestId('lock-screen-timer');

async function startAndSeeTimer() {
  await tap('start-brew');
  await screen.findByTestId('pause');
}

async function cancel() {
  await tap('cancel', 'confirm');
  await screen.findByTestId('start-brew');
  await waitFor(() => expect(phone.countdown).toBeNull());
}

beforeEach(() => prepareDevice());

test('acceptance 6: after 4 free uses, the 5th timer is on the lock screen and the 6th shows the option disabled', async () => {
  await renderApp();
  await tap('lock-screen-timer');
  await waitFor(() => expect(option()).toBeChecked());
  for (let use = 1; use <= 4; use++) {
    await startAndSeeTimer();
    await cancel();
  }
  expect(option()).toHaveTextContent(/باقي مرة وحدة ببلاش من 5/);

  await startAndSeeTimer();
  await waitFor(() => expect(phone.countdown).toMatchObject({ paused: false }));
  expect(option()).toBeChecked();
  await cancel();

  await startAndSeeTimer();
  expect(option()).toBeDisabled();
  expect(option()).not.toBeChecked();
  await waitFor(() => expect(phone.alerts.size).toBe(1));
  expect(phone.countdown).toBeNull();

  await tap('unlock-lock-screen-timer');
  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
});

test('on Timer the option acts on the running steep, and going back and forth costs one use', async () => {
  await renderApp();
  await startAndSeeTimer();
  for (const shown of [true, false, true]) {
    await tap('lock-screen-timer');
    await waitFor(() => expect(phone.countdown !== null).toBe(shown));
  }
  expect(option()).toHaveTextContent(/باقي 4 مرات/);
});

test('Timer warns when alarms are refused, until that is mended', async () => {
  phone.alarms = 'denied';
  await renderApp();
  await startAndSeeTimer();
  expect(await screen.findByTestId('alert-warning')).toHaveTextContent(/إشعار عادي/);

  phone.alarms = 'granted';
  await tap('mend-alerts');
  await waitFor(() => expect(screen.queryByTestId('alert-warning')).toBeNull());
});

test('a tap on a reminder opens Timer, and one on the end stops the ring and opens Rate', async () => {
  phone.alarms = 'denied';
  await renderApp();
  await startAndSeeTimer();
  await tap('extend', 'back');
  await waitFor(() => expect(phone.alerts.size).toBe(2));

  jest.setSystemTime(Date.now() + 302_000);
  await act(() => openSystemAlert(firedAlerts()[0]));
  expect(await screen.findByTestId('pause')).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 60_000);
  await act(() => openSystemAlert(firedAlerts()[1]));
  expect(await screen.findByTestId('save-rating')).toBeOnTheScreen();
  expect([phone.speaker.playing, phone.alerts.size]).toEqual([false, 0]);

  await tap('skip-rating');
  expect(await screen.findByTestId('start-brew')).toBeOnTheScreen();
});
