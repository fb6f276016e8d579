import { useWatch } from 'react-hook-form';

import { recipeFormSchema, type TypedRecipe } from '@tea/core/book/doseForm';
import { sayRecipe } from '@tea/core/book/sayDose';
import { doseFormText } from '@tea/core/text/messages/doseForm';
import type { DoseForm } from '@/hooks/useDoseForm';
import { useText } from '@/hooks/useText';
import { FormField } from '../common/FormField';
import { Banner } from '../ui/Banner';
import { Columns } from '../ui/layout';
import { Section } from '../ui/Section';

export function RecipeFields({ form: { control } }: { form: DoseForm }) {
  const t = useText();
  const typed = useWatch({ control, name: 'recipe' });
  const perLitre = recipeFormSchema.safeParse(typed).data;
  const field = (name: keyof TypedRecipe, testID: string) => (
    <FormField
      control={control}
      name={`recipe.${name}`}
      label={t(doseFormText[name])}
      inputMode="decimal"
      selectTextOnFocus
      testID={testID}
    />
  );

  return (
    <>
      <Section title={t(doseFormText.amounts)} hint={t(doseFormText.amountsHint)}>
        <Columns>
          {field('tea', 'tea-input')}
          {field('sugar', 'sugar-input')}
        </Columns>
        <Columns>
          {field('water', 'dose-water-input')}
          {field('milk', 'milk-input')}
        </Columns>
      </Section>
      <Section title={t(doseFormText.steep)}>
        <Columns>
          {field('minutes', 'steep-minutes-input')}
          {field('seconds', 'steep-seconds-input')}
        </Columns>
        {typed.milk.trim() !== '' && field('milkMinutes', 'milk-minutes-input')}
      </Section>
      {perLitre && <Banner testID="per-litre" text={sayRecipe(t, perLitre)} />}
    </>
  );
}
