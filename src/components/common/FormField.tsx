import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { sayProblem } from '@tea/core/text/sayProblem';
import { useText } from '@/hooks/useText';
import { Field, type FieldProps } from '../ui/Field';

type Props<Typed extends FieldValues, Parsed> = FieldProps & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
};

/** A text field of a react-hook-form form, with its problem said in the user's voice. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Typed, Parsed>) {
  const t = useText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && sayProblem(t, error.message ?? '')}
    />
  );
}
