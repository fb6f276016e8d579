import { BRASS } from '../art/brass';
import { istikana } from '../art/istikana';
import { KARAK, tea } from '../art/liquid';
import { sugarCube } from '../art/setting';
import { clipped, fill, haze, line, oval, placed, type Art } from '../art/svg';
import { steamAt, teapotAlone, teaSet } from '../art/teaSet';
import { mintWreath, NIGHT_SKY, saduStrip, sunburst } from './ornaments';
import {
  CARD,
  POINTED_ARCH,
  ROUND_ARCH,
  STAMP,
  STAMP_FACE,
  STICKER_BOX,
  TEA_TAG,
} from './outlines';

const PAPER = '#FFFCF5';
const CREAM = '#FAF3E6';
const PANEL_TOP = 262;

type Look = {
  outline: string;
  /** What lies under the outline: a plain white edge, unless given. */
  edge?: string;
  wall: string;
  panel: string;
  scene: string[];
};

/** A scene on a wall, over the dark panel that takes the words. */
function drawn({ outline, edge = line(outline, PAPER, 16), wall, panel, scene }: Look) {
  const art: Art = {
    box: STICKER_BOX,
    markup: [
      edge,
      clipped(
        'sticker',
        outline,
        fill(outline, wall),
        ...scene,
        fill(`M0 ${PANEL_TOP}H360V480H0Z`, panel),
        line(`M0 ${PANEL_TOP}H360`, BRASS.body, 2),
        saduStrip(PANEL_TOP + 12, BRASS.body),
      ),
      line(outline, BRASS.body, 2),
    ].join(''),
  };
  return { art, wall, panel };
}

const medallion = (y: number, radius: number, color: string) =>
  fill(oval(180, y, radius), color) + line(oval(180, y, radius), BRASS.body, 2.5);

export const STICKER_DESIGNS = [
  {
    id: 'tray',
    premium: false,
    ...drawn({
      outline: CARD,
      wall: '#F3E3C3',
      panel: '#7A190A',
      scene: [
        haze('window', oval(180, 140, 190, 150), PAPER, 1),
        placed('translate(192 18) scale(0.69)', teaSet('light').markup),
      ],
    }),
  },
  {
    id: 'stamp',
    premium: false,
    ...drawn({
      outline: STAMP_FACE,
      edge: fill(STAMP, PAPER),
      wall: '#9C2410',
      panel: '#33200F',
      scene: [
        placed('translate(180 144)', sunburst('#C8481F', 0.55)),
        medallion(144, 100, CREAM),
        steamAt({ x: 180, y: 102 }, 'light', 0.7),
        placed('translate(180 208) scale(1.55)', istikana(tea(0.9), 'light')),
        sugarCube(218, 203, 0, 1.1),
      ],
    }),
  },
  {
    id: 'night',
    premium: true,
    ...drawn({
      outline: POINTED_ARCH,
      wall: '#1E2A52',
      panel: '#121832',
      scene: [
        haze('lantern', oval(186, 200, 170, 120), '#E39A3B', 0.6),
        NIGHT_SKY,
        placed('translate(192 72) scale(0.54)', teaSet('dark').markup),
      ],
    }),
  },
  {
    id: 'karak',
    premium: true,
    ...drawn({
      outline: TEA_TAG,
      wall: '#14696B',
      panel: '#4A2A10',
      scene: [
        placed('translate(180 262)', sunburst('#2C8C86', 0.6)),
        fill(oval(180, 40, 9), PAPER) + line(oval(180, 40, 9), BRASS.body, 4),
        placed('translate(80 220) scale(1.25)', istikana(KARAK, 'dark')),
        placed('translate(280 220) scale(1.25)', istikana(KARAK, 'dark')),
        steamAt({ x: 180, y: 112 }, 'dark', 0.75),
        placed('translate(180 234) scale(1.8)', istikana(KARAK, 'dark')),
      ],
    }),
  },
  {
    id: 'mint',
    premium: true,
    ...drawn({
      outline: ROUND_ARCH,
      wall: '#CFE6BF',
      panel: '#184A37',
      scene: [
        medallion(142, 96, PAPER),
        placed('translate(180 142)', mintWreath(99)),
        placed('translate(185 56) scale(0.48)', teapotAlone('light', tea(0.42)).markup),
      ],
    }),
  },
] as const;

export type StickerDesign = (typeof STICKER_DESIGNS)[number];
