export const PROVIDER_ADDRESSES = {
  google: {
    issuer: 'https://accounts.google.com',
    issuerAliases: ['accounts.google.com'],
    keys: 'https://www.googleapis.com/oauth2/v3/certs',
  },
  apple: {
    issuer: 'https://appleid.apple.com',
    issuerAliases: [],
    keys: 'https://appleid.apple.com/auth/keys',
    token: 'https://appleid.apple.com/auth/token',
    revoke: 'https://appleid.apple.com/auth/revoke',
  },
};

export type ProviderAddresses = typeof PROVIDER_ADDRESSES;
