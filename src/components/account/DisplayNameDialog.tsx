import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { displayNameForm, type Account } from '@tea/core/api/accounts';
import { accountText } from '@tea/core/text/messages/account';
import { commonText } from '@tea/core/text/messages/common';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { submitDisplayName } from '@/redux/accountThunks';
import { Confirm } from '../common/Confirm';
import { FormField } from '../common/FormField';
import { AccountFailure } from './AccountFailure';

export function DisplayNameDialog({ account, onClose }: { account: Account; onClose: () => void }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const { attempt, busy, failure } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameForm),
    defaultValues: { displayName: account.pendingDisplayName ?? account.displayName ?? '' },
  });
  const save = handleSubmit(({ displayName }) =>
    attempt(() => dispatch(submitDisplayName(account.id, displayName)).then(onClose)),
  );
  return (
    <Confirm
      title={t(accountText.displayName)}
      confirmLabel={t(commonText.save)}
      busy={busy}
      onConfirm={save}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="displayName"
        label={t(commonText.name)}
        hint={t(accountText.nameIsReviewed)}
        autoFocus
        testID="display-name-input"
        onSubmitEditing={() => save()}
      />
      <AccountFailure failure={failure} />
    </Confirm>
  );
}
