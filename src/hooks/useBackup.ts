import { useState } from 'react';

import { MAX_BACKUP_MIB, type Backup } from '@tea/core/backup/backup';
import type { BackupFault } from '@tea/core/backup/backupFault';
import type { Tally } from '@tea/core/backup/createRestorer';
import { readBackup } from '@tea/core/backup/readBackup';
import { exportBackup, exportLog } from '@/redux/exportThunks';
import { importBackup } from '@/redux/importBackup';
import { files } from '@/redux/services/files/files';
import { useAppDispatch } from './store';

type Work = 'exporting' | 'checking' | 'importing';

export type BackupState =
  | { stage: 'idle' | 'exported' | 'exportFailed' | 'importFailed' }
  | { stage: 'working'; work: Work; share: number }
  | { stage: 'refused'; fault: BackupFault }
  | { stage: 'asking'; backup: Backup }
  | { stage: 'imported'; tally: Tally };

const letScreenDraw = () => new Promise<void>((resolve) => setTimeout(resolve));

export function useBackup() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<BackupState>({ stage: 'idle' });

  function begin(work: Work) {
    const onProgress = (share: number) => setState({ stage: 'working', work, share });
    onProgress(0);
    return onProgress;
  }

  const show = (outcome: Promise<BackupState>, onFailure: BackupState) =>
    outcome.then(setState, () => setState(onFailure));

  async function save(makeFile: typeof exportBackup): Promise<BackupState> {
    await files.save(await dispatch(makeFile(begin('exporting'))));
    return { stage: 'exported' };
  }

  async function pick(): Promise<BackupState> {
    const file = await files.pick();
    if (!file) return { stage: 'idle' };
    if (file.size > MAX_BACKUP_MIB * 2 ** 20)
      return { stage: 'refused', fault: { fault: 'tooLarge' } };
    const onProgress = begin('checking');
    const read = await readBackup(await file.text(), (share) => {
      onProgress(share);
      return letScreenDraw();
    });
    return 'fault' in read ? { stage: 'refused', fault: read } : { stage: 'asking', backup: read };
  }

  async function merge(backup: Backup, bringBack: boolean): Promise<BackupState> {
    const tally = await dispatch(
      importBackup(backup, { bringBack, onProgress: begin('importing') }),
    );
    return { stage: 'imported', tally };
  }

  return {
    state,
    saveBackup: () => show(save(exportBackup), { stage: 'exportFailed' }),
    saveLog: () => show(save(exportLog), { stage: 'exportFailed' }),
    pick: () => show(pick(), { stage: 'refused', fault: { fault: 'notText' } }),
    merge: (backup: Backup, bringBack: boolean) =>
      show(merge(backup, bringBack), { stage: 'importFailed' }),
    dismiss: () => setState({ stage: 'idle' }),
  };
}
