import { MAIN_RATINGS, SECONDARY_RATINGS, type Rating } from '@tea/core/model/recipe';
import { isComplaint } from '@tea/core/taste/axes';
import { sayRating } from '@tea/core/taste/sayRating';
import { withRatingToggled, withVeryToggled, type Verdict } from '@tea/core/taste/verdict';
import { tasteText } from '@tea/core/text/messages/taste';
import { useText } from '@/hooks/useText';
import { Chip } from '../ui/Chip';
import { Column, Wrap } from '../ui/layout';
import { makeStyles, radius, space } from '../ui/theme';
import { RatingTile } from './RatingTile';

type Props = { verdict: Verdict; onChange: (verdict: Verdict) => void };

export function RatingChips({ verdict, onChange }: Props) {
  const t = useText();
  const styles = useStyles();
  const complaints = verdict.ratings.filter(isComplaint);
  const chipFor = (rating: Rating) => ({
    label: sayRating(t, rating),
    selected: verdict.ratings.includes(rating),
    testID: `chip-${rating}`,
    onPress: () => onChange(withRatingToggled(verdict, rating)),
  });

  return (
    <Column gap="sm" role="group" aria-label={t(tasteText.howWasIt)}>
      <Wrap style={styles.tiles}>
        {MAIN_RATINGS.map((rating) => (
          <RatingTile key={rating} rating={rating} {...chipFor(rating)} />
        ))}
      </Wrap>
      <Wrap>
        {SECONDARY_RATINGS.map(chipFor).map((chip) => (
          <Chip key={chip.testID} {...chip} style={!chip.selected && styles.quiet} />
        ))}

        {complaints.map((complaint) => (
          <Chip
            key={complaint}

            label={sayRating(t, complaint, true)}
            selected={verdict.very.includes(complaint)}
            testID={`very-${complaint}`}
            style={[styles.very, !verdict.very.includes(complaint) && styles.offered]}
            onPress={() => onChange(withVeryToggled(verdict, complaint))}
          />
        ))}
      </Wrap>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  quiet: { backgroundColor: 'transparent' },
  very: { borderRadius: radius.round, borderColor: colors.teaInk, paddingHorizontal: space.sm },
  offered: { borderStyle: 'dashed' },
}));
