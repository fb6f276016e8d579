import { z } from 'zod';

import { cleanLine } from '../input/cleanText';
import { emailAddress } from '../input/emailAddress';
import { requiredLine } from '../input/fields';
import { MAX_CHARS } from '../model/ranges';
import { toLatinDigits } from '../text/digits';
import type { Routes } from './contract';

export const EMAIL_CODE_DIGITS = 8;

export const emailForm = z.object({ email: emailAddress });

export const codeForm = z.object({
  code: z
    .string()
    .overwrite((typed) => toLatinDigits(cleanLine(typed)).replaceAll(' ', ''))
    .regex(new RegExp(`^\\d{${EMAIL_CODE_DIGITS}}$`)),
});

export const displayNameForm = z.object({ displayName: requiredLine(MAX_CHARS.displayName) });

const secret = z.string().min(1).max(8192);

const providerProof = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: secret,
  verifier: secret.describe("What POST /auth/nonce gave beside the ID token's nonce"),
  authorizationCode: secret.optional().describe("Apple's, so that its token can be revoked later"),
});

const proof = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('email'), ...emailForm.shape, ...codeForm.shape }),
  providerProof,
]);

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });

const account = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  pendingDisplayName: z.string().nullable(),
  displayNameRejection: z.string().nullable(),
  isModerator: z.boolean(),
});

export type Account = z.infer<typeof account>;
export type Tokens = z.infer<typeof tokens>;
export type Proof = z.infer<typeof proof>;
export type ProviderProof = z.infer<typeof providerProof>;
export type Provider = ProviderProof['provider'];

export const accountRoutes = {
  'POST /auth/email': {
    summary: 'Mails a one-time code',
    access: 'none',
    body: emailForm,
    reply: z.object({ isInOutbox: z.boolean().describe('The server has no SMTP_URL') }),
  },
  'POST /auth/nonce': {
    summary: 'A single-use nonce for the provider, and a verifier to keep until sign-in',
    access: 'none',
    reply: z.object({ nonce: z.string(), verifier: z.string() }),
  },
  'POST /auth/session': {
    summary: 'Signs in with an emailed code or an ID token',
    access: 'none',
    body: proof,
    reply: tokens.extend({ account }),
  },
  'POST /auth/refresh': {
    summary: 'Trades a refresh token for a new pair',
    access: 'none',
    body: z.object({ refreshToken: secret }),
    reply: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'Ends the session',
    access: 'none',
    body: z.object({ refreshToken: secret }),
  },
  'GET /account': { summary: "The caller's account", access: 'member', reply: account },
  'PUT /account/name': {
    summary: 'Submits a display name for review',
    access: 'member',
    body: displayNameForm,
    reply: account,
  },
  'DELETE /account': { summary: 'Deletes the account and all that it owns', access: 'member' },
} satisfies Routes;
