import { mkdirSync, writeFileSync } from 'node:fs';

import { soundOf } from '@tea/core/alerts/alert';

// Synthesises the two alert sounds: a spoon on tea glasses that are filled to different heights.

const SAMPLE_RATE = 11_025;
const FOLDER = 'assets/sounds';

type Strike = { atSec: number; hertz: number };

/** Struck glass has overtones that are not whole multiples, and they die away first. */
const PARTIALS = [
  { ratio: 1, level: 1, decaySec: 0.42 },
  { ratio: 1.004, level: 0.35, decaySec: 0.5 },
  { ratio: 2.32, level: 0.4, decaySec: 0.14 },
  { ratio: 3.9, level: 0.16, decaySec: 0.05 },
];
const ATTACK_SEC = 0.003;
const FADE_SEC = 0.15;

const aboveA5 = (semitones: number) => 880 * 2 ** (semitones / 12);

/** Up the first five notes of maqam Hijaz, then a turn on the top one. */
const PHRASE: Strike[] = [
  { atSec: 0, hertz: aboveA5(0) },
  { atSec: 0.16, hertz: aboveA5(1) },
  { atSec: 0.32, hertz: aboveA5(4) },
  { atSec: 0.48, hertz: aboveA5(5) },
  { atSec: 0.64, hertz: aboveA5(7) },
  { atSec: 1.12, hertz: aboveA5(5) },
  { atSec: 1.28, hertz: aboveA5(7) },
];
const PHRASE_SEC = 2.4;
/** A notification plays its sound only once, so the file itself repeats the phrase. */
const REPEATS = 4;

function levelAt(timeSec: number, strikes: Strike[]) {
  let sum = 0;
  for (const { atSec, hertz } of strikes) {
    const age = timeSec - atSec;
    if (age < 0) continue;
    for (const { ratio, level, decaySec } of PARTIALS) {
      const envelope = Math.min(1, age / ATTACK_SEC) * Math.exp(-age / decaySec);
      sum += level * envelope * Math.sin(2 * Math.PI * hertz * ratio * age);
    }
  }
  return sum;
}

function render(strikes: Strike[], lengthSec: number) {
  const levels = Array.from({ length: Math.round(lengthSec * SAMPLE_RATE) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return levelAt(timeSec, strikes) * Math.min(1, (lengthSec - timeSec) / FADE_SEC);
  });
  const peak = levels.reduce((highest, level) => Math.max(highest, Math.abs(level)), 0);
  return levels.map((level) => Math.round((level / peak) * 31_000));
}

/** 16-bit mono PCM, which iOS, Android and every browser play. */
function wavOf(samples: number[]) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + index * 2));
  return file;
}

const ring = Array.from({ length: REPEATS }, (_, round) =>
  PHRASE.map((strike) => ({ ...strike, atSec: strike.atSec + round * PHRASE_SEC })),
).flat();
const clink = [
  { atSec: 0, hertz: aboveA5(7) },
  { atSec: 0.18, hertz: aboveA5(0) },
];

mkdirSync(FOLDER, { recursive: true });
writeFileSync(`${FOLDER}/${soundOf('end')}.wav`, wavOf(render(ring, REPEATS * PHRASE_SEC)));
writeFileSync(`${FOLDER}/${soundOf('reminder')}.wav`, wavOf(render(clink, 1.2)));
