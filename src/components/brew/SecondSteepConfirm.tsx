import { brewText } from '@tea/core/text/messages/brew';
import { useText } from '@/hooks/useText';
import { Confirm } from '../common/Confirm';

export function SecondSteepConfirm(answers: { onConfirm: () => unknown; onDismiss: () => void }) {
  const t = useText();
  return (
    <Confirm
      {...answers}
      destructive
      title={t(brewText.secondSteepTitle)}
      body={t(brewText.secondSteepBody)}
      confirmLabel={t(brewText.secondSteepConfirm)}
      dismissLabel={t(brewText.secondSteepDismiss)}
    />
  );
}
