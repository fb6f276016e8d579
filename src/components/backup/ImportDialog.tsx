import { useState } from 'react';

import type { Backup } from '@tea/core/backup/backup';
import { sayDate } from '@tea/core/text/dates';
import { backupText, recordKindText } from '@tea/core/text/messages/backup';
import { useText } from '@/hooks/useText';
import { Confirm } from '../common/Confirm';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

type Props = { backup: Backup; onConfirm: (bringBack: boolean) => unknown; onDismiss: () => void };

export function ImportDialog({ backup, onConfirm, onDismiss }: Props) {
  const t = useText();
  const [bringBack, setBringBack] = useState(true);
  const contents = (['types', 'doses', 'brews'] as const).map((kind) =>
    t(backupText.figure, { label: t(recordKindText[kind]), number: backup[kind].length }),
  );
  return (
    <Confirm
      title={t(backupText.madeOn, { date: sayDate(t, backup.exportedAt) })}
      body={contents.join('\n')}
      confirmLabel={t(backupText.merge)}
      onConfirm={() => onConfirm(bringBack)}
      onDismiss={onDismiss}
    >
      <Card flush>
        <CheckRow
          title={t(backupText.bringBack)}
          testID="bring-back"
          checked={bringBack}
          onChange={setBringBack}
        />
      </Card>
    </Confirm>
  );
}
