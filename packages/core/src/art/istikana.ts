import { BRASS, diamondBand } from './brass';
import { INKS, WHITE, type Scheme } from './inks';
import type { Drink } from './liquid';
import { across, box, fill, haze, line, oval } from './svg';

// The waisted tea glass of the Gulf. Its origin is the middle of its saucer.

export const ISTIKANA_BOX = box(-46, -74, 94, 94);

const GLASS =
  'M-21 -68C-19 -54 -14 -47 -14 -37C-14 -28 -19 -24 -19 -14C-19 -6 -15 -2 -12 0Q0 3 12 0C15 -2 19 -6 19 -14C19 -24 14 -28 14 -37C14 -47 19 -54 21 -68';
const POURED =
  'M-17.5 -58C-15 -50 -12.5 -45 -12.5 -37C-12.5 -28 -17.5 -24 -17.5 -14Q-17 -8 -13 -5Q0 -1 13 -5Q17 -8 17.5 -14C17.5 -24 12.5 -28 12.5 -37C12.5 -45 15 -50 17.5 -58Z';

export const saucer = (scheme: Scheme) =>
  [
    haze('saucerShadow', oval(3, 6, 44, 12), INKS[scheme].shadow, 0.5),
    fill(oval(0, 2.5, 31, 8.5), '#D9C7A6'),
    fill(oval(0, -1, 36, 9), '#FFFBF1'),
    line(oval(0, -1, 36, 9), BRASS.body, 1.5),
    line(oval(0, -1, 30, 6.8), '#A02A14', 1.6, 0.9),
    fill(oval(1, 0, 17, 4), '#E8D8B8'),
    fill(`${GLASS}Z`, INKS[scheme].glass, INKS[scheme].glassOpacity * 1.5),
  ].join('');

export const poured = (drink: Drink) =>
  [
    across('poured', [
      [0, drink.rim],
      [0.3, drink.body],
      [0.65, drink.body],
      [1, drink.rim],
    ]),
    fill(POURED, 'url(#poured)'),
    haze('pouredGlow', oval(3, -10, 13, 7), drink.glow, 0.8),
    fill(oval(0, -58, 17.5, 3), drink.surface),
    line(oval(0, -58, 17.5, 3), WHITE, 0.7, 0.6),
  ].join('');

export const istikanaGlass = (scheme: Scheme) =>
  [
    line(GLASS, INKS[scheme].edge, 1.3),
    line('M-13 -4Q0 0 13 -4', INKS[scheme].edge, 0.9, 0.6),
    line('M-15 -46Q0 -42 15 -46M-14 -37Q0 -33 14 -37', BRASS.body, 1.1),
    fill(diamondBand(-42, 14.5, 2.6, 2.1), BRASS.light),
    line('M-15 -61Q-14 -55 -12 -50M-12 -26Q-16 -17 -13 -10', WHITE, 2.2, 0.8),
    line(oval(0, -68, 21, 3.8), BRASS.shade, 2.4),
    line(oval(0, -68.3, 21, 3.8), BRASS.light, 1.2),
  ].join('');

export const istikana = (drink: Drink, scheme: Scheme) =>
  saucer(scheme) + poured(drink) + istikanaGlass(scheme);
