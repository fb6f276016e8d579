/** A rectangle in the units of a drawing. */
export type Box = { x: number; y: number; width: number; height: number };

/** SVG markup with the box that frames it. The app, the icon script and the server can all draw it. */
export type Art = { box: Box; markup: string };

type Stop = readonly [offset: number, color: string, opacity?: number];

export const box = (x: number, y: number, width: number, height: number): Box => ({
  x,
  y,
  width,
  height,
});

const stopsOf = (stops: readonly Stop[]) =>
  stops
    .map(
      ([at, color, opacity = 1]) =>
        `<stop offset="${at}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');

const gradient = (tag: string, geometry: string) => (id: string, stops: readonly Stop[]) =>
  `<defs><${tag} id="${id}" ${geometry}>${stopsOf(stops)}</${tag}></defs>`;

export const across = gradient('linearGradient', 'x1="0" y1="0" x2="1" y2="0"');
export const downward = gradient('linearGradient', 'x1="0" y1="0" x2="0" y2="1"');
export const outward = gradient('radialGradient', 'cx="0.5" cy="0.5" r="0.5"');

export const fill = (path: string, paint: string, opacity = 1) =>
  `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const line = (path: string, paint: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const placed = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const faded = (opacity: number, ...parts: string[]) =>
  `<g opacity="${opacity}">${parts.join('')}</g>`;

export const clipped = (id: string, path: string, ...parts: string[]) =>
  `<defs><clipPath id="${id}"><path d="${path}"/></clipPath></defs><g clip-path="url(#${id})">${parts.join('')}</g>`;

/** A patch that fades out to its edge: a shadow or a glow, without the cost of a blur filter. */
export const haze = (id: string, path: string, color: string, opacity: number) =>
  outward(id, [
    [0, color, opacity],
    [0.45, color, opacity * 0.62],
    [0.78, color, opacity * 0.16],
    [1, color, 0],
  ]) + fill(path, `url(#${id})`);

/** A whole document. Ids are global in a web page, so each drawing there needs its own `scope`. */
export function toSvg({ box: { x, y, width, height }, markup }: Art, scope = '') {
  const scoped = markup.replace(/ id="|url\(#/g, (opening) => opening + scope);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${scoped}</svg>`;
}
