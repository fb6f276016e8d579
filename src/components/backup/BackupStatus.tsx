import type { Tally } from '@tea/core/backup/createRestorer';
import { sayBackupFault } from '@tea/core/backup/sayBackupFault';
import { backupText } from '@tea/core/text/messages/backup';
import { commonText } from '@tea/core/text/messages/common';
import type { Translator } from '@tea/core/text/translator';
import type { BackupState } from '@/hooks/useBackup';
import { useText } from '@/hooks/useText';
import { Banner } from '../ui/Banner';
import { ProgressBar } from './ProgressBar';

function sayTally(t: Translator, tally: Tally) {
  const figures = (['added', 'updated', 'broughtBack'] as const)
    .filter((change) => tally[change] > 0)
    .map((change) => t(backupText.figure, { label: t(backupText[change]), number: tally[change] }));
  return `${t(backupText.imported)}\n${figures.join('\n') || t(backupText.nothingNew)}`;
}

export function BackupStatus({ state }: { state: BackupState }) {
  const t = useText();
  const error = (text: string) => <Banner tone="error" testID="backup-fault" text={text} />;
  switch (state.stage) {
    case 'working':
      return <ProgressBar label={t(backupText[state.work])} share={state.share} />;
    case 'exported':
      return <Banner testID="backup-exported" text={t(backupText.exported)} />;
    case 'imported':
      return <Banner testID="backup-imported" text={sayTally(t, state.tally)} />;
    case 'refused':
      return error(sayBackupFault(t, state.fault));
    case 'exportFailed':
      return error(t(backupText.exportFailed));
    case 'importFailed':
      return error(t(commonText.saveFailed));
    default:
      return null;
  }
}
