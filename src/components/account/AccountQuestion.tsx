import { accountText } from '@tea/core/text/messages/account';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useText } from '@/hooks/useText';
import { deleteAccount, signOut, uploadGuestBook } from '@/redux/accountThunks';
import { updateMembership } from '@/redux/syncThunks';
import { Confirm } from '../common/Confirm';
import { AccountFailure } from './AccountFailure';

const ACTIONS = { upload: uploadGuestBook, signOut, delete: deleteAccount };

export type Question = keyof typeof ACTIONS;

type Props = { question: Question; accountId: string; onClose: () => void };

export function AccountQuestion({ question, accountId, onClose }: Props) {
  const t = useText();
  const dispatch = useAppDispatch();
  const { attempt, busy, failure } = useAttempt();
  const isOffer = question === 'upload';

  const accept = () => attempt(() => dispatch(ACTIONS[question](accountId)).then(onClose));
  const declineOffer = () =>
    attempt(() => dispatch(updateMembership(accountId, { guestBook: 'declined' })).then(onClose));

  return (
    <Confirm
      title={t(accountText[question])}
      body={t(accountText[`${question}Help`])}
      confirmLabel={t(isOffer ? accountText.uploadConfirm : accountText[question])}
      dismissLabel={isOffer ? t(accountText.notNow) : undefined}
      destructive={question === 'delete'}
      busy={busy}
      onConfirm={accept}
      onDismiss={isOffer ? declineOffer : onClose}
    >
      <AccountFailure failure={failure} />
    </Confirm>
  );
}
