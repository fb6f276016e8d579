import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space, TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { label: string; icon?: Glyph; selected?: boolean };

/** A button; with `selected` it is a checkbox, unless `role` says radio. */
export function Chip({ label, icon, selected, style, ...props }: Props) {
  const styles = useStyles();
  const ink = selected ? 'teaInk' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon glyph={icon} color={ink} size={18} />}
      <Text variant="label" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.teaInk, backgroundColor: colors.teaWash },
  label: { flexShrink: 1 },
}));
