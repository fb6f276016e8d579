import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const MARKS = {
  checkbox: { on: SquareCheck, off: Square },
  radio: { on: CircleCheck, off: Circle },
};

type Props = Omit<ListRowProps, 'role' | 'onPress' | 'end'> & {
  role?: keyof typeof MARKS;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
};

export function CheckRow({ role = 'checkbox', checked, onChange, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      end={
        <Icon
          glyph={MARKS[role][checked ? 'on' : 'off']}
          color={checked ? 'teaInk' : 'outline'}
          size={26}
        />
      }
    />
  );
}
