import Download from 'lucide-react-native/icons/download';
import Sheet from 'lucide-react-native/icons/sheet';
import Upload from 'lucide-react-native/icons/upload';

import { backupText } from '@tea/core/text/messages/backup';
import { moreSettingsText } from '@tea/core/text/messages/moreSettings';
import { useBackup } from '@/hooks/useBackup';
import { useText } from '@/hooks/useText';
import { Page } from '../common/Page';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { BackupStatus } from './BackupStatus';
import { ImportDialog } from './ImportDialog';

export function BackupScreen() {
  const t = useText();
  const { state, saveBackup, saveLog, pick, merge, dismiss } = useBackup();
  const action = { end: null, disabled: state.stage === 'working' };
  return (
    <Page title={t(moreSettingsText.backup)}>
      <Card flush>
        <ListRow
          {...action}
          icon={Download}
          title={t(backupText.exportAll)}
          detail={t(backupText.exportAllHint)}
          testID="export-backup"
          onPress={saveBackup}
        />
        <ListRow
          {...action}
          icon={Sheet}
          title={t(backupText.exportLog)}
          detail={t(backupText.exportLogHint)}
          testID="export-log"
          onPress={saveLog}
        />
      </Card>
      <Card flush>
        <ListRow
          {...action}
          icon={Upload}
          title={t(backupText.import)}
          detail={t(backupText.importHint)}
          testID="import-backup"
          onPress={pick}
        />
      </Card>
      <BackupStatus state={state} />
      {state.stage === 'asking' && (
        <ImportDialog
          backup={state.backup}
          onConfirm={(bringBack) => merge(state.backup, bringBack)}
          onDismiss={dismiss}
        />
      )}
    </Page>
  );
}
