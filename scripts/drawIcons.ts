import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { BRASS, BRASS_SHEEN, FITTINGS, lid } from '@tea/core/art/brass';
import type { Scheme } from '@tea/core/art/inks';
import { KARAK, liquid, tea, type Drink } from '@tea/core/art/liquid';
import { levelFor, OUTLINE } from '@tea/core/art/potShape';
import { box, fill, line, oval, placed, toSvg } from '@tea/core/art/svg';
import { teapotAlone } from '@tea/core/art/teaSet';
import { APP_ICONS, type AppIconId } from '@tea/core/model/appIcons';

const MIDDLE = { x: -8, y: 174 };

/** The side of the square round the pot. Launchers crop a maskable icon, and an adaptive one more. */
const SIDE = { tight: 332, full: 392, maskable: 450, adaptive: 580 };

const LOOKS: Record<AppIconId, { scheme: Scheme; drink: Drink; disc: string }> = {
  default: { scheme: 'light', drink: tea(0.9), disc: '#FAF3E6' },
  brass: { scheme: 'dark', drink: KARAK, disc: '#4A2A10' },
  night: { scheme: 'dark', drink: tea(0.7), disc: '#33200F' },
  mint: { scheme: 'light', drink: tea(0.34), disc: '#E4F1DA' },
};

function emblem(id: AppIconId) {
  const { scheme, drink, disc } = LOOKS[id];
  const circle = oval(MIDDLE.x, MIDDLE.y, 174);
  const pot = placed('translate(1 6) scale(0.95)', teapotAlone(scheme, drink).markup);
  return fill(circle, disc) + line(circle, BRASS.body, 5) + pot;
}

/** Android tints these itself, and reads only their opacity. */
const SILHOUETTE = `
  <filter id="white"><feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 1 0"/></filter>
  <g filter="url(#white)">${BRASS_SHEEN}${liquid(tea(1), levelFor(500))}${line(OUTLINE, BRASS.body, 10)}${FITTINGS}${lid}</g>`;

function draw(file: string, markup: string, side: number, pixels: number, background?: string) {
  const frame = box(MIDDLE.x - side / 2, MIDDLE.y - side / 2, side, side);
  const image = new Resvg(toSvg({ box: frame, markup }), {
    background,
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  });
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, image.render().asPng());
}

for (const { id, background } of APP_ICONS) {
  draw(`assets/icons/${id}.png`, emblem(id), SIDE.full, 1024, background);
  draw(`assets/icons/${id}-foreground.png`, emblem(id), SIDE.adaptive, 1024);
  draw(`assets/icons/${id}-preview.png`, emblem(id), SIDE.full, 192, background);
}

const [{ id, background }] = APP_ICONS;
draw('assets/icons/monochrome.png', SILHOUETTE, SIDE.adaptive, 1024);
draw('assets/icons/notification.png', SILHOUETTE, SIDE.tight, 96);
draw('assets/icons/splash.png', emblem(id), SIDE.full, 1024);
draw('assets/icons/favicon.png', teapotAlone('light').markup, SIDE.tight, 96);
draw('public/icons/icon-192.png', emblem(id), SIDE.full, 192, background);
draw('public/icons/icon-512.png', emblem(id), SIDE.full, 512, background);
draw('public/icons/maskable-512.png', emblem(id), SIDE.maskable, 512, background);
draw('public/icons/apple-touch-icon.png', emblem(id), SIDE.full, 180, background);
