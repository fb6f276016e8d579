import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ViewProps } from 'react-native';

import type { Axis } from '@tea/core/taste/axes';
import { unitText } from '@tea/core/text/messages/units';
import { useText } from '@/hooks/useText';
import { Icon } from '../ui/Icon';
import { Wrap } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = ViewProps & { axis: Axis; before: number; after: number };

/** Grams or a time, led by the old figure and an arrow if it has changed. */
export function BeforeAfter({ axis, before, after, ...props }: Props) {
  const t = useText();
  const isTime = axis === 'steepSec';
  const from = isTime ? t.clock(before) : t.number(before);
  const to = isTime ? t.clock(after) : t(unitText.grams, { amount: after });
  if (before === after) {
    return (
      <Wrap {...props}>
        <Text>{to}</Text>
      </Wrap>
    );
  }
  return (
    <Wrap {...props} gap="xs" accessible role="img" aria-label={t(unitText.range, { from, to })}>
      <Text variant="caption" color="inkMuted">
        {from}
      </Text>
      <Icon glyph={ArrowLeft} color="inkMuted" size={14} />
      <Text variant="strong" color="teaInk">
        {to}
      </Text>
    </Wrap>
  );
}
