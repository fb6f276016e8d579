import { selectLockScreenRefused, selectLockTimerUsesLeft } from '../../alertsSlice';
import { entitlementChanged } from '../../entitlementSlice';
import { phone } from '../../services/testing/phone/phone';
import { changeSettings } from '../../settingsSlice';
import { clearSteep, extendSteep, pauseSteep, resumeSteep } from '../../steepThunks';
import { minute, openApp, startEachAtNoon } from '../../testing/onThePhone';

startEachAtNoon();

async function optIn() {
  const app = await openApp();
  await app.act(changeSettings({ lockScreenTimer: true }));
  return app;
}

test('it is opt-in', async () => {
  const app = await openApp();
  await app.start();
  expect([phone.countdown, selectLockTimerUsesLeft(app.state())]).toEqual([null, 5]);
});

test('it follows pause, resume, extension, a relaunch and cancel, all for one use', async () => {
  let app = await optIn();
  await app.start();
  expect(phone.countdown).toMatchObject({ endsAt: minute(5), paused: false });

  jest.setSystemTime(minute(1));
  await app.act(pauseSteep());
  expect(phone.countdown.paused).toBe(true);
  expect(JSON.stringify(phone.countdown)).toContain('4:00');

  jest.setSystemTime(minute(3));
  app = await openApp();
  await app.act(resumeSteep());
  await app.act(extendSteep());
  expect(phone.countdown).toMatchObject({ endsAt: minute(8), paused: false });

  await app.act(clearSteep());
  expect([phone.countdown, selectLockTimerUsesLeft(app.state())]).toEqual([null, 4]);
});

test('a use counts only once the countdown really shows', async () => {
  phone.allowsCountdown = false;
  const app = await optIn();
  await app.start();
  expect(selectLockScreenRefused(app.state())).toBe(true);
  expect([app.state().steep.lockScreen, selectLockTimerUsesLeft(app.state())]).toEqual([
    'wanted',
    5,
  ]);

  phone.allowsCountdown = true;
  await app.comeBack();
  expect([app.state().steep.lockScreen, selectLockTimerUsesLeft(app.state())]).toEqual([
    'started',
    4,
  ]);
});

test('premium spends no free use', async () => {
  const app = await optIn();
  await app.act(entitlementChanged(await app.services.billing.purchase('trial')));
  for (let steep = 0; steep < 7; steep++) await app.start();
  expect(phone.countdown).not.toBeNull();
  expect(selectLockTimerUsesLeft(app.state())).toBe(5);
});
