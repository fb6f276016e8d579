import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { typedRecipeOf } from '@tea/core/book/doseForm';
import { STARTERS, type StarterId } from '@tea/core/dosing/starters';
import type { Milk, Recipe } from '@tea/core/model/recipe';
import { doseFormText } from '@tea/core/text/messages/doseForm';
import type { DoseForm } from '@/hooks/useDoseForm';
import { useText } from '@/hooks/useText';
import { TasteStart } from '../taste/TasteStart';
import { Choices } from '../ui/Choices';
import { Section } from '../ui/Section';

const STARTER_IDS = Object.keys(STARTERS) as StarterId[];

export function Starters({ form }: { form: DoseForm }) {
  const t = useText();
  const [chosen, setChosen] = useState<StarterId>();
  const start = STARTERS[chosen ?? 'gulfRed'];
  const { isSubmitted } = useFormState({ control: form.control });
  const asEdit = { shouldDirty: true, shouldValidate: isSubmitted };
  const fill = (recipe: Recipe & Milk) =>
    form.setValue('recipe', typedRecipeOf(recipe, t.number), asEdit);

  function choose(id: StarterId) {
    const typeName = form.getValues('typeName');
    const namedByUser = typeName !== '' && (!chosen || typeName !== t(doseFormText[chosen]));
    if (!namedByUser) form.setValue('typeName', t(doseFormText[id]), asEdit);
    if (form.getValues('brandName') === '')
      form.setValue('brandName', t(doseFormText.houseBrand), asEdit);
    fill(STARTERS[id]);
    setChosen(id);
  }

  return (
    <Section title={t(doseFormText.starters)} hint={t(doseFormText.startersHint)}>
      <Choices
        label={t(doseFormText.starters)}
        options={STARTER_IDS.map((id) => ({
          value: id,
          label: t(doseFormText[id]),
          testID: `starter-${id}`,
        }))}
        value={chosen}
        onChange={choose}
      />
      <TasteStart recipe={start} onTake={(shifted) => fill({ ...start, ...shifted })} />
    </Section>
  );
}
