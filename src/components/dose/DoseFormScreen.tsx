import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { DoseDraft } from '@tea/core/book/addDose';
import { findType } from '@tea/core/book/book';
import { limitInTheWay } from '@tea/core/book/freeLimits';
import type { Problem } from '@tea/core/input/problem';
import { commonText } from '@tea/core/text/messages/common';
import { doseFormText } from '@tea/core/text/messages/doseForm';
import { teaText } from '@tea/core/text/messages/tea';
import { openPaywall, useGoBackNow } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useDoseForm, type DoseForm, type DoseTarget } from '@/hooks/useDoseForm';
import { useText } from '@/hooks/useText';
import { selectBook } from '@/redux/bookSlice';
import { saveDose } from '@/redux/bookThunks';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { FormField } from '../common/FormField';
import { LeaveGuard } from '../common/LeaveGuard';
import { Page } from '../common/Page';
import { useSubmitOption } from '../community/useSubmitOption';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { BrandField } from './BrandField';
import { RecipeFields } from './RecipeFields';
import { Starters } from './Starters';

function SaveButton({ form, onPress }: { form: DoseForm; onPress: () => unknown }) {
  const t = useText();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      label={t(commonText.save)}
      testID="save-dose"
      disabled={isSubmitting}
      onPress={onPress}
    />
  );
}

export function DoseFormScreen() {
  const t = useText();
  const dispatch = useAppDispatch();
  const goBack = useGoBackNow();
  const target = useLocalSearchParams<DoseTarget>();
  const form = useDoseForm(target);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const saved = useRef(false);

  const book = useAppSelector(selectBook);
  const premium = useAppSelector(selectIsPremium);
  const isNew = target.doseId === undefined;
  const knownType = findType(book, ...useWatch({ control, name: ['brandName', 'typeName'] }));
  const limit = isNew && !premium ? limitInTheWay(book, knownType?.id) : null;
  const community = useSubmitOption(isNew && !knownType);

  async function save(draft: DoseDraft) {
    if (saved.current) return;
    // Set before the write, so that a second tap cannot add the dose again.
    saved.current = true;
    const outcome = await dispatch(saveDose(draft, target.doseId, goBack));
    saved.current = 'saved' in outcome;
    if ('saved' in outcome) {
      community.onSaved(outcome.saved);
    } else if (outcome.refused === 'nameTaken') {
      form.setError('typeName', { message: 'taken' satisfies Problem }, { shouldFocus: true });
    } else if (outcome.refused !== 'writeFailed') {
      openPaywall(outcome.refused);
    }
  }

  const newTitle = target.typeId ? doseFormText.newDose : doseFormText.newTea;
  return (
    <Page
      title={t(isNew ? newTitle : doseFormText.editDose)}
      footer={<SaveButton form={form} onPress={() => form.handleSubmit(save)()} />}
    >
      {limit && (
        <Banner testID="limit-reached" text={t(doseFormText[`${limit}Limit`])}>
          <Button
            kind="quiet"
            label={t(doseFormText.seePremium)}
            onPress={() => openPaywall(limit)}
          />
        </Banner>
      )}
      {isNew && <Starters form={form} />}
      <BrandField form={form} />
      <FormField
        control={control}
        name="typeName"
        label={t(teaText.type)}
        placeholder={t(doseFormText.typeExample)}
        testID="type-input"
      />
      <RecipeFields form={form} />
      <FormField
        control={control}
        name="doseLabel"
        label={t(doseFormText.label)}
        placeholder={t(doseFormText.labelExample)}
        testID="label-input"
      />
      <FormField
        control={control}
        name="note"
        label={t(doseFormText.note)}
        multiline
        testID="note-input"
      />
      {community.option}
      <LeaveGuard dirty={isDirty} isSaved={() => saved.current} />
    </Page>
  );
}
