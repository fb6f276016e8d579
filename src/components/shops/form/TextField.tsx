import { useFormContext } from 'react-hook-form';

import type { Listing, Suggestion } from '@tea/core/places/placeInput';
import { FormField } from '../../common/FormField';
import type { FieldProps } from '../../ui/Field';

type Name = Exclude<keyof Listing | keyof Suggestion, 'category' | 'consented'>;

/** A text field of whichever place form it stands in. */
export function TextField({ name, ...props }: FieldProps & { name: Name }) {
  const { control } = useFormContext<Record<Name, string>>();
  return <FormField control={control} name={name} testID={`${name}-input`} {...props} />;
}
