import fc from 'fast-check';
import { Platform } from 'react-native';

import { withoutDirectionMarks } from '@tea/core/input/cleanText';
import { selectAlertStatus } from '../../alertsSlice';
import { mendAlerts } from '../../alertThunks';
import { createRecordingNotifications } from '../../services/testing/createRecordingNotifications';
import { firedAlerts, phone, waitingAlerts } from '../../services/testing/phone/phone';
import { changeSettings } from '../../settingsSlice';
import { clearSteep, extendSteep, finishSteep, pauseSteep, resumeSteep } from '../../steepThunks';
import { minute, openApp, settle, startEachAtNoon } from '../../testing/onThePhone';

startEachAtNoon();

const titles = () => waitingAlerts().map(({ title }) => withoutDirectionMarks(title));

test('acceptance 4: 12 minutes on a silent phone give reminders at 5 and 10, and an alarm at 12', async () => {
  await (await openApp()).start({ steepSec: 720 });

  // The clock jumps, so none of the app's code runs: it is in the background, or killed.
  jest.setSystemTime(minute(12) - 1);
  expect(firedAlerts()).toMatchObject([
    { at: minute(5), exact: true },
    { at: minute(10), exact: true },
  ]);
  expect(waitingAlerts()).toMatchObject([
    { at: minute(12), exact: true, soundsOnSilent: true, repeats: true, sound: 'tea_ready.wav' },
  ]);
});

test('alerts say the time left and the milk, and follow a change of voice and digits', async () => {
  const app = await openApp();
  await app.start({ steepSec: 720, milkMlPerL: 400, milkLeadSec: 180 });
  expect(titles()).toEqual([
    'باقي 7 دقايق',
    'نحطّ الحليب الحين: 300 مل',
    'باقي دقيقتين',
    'الچاي زاهب',
  ]);
  expect(waitingAlerts()[1].at).toBe(minute(9));

  await app.act(changeSettings({ language: 'msa', digits: 'arabic' }));
  expect(titles()).toEqual([
    'المتبقّي ٧ دقائق',
    'نضيف الحليب الآن: ٣٠٠ مل',
    'المتبقّي دقيقتان',
    'الشاي جاهز',
  ]);
});

test.each([0, 300, 900])(
  'milk %i s before the end of 5 minutes has no alert of its own',
  async (milkLeadSec) => {
    await (await openApp()).start({ milkMlPerL: 400, milkLeadSec });
    expect(waitingAlerts()).toMatchObject([{ at: minute(5) }]);
  },
);

test('a reminder that is less than a second away is kept', async () => {
  const app = await openApp();
  jest.setSystemTime(minute(0) + 900);
  await app.start({ steepSec: 600 });
  jest.setSystemTime(minute(5) + 899);
  await app.comeBack();
  expect(waitingAlerts()).toHaveLength(2);
  expect(selectAlertStatus(app.state())).toBe('granted');
});

test('the first Start asks for permission, and the steep does not wait for the answer', async () => {
  let answer;
  Object.assign(phone, { notifications: 'unasked', alarms: 'unasked' });
  phone.answer = new Promise((resolve) => (answer = resolve));
  const app = await openApp();
  expect(phone.prompts).toBe(0);

  await app.start();
  expect(phone.prompts).toBe(1);
  expect(app.state().steep.endsAt).toBe(minute(5));

  jest.setSystemTime(minute(1));
  answer('granted');
  await settle();
  expect(waitingAlerts()).toMatchObject([{ at: minute(5), soundsOnSilent: true }]);
  expect(selectAlertStatus(app.state())).toBe('granted');
});

test('with alarms refused a normal notification stands in, until they are allowed', async () => {
  phone.alarms = 'denied';
  const app = await openApp();
  await app.start();
  const lesser = Platform.select({
    ios: { soundsOnSilent: false, interruptionLevel: 'timeSensitive' },
    android: { exact: false },
  });
  expect(waitingAlerts()).toMatchObject([{ at: minute(5), sound: 'tea_ready.wav', ...lesser }]);
  expect(selectAlertStatus(app.state())).toBe('noAlarm');

  phone.alarms = 'granted';
  await app.comeBack();
  expect(waitingAlerts()).toMatchObject([{ at: minute(5), exact: true, soundsOnSilent: true }]);
  expect(selectAlertStatus(app.state())).toBe('granted');
});

