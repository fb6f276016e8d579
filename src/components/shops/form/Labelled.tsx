import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';

import { sayProblem } from '@tea/core/text/sayProblem';
import { useText } from '@/hooks/useText';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

type Props = { label: string; error?: FieldError; children: ReactNode };

/** A text field's label and error, for a control that is not one. */
export function Labelled({ label, error, children }: Props) {
  const t = useText();
  return (
    <Column gap="xs">
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      {children}
      {error && (
        <Text variant="caption" color="danger" role="alert">
          {sayProblem(t, error.message ?? '')}
        </Text>
      )}
    </Column>
  );
}
