import { dayOf } from '@tea/core/places/localTime';
import { fonts, radius, space, TARGET, useColors } from '../../ui/theme';
import type { DayPickerProps } from './types';

/** The browser's own date picker, which react-native-web's text input cannot be made into. */
export function DayPicker({ label, value, testID, onChange }: DayPickerProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      defaultValue={dayOf(value)}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TARGET,
        paddingInline: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.sm,
        background: colors.surface,
        color: colors.ink,
        font: `1rem ${fonts.regular}, system-ui`,
      }}
    />
  );
}