test('a failure to schedule is shown, and can be tried again', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  phone.schedulingFails = true;
  const app = await openApp();
  await app.start();
  expect(selectAlertStatus(app.state())).toBe('failed');

  phone.schedulingFails = false;
  await app.act(mendAlerts());
  expect(selectAlertStatus(app.state())).toBe('granted');
  expect(waitingAlerts()).toHaveLength(1);
  log.mockRestore();
});

const steps = fc.array(
  fc.oneof(
    fc.record({ name: fc.constant('start'), sec: fc.constantFrom(60, 290, 300, 600, 720, 3570) }),
    fc.record({ name: fc.constant('wait'), sec: fc.constantFrom(1, 59, 240, 300, 700) }),
    {
      weight: 3,
      arbitrary: fc.record({
        name: fc.constantFrom(
          'pause',
          'resume',
          'resume',
          'extend',
          'extend',
          'relaunch',
          'cancel',
          'finish',
        ),
      }),
    },
  ),
  { minLength: 8, maxLength: 20 },
);

/** A stopwatch that shares no code with the app. */
function afterStep(watch, { name, sec }) {
  if (name === 'start') return { total: sec, elapsed: 0, running: true };
  if (!watch || name === 'cancel' || name === 'finish') return null;
  if (name === 'pause' || name === 'resume') return { ...watch, running: name === 'resume' };
  if (name === 'extend' && watch.total + 60 <= 3600) return { ...watch, total: watch.total + 60 };
  if (name !== 'wait' || !watch.running) return watch;
  return watch.elapsed + sec < watch.total ? { ...watch, elapsed: watch.elapsed + sec } : null;
}

function dueOn(watch) {
  if (!watch?.running) return [];
  const marks = [];
  for (let mark = 300; mark < watch.total; mark += 300)
    if (mark > watch.elapsed) marks.push([mark - watch.elapsed, 'reminder']);
  return [...marks, [watch.total - watch.elapsed, 'end']];
}

const THUNKS = {
  pause: pauseSteep,
  resume: resumeSteep,
  extend: extendSteep,
  cancel: clearSteep,
  finish: finishSteep,
};

test.each(['real', 'recording'])(
  'any sequence of steps leaves exactly the right alerts with the %s service',
  async (version) => {
    const recording = createRecordingNotifications();
    const overrides = version === 'real' ? {} : { notifications: recording };
    const held = () =>
      version === 'real'
        ? waitingAlerts().map(({ at, repeats }) => ({ at, kind: repeats ? 'end' : 'reminder' }))
        : [...recording.scheduled.values()];
    const pending = () =>
      held()
        .map(({ at, kind }) => [(at - Date.now()) / 1000, kind])
        .filter(([inSec]) => inSec > 0)
        .sort(([first], [second]) => first - second);
    let app = await openApp(overrides);

    const property = fc.asyncProperty(steps, async (sequence) => {
      let watch = null;
      await app.act(clearSteep());
      for (const step of sequence) {
        if (step.name === 'start') await app.start({ steepSec: step.sec });
        else if (step.name === 'wait') jest.setSystemTime(Date.now() + step.sec * 1000);
        else if (step.name === 'relaunch') app = await openApp(overrides);
        else await app.act(THUNKS[step.name]());
        watch = afterStep(watch, step);
        expect(pending()).toEqual(dueOn(watch));
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  },
);

test('taps that come faster than the system answers leave only the last state’s alerts', async () => {
  const app = await openApp();
  await app.start({ steepSec: 540 });
  const taps = [pauseSteep, resumeSteep, extendSteep, pauseSteep, extendSteep, resumeSteep];
  await app.act((dispatch) => Promise.all(taps.map((step) => dispatch(step()))));
  expect(waitingAlerts().map(({ at }) => at)).toEqual([minute(5), minute(10), minute(11)]);
});
