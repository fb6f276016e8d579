import { commonText } from '@tea/core/text/messages/common';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import type { Glyph } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export type MenuItem = { title: string; icon: Glyph; testID?: string; onPress: () => unknown };

/** The less common actions on one thing. Choosing one closes the menu first. */
export function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}) {
  const t = useText();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button kind="secondary" label={t(commonText.close)} testID="dismiss" onPress={onClose} />
      }
    >
      <Card flush>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            end={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Dialog>
  );
}
