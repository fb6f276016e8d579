import { useWatch } from 'react-hook-form';

import { isolate } from '@tea/core/text/direction';
import { doseFormText } from '@tea/core/text/messages/doseForm';
import { teaText } from '@tea/core/text/messages/tea';
import { searchFor } from '@tea/core/text/searchKey';
import { useAppSelector } from '@/hooks/store';
import type { DoseForm } from '@/hooks/useDoseForm';
import { useText } from '@/hooks/useText';
import { selectShelf } from '@/redux/bookSlice';
import { FormField } from '../common/FormField';
import { Chip } from '../ui/Chip';
import { Column, Wrap } from '../ui/layout';

const MOST_SUGGESTIONS = 4;

/** A new brand is typed; one from the book is a tap. */
export function BrandField({ form: { control, setValue } }: { form: DoseForm }) {
  const t = useText();
  const typed = useWatch({ control, name: 'brandName' });
  const names = useAppSelector(selectShelf).map(({ brand }) => brand.name);
  const suggestions = names.includes(typed)
    ? []
    : names.filter(searchFor(typed)).slice(0, MOST_SUGGESTIONS);
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="brandName"
        label={t(teaText.brand)}
        placeholder={t(doseFormText.brandExample)}
        selectTextOnFocus
        testID="brand-input"
      />
      {suggestions.length > 0 && (
        <Wrap>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={isolate(name)}
              onPress={() =>
                setValue('brandName', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Wrap>
      )}
    </Column>
  );
}
