import type { Cup } from './cups';

// Distances are natural logarithms of a ratio, so 0.07 is about 7%.

/** About where people begin to complain, and how blurred that edge is. */
const TOLERANCE = 0.07;
const BLUR = 0.03;
/** The share of answers that are slips of the finger, spread over the five possible answers. */
const SLIP_SHARE = 0.05;
const ANSWERS = 5;

const chanceBeyond = (distance: number, edge: number) =>
  1 / (1 + Math.exp((edge - distance) / BLUR));

function chanceIfMeant({ ask, very }: Cup, shortfall: number, veryEdge: number) {
  if (ask === 0)
    return 1 - chanceBeyond(shortfall, TOLERANCE) - chanceBeyond(-shortfall, TOLERANCE);
  const chanceOfVery = chanceBeyond(ask * shortfall, veryEdge);
  return very ? chanceOfVery : chanceBeyond(ask * shortfall, TOLERANCE) - chanceOfVery;
}

/** The chance of a cup's answer from someone whose ideal lies `shortfall` above that cup. */
export const likelihood = (cup: Cup, shortfall: number, veryEdge: number) =>
  (1 - SLIP_SHARE) * chanceIfMeant(cup, shortfall, veryEdge) + SLIP_SHARE / ANSWERS;
