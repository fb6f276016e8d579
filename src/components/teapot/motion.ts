import { createContext } from 'react';

/** Whether the pot's endless movements play, hold still, or are left out for reduced motion. */
export const MotionContext = createContext<'running' | 'paused' | 'reduced'>('reduced');

/** How long the pot takes to reach its next step's look. After a jump of the clock it is 0. */
export const GlideContext = createContext(0);
