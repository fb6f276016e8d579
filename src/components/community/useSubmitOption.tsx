import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { submissionOf } from '@tea/core/book/submissionOf';
import type { Tea } from '@tea/core/dosing/pot';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useAppDispatch } from '@/hooks/store';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { submitToCommunity } from '@/redux/submissionThunks';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

/** The form's checkbox. It starts ticked only when the form was opened from Community. */
export function useSubmitOption(isNewType: boolean) {
  const t = useText();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [isWanted, setWanted] = useState(useLocalSearchParams().submit === 'yes');

  const option = account && isNewType && (
    <Card flush>
      <CheckRow
        title={t(submissionText.submit)}
        detail={t(submissionText.whatIsShared)}
        testID="submit-to-community"
        checked={isWanted}
        onChange={setWanted}
      />
    </Card>
  );

  function onSaved({ brand, type, dose }: Tea) {
    if (!account || !isNewType || !isWanted) return;
    void dispatch(
      submitToCommunity(account.id, type.id, submissionOf(brand.name, type.name, dose)),
    );
  }

  return { option, onSaved };
}
