import { INKS, WHITE, type Scheme } from './inks';
import { BODY, OUTLINE, SPOUT, surfacePath } from './potShape';
import { across, clipped, fill, haze, line, outward, oval } from './svg';
import { teaColor } from './tint';

/** A drink's colours, from the middle of its vessel outwards. `glow` is where light gathers. */
export type Drink = Record<'core' | 'body' | 'shallow' | 'rim' | 'surface' | 'glow', string>;

export function tea(strength: number): Drink {
  // Edges are lighter, as light crosses less tea there. Weak tea would lose its edges altogether.
  const through = (depth: number) =>
    teaColor(strength * (1 - (1 - depth) * (0.3 + 0.7 * strength)));
  return {
    core: through(1.25),
    body: through(0.95),
    shallow: through(0.64),
    rim: through(0.42),
    surface: through(0.7),
    glow: through(0.36),
  };
}

/** Milk scatters the light, so karak is shaded as a solid is: darker where it turns away. */
export const KARAK: Drink = {
  core: '#D8A568',
  body: '#CA8F50',
  shallow: '#B87A3D',
  rim: '#A9692F',
  surface: '#E3BA85',
  glow: '#DDAB6F',
};

const below = (level: number) => `M-170 ${level}H100V292H-170Z`;

/** The drink in whatever part of the body and spout lies inside `region`. */
export const drinkWithin = (region: string, { core, body, shallow, rim, glow }: Drink) =>
  [
    outward('belly', [
      [0.15, core],
      [0.74, body],
      [0.92, shallow],
      [1, rim],
    ]),
    across('spout', [
      [0.2, rim],
      [0.5, shallow],
      [0.9, body],
    ]),
    clipped(
      'level',
      region,
      fill(SPOUT, 'url(#spout)'),
      fill(BODY, 'url(#belly)'),
      haze('caustic', oval(20, 254, 60, 30), glow, 0.7),
    ),
  ].join('');

export const liquid = (drink: Drink, level: number) =>
  drinkWithin(below(level), drink) +
  fill(surfacePath(level), drink.surface) +
  line(surfacePath(level), WHITE, 1.1, 0.65);

export function water(level: number, scheme: Scheme) {
  const { water: tint, waterOpacity } = INKS[scheme];
  return [
    outward('water', [
      [0.4, tint, 0],
      [0.85, tint, waterOpacity * 0.7],
      [1, tint, waterOpacity * 1.8],
    ]),
    clipped(
      'waterLevel',
      below(level),
      fill(OUTLINE, tint, waterOpacity),
      fill(BODY, 'url(#water)'),
      haze('waterGlow', oval(20, 254, 60, 30), WHITE, 0.3),
    ),
    fill(surfacePath(level), tint, waterOpacity),
    line(surfacePath(level), tint, 2.6, 0.6),
    line(surfacePath(level), WHITE, 1, 0.9),
  ].join('');
}
