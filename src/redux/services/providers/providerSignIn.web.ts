import { browserFlow } from './browserFlow';
import type { ProviderRequest, ProviderSignIn } from './types';

const PENDING = 'tea.pendingSignIn';

// The page itself goes to the provider. A pop-up would come back as a second tab of the app, and
// take the database from this one.
export const providerSignIn: ProviderSignIn = {
  async ask(request) {
    const state = crypto.randomUUID();
    sessionStorage.setItem(PENDING, JSON.stringify([request, state]));
    location.assign(await browserFlow(request, state).startUrl());
    return null;
  },

  takeReturned() {
    const pending = sessionStorage.getItem(PENDING);
    if (!pending || !location.hash) return null;
    sessionStorage.removeItem(PENDING);
    return browserFlow(...(JSON.parse(pending) as [ProviderRequest, string])).proofIn(
      location.href,
    );
  },
};
