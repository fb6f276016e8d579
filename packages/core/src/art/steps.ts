import type { GuideStep } from '../dosing/guideSteps';
import { brass, BRASS, BRASS_SHEEN, lid } from './brass';
import { INKS, type Scheme } from './inks';
import { istikanaGlass, poured, saucer } from './istikana';
import { kettle } from './kettle';
import { dryLeaf } from './leaves';
import { drinkWithin, liquid, tea, water } from './liquid';
import { sugarCube } from './setting';
import { box, faded, fill, haze, line, oval, placed, type Art } from './svg';
import { openPot, settledLeaves, SPOUT_MOUTH, steamAt, USUAL_LEVEL } from './teaSet';
import { teaColor } from './tint';
import { plume } from './wisps';

const FRAME = box(-186, -8, 352, 352);
const MOUTH = fill(oval(0, 100, 47, 6), BRASS.deep) + line(oval(0, 100, 47, 6), BRASS.light, 2.2);

const FALLING_LEAVES = [
  [14, 30, 10],
  [26, 24, -30],
  [38, 22, 20],
  [22, 18, 40],
  [34, 14, -10],
  [46, 16, -50],
  [4, 36, -40],
  [-4, 54, 70],
  [8, 68, -50],
  [-10, 80, 30],
  [4, 92, 100],
  [-12, 134, -60],
  [12, 168, 40],
  [-20, 186, 110],
  [4, 208, -20],
  [30, 228, 60],
  [-28, 240, 20],
  [-6, 268, 0],
  [18, 270, -20],
] as const;

const SPOON = placed(
  'translate(28 30) rotate(-16)',
  brass('M24 0Q70 -2 112 -3Q122 2 112 7Q70 3 24 5Z'),
  brass('M-28 0H28C22 20 -20 20 -28 0Z'),
);

const shadow = (scheme: Scheme) => haze('shadow', oval(8, 308, 120, 18), INKS[scheme].shadow, 0.5);

function pour(scheme: Scheme) {
  const drink = tea(0.95);
  const stream = 'M-120 165Q-134 186 -134 246';
  return [
    // The region's top edge leans against the pot's tilt, which keeps the tea level.
    placed(
      'translate(30 150) rotate(-36) scale(0.82) translate(0 -200)',
      openPot(scheme, drinkWithin('M-190 66L110 284V300H-190Z', drink)),
      lid,
    ),
    placed('translate(-134 318) scale(1.2)', saucer(scheme), poured(drink)),
    line(stream, drink.shallow, 6),
    line(stream, drink.glow, 1.8),
    placed('translate(-134 318) scale(1.2)', istikanaGlass(scheme)),
    steamAt({ x: -162, y: 228 }, scheme, 0.8),
    sugarCube(-70, 320),
  ];
}

const SCENES: Record<GuideStep, (scheme: Scheme) => string[]> = {
  boil: (scheme) => [
    placed('translate(4 0)', kettle(scheme), steamAt({ x: -146, y: 126 }, scheme, 1.4)),
  ],
  tea: (scheme) => [
    shadow(scheme),
    openPot(scheme, water(USUAL_LEVEL, scheme)),
    MOUTH,
    ...FALLING_LEAVES.map(([x, y, turn]) => dryLeaf(x, y, turn)),
    SPOON,
  ],
  sugar: (scheme) => [
    shadow(scheme),
    openPot(
      scheme,
      faded(0.9, liquid(tea(0.24), USUAL_LEVEL)),
      settledLeaves(0.85),
      faded(0.75, sugarCube(-4, 224, 24, 1.7)),
    ),
    MOUTH,
    sugarCube(-10, 70, -18, 2),
    sugarCube(20, 26, 22, 2),
  ],
  steep: (scheme) => [
    shadow(scheme),
    openPot(
      scheme,
      liquid(tea(0.45), USUAL_LEVEL),
      placed('translate(-28 272)', plume(teaColor(0.9)).markup),
      placed('translate(30 272) scale(-0.9 0.85)', plume(teaColor(0.9)).markup),
      settledLeaves(0.8),
    ),
    lid,
    steamAt(SPOUT_MOUTH, scheme),
  ],
  pour,
};

export const stepArt = (step: GuideStep, scheme: Scheme): Art => ({
  box: FRAME,
  markup: BRASS_SHEEN + SCENES[step](scheme).join(''),
});
