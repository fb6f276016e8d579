import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find((file) => existsSync(file));

/** With no Chromium on this machine, Playwright uses its own. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

/** A small English phone: the app must be Arabic and right to left all the same. */
export const PHONE = {
  viewport: { width: 360, height: 640 },
  locale: 'en-US',
  timezoneId: 'Asia/Dubai',
  serviceWorkers: 'block',
} as const;
