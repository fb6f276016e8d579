import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { syncText } from '@tea/core/text/messages/syncLine';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectMembership, selectSyncProgress, selectSyncStatus } from '@/redux/accountSlice';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

/** A sync of fewer records is over before its count could be read. */
const WORTH_COUNTING = 100;

const ICONS = {
  synced: CloudCheck,
  waiting: CloudUpload,
  progress: CloudUpload,
  failed: CloudAlert,
  lapsed: CloudAlert,
};

export function SyncLine() {
  const t = useText();
  const membership = useAppSelector(selectMembership);
  const status = useAppSelector(selectSyncStatus);
  const moved = useAppSelector(selectSyncProgress);
  if (!membership) return null;

  const whileSignedIn = moved >= WORTH_COUNTING ? 'progress' : status;
  const shown = membership.hasLapsed ? 'lapsed' : whileSignedIn;
  const color = ICONS[shown] === CloudAlert ? 'danger' : 'inkMuted';
  return (
    <Row testID={`sync-${shown}`}>
      <Icon glyph={ICONS[shown]} color={color} size={18} />
      <Column grow>
        <Text variant="caption" color={color}>
          {shown === 'progress' ? t(syncText.progress, { moved }) : t(syncText[shown])}
        </Text>
      </Column>
    </Row>
  );
}
