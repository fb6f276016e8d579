import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TypeDetail } from '@tea/core/api/community';
import { findType } from '@tea/core/book/book';
import { STARS } from '@tea/core/model/review';
import { commonText } from '@tea/core/text/messages/common';
import { communityText } from '@tea/core/text/messages/community';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectBook } from '@/redux/bookSlice';
import { useRateTypeMutation } from '@/redux/communityApi';
import { linkType } from '@/redux/submissionThunks';
import { syncNow } from '@/redux/syncThunks';
import { Row } from '../ui/layout';
import { TARGET, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ServerConfirm } from './ServerConfirm';

const COUNTS = Array.from({ length: STARS.max }, (_, index) => index + 1);
const MIDDLE = 3;

export function StarsDialog({ type, onClose }: { type: TypeDetail; onClose: () => void }) {
  const t = useText();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const namesake = findType(useAppSelector(selectBook), type.brandName, type.name);
  const [rateType] = useRateTypeMutation();
  const [stars, setStars] = useState(type.myStars ?? MIDDLE);

  async function send() {
    // The same tea may have been typed into the book by hand, and its brews count.
    if (namesake) await dispatch(linkType(namesake.id, type.id));
    await dispatch(syncNow());
    return rateType({ typeId: type.id, stars });
  }

  return (
    <ServerConfirm
      title={t(communityText.rate)}
      body={t(communityText.afterBrewing)}
      confirmLabel={t(commonText.save)}
      send={send}
      onClose={onClose}
    >
      <Row role="radiogroup" aria-label={t(communityText.rate)} style={styles.stars}>
        {COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === stars}
            aria-label={t(communityText.stars, { count })}
            testID={`stars-${count}`}
            style={styles.star}
            onPress={() => setStars(count)}
          >
            <Star
              size={36}
              strokeWidth={1.5}
              color={colors.brassInk}
              fill={count <= stars ? colors.brass : 'none'}
            />
          </Touchable>
        ))}
      </Row>
    </ServerConfirm>
  );
}

const styles = StyleSheet.create({
  stars: { justifyContent: 'center' },
  star: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
