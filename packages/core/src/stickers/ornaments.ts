import { BRASS } from '../art/brass';
import { mintLeaf } from '../art/leaves';
import { fill, placed } from '../art/svg';

const around = (count: number, part: (index: number) => string) =>
  Array.from({ length: count }, (_, index) =>
    placed(`rotate(${(index * 360) / count})`, part(index)),
  ).join('');

export const sunburst = (color: string, opacity: number) =>
  around(18, () => fill('M0 0L-26 -300H26Z', color, opacity));

export const mintWreath = (radius: number) =>
  around(36, (index) =>
    placed(`translate(0 ${-radius}) rotate(${index % 2 ? 34 : -30}) translate(9 0)`, mintLeaf),
  );

export const saduStrip = (y: number, color: string) =>
  fill(`M-5 ${y}${'l5-5 5 5-5 5zm13 0l2-2 2 2-2 2zm7 0'.repeat(19)}`, color);

// prettier-ignore
const STARS = [
  [78, 118, 1], [138, 76, 0.6], [226, 78, 0.6], [268, 104, 1.1], [308, 150, 0.6], [316, 200, 0.8],
  [42, 196, 0.7], [48, 146, 0.45], [150, 124, 0.4],
] as const;

export const NIGHT_SKY = [
  placed(
    'translate(180 56) rotate(-28) scale(0.85)',
    fill('M6 -21A22 22 0 1 0 6 21A27 27 0 0 1 6 -21Z', BRASS.glint),
  ),
  ...STARS.map(([x, y, size]) =>
    placed(
      `translate(${x} ${y}) scale(${size})`,
      fill('M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z', BRASS.light),
    ),
  ),
].join('');
