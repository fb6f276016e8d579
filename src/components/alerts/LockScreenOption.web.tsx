import Smartphone from 'lucide-react-native/icons/smartphone';

import { lockScreenText } from '@tea/core/text/messages/lockScreen';
import { useText } from '@/hooks/useText';
import { ListRow } from '../ui/ListRow';

export function LockScreenOption() {
  const t = useText();
  return (
    <ListRow
      icon={Smartphone}
      title={t(lockScreenText.option)}
      detail={t(lockScreenText.phoneOnly)}
      testID="lock-screen-timer"
    />
  );
}
