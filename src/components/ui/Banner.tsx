import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

type Props = { text: string; tone?: 'info' | 'error'; testID?: string; children?: ReactNode };

/** A line that explains the screen's state. Children are its actions. */
export function Banner({ text, tone = 'info', testID, children }: Props) {
  const styles = useStyles();
  const isError = tone === 'error';
  return (
    <Column
      gap="sm"
      testID={testID}
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, styles[tone]]}
    >
      <Row>
        <Icon
          glyph={isError ? CircleAlert : Info}
          color={isError ? 'danger' : 'brassInk'}
          size={20}
        />
        <Text variant="caption" style={styles.text}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { padding: space.md, borderRadius: radius.md },
  info: { backgroundColor: colors.brassWash },
  error: { backgroundColor: colors.dangerWash },
  text: { flex: 1 },
}));
