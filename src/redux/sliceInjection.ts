import type { Dispatch } from '@reduxjs/toolkit';

// An injected slice has no state until the next action, and RTK Query reads its state before then.

let dispatchToRunningStore: Dispatch | undefined;

export const hearOfInjections = (dispatch: Dispatch) => void (dispatchToRunningStore = dispatch);

export const announceInjection = () => dispatchToRunningStore?.({ type: 'store/sliceInjected' });
