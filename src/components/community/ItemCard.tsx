import type { ReactNode } from 'react';

import type { ReviewItem } from '@tea/core/api/reviewItem';
import { sayRecipe } from '@tea/core/book/sayDose';
import { joinNames } from '@tea/core/text/direction';
import { submissionText } from '@tea/core/text/messages/submissions';
import { useText } from '@/hooks/useText';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  item: Pick<ReviewItem, 'kind' | 'names' | 'recipe'>;
  detail?: string;
  children?: ReactNode;
};

/** Something submitted or reported, as its author or a moderator sees it. */
export function ItemCard({ item: { kind, names, recipe }, detail, children }: Props) {
  const t = useText();
  return (
    <Card testID={`item-${kind}`}>
      <Column gap="xs">
        <Text variant="label" color="brassInk">
          {t(submissionText[kind])}
        </Text>
        {names.length > 0 && <Text variant="strong">{joinNames(...names)}</Text>}
        {recipe && <Text>{sayRecipe(t, recipe)}</Text>}
        {detail ? (
          <Text variant="caption" color="inkMuted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}
