import { Controller, useController, useFormContext, useWatch } from 'react-hook-form';

import { isTemporary, PLACE_CATEGORIES, type PlaceCategory } from '@tea/core/places/categories';
import { commonText } from '@tea/core/text/messages/common';
import { placeFormText } from '@tea/core/text/messages/placeForm';
import { placeText } from '@tea/core/text/messages/places';
import { useText } from '@/hooks/useText';
import { Choices } from '../../ui/Choices';
import { DayPicker } from './DayPicker';
import { Labelled } from './Labelled';
import { TextField } from './TextField';

const DATES = ['startsAt', 'endsAt'] as const;

type Basics = Record<'name' | (typeof DATES)[number], string> & { category?: PlaceCategory };

/** Name, category and dates: the start of both the Suggest form and the moderator's. */
export function BasicFields() {
  const t = useText();
  const { control, setValue } = useFormContext<Basics>();
  const { field: category, fieldState } = useController({ control, name: 'category' });
  const dates = useWatch({ control, name: DATES });
  const hasDates = (category.value && isTemporary(category.value)) || dates.some(Boolean);

  function changeCategory(chosen: PlaceCategory) {
    if (!isTemporary(chosen)) for (const name of DATES) setValue(name, '');
    category.onChange(chosen);
  }

  return (
    <>
      <TextField name="name" label={t(commonText.name)} />
      <Labelled label={t(placeText.category)} error={fieldState.error}>
        <Choices
          label={t(placeText.category)}
          options={PLACE_CATEGORIES.map((value) => ({
            value,
            label: t(placeText[value]),
            testID: `category-${value}`,
          }))}
          value={category.value}
          onChange={changeCategory}
        />
      </Labelled>
      {hasDates &&
        DATES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState: { error } }) => (
              <Labelled label={t(placeFormText[name])} error={error}>
                <DayPicker
                  label={t(placeFormText[name])}
                  testID={`${name}-input`}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Labelled>
            )}
          />
        ))}
    </>
  );
}
