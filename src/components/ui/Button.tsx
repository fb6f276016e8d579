import { ActivityIndicator } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { LARGE_TARGET, makeStyles, radius, space, TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { primary: 'onTea', secondary: 'ink', quiet: 'teaInk', danger: 'danger' } as const;

export type ButtonProps = TouchableProps & {
  label: string;
  /** A screen has one primary button: its main action. */
  kind?: keyof typeof INK;
  icon?: Glyph;
  large?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  kind = 'primary',
  icon,
  large,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[kind];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], large && styles.large, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant={large ? 'heading' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: LARGE_TARGET, borderRadius: radius.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.tea },
  secondary: { backgroundColor: colors.sunken },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerWash },
}));
