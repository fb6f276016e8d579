import MapPin from 'lucide-react-native/icons/map-pin';
import { useFormContext, useWatch } from 'react-hook-form';

import type { Area } from '@tea/core/api/places';
import { MAX_CHARS } from '@tea/core/model/ranges';
import { isolate } from '@tea/core/text/direction';
import { placeFormText } from '@tea/core/text/messages/placeForm';
import { placeText } from '@tea/core/text/messages/places';
import { useDebounced } from '@/hooks/useDebounced';
import { useText } from '@/hooks/useText';
import { useAreasQuery } from '@/redux/placesApi';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { TextField } from './TextField';

function addressOf({ name, emirate }: Area) {
  const comma = /[a-z]/.test(emirate) ? ', ' : '، ';
  return emirate && emirate !== name ? name + comma + emirate : name;
}

type Props = { picked?: Area; onPick: (area: Area) => void };

/** Offers known areas as the address is typed, and accepts any other text too. */
export function AddressField({ picked, onPick }: Props) {
  const t = useText();
  const { control, setValue } = useFormContext<{ address: string }>();
  const typed = useWatch({ control, name: 'address' }).trim().slice(0, MAX_CHARS.search);
  const query = useDebounced(typed);
  const isSearching = !picked && typed !== '' && query !== '';
  const { data, currentData } = useAreasQuery(query, { skip: !isSearching });
  const areas = (isSearching && data?.items) || [];

  const foundNothing = currentData?.items.length === 0;
  const unpickedHint = foundNothing ? placeFormText.areaUnknown : placeFormText.addressHint;
  return (
    <Column gap="sm">
      <TextField
        name="address"
        label={t(placeText.address)}
        hint={t(picked ? placeFormText.areaFound : unpickedHint)}
        autoCorrect={false}
        autoComplete="off"
      />
      {areas.length > 0 && (
        <Card flush aria-live="polite">
          {areas.map((area) => (
            <ListRow
              key={addressOf(area)}
              icon={MapPin}
              title={isolate(addressOf(area))}
              end={null}
              testID="area"
              onPress={() => {
                onPick(area);
                setValue('address', addressOf(area), { shouldValidate: true });
              }}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
