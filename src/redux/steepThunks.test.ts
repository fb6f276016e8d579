import { SAMPLE_POT } from '@tea/core/testing/samples';
import { selectRecords } from './services/database/records';
import { selectSteep } from './steepSlice';
import {
  catchUpSteep,
  clearSteep,
  extendSteep,
  finishSteep,
  pauseSteep,
  resumeSteep,
  startSteep,
} from './steepThunks';
import { launchTestStore } from './testing/launchTestStore';

const START = Date.UTC(2026, 2, 1, 12);
const at = (seconds) => START + seconds * 1000;

beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function launchAt(seconds) {
  jest.setSystemTime(at(seconds));
  const { store, services } = await launchTestStore();
  return {
    dispatch: store.dispatch,
    steep: () => selectSteep(store.getState()),
    brews: () => services.database.read((sql) => selectRecords(sql, 'brews', 'TRUE')),
  };
}

async function launchAndStart() {
  const app = await launchAt(0);
  await app.dispatch(startSteep(SAMPLE_POT));
  return app;
}

test('the store does not change while the tea steeps, and ends the steep on time', async () => {
  const app = await launchAndStart();
  const running = app.steep();
  await jest.advanceTimersByTimeAsync(299_999);
  expect(app.steep()).toBe(running);
  await jest.advanceTimersByTimeAsync(1);
  expect(await app.brews()).toMatchObject([{ id: running.brewId, steepSec: 300 }]);
  expect(app.steep()).toMatchObject({ phase: 'done', ringing: true });
});

test('a running steep keeps its deadline over a relaunch', async () => {
  await launchAndStart();
  expect((await launchAt(100)).steep()).toMatchObject({ phase: 'running', endsAt: at(300) });
});

test('a paused steep keeps its remainder over a relaunch a day later', async () => {
  const app = await launchAndStart();
  jest.setSystemTime(at(100));
  await app.dispatch(pauseSteep());
  const later = await launchAt(86_400);
  await later.dispatch(resumeSteep());
  expect(later.steep()).toMatchObject({ phase: 'running', endsAt: at(86_600) });
});

test('a steep that ended while the app was dead is recorded once, however many launches follow', async () => {
  await launchAndStart();
  await launchAt(1000);
  const app = await launchAt(2000);
  expect(app.steep()).toMatchObject({ phase: 'done', endedAt: at(300) });
  expect(await app.brews()).toMatchObject([{ brewedAt: at(300), updatedAt: at(1000) }]);
});

test('a clock set back an hour costs at most one full steep', async () => {
  const app = await launchAndStart();
  jest.setSystemTime(at(-3600));
  await jest.advanceTimersByTimeAsync(302_000);
  expect(await app.brews()).toMatchObject([{ steepSec: 300 }]);
});

test('the log keeps added minutes and an early end, even after a double tap', async () => {
  const app = await launchAndStart();
  await app.dispatch(extendSteep());
  jest.setSystemTime(at(330));
  await Promise.all(
    [finishSteep(), finishSteep(), catchUpSteep()].map((step) => app.dispatch(step)),
  );
  expect(await app.brews()).toMatchObject([{ plannedSteepSec: 300, steepSec: 330 }]);
});

test('a cancelled steep leaves nothing behind', async () => {
  await (await launchAndStart()).dispatch(clearSteep());
  const app = await launchAt(1000);
  expect(app.steep()).toBeNull();
  expect(await app.brews()).toEqual([]);
});

test('starting over a steep whose end was not yet noticed still records it', async () => {
  const app = await launchAndStart();
  const { brewId } = app.steep();
  jest.setSystemTime(at(400));
  await app.dispatch(startSteep(SAMPLE_POT));
  expect(await app.brews()).toMatchObject([{ id: brewId }]);
  expect(app.steep()).toMatchObject({ phase: 'running', endsAt: at(700) });
});
