import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './Text';

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Text variant="strong" color="brassInk" role="heading" aria-level={2}>
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" color="inkMuted">
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}
