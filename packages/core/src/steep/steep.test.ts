import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAMPLE_POT } from '../testing/samples';
import { brewOf } from './brewOf';
import {
  canExtend,
  caughtUp,
  extended,
  finished,
  paused,
  remainingMs,
  resumed,
  silenced,
  started,
} from './steep';

const START = Date.UTC(2026, 2, 1, 12);
const at = (seconds) => START + seconds * 1000;
const start = (pot = {}) =>
  started({ brewId: 'brew', pot: { ...SAMPLE_POT, ...pot }, lockScreen: 'off' }, START);

test('a pause keeps the remainder for as long as it lasts', () => {
  const held = paused(start(), at(100));
  expect(remainingMs(held, at(9000))).toBe(200_000);
  expect(resumed(held, at(9000))).toMatchObject({ phase: 'running', endsAt: at(9200) });
});

test('a repeated step changes nothing', () => {
  const running = start();
  const held = paused(running, at(1));
  const quiet = silenced(finished(running, at(300)));
  expect(resumed(running, at(2))).toBe(running);
  expect(paused(held, at(2))).toBe(held);
  for (const step of [paused, resumed, extended, finished, silenced, caughtUp])
    expect(step(quiet, at(400))).toBe(quiet);
});

test('an end that is found late is dated at the deadline, and rings', () => {
  expect(caughtUp(start(), at(5000))).toMatchObject({
    phase: 'done',
    endedAt: at(300),
    totalSec: 300,
    ringing: true,
  });
});

test('ending early does not ring, and the brew keeps the time really steeped', () => {
  const done = finished(resumed(paused(start(), at(100)), at(500)), at(520));
  expect(done.ringing).toBe(false);
  expect(brewOf(done, at(521))).toMatchObject({
    plannedSteepSec: 300,
    steepSec: 120,
    brewedAt: at(520),
    teaG: 7.5,
    sugarG: 30,
    ratings: [],
  });
});

test('minutes can be added up to an hour', () => {
  const hour = extended(start({ steepSec: 3540 }), at(10));
  expect(hour).toMatchObject({ totalSec: 3600, endsAt: at(3600) });
  expect(canExtend(hour)).toBe(false);
  expect(extended(hour, at(11))).toBe(hour);
});

test('whatever the steps and the clock do, the time left stays within the steep', () => {
  const move = fc.tuple(
    fc.constantFrom(paused, resumed, extended, caughtUp),
    fc.integer({ min: -900_000, max: 200_000 }),
  );
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), (moves) => {
      let steep = start();
      let now = START;
      for (const [step, jumpMs] of moves) {
        now += jumpMs;
        steep = step(caughtUp(steep, now), now);
        const storedMs = steep.phase === 'running' ? steep.endsAt - now : remainingMs(steep, now);
        expect(storedMs).toBeGreaterThanOrEqual(0);
        expect(storedMs).toBeLessThanOrEqual(steep.totalSec * 1000);
      }
    }),
    { seed: 5 },
  );
});
