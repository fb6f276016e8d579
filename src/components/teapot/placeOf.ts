import type { Box } from '@tea/core/art/svg';
import { SCENE } from '@tea/core/art/teaSet';

export type Point = { x: number; y: number };

export const percent = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

/** Where a drawing sits on the stage. It is in percentages, so nothing waits to be measured. */
export const placeOf = (box: Box, origin: Point = { x: 0, y: 0 }) =>
  ({
    position: 'absolute',
    left: percent(origin.x + box.x - SCENE.x, SCENE.width),
    top: percent(origin.y + box.y - SCENE.y, SCENE.height),
    width: percent(box.width, SCENE.width),
    height: percent(box.height, SCENE.height),
  }) as const;
