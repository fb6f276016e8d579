import { box } from '../art/svg';

export const STICKER_BOX = box(0, 0, 360, 480);

export const CARD = 'M48 14H312Q346 14 346 48V432Q346 466 312 466H48Q14 466 14 432V48Q14 14 48 14Z';

const FOOT = 'V444Q346 466 324 466H36Q14 466 14 444Z';

export const ROUND_ARCH = `M14 180A166 166 0 0 1 346 180${FOOT}`;
export const POINTED_ARCH = `M14 170C14 70 128 66 180 14C232 66 346 70 346 170${FOOT}`;
export const TEA_TAG = `M14 96Q14 86 21 79L79 21Q86 14 96 14H264Q274 14 281 21L339 79Q346 86 346 96${FOOT}`;

/** One edge of a postage stamp, running in the direction (x, y). */
const perforated = (holes: number, x: number, y: number) =>
  `l${8 * x} ${8 * y}a6 6 0 0 0 ${12 * x} ${12 * y}l${4 * x} ${4 * y}`.repeat(holes) +
  `l${4 * x} ${4 * y}`;

export const STAMP = `M10 10${perforated(14, 1, 0)}${perforated(19, 0, 1)}${perforated(14, -1, 0)}${perforated(19, 0, -1)}Z`;
export const STAMP_FACE = 'M26 26H334V454H26Z';
