import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { vesselFormSchema } from '@tea/core/book/smallForms';
import { sayVessel } from '@tea/core/dosing/vessels';
import type { Vessel } from '@tea/core/model/records';
import { brewText } from '@tea/core/text/messages/brew';
import { commonText } from '@tea/core/text/messages/common';
import { kitchenText } from '@tea/core/text/messages/kitchen';
import { useAppDispatch } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { saveVessel } from '@/redux/bookThunks';
import { Confirm } from '../common/Confirm';
import { FormField } from '../common/FormField';

export function VesselDialog({ vessel, onClose }: { vessel?: Vessel; onClose: () => void }) {
  const t = useText();
  const dispatch = useAppDispatch();
  const shownName = vessel ? sayVessel(t, vessel) : '';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(vesselFormSchema),
    defaultValues: { name: shownName, ml: vessel ? t.number(vessel.ml) : '' },
  });

  const save = handleSubmit(async ({ name, ml }) => {
    // A preset whose name was left alone goes on following the dialect.
    const storedName = vessel && name === shownName ? vessel.name : name;
    if (await dispatch(saveVessel({ name: storedName, ml }, vessel?.id))) onClose();
  });

  return (
    <Confirm
      title={vessel ? t(kitchenText.editVessel, { name: shownName }) : t(kitchenText.addVessel)}
      confirmLabel={t(commonText.save)}
      busy={formState.isSubmitting}
      onConfirm={save}
      onDismiss={onClose}
    >
      <FormField control={control} name="name" label={t(commonText.name)} testID="name-input" />
      <FormField
        control={control}
        name="ml"
        label={t(brewText.water)}
        inputMode="numeric"
        testID="vessel-ml-input"
      />
    </Confirm>
  );
}
