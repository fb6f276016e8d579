import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { typeStyle } from './Text';
import { makeStyles, radius, space, TARGET, useColors } from './theme';

export type InputProps = TextInputProps & {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
};

/** A bare text box. `label` is for screen readers; `Field` also shows it. */
export function Input({ label, invalid = false, style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.inkMuted}
      selectionColor={colors.brass}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    ...typeStyle(17, 26, 'regular'),
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    textAlign: 'right',
  },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
}));
