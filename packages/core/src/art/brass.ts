import { across, fill, line, oval, placed } from './svg';

export const BRASS = {
  deep: '#6B4410',
  shade: '#9A6A1C',
  body: '#C9993A',
  light: '#EBC76F',
  glint: '#FFF3C9',
};

/** The sheen of turned brass, lit from the left. A drawing that has brass in it includes this once. */
export const BRASS_SHEEN = across('brass', [
  [0, BRASS.shade],
  [0.14, BRASS.light],
  [0.27, BRASS.glint],
  [0.42, BRASS.light],
  [0.66, BRASS.body],
  [0.88, BRASS.shade],
  [1, BRASS.body],
]);

export const brass = (path: string) =>
  fill(path, 'url(#brass)') + line(path, BRASS.deep, 0.9, 0.75);

/** A row of Sadu diamonds round a band, narrowing as it turns away. */
export function diamondBand(y: number, radius: number, sag: number, size: number) {
  const diamonds = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((step) => {
    const facing = Math.cos(step * 0.3);
    const half = size * facing;
    return `M${radius * Math.sin(step * 0.3) - half} ${y + sag * facing}l${half} ${-size}l${half} ${size}l${-half} ${size}Z`;
  });
  return diamonds.join('');
}

const HANDLE =
  'M44 108C62 110 72 86 102 86C134 86 151 112 150 144C149 190 112 208 96 240L87 240C100 202 137 184 138 144C139 118 125 99 102 99C76 99 70 120 45 117Z';

const handle = [
  line('M93 234C86 252 102 260 109 251C113 245 106 239 102 244', BRASS.deep, 5.6),
  line('M93 234C86 252 102 260 109 251C113 245 106 239 102 244', BRASS.body, 4),
  brass(oval(103, 82, 5)),
  across('handle', [
    [0, BRASS.shade],
    [0.45, BRASS.light],
    [0.8, BRASS.body],
    [1, BRASS.shade],
  ]),
  fill(HANDLE, 'url(#handle)'),
  line(HANDLE, BRASS.deep, 0.9, 0.75),
  line('M72 100C81 93 90 90 102 90C120 90 133 100 140 116', BRASS.glint, 2.4, 0.9),
  line('M140 160C134 186 114 202 102 220', BRASS.glint, 1.5, 0.6),
  line('M138 136l11 -1M138 141h12M138 146l12 1', BRASS.deep, 1, 0.6),
  placed('rotate(20 89 238)', brass(oval(89, 238, 4.5, 11))),
].join('');

const collar = [
  brass('M-47 101Q0 111 47 101L46 115Q0 127 -46 115Z'),
  fill(diamondBand(106.5, 45, 7, 3.8), '#8A1C0B', 0.9),
].join('');

const foot = [
  brass(
    'M-48 282Q0 294 48 282C48 290 56 293 63 296Q64 302 56 304Q0 317 -56 304Q-64 302 -63 296C-56 293 -48 290 -48 282Z',
  ),
  line('M-61 297Q0 313 61 297', BRASS.deep, 0.9, 0.55),
  brass('M-58 273Q0 289 58 273Q58 280 51 284Q0 298 -51 284Q-58 280 -58 273Z'),
  fill(diamondBand(275.5, 53, 10.5, 2.8), BRASS.deep, 0.7),
].join('');

export const lid = [
  brass('M-3.5 50Q-2 42 0 32Q2 42 3.5 50Z'),
  brass(
    'M-42 99C-43 82 -28 76 -15 71C-8 68 -4 65 -3 58H3C4 65 8 68 15 71C28 76 43 82 42 99Q0 108 -42 99Z',
  ),
  line(
    'M-4 67C-12 77 -30 80 -30 100M-1.5 68C-5 79 -12 84 -11 102M1.5 68C5 79 12 84 11 102M4 67C12 77 30 80 30 100',
    BRASS.deep,
    0.9,
    0.4,
  ),
  line('M-13 78C-19 83 -21 88 -21 95', '#FFFFFF', 2.4, 0.75),
  brass(oval(0, 61, 7, 2.4)),
  brass(oval(0, 52, 7)),
  brass('M-48 95Q0 105 48 95Q53 98 49 102Q0 113 -49 102Q-53 98 -48 95Z'),
].join('');

const spoutTip = [
  brass('M-168 108L-149 106Q-141 112 -135 121Q-142 128 -152 129Q-158 118 -168 108Z'),
  placed(
    'rotate(-6 -158 107)',
    fill(oval(-158.5, 107, 9.5, 2.4), BRASS.deep),
    line(oval(-158.5, 107, 9.5, 2.4), BRASS.light, 1.1),
  ),
].join('');

export const FITTINGS = handle + collar + foot + spoutTip;
