import type { Widgets } from './types';

/** Null in a browser. */
export const widgets: Widgets | null;
