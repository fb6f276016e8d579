import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { measuresFormSchema } from '@tea/core/book/smallForms';
import { USUAL_MEASURES, type Measures } from '@tea/core/dosing/measures';
import { commonText } from '@tea/core/text/messages/common';
import { kitchenText } from '@tea/core/text/messages/kitchen';
import { goBack } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { changeSettings, selectSettings } from '@/redux/settingsSlice';
import { FormField } from '../common/FormField';
import { LeaveGuard } from '../common/LeaveGuard';
import { Page } from '../common/Page';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const MEASURES = measuresFormSchema.keyof().options;

export function MeasuresScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const saved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(measuresFormSchema),
    defaultValues: Object.fromEntries(
      MEASURES.map((measure) => [measure, t.number(settings[measure])]),
    ) as Record<keyof Measures, string>,
  });

  async function save(measures: Measures) {
    saved.current = await dispatch(changeSettings(measures));
    if (saved.current) goBack();
  }

  return (
    <Page
      title={t(kitchenText.measures)}
      footer={
        <Button
          label={t(commonText.save)}
          testID="save-measures"
          busy={formState.isSubmitting}
          onPress={() => handleSubmit(save)()}
        />
      }
    >
      <Text color="inkMuted">{t(kitchenText.measuresHint)}</Text>
      {MEASURES.map((measure) => (
        <FormField
          key={measure}
          control={control}
          name={measure}
          label={t(kitchenText[measure])}
          hint={t(kitchenText.usually, { amount: USUAL_MEASURES[measure] })}
          inputMode="decimal"
          testID={`${measure}-input`}
        />
      ))}
      <LeaveGuard dirty={formState.isDirty} isSaved={() => saved.current} />
    </Page>
  );
}
