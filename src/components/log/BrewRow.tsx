import { memo } from 'react';

import { sayRatings } from '@tea/core/log/sayRatings';
import type { Brew } from '@tea/core/model/records';
import { sayDateTime } from '@tea/core/text/dates';
import { joinNames } from '@tea/core/text/direction';
import { unitText } from '@tea/core/text/messages/units';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

type Props = { brew: Brew; onOpen: (id: string) => void };

export const BrewRow = memo(function BrewRow({ brew, onOpen }: Props) {
  const t = useText();
  const pot = joinNames(t(unitText.millilitres, { amount: brew.waterMl }), sayRatings(t, brew));
  return (
    <Card flush>
      <ListRow
        title={joinNames(brew.brandName, brew.typeName)}
        detail={`${sayDateTime(t, brew.brewedAt)}\n${pot}`}
        aria-haspopup="dialog"
        testID="log-entry"
        onPress={() => onOpen(brew.id)}
      />
    </Card>
  );
});
