import { toSvg, type Art } from '@tea/core/art/svg';
import type { Caption } from '@tea/core/stickers/captionsOf';
import { fonts } from '../ui/theme';

/** Makes the picture as wide as a story: 1,080 pixels. */
const PIXELS_A_UNIT = 3;

function paintCaption(pen: CanvasRenderingContext2D, caption: Caption) {
  const { text, x, y, width, size, weight, color } = caption;
  const fontOf = (units: number) => `${units}px ${fonts[weight]}, system-ui`;
  pen.font = fontOf(size);
  pen.font = fontOf(size * Math.min(1, width / pen.measureText(text).width));
  pen.fillStyle = color;
  pen.fillText(text, x, y);
}

/** For browsers only. Gives a PNG, as a data address. */
export async function paintSticker(art: Art, captions: Caption[]): Promise<string> {
  const { width, height } = art.box;
  const picture = new Image(width, height);
  picture.src = `data:image/svg+xml,${encodeURIComponent(toSvg(art))}`;
  const loadingFonts = Object.values(fonts).map((font) => document.fonts.load(`1em ${font}`));
  await Promise.all([picture.decode(), ...loadingFonts]);

  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_A_UNIT;
  canvas.height = height * PIXELS_A_UNIT;
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw on a canvas');
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  pen.scale(PIXELS_A_UNIT, PIXELS_A_UNIT);
  pen.direction = 'rtl';
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  for (const caption of captions) paintCaption(pen, caption);
  return canvas.toDataURL('image/png');
}
