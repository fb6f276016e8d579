import { lazyChunk } from './lazyChunk';

// Two chunks, not one a route: whatever two lazy chunks share, Metro loads at every launch.
export const timerChunk = lazyChunk(() => import('../timer/TimerScreen'));
export const laterChunk = lazyChunk(() => import('./laterScreens'));
