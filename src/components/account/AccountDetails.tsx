import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import type { Account } from '@tea/core/api/accounts';
import { isolate, leftToRight } from '@tea/core/text/direction';
import { accountText } from '@tea/core/text/messages/account';
import { useText } from '@/hooks/useText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { DisplayNameDialog } from './DisplayNameDialog';

export function AccountDetails({ account }: { account: Account }) {
  const t = useText();
  const [isNaming, setNaming] = useState(false);
  const { email, displayName, pendingDisplayName: name, displayNameRejection: reason } = account;
  return (
    <>
      <Card flush>
        {email && <ListRow icon={Mail} title={t(accountText.email)} detail={leftToRight(email)} />}
        <ListRow
          icon={UserRound}
          title={t(accountText.displayName)}
          detail={displayName ? isolate(displayName) : t(accountText.noName)}
          testID="edit-display-name"
          onPress={() => setNaming(true)}
        />
      </Card>
      {name && <Banner testID="name-pending" text={t(accountText.namePending, { name })} />}
      {reason !== null && (
        <Banner
          tone="error"
          testID="name-rejected"
          text={t(accountText.nameRejected, { reason })}
        />
      )}
      {isNaming && <DisplayNameDialog account={account} onClose={() => setNaming(false)} />}
    </>
  );
}
