import { Icon, type Glyph } from './Icon';
import type { Palette } from './palette';
import { makeStyles, radius, TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & {
  icon: Glyph;
  label: string;
  color?: keyof Palette;
  filled?: boolean;
};

export function IconButton({ icon, label, color, filled, style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, filled && styles.filled, style]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colors.sunken },
}));
