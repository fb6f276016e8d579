import { useState, type ReactNode } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { Confirm } from '../common/Confirm';
import { CommunityFailure } from './CommunityFailure';

type Outcome = { error?: { code?: string } };

export type ServerConfirmProps = {
  title: string;
  body?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Gives a mutation's outcome, or null if nothing was sent. */
  send: () => Promise<Outcome | null>;
  onClose: () => void;
  children?: ReactNode;
};

/** A question that closes once the server has agreed, and otherwise says why it has not. */
export function ServerConfirm({ send, onClose, children, ...question }: ServerConfirmProps) {
  const { attempt, busy } = useAttempt();
  const [error, setError] = useState<Outcome['error']>();

  async function confirm() {
    const outcome = await send();
    setError(outcome?.error);
    if (outcome && !outcome.error) onClose();
  }

  return (
    <Confirm {...question} busy={busy} onConfirm={() => attempt(confirm)} onDismiss={onClose}>
      {children}
      <CommunityFailure error={error} />
    </Confirm>
  );
}
