import { box, oval } from './svg';

// The pot stands on the line x = 0, with its spout to the left.

export const BELLY = { y: 210, rx: 96, ry: 80 };
export const GLASS_BOX = box(-168, 104, 268, 188);

/** The bottom of the pot, where the leaves settle. */
export const FLOOR_Y = 274;

const RIGHT_SIDE = 'M43 106C43 118 47 124 56 131C76 146 96 172 96 210A96 80 0 0 1 0 290';
const LEFT_SHOULDER = 'C-90 166 -73 144 -56 131C-47 124 -43 118 -43 106';
const SPOUT_EDGES =
  'C-116 252 -131 226 -135 194C-138 166 -140 138 -165 111L-149 108C-128 124 -122 150 -117 174C-114 189 -107 197 -95 195';

export const BODY = `${RIGHT_SIDE}A96 80 0 0 1 -96 210Q-96 202 -95 195${LEFT_SHOULDER}Z`;
export const SPOUT = `M-80 254${SPOUT_EDGES}L-70 220Z`;
export const OUTLINE = `${RIGHT_SIDE}A96 80 0 0 1 -80 254${SPOUT_EDGES}${LEFT_SHOULDER}Z`;

/** The y of the surface. It rises most across household amounts, and 5 litres still fit. */
export const levelFor = (waterMl: number) => Math.round(258 - (136 * waterMl) / (waterMl + 280));

type Cubic = [number, number, number, number];

const SHOULDER: Record<'x' | 'y', Cubic> = { x: [56, 76, 96, 96], y: [131, 146, 172, 210] };

const along = ([a, b, c, d]: Cubic, t: number) =>
  a * (1 - t) ** 3 + 3 * b * t * (1 - t) ** 2 + 3 * c * t ** 2 * (1 - t) + d * t ** 3;

function halfWidthAt(y: number) {
  if (y >= BELLY.y) return BELLY.rx * Math.sqrt(1 - ((y - BELLY.y) / BELLY.ry) ** 2);
  let t = 0;
  while (along(SHOULDER.y, t) < y) t += 0.005;
  return along(SHOULDER.x, t);
}

/** The surface is seen from a little above, as an ellipse. */
export function surfacePath(level: number) {
  const rx = Math.round(halfWidthAt(level)) - 2;
  return oval(0, level, rx, Math.round(rx / 9));
}
