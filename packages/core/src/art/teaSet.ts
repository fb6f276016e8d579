import { BRASS_SHEEN, lid } from './brass';
import { glassBack, glassFront } from './glass';
import { INKS, type Scheme } from './inks';
import { istikana, ISTIKANA_BOX } from './istikana';
import { LEAF, LEAF_PLACES, restingY } from './leaves';
import { liquid, tea } from './liquid';
import { levelFor } from './potShape';
import { GARNISH, tray } from './setting';
import { box, faded, placed, type Art } from './svg';
import { steam } from './wisps';

export const SCENE = box(-200, 0, 364, 348);
export const SPOUT_MOUTH = { x: -158, y: 103 };
export const ISTIKANA_PLACE = { x: -122, y: 313 };
export const USUAL_LEVEL = levelFor(1000);

export const settledLeaves = (opacity: number) =>
  faded(
    opacity,
    ...LEAF_PLACES.map((place) =>
      placed(
        `translate(${place.x} ${restingY(place, USUAL_LEVEL)}) rotate(${place.turn}) scale(${place.size})`,
        LEAF.markup,
      ),
    ),
  );

/** The pot without its lid, round whatever it holds. */
export const openPot = (scheme: Scheme, ...contents: string[]) =>
  glassBack(scheme) + contents.join('') + glassFront(scheme);

export const steamAt = ({ x, y }: { x: number; y: number }, scheme: Scheme, size = 1) =>
  placed(`translate(${x} ${y}) scale(${size})`, steam(INKS[scheme].steam).markup);

export const teapotAlone = (scheme: Scheme, drink = tea(0.9)): Art => ({
  box: box(-174, 8, 332, 332),
  markup: BRASS_SHEEN + openPot(scheme, liquid(drink, USUAL_LEVEL)) + lid,
});

export const istikanaAlone = (scheme: Scheme, drink = tea(0.9)): Art => ({
  box: ISTIKANA_BOX,
  markup: istikana(drink, scheme),
});

/** The whole still life: a pot and a poured istikana on their tray. */
export const teaSet = (scheme: Scheme, drink = tea(0.9)): Art => ({
  box: SCENE,
  markup: [
    BRASS_SHEEN,
    tray(scheme),
    openPot(scheme, liquid(drink, USUAL_LEVEL), settledLeaves(0.45)),
    lid,
    steamAt(SPOUT_MOUTH, scheme),
    placed(`translate(${ISTIKANA_PLACE.x} ${ISTIKANA_PLACE.y})`, istikana(drink, scheme)),
    GARNISH,
  ].join(''),
});
