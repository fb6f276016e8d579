import { useLocalSearchParams } from 'expo-router';

import { placeReviewText } from '@tea/core/text/messages/placeReview';
import { useText } from '@/hooks/useText';
import { usePlaceUnderReviewQuery } from '@/redux/placesApi';
import { Page } from '../../common/Page';
import { QueryState } from '../../common/QueryState';
import { ReviewForm } from './ReviewForm';

export function ReviewPlaceScreen() {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlaceUnderReviewQuery(id);
  if (query.currentData) return <ReviewForm place={query.currentData} />;
  return (
    <Page title={t(placeReviewText.title)}>
      <QueryState query={query} />
    </Page>
  );
}
