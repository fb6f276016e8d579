import { FITTINGS } from './brass';
import { INKS, WHITE, type Scheme } from './inks';
import { OUTLINE } from './potShape';
import { downward, fill, haze, line, oval, placed } from './svg';

/** The far wall of the pot, behind the tea. */
export const glassBack = (scheme: Scheme) =>
  fill(OUTLINE, INKS[scheme].glass, INKS[scheme].glassOpacity);

/** The near wall, with its reflections and its brass fittings. */
export function glassFront(scheme: Scheme) {
  const { wall, edge } = INKS[scheme];
  return [
    line(OUTLINE, edge, 5, 0.9),
    line(OUTLINE, wall, 3),
    downward('shine', [
      [0, WHITE, 0.85],
      [0.55, WHITE, 0.45],
      [1, WHITE, 0.05],
    ]),
    placed('rotate(28 -46 178)', haze('sheen', oval(-46, 178, 28, 52), WHITE, 0.2)),
    fill(
      'M-52 142C-72 158 -86 182 -86 210C-86 224 -82 236 -75 246C-78 214 -72 178 -44 149Q-44 141 -52 142Z',
      'url(#shine)',
    ),
    fill('M-39 156C-52 170 -60 186 -63 204L-58 204C-55 188 -47 173 -35 160Z', 'url(#shine)', 0.55),
    fill(
      'M66 152C82 170 90 194 88 220C87 230 84 238 80 245C86 212 82 180 66 152Z',
      'url(#shine)',
      0.7,
    ),
    line('M-37 126Q-39 131 -43 135', WHITE, 3.4, 0.8),
    line('M32 273Q54 267 68 254', WHITE, 2, 0.4),
    line('M-141 138C-132 160 -132 184 -128 204Q-125 222 -116 233', WHITE, 2.4, 0.7),
    FITTINGS,
  ].join('');
}
