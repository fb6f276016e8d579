import { brass, BRASS, diamondBand } from './brass';
import { INKS, WHITE, type Scheme } from './inks';
import { across, downward, fill, haze, line, oval, placed } from './svg';

const BODY = 'M-84 250C-100 200 -80 146 -42 132H42C80 146 100 200 84 250Q0 272 -84 250Z';
const SPOUT = 'M-84 232C-128 224 -122 170 -152 140L-134 134C-110 150 -112 184 -78 184Z';
const BAIL = 'M-56 142C-84 34 84 34 56 142';
const FLAME = 'M0 0C-15 -2 -13 -18 0 -36C13 -18 15 -2 0 0Z';
const IRON = '#57422F';

const flames = [-2, 2, -1, 1, 0].map((step) =>
  placed(
    `translate(${step * 25} ${297 - step ** 2}) rotate(${step * 13})`,
    fill(FLAME, 'url(#flame)'),
    placed('scale(0.5)', fill(FLAME, BRASS.glint)),
  ),
);

/** A red enamel kettle on the flame. */
export const kettle = (scheme: Scheme) =>
  [
    haze('stoveShadow', oval(4, 314, 130, 20), INKS[scheme].shadow, 0.45),
    across('enamel', [
      [0, '#8A1C0B'],
      [0.25, '#D04A26'],
      [0.6, '#A5280F'],
      [1, '#681306'],
    ]),
    downward('flame', [
      [0, '#E8641B'],
      [1, '#F8C13F'],
    ]),
    line('M-92 312L-84 268L-64 258M92 312L84 268L64 258', IRON, 7),
    haze('heat', oval(0, 280, 96, 38), '#F8A63F', 0.6),
    brass('M-66 294Q0 304 66 294L72 310Q0 324 -72 310Z'),
    line(BAIL, BRASS.deep, 9),
    line(BAIL, 'url(#brass)', 7),
    line('M-27 66Q0 56 27 66', IRON, 15),
    fill(SPOUT, 'url(#enamel)'),
    brass('M-156 137L-134 130Q-126 136 -122 144Q-130 153 -142 155Z'),
    fill(BODY, 'url(#enamel)'),
    line('M-88 208Q0 228 88 208M-87 232Q0 253 87 232', BRASS.light, 2),
    fill(diamondBand(218, 86, 12.5, 7), BRASS.glint),
    line('M-48 152Q-68 168 -73 194', WHITE, 6, 0.55),
    brass(oval(0, 104, 9)),
    brass('M-46 133C-36 104 36 104 46 133Q0 146 -46 133Z'),
    ...flames,
  ].join('');
