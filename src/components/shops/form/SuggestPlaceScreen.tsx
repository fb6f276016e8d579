import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Area } from '@tea/core/api/places';
import { suggestionSchema } from '@tea/core/places/placeInput';
import { placeFormText } from '@tea/core/text/messages/placeForm';
import { placeText } from '@tea/core/text/messages/places';
import { useText } from '@/hooks/useText';
import { useSuggestPlaceMutation } from '@/redux/placesApi';
import { AddressField } from './AddressField';
import { BasicFields } from './BasicFields';
import { PlaceFormPage } from './PlaceFormPage';
import { TextField } from './TextField';

export function SuggestPlaceScreen() {
  const t = useText();
  const [suggest] = useSuggestPlaceMutation();
  const form = useForm({
    resolver: zodResolver(suggestionSchema),
    defaultValues: { name: '', address: '', startsAt: '', endsAt: '', note: '' },
  });

  // The pin holds while a street is added to the area's name, and goes when the name does.
  const [lastPicked, setLastPicked] = useState<Area>();
  const address = useWatch({ control: form.control, name: 'address' });
  const area = lastPicked && address.includes(lastPicked.name) ? lastPicked : undefined;

  return (
    <PlaceFormPage
      form={form}
      title={t(placeText.suggest)}
      action={t(placeFormText.send)}
      done={placeFormText.sent}
      send={(suggestion) => suggest({ ...suggestion, lat: area?.lat, lon: area?.lon })}
    >
      {/* First, so that the areas found have room above the keyboard. */}
      <AddressField picked={area} onPick={setLastPicked} />
      <BasicFields />
      <TextField
        name="note"
        label={t(placeFormText.note)}
        hint={t(placeFormText.noteHint)}
        multiline
      />
    </PlaceFormPage>
  );
}
