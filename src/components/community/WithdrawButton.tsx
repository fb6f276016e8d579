import { useState } from 'react';

import { submissionText } from '@tea/core/text/messages/submissions';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { ServerConfirm, type ServerConfirmProps } from './ServerConfirm';

export function WithdrawButton({ send }: Pick<ServerConfirmProps, 'send'>) {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  const label = t(submissionText.withdraw);
  return (
    <>
      <Button kind="quiet" label={label} testID="withdraw" onPress={() => setAsking(true)} />
      {isAsking && (
        <ServerConfirm
          destructive
          title={label}
          body={t(submissionText.withdrawBody)}
          confirmLabel={label}
          send={send}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
