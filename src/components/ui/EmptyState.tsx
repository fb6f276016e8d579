import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

type Props = {
  title: string;
  body?: string;
  icon?: Glyph;
  art?: ReactNode;
  testID?: string;
  children?: ReactNode;
};

/** Fills a screen that has nothing to list, or that failed. Children say what to do next. */
export function EmptyState({ title, body, icon, art, testID, children }: Props) {
  const styles = useStyles();
  return (
    <Column testID={testID} style={styles.state}>
      {art && <View style={styles.art}>{art}</View>}
      {icon && (
        <View style={styles.medal}>
          <Icon glyph={icon} color="brassInk" size={36} />
        </View>
      )}
      <Text variant="heading" centered>
        {title}
      </Text>
      {body ? (
        <Text color="inkMuted" centered>
          {body}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  art: { alignSelf: 'center' },
  medal: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.brassWash,
  },
}));
