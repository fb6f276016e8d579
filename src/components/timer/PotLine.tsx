import type { Pot } from '@tea/core/dosing/pot';
import { joinNames } from '@tea/core/text/direction';
import { unitText } from '@tea/core/text/messages/units';
import { useText } from '@/hooks/useText';
import { Text } from '../ui/Text';

export function PotLine({ pot }: { pot: Pot }) {
  const t = useText();
  return (
    <Text variant="caption" color="inkMuted" centered>
      {joinNames(pot.brandName, pot.typeName, t(unitText.millilitres, { amount: pot.waterMl }))}
    </Text>
  );
}
