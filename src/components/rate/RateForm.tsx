import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import type { RatedBrew } from '@tea/core/model/recipe';
import type { Brew } from '@tea/core/model/records';
import { adjust } from '@tea/core/taste/adjust';
import { ratedBrewOf } from '@tea/core/taste/verdict';
import { joinNames } from '@tea/core/text/direction';
import { brewText } from '@tea/core/text/messages/brew';
import { commonText } from '@tea/core/text/messages/common';
import { rateText } from '@tea/core/text/messages/rate';
import { tasteText } from '@tea/core/text/messages/taste';
import { useAppSelector } from '@/hooks/store';
import { useRating } from '@/hooks/useRating';
import { useText } from '@/hooks/useText';
import { selectTea } from '@/redux/bookSlice';
import { selectSteep } from '@/redux/steepSlice';
import { Page } from '../common/Page';
import { ReadyBanner } from '../timer/ReadyBanner';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { DosePreview } from './DosePreview';
import { EditedDoseDialog } from './EditedDoseDialog';
import { RatingChips } from './RatingChips';
import { SuggestionOffer } from './SuggestionOffer';

export function RateForm({ brew, history }: { brew: Brew; history: RatedBrew[] }) {
  const t = useText();
  const dose = useAppSelector((state) => selectTea(state, brew.doseId)?.dose);
  const isJustBrewed = useAppSelector((state) => selectSteep(state)?.brewId === brew.id);
  const { verdict, answer, save, isSaving, skip, heldBack, cancel } = useRating(brew);
  const rated = ratedBrewOf({ ...brew, ...verdict });

  const footer = (
    <Row>
      <Button
        label={t(commonText.save)}
        testID="save-rating"
        disabled={isSaving || (verdict.ratings.length === 0 && !verdict.forGuests)}
        style={styles.save}
        onPress={() => save(adjust(rated, rated.ratings))}
      />
      <Button
        kind="secondary"
        label={t(rateText.skip)}
        testID="skip-rating"
        style={styles.skip}
        onPress={skip}
      />
    </Row>
  );

  return (
    <Page title={t(tasteText.howWasIt)} onBack={skip} footer={footer}>
      <Column gap="sm">
        {isJustBrewed ? (
          <ReadyBanner />
        ) : (
          <Text variant="caption" color="inkMuted">
            {joinNames(brew.brandName, brew.typeName, brew.doseLabel)}
          </Text>
        )}
        <RatingChips verdict={verdict} onChange={answer} />
        {dose && !verdict.forGuests ? (
          <>
            <DosePreview dose={dose} brew={brew} rated={rated} />
            <SuggestionOffer history={history} rated={rated} onTake={save} />
          </>
        ) : (
          <Banner
            testID="rating-only"
            text={t(dose ? rateText.guestsTeachNothing : rateText.noDose)}
          />
        )}
        <Card flush>
          <CheckRow
            icon={Users}
            title={t(brewText.forGuests)}
            testID="rate-for-guests"
            checked={verdict.forGuests}
            onChange={(forGuests) => answer({ ...verdict, forGuests })}
          />
        </Card>
      </Column>
      {dose && heldBack && (
        <EditedDoseDialog
          dose={dose}
          brewed={rated}
          next={heldBack}
          onReplace={() => save(heldBack, true)}
          onKeep={() => save(rated)}
          onCancel={cancel}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ save: { flexGrow: 1 }, skip: { flexShrink: 1 } });
