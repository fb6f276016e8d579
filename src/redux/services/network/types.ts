import type { Tokens } from '@tea/core/api/accounts';

export type Session = Tokens & { accountId: string };

export const SESSION_KEY = 'tea.session';

export type TokenStore = {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
};
