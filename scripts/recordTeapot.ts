import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { launchOptions, PHONE } from '../e2e/support/browser';
import { startServer } from '../e2e/support/server';
import { openTimer, setClock } from '../e2e/support/timer';

const OUTPUT = 'docs/images/teapot.gif';
const FPS = 12;
const STEEP_SEC = 300;
const STEEP_FRAMES = 60;
const FLOURISH_FRAMES = 22;
const PALETTE =
  'split[a][b];[a]palettegen[p];[b][p]paletteuse=dither=bayer:bayer_scale=4:diff_mode=rectangle';

/** The clock starts slowly, while the leaves sink, and then gathers speed. */
function secondAt(frame: number) {
  const share = Math.min(1, frame / STEEP_FRAMES);
  return Math.round(STEEP_SEC * (0.12 * share + 0.88 * share ** 3.5));
}

/** Runs in the page: moves its animations on by one frame, however long a screenshot takes. */
function stepAnimations(frameMs: number) {
  for (const animation of document.getAnimations()) {
    if (animation instanceof CSSTransition) {
      animation.finish();
    } else {
      const played = animation.playState === 'paused' ? Number(animation.currentTime) : 0;
      animation.pause();
      animation.currentTime = played + frameMs;
    }
  }
}

async function film(page: Page) {
  await setClock(page, 0);
  await openTimer(page, { brand: 'چاي البيت', type: 'حمر', 'steep-minutes': STEEP_SEC / 60 });
  const start = await page.evaluate(() => Date.now());
  // From a held date with running timers, to a clock that moves only when told.
  await page.clock.pauseAt(start);
  await page.clock.setSystemTime(start);
  const frames = [];
  for (let frame = 0; frame <= STEEP_FRAMES + FLOURISH_FRAMES; frame += 1) {
    await page.clock.pauseAt(start + secondAt(frame) * 1000);
    await page.waitForTimeout(200);
    await page.evaluate(stepAnimations, 1000 / FPS);
    frames.push(await page.screenshot());
  }
  return Buffer.concat(frames);
}

const browser = await chromium.launch(launchOptions);
const server = await startServer();
try {
  const viewport = { width: 380, height: 720 };
  const input = await film(
    await browser.newPage({
      ...PHONE,
      viewport,
      baseURL: server.url,
      permissions: ['notifications'],
    }),
  );
  mkdirSync(dirname(OUTPUT), { recursive: true });
  const source = ['-f', 'image2pipe', '-framerate', String(FPS), '-i', '-'];
  execFileSync('ffmpeg', ['-y', '-v', 'error', ...source, '-filter_complex', PALETTE, OUTPUT], {
    input,
  });
  console.log(`Wrote ${OUTPUT}`);
} finally {
  await browser.close();
  await server.stop();
}
