import { FLOOR_Y } from './potShape';
import { box, fill, line, placed, type Art } from './svg';

const BLADE = 'M-14 0C-8 -8 6 -6 17 -4C9 6 -6 7 -14 0Z';
const VEINS = 'M-17 1Q0 0 13 -3M-7 0l4 -4M0 0l4 -4M-6 1l5 3M2 0l4 2';

const leafIn = (blade: string, shade: string, vein: string) =>
  fill(BLADE, blade) +
  fill('M-14 0Q2 0 17 -4C9 6 -6 7 -14 0Z', shade) +
  line(VEINS, vein, 0.7, 0.8);

export const LEAF: Art = {
  box: box(-18, -9, 36, 18),
  markup: leafIn('#5E3512', '#3D1F0A', '#A9743A'),
};

export const mintLeaf = leafIn('#5FA052', '#3C7D3F', '#C5E5A8');

/** Where each leaf comes to rest. `lift` is its share of the way from the floor to the surface. */
export const LEAF_PLACES = [
  { x: -44, lift: 0.09, turn: 32, size: 0.85 },
  { x: -24, lift: 0.03, turn: -14, size: 1 },
  { x: 0, lift: 0.01, turn: 188, size: 0.9 },
  { x: 23, lift: 0.04, turn: 16, size: 1 },
  { x: 44, lift: 0.1, turn: -38, size: 0.9 },
  { x: -6, lift: 0.11, turn: -58, size: 0.85 },
  { x: -36, lift: 0.42, turn: 238, size: 0.75 },
  { x: 46, lift: 0.46, turn: -64, size: 0.8 },
  { x: 8, lift: 0.66, turn: 24, size: 0.65 },
];

type LeafPlace = (typeof LEAF_PLACES)[number];

/** A rolled dry leaf, as it comes from the tin. */
export const dryLeaf = (x: number, y: number, turn: number) =>
  placed(
    `translate(${x} ${y}) rotate(${turn}) scale(0.6 0.42)`,
    line(BLADE, '#B98A55', 3),
    LEAF.markup,
  );

export const restingY = ({ lift }: LeafPlace, level: number) => FLOOR_Y - lift * (FLOOR_Y - level);
