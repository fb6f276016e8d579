import type { ReactNode } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  body?: string;
  confirmLabel: string;
  dismissLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onDismiss: () => void;
  children?: ReactNode;
};

/** A question, or a small form, with two answers. It is open while it is mounted. */
export function Confirm({
  title,
  body,
  confirmLabel,
  dismissLabel,
  destructive,
  busy,
  onConfirm,
  onDismiss,
  children,
}: Props) {
  const t = useText();
  return (
    <Dialog
      title={title}
      onClose={onDismiss}
      actions={
        <>
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            testID="confirm"
            onPress={onConfirm}
          />
          <Button
            kind="secondary"
            label={dismissLabel ?? t(commonText.cancel)}
            testID="dismiss"
            onPress={onDismiss}
          />
        </>
      }
    >
      {body ? <Text color="inkMuted">{body}</Text> : null}
      {children}
    </Dialog>
  );
}
