import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { FREE_LIMITS } from '@tea/core/book/freeLimits';
import { sayDoseName, sayRecipe } from '@tea/core/book/sayDose';
import type { ShelfBrand, ShelfType } from '@tea/core/book/shelf';
import { isolate } from '@tea/core/text/direction';
import { bookText } from '@tea/core/text/messages/book';
import { useAppSelector } from '@/hooks/store';
import { useText } from '@/hooks/useText';
import { selectIsPremium } from '@/redux/entitlementSlice';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Wrap } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { makeStyles, radius, space, TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ShelfMenu } from './ShelfMenu';

function TypeRows({ type, doses }: ShelfType) {
  const t = useText();
  const styles = useStyles();
  const premium = useAppSelector(selectIsPremium);
  return (
    <View testID="book-type" style={styles.type}>
      <Row style={styles.typeHeader}>
        <Wrap grow style={styles.typeName}>
          <Text variant="strong" color="teaInk" style={styles.shrinks}>
            {isolate(type.name)}
          </Text>
          {!premium && (
            <Text variant="caption" color="inkMuted">
              {t(bookText.doseUsage, { used: doses.length, count: FREE_LIMITS.doses })}
            </Text>
          )}
        </Wrap>
        <ShelfMenu item={type} />
      </Row>
      {doses.map((dose, index) => (
        <ListRow
          key={dose.id}
          testID="book-dose"
          title={sayDoseName(t, dose, index)}
          detail={sayRecipe(t, dose)}
          style={styles.dose}
          onPress={() => router.push({ pathname: '/dose', params: { doseId: dose.id } })}
        />
      ))}
    </View>
  );
}

export function BrandCard({ brand, types, startOpen }: ShelfBrand & { startOpen: boolean }) {
  const t = useText();
  const styles = useStyles();
  const [open = startOpen, setOpen] = useState<boolean>();
  return (
    <Card flush testID="book-brand">
      <Row>
        <Touchable aria-expanded={open} style={styles.brand} onPress={() => setOpen(!open)}>
          <Icon glyph={open ? ChevronUp : ChevronDown} color="brassInk" />
          <View style={styles.shrinks}>
            <Text variant="heading">{isolate(brand.name)}</Text>
            <Text variant="caption" color="inkMuted">
              {t(bookText.typeCount, { count: types.length })}
            </Text>
          </View>
        </Touchable>
        <ShelfMenu item={brand} />
      </Row>
      {open && types.map((entry) => <TypeRows key={entry.type.id} {...entry} />)}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  brand: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingVertical: space.sm,
  },
  shrinks: { flexShrink: 1 },
  type: { gap: space.xs, paddingBottom: space.sm, borderTopWidth: 1, borderColor: colors.line },
  typeHeader: { paddingStart: space.lg },
  typeName: { rowGap: 0, alignItems: 'baseline' },
  dose: {
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.ground,
  },
}));
