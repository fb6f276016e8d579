import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { PlaceUnderReview } from '@tea/core/api/places';
import { listingSchema } from '@tea/core/places/placeInput';
import { commonText } from '@tea/core/text/messages/common';
import { placeReviewText } from '@tea/core/text/messages/placeReview';
import { placeText } from '@tea/core/text/messages/places';
import { useText } from '@/hooks/useText';
import { useReviewPlaceMutation } from '@/redux/placesApi';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Section } from '../../ui/Section';
import { BasicFields } from './BasicFields';
import { PinFields } from './PinFields';
import { PlaceFormPage } from './PlaceFormPage';
import { TextField } from './TextField';

export function ReviewForm({ place }: { place: PlaceUnderReview }) {
  const t = useText();
  const [review] = useReviewPlaceMutation();
  const form = useForm({
    resolver: zodResolver(listingSchema),
    defaultValues: {
      ...place,
      lat: place.lat === null ? '' : t.number(place.lat),
      lon: place.lon === null ? '' : t.number(place.lon),
      phone: place.phone ?? '',
      instagram: place.instagram ?? '',
      startsAt: place.startsAt ?? '',
      endsAt: place.endsAt ?? '',
    },
  });
  const consent = useController({ control: form.control, name: 'consented' }).field;

  return (
    <PlaceFormPage
      form={form}
      title={t(placeReviewText.title)}
      action={t(place.status === 'pending' ? placeReviewText.approve : commonText.save)}
      done={placeReviewText.saved}
      send={(listing) => review({ ...listing, id: place.id })}
    >
      {place.note !== '' && <Banner text={t(placeReviewText.authorsNote, { note: place.note })} />}
      <BasicFields />
      <TextField name="address" label={t(placeText.address)} />
      <TextField name="hours" label={t(placeText.hours)} />
      <PinFields />
      <Section title={t(placeReviewText.contacts)}>
        <TextField
          name="phone"
          label={t(placeReviewText.phone)}
          inputMode="tel"
          style={styles.latin}
        />
        <TextField
          name="instagram"
          label={t(placeReviewText.instagram)}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.latin}
        />
        <Card flush>
          <CheckRow
            title={t(placeReviewText.consented)}
            detail={t(placeReviewText.consentHint)}
            testID="consented"
            checked={consent.value === true}
            onChange={consent.onChange}
          />
        </Card>
      </Section>
    </PlaceFormPage>
  );
}

const styles = StyleSheet.create({ latin: { writingDirection: 'ltr' } });
