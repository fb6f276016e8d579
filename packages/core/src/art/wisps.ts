import { WHITE } from './inks';
import { surfacePath } from './potShape';
import { box, downward, fill, haze, line, oval, type Art } from './svg';

// The small things that move. Steam and plumes rise from their origin.

export const steam = (color: string): Art => ({
  box: box(-20, -72, 40, 72),
  markup: [
    downward('steam', [
      [0, color, 0.05],
      [0.45, color, 0.55],
      [1, color, 0.1],
    ]),
    fill(
      'M0 0C-16 -14 -12 -27 -2 -38C7 -48 7 -58 -3 -70C15 -60 17 -46 6 -34C-4 -23 -8 -14 0 0Z',
      'url(#steam)',
    ),
    fill('M-11 -30C-20 -40 -8 -48 -11 -60C-2 -49 -14 -41 -11 -30Z', 'url(#steam)', 0.7),
  ].join(''),
});

/** Colour leaving the leaves: threads that curl into a cloud, as ink does in water. */
export const plume = (color: string): Art => ({
  box: box(-36, -100, 72, 100),
  markup: [
    haze('cloud', oval(0, -68, 36, 31), color, 0.5),
    haze('stem', oval(0, -32, 20, 32), color, 0.35),
    downward('thread', [
      [0, color, 0.12],
      [0.45, color, 0.45],
      [0.85, color, 0.7],
      [1, color, 0.1],
    ]),
    fill(
      'M-2 0C-14 -20 6 -34 0 -54C-3 -64 -14 -68 -12 -79C-9 -94 16 -94 20 -79C22 -69 11 -64 7 -71C14 -69 17 -76 13 -81C7 -88 -5 -84 -4 -76C-3 -69 8 -64 9 -52C10 -32 -8 -22 -2 0Z',
      'url(#thread)',
    ),
    fill(
      'M-5 -4C-18 -20 -6 -34 -12 -46C-15 -52 -26 -54 -25 -64C-24 -70 -18 -72 -15 -68C-22 -68 -21 -60 -15 -57C3 -46 -13 -24 -5 -4Z',
      'url(#thread)',
      0.6,
    ),
    fill(
      'M3 -3C4 -20 20 -28 18 -44C17 -52 22 -60 28 -57C22 -55 23 -49 23 -43C22 -26 7 -20 3 -3Z',
      'url(#thread)',
      0.55,
    ),
  ].join(''),
});

export const sparkle = (color: string): Art => ({
  box: box(-10, -10, 20, 20),
  markup: fill('M0 -10Q1.5 -1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5 -10 0Q-1.5 -1.5 0 -10Z', color),
});

export const ripple = (level: number): Art => ({
  box: box(-96, level - 12, 192, 24),
  markup: line(surfacePath(level), WHITE, 1.8, 0.85),
});

export const BUBBLE: Art = {
  box: box(-4, -4, 8, 8),
  markup: fill(oval(0, 0, 3), WHITE, 0.25) + line(oval(0, 0, 3), WHITE, 1, 0.9),
};
