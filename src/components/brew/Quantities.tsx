import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

import { quantitiesOf } from '@tea/core/dosing/pot';
import { istikanasIn } from '@tea/core/dosing/vessels';
import type { Milk as MilkPart, Recipe } from '@tea/core/model/recipe';
import { brewText } from '@tea/core/text/messages/brew';
import { teaText } from '@tea/core/text/messages/tea';
import { unitText } from '@tea/core/text/messages/units';
import { sayDuration } from '@tea/core/text/sayDuration';
import { useAppSelector } from '@/hooks/store';
import { useMeasures } from '@/hooks/useMeasures';
import { useText } from '@/hooks/useText';
import { selectVessels } from '@/redux/bookSlice';
import { Icon, type Glyph } from '../ui/Icon';
import { Row, Wrap } from '../ui/layout';
import { SaduBand } from '../ui/SaduBand';
import { Text } from '../ui/Text';
import { makeStyles, radius, space } from '../ui/theme';

function Grams({ of, grams }: { of: 'tea' | 'sugar'; grams: number | undefined }) {
  const t = useText();
  const styles = useStyles();
  const measures = useMeasures();
  return (
    <View style={styles.grams}>
      <Text variant="label" color="inkMuted" centered>
        {t(teaText[of])}
      </Text>
      <Wrap gap="xs" style={styles.figure}>
        <Text variant="figure" color={of === 'tea' ? 'teaInk' : 'ink'} testID={`${of}-grams`}>
          {grams === undefined ? '–' : t.number(grams)}
        </Text>
        <Text variant="strong" color="inkMuted">
          {t(unitText.gram)}
        </Text>
      </Wrap>
      {grams !== undefined && (
        <Text variant="caption" centered testID={`${of}-measures`}>
          {measures[of](grams).join('\n')}
        </Text>
      )}
    </View>
  );
}

function Fact({ icon, text, testID }: { icon: Glyph; text: string; testID: string }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.shrinks}>
      <Icon glyph={icon} color="brassInk" size={18} />
      <Text variant="label" testID={testID} style={styles.shrinks}>
        {text}
      </Text>
    </Row>
  );
}

/** What goes in the pot. Without a usable water amount it shows no grams rather than stale ones. */
export function Quantities({
  recipe,
  waterMl,
}: {
  recipe: Recipe & MilkPart;
  waterMl: number | undefined;
}) {
  const t = useText();
  const styles = useStyles();
  const vessels = useAppSelector(selectVessels);
  const pot = waterMl === undefined ? undefined : { waterMl, ...quantitiesOf(recipe, waterMl) };
  return (
    <View style={styles.tray}>
      <SaduBand />
      <Wrap style={styles.figures}>
        <Grams of="tea" grams={pot?.teaG} />
        <Grams of="sugar" grams={pot?.sugarG} />
      </Wrap>
      <Wrap style={styles.facts}>
        <Fact icon={Timer} testID="steep-time" text={sayDuration(t, recipe.steepSec)} />
        {pot && pot.milkMl > 0 && (
          <Fact
            icon={Milk}
            testID="milk-amount"
            text={t(teaText.milkAmount, { amount: pot.milkMl })}
          />
        )}
        {pot && (
          <Fact
            icon={GlassWater}
            testID="servings"
            text={t(brewText.serves, { count: istikanasIn(pot.waterMl + pot.milkMl, vessels) })}
          />
        )}
      </Wrap>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: {
    overflow: 'hidden',
    paddingTop: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.brass,
    backgroundColor: colors.surface,
  },
  figures: { alignItems: 'flex-start', padding: space.sm },
  grams: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  figure: { alignItems: 'baseline', justifyContent: 'center', marginVertical: -space.xs },
  facts: {
    justifyContent: 'center',
    columnGap: space.lg,
    rowGap: 0,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: colors.brassWash,
  },
  shrinks: { flexShrink: 1 },
}));
