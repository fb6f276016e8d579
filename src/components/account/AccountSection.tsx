import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';

import { joinNames } from '@tea/core/text/direction';
import { accountText } from '@tea/core/text/messages/account';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { SyncLine } from './SyncLine';

export function AccountSection() {
  const t = useText();
  const account = useAccount();
  return (
    <Column gap="sm">
      <Card flush>
        <ListRow
          icon={UserRound}
          title={t(account ? accountText.title : accountText.signIn)}
          detail={
            account
              ? joinNames(account.displayName ?? '', account.email ?? '')
              : t(accountText.purpose)
          }
          testID="open-account"
          onPress={() => router.push('/account')}
        />
      </Card>
      <SyncLine />
    </Column>
  );
}
