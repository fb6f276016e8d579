import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { doseFormSchema, typedRecipeOf } from '@tea/core/book/doseForm';
import { selectBook } from '@/redux/bookSlice';
import { useAppSelector } from './store';
import { useText } from './useText';

/** The dose to edit, or the type or brand to add one to. */
export type DoseTarget = { doseId?: string; typeId?: string; brandId?: string };

const BLANK = { teaGPerL: 0, sugarGPerL: 0, steepSec: 300, milkMlPerL: 0, milkLeadSec: 60 };

export function useDoseForm({ doseId, typeId, brandId }: DoseTarget) {
  const t = useText();
  const book = useAppSelector(selectBook);
  const dose = book.doses.find(({ id }) => id === doseId);
  const type = book.types.find(({ id }) => id === (dose?.typeId ?? typeId));
  const brand = book.brands.find(({ id }) => id === (type?.brandId ?? brandId));

  return useForm({
    resolver: zodResolver(doseFormSchema),
    defaultValues: {
      brandName: brand?.name ?? '',
      typeName: type?.name ?? '',
      doseLabel: dose?.label ?? '',
      note: dose?.note ?? '',
      recipe: dose
        ? typedRecipeOf(dose, t.number)
        : { ...typedRecipeOf(BLANK, t.number), tea: '', sugar: '' },
    },
  });
}

export type DoseForm = ReturnType<typeof useDoseForm>;
