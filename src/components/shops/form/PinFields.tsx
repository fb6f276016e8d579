import { useFormContext, useWatch } from 'react-hook-form';

import { parseAmount } from '@tea/core/input/parseAmount';
import type { Point } from '@tea/core/places/distance';
import { placeReviewText } from '@tea/core/text/messages/placeReview';
import { useText } from '@/hooks/useText';
import { Columns } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { CountryMap } from '../map/CountryMap';
import { TextField } from './TextField';

const AXES = ['lat', 'lon'] as const;
// About a metre.
const DECIMALS = 5;

export function PinFields() {
  const t = useText();
  const { control, setValue } = useFormContext<Record<keyof Point, string>>();
  const [lat, lon] = useWatch({ control, name: AXES }).map((typed) => parseAmount(typed, 'g'));
  const label = t(placeReviewText.pin);
  const pins =
    lat?.ok && lon?.ok ? [{ key: 'pin', lat: lat.value, lon: lon.value, count: 1, label }] : [];

  function movePin(point: Point) {
    for (const axis of AXES) {
      const degrees = t.number(Number(point[axis].toFixed(DECIMALS)));
      setValue(axis, degrees, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Section title={label} hint={t(placeReviewText.pinHint)}>
      <CountryMap pins={pins} onPick={movePin} />
      <Columns>
        {AXES.map((axis) => (
          <TextField key={axis} name={axis} label={t(placeReviewText[axis])} inputMode="decimal" />
        ))}
      </Columns>
    </Section>
  );
}
