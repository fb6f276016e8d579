import { noticeStoppedRings, startTestRing } from '../../alertThunks';
import { firedAlerts, phone, waitingAlerts } from '../../services/testing/phone/phone';
import { finishSteep, silenceSteep } from '../../steepThunks';
import { minute, openApp, startEachAtNoon, stopSystemAlarm } from '../../testing/onThePhone';

startEachAtNoon();

const RINGING = { playing: true, loop: true, playsInSilentMode: true };
const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

test('two brews in a row both ring, with haptics and on silent, until they are stopped', async () => {
  const app = await openApp();
  for (let brew = 0; brew < 2; brew++) {
    phone.buzzes = 0;
    await app.start({ steepSec: 60 });
    await wait(59);
    expect(phone.speaker.playing).toBe(false);

    await wait(200);
    await app.comeBack();
    expect(phone.speaker).toEqual(RINGING);
    expect(phone.buzzes).toBeGreaterThan(100);
    expect(firedAlerts()).toMatchObject([{ repeats: true }]);

    await app.act(silenceSteep());
    expect(phone.speaker.playing).toBe(false);
    expect(phone.alerts.size).toBe(0);
  }
});

test('it rings in the foreground with every permission refused', async () => {
  Object.assign(phone, { notifications: 'denied', alarms: 'denied' });
  await (await openApp()).start({ steepSec: 60 });
  await wait(60);
  expect(phone.speaker).toEqual(RINGING);
});

test('"done now" does not ring', async () => {
  const app = await openApp();
  await app.start();
  await app.act(finishSteep());
  await wait(301);
  expect([phone.speaker.playing, phone.alerts.size]).toEqual([false, 0]);
});

test('stopping the system’s alarm stops the app’s ring too', async () => {
  const app = await openApp();
  await app.start({ steepSec: 60 });
  await wait(61);
  await stopSystemAlarm(firedAlerts()[0]);
  expect(app.state().steep.ringing).toBe(false);
  expect([phone.speaker.playing, phone.alerts.size]).toEqual([false, 0]);
});

test('a relaunch rings just after the end, but not long after it', async () => {
  await (await openApp()).start();
  jest.setSystemTime(minute(5.5));
  await openApp();
  expect(phone.speaker.playing).toBe(true);

  jest.setSystemTime(minute(60));
  await openApp();
  expect(phone.speaker.playing).toBe(false);
});

test('an alarm that was stopped while the app was closed stays stopped', async () => {
  await (await openApp()).start();
  jest.setSystemTime(minute(5.5));
  phone.alerts.clear();
  const app = await openApp();
  expect(phone.speaker.playing).toBe(false);

  await app.act(noticeStoppedRings());
  expect(app.state().steep).toMatchObject({ phase: 'done', ringing: false });
});

test('the test ring is a real alarm, stops by itself and leaves a steep alone', async () => {
  const app = await openApp();
  await app.start();
  await app.act(startTestRing({ title: 'Test', body: '', stop: 'Stop' }));
  await wait(5);
  expect(firedAlerts()).toMatchObject([{ title: 'Test', soundsOnSilent: true }]);
  expect(phone.speaker).toEqual(RINGING);

  await wait(20);
  expect([phone.speaker.playing, firedAlerts()]).toEqual([false, []]);
  expect(waitingAlerts()).toMatchObject([{ at: minute(5) }]);
});
