import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { bookText } from '@tea/core/text/messages/book';
import { moreSettingsText } from '@tea/core/text/messages/moreSettings';
import { premiumText } from '@tea/core/text/messages/premium';
import { usePremiumStatus } from '@/hooks/usePremiumStatus';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { ListRow, type ListRowProps } from '../ui/ListRow';

function RowTo({ route, ...row }: ListRowProps & { route: string }) {
  return <ListRow {...row} testID={`settings-${route}`} onPress={() => router.push(`/${route}`)} />;
}

export function MoreSettings() {
  const t = useText();
  const status = usePremiumStatus();
  return (
    <>
      <Card flush>
        <RowTo route="paywall" icon={Crown} title={t(premiumText.title)} detail={status} />
        <RowTo route="log" icon={ScrollText} title={t(bookText.log)} />
        <RowTo route="app-icon" icon={Palette} title={t(moreSettingsText.appIcon)} />
      </Card>
      <Card flush>
        <RowTo route="backup" icon={Archive} title={t(moreSettingsText.backup)} />
        <RowTo route="about" icon={Info} title={t(moreSettingsText.about)} />
      </Card>
    </>
  );
}
