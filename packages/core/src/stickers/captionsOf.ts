import { BRASS } from '../art/brass';
import type { NamedRecipe } from '../dosing/pot';
import { isolate, joinNames } from '../text/direction';
import { commonText } from '../text/messages/common';
import { stickerText } from '../text/messages/share';
import { teaText } from '../text/messages/tea';
import { unitText } from '../text/messages/units';
import type { Translator } from '../text/translator';
import { STICKER_BOX } from './outlines';

/** One line, centred on (x, y) in the sticker's units. It shrinks to stay within `width`. */
export type Caption = {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  weight: 'regular' | 'bold';
  color: string;
};

const ACROSS = { x: STICKER_BOX.width / 2, width: 288 };
const COLUMN_GAP = 10;
const LOUD = { weight: 'bold', color: '#FFF8EC' } as const;
const QUIET = { weight: 'regular', color: BRASS.light } as const;

export function captionsOf(t: Translator, recipe: NamedRecipe): Caption[] {
  const milk = {
    label: stickerText.milk,
    text: t(unitText.millilitres, { amount: recipe.milkMlPerL }),
  };
  const figures = [
    { label: teaText.tea, text: t(unitText.grams, { amount: recipe.teaGPerL }) },
    { label: teaText.sugar, text: t(unitText.grams, { amount: recipe.sugarGPerL }) },
    ...(recipe.milkMlPerL > 0 ? [milk] : []),
    { label: stickerText.steep, text: t.clock(recipe.steepSec) },
  ];
  const pitch = ACROSS.width / figures.length;
  const footnote = joinNames(t(stickerText.perLitre), t(commonText.appName));

  return [
    { ...ACROSS, ...LOUD, y: 309, size: 32, text: isolate(recipe.typeName) },
    { ...ACROSS, ...QUIET, y: 341, size: 16, text: joinNames(recipe.brandName, recipe.doseLabel) },
    ...figures.flatMap(({ label, text }, index) => {
      const x = ACROSS.x + ACROSS.width / 2 - (index + 0.5) * pitch;
      const column = { x, width: pitch - COLUMN_GAP };
      return [
        { ...column, ...QUIET, y: 375, size: 14, text: t(label) },
        { ...column, ...LOUD, y: 402, size: pitch * 0.27, text },
      ];
    }),
    { ...ACROSS, ...QUIET, y: 437, size: 12, text: footnote },
  ];
}
