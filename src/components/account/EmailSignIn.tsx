import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { emailForm } from '@tea/core/api/accounts';
import { accountText } from '@tea/core/text/messages/account';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { accountClient } from '@/redux/accountThunks';
import { FormField } from '../common/FormField';
import { Button } from '../ui/Button';
import { AccountFailure } from './AccountFailure';
import { CodeEntry, type SentCode } from './CodeEntry';

export function EmailSignIn() {
  const t = useText();
  const dispatch = useAppDispatch();
  const [sent, setSent] = useState<SentCode>();
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailForm),
    defaultValues: { email: '' },
  });
  const send = handleSubmit((body) =>
    attempt(async () => {
      const call = await dispatch(accountClient());
      setSent({ ...body, ...(await call('POST /auth/email', { body })) });
    }),
  );

  if (sent) return <CodeEntry {...sent} onStartOver={() => setSent(undefined)} />;
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t(accountText.email)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.address}
        testID="email-input"
        onSubmitEditing={() => send()}
      />
      <AccountFailure failure={failure} />
      <Button label={t(accountText.sendCode)} busy={busy} testID="send-code" onPress={send} />
    </>
  );
}

const styles = StyleSheet.create({ address: { writingDirection: 'ltr' } });
