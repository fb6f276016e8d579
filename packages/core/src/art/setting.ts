import { BRASS } from './brass';
import { INKS, type Scheme } from './inks';
import { mintLeaf } from './leaves';
import { across, clipped, downward, fill, haze, line, oval, placed } from './svg';

const MIDDLE_X = -18;

const TONES = {
  light: {
    wall: '#F0DFBF',
    glow: '#FFFDF5',
    glowOpacity: 1,
    tray: ['#D8B262', '#F6E4AE', '#E6C67C', '#C79C45'],
  },
  dark: {
    wall: '#33200F',
    glow: '#9A7348',
    glowOpacity: 0.42,
    tray: ['#5F4115', '#A27C33', '#7D5A1F', '#4D3310'],
  },
} as const;

const ARCH = 'M-124 300V128A124 124 0 0 1 124 128V300';

const LATTICE = Array.from({ length: 25 }, (_, index) => {
  const x = (index - 18) * 26;
  return `M${x} 0l312 312M${-x} 0l-312 312`;
}).join('');

/** The arched wall niche of an old Gulf house. Its light is what shines through the tea. */
export function niche(scheme: Scheme) {
  const { wall, glow, glowOpacity } = TONES[scheme];
  return placed(
    'translate(-2 0)',
    downward('wall', [
      [0, wall],
      [0.7, wall, 0.8],
      [1, wall, 0],
    ]),
    downward('trim', [
      [0, BRASS.body, 0.9],
      [0.6, BRASS.body, 0.4],
      [1, BRASS.body, 0],
    ]),
    fill(`${ARCH}Z`, 'url(#wall)'),
    clipped(
      'arch',
      `${ARCH}Z`,
      line(LATTICE, 'url(#trim)', 0.8, 0.3),
      haze('lamp', oval(0, 180, 150, 150), glow, glowOpacity),
    ),
    line(ARCH, 'url(#trim)', 1.6),
    placed('translate(0 6) scale(0.952 0.97)', line(ARCH, 'url(#trim)', 0.7, 0.8)),
  );
}

export function tray(scheme: Scheme) {
  const [left, lit, middle, right] = TONES[scheme].tray;
  const { shadow } = INKS[scheme];
  return [
    haze('trayShadow', oval(MIDDLE_X, 318, 182, 30), shadow, 0.6),
    across('tray', [
      [0, left],
      [0.28, lit],
      [0.6, middle],
      [1, right],
    ]),
    fill(oval(MIDDLE_X, 307, 172, 29), BRASS.shade),
    fill(oval(MIDDLE_X, 303, 175, 29), 'url(#tray)'),
    line(oval(MIDDLE_X, 303, 175, 29), 'url(#brass)', 3),
    line(oval(MIDDLE_X, 304, 163, 24), BRASS.deep, 0.8, 0.35),
    haze('potShadow', oval(14, 305, 112, 20), shadow, 0.6),
  ].join('');
}

export const sugarCube = (x: number, y: number, turn = 0, size = 1) =>
  placed(
    `translate(${x} ${y}) rotate(${turn}) scale(${size})`,
    fill('M-9 -5L0 -2V9L-9 5Z', '#FBF4E4'),
    fill('M9 -5L0 -2V9L9 5Z', '#E6D8BC'),
    fill('M0 -8L9 -5L0 -2L-9 -5Z', '#FFFFFF'),
    line('M0 -8L9 -5V5L0 9L-9 5V-5Z', INKS.light.edge, 0.7, 0.8),
  );

export const GARNISH = [
  placed('translate(122 300) rotate(-24)', mintLeaf),
  placed('translate(108 294) rotate(-78) scale(0.85)', mintLeaf),
  placed('translate(121 309) rotate(10) scale(0.8)', mintLeaf),
  sugarCube(99, 307),
  sugarCube(82, 314),
].join('');
