import type { Cup } from './cups';
import { curveOf, type Curve } from './grid';

/** About how far off a cup is when people begin to complain, and how blurred that edge is. */
const TOLERANCE = 0.07;
const BLUR = 0.025;
/** The chance that a slip of the finger gives any one of the five answers. */
const SLIP_CHANCE = 0.01;
const ANSWERS = 5;

const chanceBeyond = (distance: number, edge: number) =>
  1 / (1 + Math.exp((edge - distance) / BLUR));

const withSlips = (chanceIfMeant: (shortfall: number) => number) =>
  curveOf((shortfall) => SLIP_CHANCE + (1 - ANSWERS * SLIP_CHANCE) * chanceIfMeant(shortfall));

/** The chance of a cup's answer, for each place where the ideal may lie. */
export type Palate = (cup: Cup) => Curve;

/** Someone who says "very" of a cup that is further off than `veryEdge`. */
export function palateOf(veryEdge: number): Palate {
  const asking = (ask: number) => ({
    plain: withSlips((by) => chanceBeyond(ask * by, TOLERANCE) - chanceBeyond(ask * by, veryEdge)),
    very: withSlips((by) => chanceBeyond(ask * by, veryEdge)),
  });
  const [less, more] = [asking(-1), asking(1)];
  const content = withSlips((by) => 1 - chanceBeyond(by, TOLERANCE) - chanceBeyond(-by, TOLERANCE));

  return ({ ask, very }) =>
    ask === 0 ? content : (ask < 0 ? less : more)[very ? 'very' : 'plain'];
}
