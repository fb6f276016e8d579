import { runHeadlessTask } from '../testing/phone/androidModules';
import { phone, waitingAlerts } from '../testing/phone/phone';
import { createDeviceServices } from './createDeviceServices';

const { notifications, lockScreen } = createDeviceServices();

const scheduleEnd = (body = 'Red') =>
  notifications.schedule(Date.now() + 600_000, 'end', { title: 'Ready', body, stop: 'Stop' });

test('Stop ends the alarm with the app closed', async () => {
  const id = await scheduleEnd();
  const stopPressed = { type: 2, detail: { notification: { id } } };
  await runHeadlessTask('app.notifee.notification-event', stopPressed);
  expect(phone.alerts.size).toBe(0);
});

test('a tea’s name is not read as HTML', async () => {
  await scheduleEnd('<b>Mint & co');
  expect(waitingAlerts()[0].body).toBe('&lt;b>Mint &amp; co');
});

test.each(['alarms', 'notifications'])(
  'refused %s lead to their own settings page',
  async (name) => {
    phone[name] = 'denied';
    await notifications.openSettings();
    expect(phone.openedSettings).toEqual([name]);
  },
);

test('the countdown is ongoing, shows on the lock screen and removes itself at the end', async () => {
  jest.useFakeTimers();
  await lockScreen.show({ title: 'Steeping', teaName: 'Red', endsAt: Date.now() + 300_000 });
  expect(phone.countdown.android).toMatchObject({
    ongoing: true,
    visibility: 1,
    chronometerDirection: 'down',
    timeoutAfter: 300_000,
  });
  expect(await notifications.list()).toEqual([]);
});
