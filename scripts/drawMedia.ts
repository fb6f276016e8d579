import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BRASS } from '@tea/core/art/brass';
import { box, fill, haze, oval, placed, toSvg, type Art } from '@tea/core/art/svg';
import { teaSet } from '@tea/core/art/teaSet';
import { STICKER_DESIGNS } from '@tea/core/stickers/designs';
import { saduStrip, sunburst } from '@tea/core/stickers/ornaments';
import { packageFiles } from '@tea/server/packageFiles';

const border = (top: number) =>
  fill(`M0 ${top}h360v16H0Z`, '#7A190A') + saduStrip(top + 8, BRASS.light);

// Messengers may crop it to its middle square, and they print the page's title beside it.
const LINK_PREVIEW: Art = {
  box: box(0, 0, 360, 189),
  markup: [
    fill('M0 0H360V189H0Z', '#F3E3C3'),
    placed('translate(180 110)', sunburst('#FAF3E6', 0.7)),
    haze('window', oval(180, 100, 150, 110), '#FFFCF5', 1),
    border(0),
    border(173),
    placed('translate(188 14) scale(0.45)', teaSet('light').markup),
  ].join(''),
};

function draw(id: string, art: Art, pixels: number) {
  const image = new Resvg(toSvg(art), {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(join(packageFiles.media, `${id}.png`), image.render().asPng());
}

mkdirSync(packageFiles.media, { recursive: true });
draw('link-preview', LINK_PREVIEW, 960);
for (const { id, art } of STICKER_DESIGNS) draw(`sticker-${id}`, art, 720);
