import { skipToken } from '@reduxjs/toolkit/query/react';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { submissionOf } from '@tea/core/book/submissionOf';
import type { Tea } from '@tea/core/dosing/pot';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useAppDispatch } from '@/hooks/store';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { useTeaTypeQuery } from '@/redux/communityApi';
import { submitToCommunity } from '@/redux/submissionThunks';
import { useSignInPrompt } from '../account/useSignInPrompt';
import { Confirm } from '../common/Confirm';
import { ListRow } from '../ui/ListRow';
import { ItemCard } from './ItemCard';

export function ShareWithCommunity({ tea: { brand, type, dose } }: { tea: Tea }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const { asMember, signInPrompt } = useSignInPrompt();
  const [isAsking, setAsking] = useState(false);

  // A type that came from the community may have been given a pet name in the book.
  const known = useTeaTypeQuery((isAsking && type.communityTypeId) || skipToken);
  const names = [known.data?.brandName ?? brand.name, known.data?.name ?? type.name] as const;

  return (
    <>
      <ListRow
        icon={Users}
        title={t(submissionText.submit)}
        testID="share-with-community"
        onPress={asMember(() => setAsking(true))}
      />
      {isAsking && account && (
        <Confirm
          title={t(submissionText.submit)}
          body={t(submissionText.whatIsShared)}
          confirmLabel={t(submissionText.send)}
          busy={known.isLoading}
          onConfirm={() => {
            setAsking(false);
            void dispatch(submitToCommunity(account.id, type.id, submissionOf(...names, dose)));
          }}
          onDismiss={() => setAsking(false)}
        >
          <ItemCard item={{ kind: 'dose', names: [...names], recipe: dose }} />
        </Confirm>
      )}
      {signInPrompt}
    </>
  );
}
