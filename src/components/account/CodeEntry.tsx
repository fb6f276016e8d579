import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { codeForm } from '@tea/core/api/accounts';
import { accountText } from '@tea/core/text/messages/account';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { signIn } from '@/redux/accountThunks';
import { FormField } from '../common/FormField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { AccountFailure } from './AccountFailure';

export type SentCode = { email: string; isInOutbox: boolean };

export function CodeEntry({
  email,
  isInOutbox,
  onStartOver,
}: SentCode & { onStartOver: () => void }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    attempt(() => dispatch(signIn({ provider: 'email', email, code }))),
  );
  return (
    <>
      <Banner
        text={
          isInOutbox
            ? t(accountText.codeInOutbox, { folder: 'outbox' })
            : t(accountText.codeSent, { email })
        }
      />
      <FormField
        control={control}
        name="code"
        label={t(accountText.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        testID="code-input"
        onSubmitEditing={() => submit()}
      />
      <AccountFailure failure={failure} />
      <Button label={t(accountText.signIn)} busy={busy} testID="sign-in" onPress={submit} />
      <Button kind="quiet" label={t(accountText.startOver)} onPress={onStartOver} />
    </>
  );
}
