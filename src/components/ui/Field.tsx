import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { space } from './theme';

export type FieldProps = InputProps & { hint?: string; error?: string };

export function Field({ hint, error, ...input }: FieldProps) {
  const noteId = useId();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" color="inkMuted">
        {input.label}
      </Text>
      <Input
        {...input}
        invalid={error !== undefined}
        aria-describedby={note ? noteId : undefined}
      />
      {note ? (
        <Text
          id={noteId}
          variant="caption"
          color={error ? 'danger' : 'inkMuted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
