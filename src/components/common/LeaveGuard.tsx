import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { commonText } from '@tea/core/text/messages/common';
import { usePreventRemove } from '@/hooks/usePreventRemove';
import { useText } from '@/hooks/useText';
import { Confirm } from './Confirm';

type Props = {
  dirty: boolean;
  /** Asked at the moment of leaving, so that a form can save and leave in one go. */
  isSaved: () => boolean;
};

/** Asks before a screen is left with typed text that is not saved. */
export function LeaveGuard({ dirty, isSaved }: Props) {
  const t = useText();
  const navigation = useNavigation();
  const [held, setHeld] = useState<{ leave: () => void }>();

  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSaved()) leave();
    else setHeld({ leave });
  });

  if (!held) return null;
  return (
    <Confirm
      destructive
      title={t(commonText.leaveTitle)}
      confirmLabel={t(commonText.leave)}
      dismissLabel={t(commonText.stay)}
      onConfirm={held.leave}
      onDismiss={() => setHeld(undefined)}
    />
  );
}
