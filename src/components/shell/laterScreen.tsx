import { createElement } from 'react';

import { lazyChunk } from '@/hooks/lazyChunk';
import { ChunkState } from '../common/ChunkState';
import type * as screens from './screensBeyondBrewing';

// One chunk, not one a route: whatever two lazy chunks share, Metro loads at every launch.
const useScreens = lazyChunk(() => import('./screensBeyondBrewing'));

/** A route whose code is not loaded at launch. */
export const laterScreen = (name: keyof typeof screens) =>
  function LaterScreen() {
    const { chunk, failed, retry } = useScreens();
    return chunk ? createElement(chunk[name]) : <ChunkState failed={failed} onRetry={retry} />;
  };
