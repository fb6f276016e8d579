import type { Network } from './createNetwork';

export function createNetworkServices() {
  let network: Network | undefined;
  return {
    /** Loaded on first use, so that a guest's launch and brew carry none of it. */
    async loadNetwork() {
      const { createNetwork } = await import('./createNetwork');
      return (network ??= createNetwork());
    },
  };
}
