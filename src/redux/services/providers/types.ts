import type { Provider, ProviderProof } from '@tea/core/api/accounts';

export type ProviderRequest = {
  provider: Provider;
  clientId: string;
  nonce: string;
  verifier: string;
};

export type ProviderSignIn = {
  /** Null if the user backed out, or if the page is leaving for the provider's. */
  ask(request: ProviderRequest): Promise<ProviderProof | null>;
  /** The answer that the page was opened with, once. */
  takeReturned(): ProviderProof | null;
};
