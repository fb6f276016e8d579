import type { Recipe } from '@tea/core/model/recipe';
import { sayValues } from '@tea/core/taste/sayValues';
import { editsInTheWay } from '@tea/core/taste/verdict';
import { commonText } from '@tea/core/text/messages/common';
import { rateText } from '@tea/core/text/messages/rate';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

type Props = {
  dose: Recipe;
  brewed: Recipe;
  next: Recipe;
  onReplace: () => unknown;
  onKeep: () => unknown;
  onCancel: () => void;
};

export function EditedDoseDialog({ dose, brewed, next, onReplace, onKeep, onCancel }: Props) {
  const t = useText();
  const axes = editsInTheWay(dose, brewed, next);
  return (
    <Dialog
      title={t(rateText.editedTitle)}
      testID="dose-was-edited"
      onClose={onCancel}
      actions={
        <>
          <Button label={t(rateText.keepEdit)} testID="keep-edit" onPress={onKeep} />
          <Button
            kind="secondary"
            label={t(rateText.replaceEdit)}
            testID="replace-edit"
            onPress={onReplace}
          />
          <Button kind="quiet" label={t(commonText.cancel)} testID="dismiss" onPress={onCancel} />
        </>
      }
    >
      <Text color="inkMuted">
        {t(rateText.editedBody, {
          current: sayValues(t, dose, axes),
          next: sayValues(t, next, axes),
        })}
      </Text>
    </Dialog>
  );
}
