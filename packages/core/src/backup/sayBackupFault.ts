import { backupFaultText, recordKindText } from '../text/messages/backup';
import { sayProblem } from '../text/sayProblem';
import type { Translator } from '../text/translator';
import { MAX_BACKUP_MIB } from './backup';
import type { BackupFault } from './backupFault';

function sayCause(t: Translator, found: BackupFault) {
  switch (found.fault) {
    case 'tooLarge':
      return t(backupFaultText.tooLarge, { max: MAX_BACKUP_MIB });
    case 'notText':
      return t(backupFaultText.notText, { encoding: 'UTF-8' });
    case 'badField': {
      const problem = sayProblem(t, found.problem);
      return found.field ? t(backupFaultText.badField, { field: found.field, problem }) : problem;
    }
    default:
      return t(backupFaultText[found.fault]);
  }
}

export function sayBackupFault(t: Translator, found: BackupFault): string {
  const entry = 'entry' in found && found.entry;
  const place =
    entry &&
    t(backupFaultText.place, { kind: t(recordKindText[entry.kind]), position: entry.position });
  return [place, sayCause(t, found), t(backupFaultText.unchanged)].filter(Boolean).join('\n');
}
