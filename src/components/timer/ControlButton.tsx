import { Icon, type Glyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LARGE_TARGET, makeStyles, radius, space } from '../ui/theme';
import { Touchable, type TouchableProps } from '../ui/Touchable';

type Props = TouchableProps & { icon: Glyph; label: string; primary?: boolean };

/** Its icon sits over its label, so that four fit in a row and leave the height to the teapot. */
export function ControlButton({ icon, label, primary, ...props }: Props) {
  const styles = useStyles();
  const ink = primary ? 'onTea' : 'ink';
  return (
    <Touchable {...props} style={[styles.button, primary && styles.primary]}>
      <Icon glyph={icon} color={ink} size={26} />
      <Text variant={primary ? 'label' : 'caption'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexGrow: 1,
    minWidth: LARGE_TARGET,
    minHeight: LARGE_TARGET,
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
  // Wider than either of its labels, so that the row stays put when Pause becomes Resume.
  primary: { minWidth: 92, backgroundColor: colors.tea },
}));
