import BookLock from 'lucide-react-native/icons/book-lock';

import { commonText } from '@tea/core/text/messages/common';
import { launchText } from '@tea/core/text/messages/launch';
import { createTranslator } from '@tea/core/text/translator';
import type { Voice } from '@tea/core/text/voice';
import type { DatabaseFault } from '@/redux/services/database/types';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';

type Props = { fault: DatabaseFault | 'crashed'; voice: Voice; onRetry: () => unknown };

/** Shown in place of the app, so it has no store to take its words from. */
export function LaunchFault({ fault, voice, onRetry }: Props) {
  const t = createTranslator(voice);
  return (
    <Column grow role="main">
      <EmptyState
        icon={BookLock}
        testID={`fault-${fault}`}
        title={t(launchText[fault])}
        body={t(launchText[`${fault}Help`])}
      >
        {fault !== 'insecureAddress' && (
          <Button
            label={t(fault === 'inAnotherTab' ? launchText.useHere : commonText.retry)}
            testID="retry"
            onPress={onRetry}
          />
        )}
      </EmptyState>
    </Column>
  );
}
