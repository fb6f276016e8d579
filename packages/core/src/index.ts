// The engine's front door. The app imports single modules instead, so that it loads only what it uses.
export { scale } from './dosing/scale';
export { parseAmount } from './input/parseAmount';
export type { RatedBrew, Rating, Recipe } from './model/recipe';
export { reminderOffsets } from './steep/reminderOffsets';
export { adjust } from './taste/adjust';
export { suggest } from './taste/suggest';
export { searchKey } from './text/searchKey';
