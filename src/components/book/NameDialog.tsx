import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { nameFormSchema } from '@tea/core/book/smallForms';
import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { Confirm } from '../common/Confirm';
import { FormField } from '../common/FormField';

type Props = {
  title: string;
  current?: string;
  /** The names that are taken. */
  others: { name: string }[];
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
};

export function NameDialog({ title, current = '', others, onSave, onClose }: Props) {
  const t = useText();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema(others)),
    defaultValues: { name: current },
  });
  const save = handleSubmit(async ({ name }) => (await onSave(name)) && onClose());
  return (
    <Confirm
      title={title}
      confirmLabel={t(commonText.save)}
      busy={formState.isSubmitting}
      onConfirm={save}
      onDismiss={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t(commonText.name)}
        autoFocus
        testID="name-input"
        onSubmitEditing={() => save()}
      />
    </Confirm>
  );
}
